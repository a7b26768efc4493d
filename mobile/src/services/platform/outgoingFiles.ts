import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { OUTGOING_FOLDER } from './cacheFolders';
import { writeWhole } from './fileHandles';
import type { HandOver, OutgoingFile } from './fileTypes';

/** The file stays until the next launch, because the app that receives it may read it late. */
export async function writeOutgoingFile({ name, mimeType, fill }: OutgoingFile): Promise<HandOver> {
  const file = new File(Paths.cache, OUTGOING_FOLDER, name);
  try {
    await writeWhole(file, fill);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
  return () => shareAsync(file.uri, { mimeType });
}
