import type { Destination } from '@olive/core/diary';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { OUTGOING_FOLDER } from './cacheFolders';
import { orRemoved, writeWhole } from './fileHandles';
import type { Outlet } from './fileTypes';
import { intoFolder } from './intoFolder';
import { letSheetClose } from './sheetPause';

/** Null where the user chooses. */
export const ONLY_DESTINATION: Destination | null = null;

const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** The file stays until the next launch, because the app that receives it may read it late. */
const shareSheet: Outlet = async ({ name, mimeType, fill }) => {
  const file = new File(Paths.cache, OUTGOING_FOLDER, name);
  await orRemoved(file, () => writeWhole(file, fill));
  return () =>
    letSheetClose()
      .then(() => shareAsync(file.uri, { mimeType }))
      .then(() => name);
};

/** Null if the user backs out of choosing a folder. */
export async function openOutlet(destination: Destination): Promise<Outlet | null> {
  if (destination !== 'folder') return shareSheet;
  await letSheetClose();
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    CANCELLED.includes(error.code ?? '') ? null : Promise.reject(error),
  );
  await letSheetClose();
  return folder && intoFolder(folder);
}
