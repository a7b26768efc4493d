import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { OUTGOING_FOLDER } from './cacheFolders';
import { copyIn, discard, orRemoved, readable, writeWhole } from './fileHandles';
import type { Outlet } from './fileTypes';
import { newId } from './ids';

/**
 * False if the name is in use. Otherwise `file` now stands for the one in the folder: a copy
 * would not say where it went, and a cloud drive's addresses hold no names.
 */
async function moveInto(folder: Directory, file: File) {
  const { name } = file;
  if (Platform.OS === 'ios' && new File(folder, name).exists) return false;
  const earlier = new Set(folder.list().map(({ uri }) => uri));
  try {
    await file.move(folder);
    return true;
  } catch (error) {
    if (Object(error).code === 'ERR_DESTINATION_ALREADY_EXISTS') return false;
    // Half a file goes too, but only where it is certain to be this one.
    const begun = folder.list().find((each) => !earlier.has(each.uri) && each.name.endsWith(name));
    begun?.delete();
    throw error;
  }
}

/** Writes in the cache, moves the file under a name that is free, and checks a copy read back. */
export const intoFolder =
  (folder: Directory): Outlet =>
  async ({ name, fill, isWhole }) => {
    const desk = new Directory(Paths.cache, OUTGOING_FOLDER, newId());
    const file = new File(desk, name);
    await orRemoved(desk, () => writeWhole(file, fill));

    async function deliver() {
      let savedName = name;
      for (let number = 1; !(await moveInto(folder, file)); number++) {
        savedName = name.replace(/\.\w+$/, ` (${number})$&`);
        await file.move(new File(desk, savedName));
      }
      await orRemoved(file, async () => {
        const readBack = new File(desk, 'read-back');
        await copyIn(file, readBack);
        if (!(await isWhole(readable(readBack))))
          throw new Error('The saved file did not read back whole');
      });
      return savedName;
    }
    return () => deliver().finally(() => discard(desk));
  };
