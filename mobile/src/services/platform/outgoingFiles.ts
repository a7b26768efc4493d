import type { Destination } from '@olive/core/diary';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { OUTGOING_FOLDER } from './cacheFolders';
import { fillExisting, readable, writeWhole } from './fileHandles';
import type { Outlet } from './fileTypes';
import { letSheetClose } from './sheetPause';

/** Null where the user chooses. */
export const ONLY_DESTINATION: Destination | null = null;

const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Half a file must not be left where it could pass for a whole one. */
async function orRemoved<Result>(file: File, work: () => Promise<Result>) {
  try {
    return await work();
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/** The file stays until the next launch, because the app that receives it may read it late. */
const shareSheet: Outlet = async ({ name, mimeType, fill }) => {
  const file = new File(Paths.cache, OUTGOING_FOLDER, name);
  await orRemoved(file, () => writeWhole(file, fill));
  return () =>
    letSheetClose()
      .then(() => shareAsync(file.uri, { mimeType }))
      .then(() => name);
};

/** Android numbers a second file of the same name by itself; iOS refuses it. */
function unusedName(folder: Directory, name: string, number = 0): string {
  const numbered = number === 0 ? name : name.replace(/\.\w+$/, ` (${number})$&`);
  return Platform.OS === 'ios' && new File(folder, numbered).exists
    ? unusedName(folder, name, number + 1)
    : numbered;
}

const intoFolder =
  (folder: Directory): Outlet =>
  async ({ name, mimeType, fill, isWhole }) => {
    const savedName = unusedName(folder, name);
    // Not File.create, which throws on Android's content:// addresses.
    const file = folder.createFile(savedName, mimeType);
    await orRemoved(file, () => fillExisting(file, fill));
    return () =>
      orRemoved(file, async () => {
        if (!(await isWhole(readable(file))))
          throw new Error('The saved file did not read back whole');
        return savedName;
      });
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
