import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './fileTypes';
import { discardCachedCopy, openPickedDocument } from './pickedFiles';

/** Null if the user backs out. Any type is offered: some Android phones mislabel zips. */
export async function pickDocument(): Promise<PickedFile | null> {
  // By default a browser would also read the whole file into a base64 string.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  return { ...openPickedDocument(asset), discard: () => discardCachedCopy(asset.uri) };
}
