import { Directory, Paths } from 'expo-file-system';

export const OUTGOING_FOLDER = 'outgoing';

function removeFolders(...names: string[]) {
  for (const name of names) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Exports, backups, and the picker's copy of a backup whose restore was cut off. */
export const removeLeftoverFiles = async () => removeFolders(OUTGOING_FOLDER, 'DocumentPicker');

/** Photos taken for a milling that was never saved. A parked form still needs its own. */
export const removeUnsavedPhotos = async () => removeFolders('ImagePicker', 'ImageManipulator');
