import type { DocumentPickerAsset } from 'expo-document-picker';

import type { PickedFile } from './fileTypes';

export function discardCachedCopy(uri: string) {
  URL.revokeObjectURL(uri);
}

/** A blob's address dies with its page. */
export const isStillCached = (uri: string) => uri.startsWith('data:');

export function openPickedDocument({ file, uri }: DocumentPickerAsset): PickedFile {
  if (!file) throw new Error('The browser gave no file for the picked document');
  return {
    size: file.size,
    discard: () => discardCachedCopy(uri),
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
