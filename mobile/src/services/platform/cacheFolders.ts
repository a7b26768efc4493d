import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const OUTGOING_FOLDER = 'outgoing';
export const INCOMING_FOLDER = 'DocumentPicker';

function removeFolders(...names: string[]) {
  for (const name of names) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Where iOS puts its own copy of a picked document: tmp/<app id>-Inbox. */
function removeInboxes() {
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporary.exists) return;
  for (const entry of temporary.list()) if (entry.name.endsWith('-Inbox')) entry.delete();
}

/** Exports, backups, and the copy of a backup whose restore was cut off. */
export async function removeLeftoverFiles() {
  removeFolders(OUTGOING_FOLDER, INCOMING_FOLDER);
  if (Platform.OS === 'ios') removeInboxes();
}

/** Photos taken for a milling that was never saved. A parked form still needs its own. */
export const removeUnsavedPhotos = async () => removeFolders('ImagePicker', 'ImageManipulator');
