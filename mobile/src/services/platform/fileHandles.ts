import { FileMode, type File, type FileHandle } from 'expo-file-system';

import type { FillFile, ReadableFile } from './fileTypes';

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
export const fillExisting = (file: File, fill: FillFile) =>
  withHandle(file, FileMode.WriteOnly, (handle) => fill(async (bytes) => handle.writeBytes(bytes)));

export async function writeWhole(file: File, fill: FillFile) {
  file.create({ intermediates: true, overwrite: true });
  await fillExisting(file, fill);
}
