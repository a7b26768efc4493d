import { Directory, File, Paths } from 'expo-file-system';

import { writeWhole } from './fileHandles';
import type { Bytes } from './fileTypes';

const folder = () => new Directory(Paths.document, 'receipts');

const fileNamed = (name: string) => new File(folder(), name);

function newFile(name: string) {
  folder().create({ idempotent: true });
  return fileNamed(name);
}

export async function copyPhotoIn(uri: string, name: string) {
  await new File(uri).copy(newFile(name));
}

/** Null if the file is gone. */
export async function photoUri(name: string): Promise<string | null> {
  const file = fileNamed(name);
  return file.exists ? file.uri : null;
}

export async function removePhoto(name: string) {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}

/** In bytes. Null if the file is gone. */
export async function photoSize(name: string): Promise<number | null> {
  const file = fileNamed(name);
  return file.exists ? file.size : null;
}

export const readPhoto = (name: string): Promise<Bytes> => fileNamed(name).bytes();

export const writePhoto = (name: string, bytes: Bytes) =>
  writeWhole(fileNamed(name), (append) => append(bytes));

export const listPhotos = async () =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];
