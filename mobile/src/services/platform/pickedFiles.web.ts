import type { DocumentPickerAsset } from 'expo-document-picker';

import type { PickedFile } from './fileTypes';

export function discardCachedCopy(uri: string) {
  URL.revokeObjectURL(uri);
}

export function openPickedDocument({ file }: DocumentPickerAsset): Omit<PickedFile, 'discard'> {
  if (!file) throw new Error('The browser gave no file for the picked document');
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
