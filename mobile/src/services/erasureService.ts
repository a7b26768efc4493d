import type { Services } from './createServices';
import { deleteAllRows, scrubFile } from './database/erasure';
import { selectLoosePhotos } from './database/loosePhotoRows';
import { withPhotos } from './photoService';
import { removeLeftoverFiles, removeUnsavedPhotos } from './platform/cacheFolders';

/** The app stays readable, and still knows that the system has shown its permission prompt. */
const KEPT_PREFERENCES = ['language', 'currency', 'notificationsAsked'];

/** The rows go together or not at all. If a later step fails, calling this again finishes it. */
export async function deleteAllData(services: Services) {
  const { store } = services;
  await withPhotos(services, () => store.write((tx) => deleteAllRows(tx, KEPT_PREFERENCES)));
  await removeLeftoverFiles();
  await removeUnsavedPhotos();
  await store.read(scrubFile);
  const leftBehind = await selectLoosePhotos(store.db);
  if (leftBehind.length > 0) throw new Error('Some photos could not be deleted');
}
