import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { PickedFile } from './fileTypes';
import { openPickedDocument } from './pickedFiles';
import { letSheetClose } from './sheetPause';

/** Null if the user backs out. Any type is offered: some Android phones mislabel zips. */
export async function pickDocument(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // By default a browser would also read the whole file into a base64 string.
    base64: false,
    // iOS has made a copy already, and would leave it behind on making a second.
    copyToCacheDirectory: Platform.OS !== 'ios',
  });
  await letSheetClose();
  return assets?.[0] ? openPickedDocument(assets[0]) : null;
}
