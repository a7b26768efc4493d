import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { readPart } from './fileHandles';
import type { PickedFile } from './fileTypes';

/** Deletes a picker's own copy of a file. Anything outside the app's cache is not ours to touch. */
export function discardCachedCopy(uri: string) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // It has served its purpose, and a later launch clears the pickers' folders.
  }
}

export function openPickedDocument({ uri }: DocumentPickerAsset): Omit<PickedFile, 'discard'> {
  const file = new File(uri);
  return { size: file.size, read: (offset, length) => readPart(file, offset, length) };
}
