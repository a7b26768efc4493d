import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { discard, readable } from './fileHandles';
import type { PickedFile } from './fileTypes';

/** Deletes a picker's own copy of a photo. Anything outside the app's cache is not ours to touch. */
export function discardCachedCopy(uri: string) {
  if (uri.startsWith(Paths.cache.uri)) discard(new File(uri));
}

/** The system may clear the cache while the app is closed. */
export const isStillCached = (uri: string) => new File(uri).exists;

/** On both phones the picker hands over a copy, never the user's own file. */
export function openPickedDocument({ uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return { ...readable(file), discard: () => discard(file) };
}
