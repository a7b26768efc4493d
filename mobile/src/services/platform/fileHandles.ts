import { FileMode, type Directory, type File, type FileHandle } from 'expo-file-system';

import type { FillFile, ReadableFile } from './fileTypes';

/** Only for the app's own files: on a content:// address, a garbage collection closes the handle. */
async function withHandle<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Result | Promise<Result>,
) {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

export const readable = (file: File): ReadableFile => ({
  size: file.size,
  read: (offset, length) =>
    withHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
});

/** Through a handle, because Android's File.write can stop short on a full disk with no error. */
export async function writeWhole(file: File, fill: FillFile) {
  file.create({ intermediates: true, overwrite: true });
  await withHandle(file, FileMode.WriteOnly, (handle) =>
    fill(async (bytes) => handle.writeBytes(bytes)),
  );
}

/** Copies a file of the user's into the app's own storage, off the thread that draws. */
export async function copyIn(source: File, copy: File) {
  await source.copy(copy);
  // From a provider that hands out a pipe, Android copies nothing and reports success.
  if (copy.size === 0) await writeWhole(copy, async (append) => append(await source.bytes()));
}

export function discard(entry: File | Directory) {
  try {
    entry.delete();
  } catch {
    // It may never have been made, and a later launch clears what is left in the cache.
  }
}

/** Half a file must not be left where it could pass for a whole one. */
export const orRemoved = <Result>(entry: File | Directory, work: () => Promise<Result>) =>
  work().catch((error: unknown) => {
    discard(entry);
    throw error;
  });
