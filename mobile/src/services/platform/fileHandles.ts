import { FileMode, type File, type FileHandle } from 'expo-file-system';

import type { FillFile } from './fileTypes';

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

export const readPart = (file: File, offset: number, length: number) =>
  withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });

/** Through a handle, because Android's File.write can stop short on a full disk with no error. */
export async function writeWhole(file: File, fill: FillFile) {
  file.create({ intermediates: true, overwrite: true });
  await withHandle(file, FileMode.WriteOnly, (handle) =>
    fill(async (bytes) => handle.writeBytes(bytes)),
  );
}
