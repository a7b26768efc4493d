import { getDocumentAsync } from 'expo-document-picker';

import type { OnProgress } from '../progress';
import type { PickedFile } from './fileTypes';
import { openPickedDocument } from './pickedFiles';
import { letSheetClose } from './sheetPause';

/** Null if the user backs out. Any type is offered: some Android phones mislabel zips. */
export async function pickDocument(onCopying: OnProgress): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // By default a browser would also read the whole file into a base64 string.
    base64: false,
    // Android would copy on the thread that draws. iOS has a copy, and would leave it on making a second.
    copyToCacheDirectory: false,
  });
  await letSheetClose();
  return assets?.[0] ? openPickedDocument(assets[0], onCopying) : null;
}
