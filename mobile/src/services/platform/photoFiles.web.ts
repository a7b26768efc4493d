import type { Bytes } from './fileTypes';

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('receipts', { create: true });

function nullIfMissing(error: unknown) {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

const fileNamed = async (name: string) =>
  (await folder()).getFileHandle(name).then((handle) => handle.getFile(), nullIfMissing);

export async function writePhoto(name: string, content: FileSystemWriteChunkType) {
  const handle = await (await folder()).getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  await stream.write(content);
  await stream.close();
}

export async function copyPhotoIn(uri: string, name: string) {
  await writePhoto(name, await (await fetch(uri)).blob());
}

/** Null if the file is gone. */
export async function photoUri(name: string): Promise<string | null> {
  const file = await fileNamed(name);
  return file && URL.createObjectURL(file);
}

export async function removePhoto(name: string) {
  await (await folder()).removeEntry(name).catch(nullIfMissing);
}

/** In bytes. Null if the file is gone. */
export const photoSize = async (name: string) => (await fileNamed(name))?.size ?? null;

export async function readPhoto(name: string): Promise<Bytes> {
  const handle = await (await folder()).getFileHandle(name);
  return new Uint8Array(await (await handle.getFile()).arrayBuffer());
}

export async function listPhotos() {
  const names: string[] = [];
  for await (const name of (await folder()).keys()) names.push(name);
  return names;
}
