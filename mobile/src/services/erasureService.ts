import { deleteAllRows, scrubFile } from './database/erasure';
import { insertLoosePhotos, selectLoosePhotos } from './database/loosePhotoRows';
import { putPreferences } from './database/preferenceRows';
import type { Database } from './database/tables';
import { withPhotos } from './photoService';
import { removeLeftoverFiles, removeUnsavedPhotos } from './platform/cacheFolders';
import { removeOtherDatabases } from './platform/databaseFiles';
import { listPhotos } from './platform/photoFiles';
import type { Services } from './services';

/**
 * The rows go together or not at all, and `onErased` hears of it at once. If a later step fails,
 * calling this again finishes it.
 */
export async function deleteAllData(services: Services, onErased?: () => void) {
  const { store } = services;
  const inNewFile = await store.isDamaged();
  const stored = await store
    .preferences()
    .catch((error: unknown) => (inNewFile ? null : Promise.reject(error)));

  async function erase(tx: Database) {
    await deleteAllRows(tx);
    await insertLoosePhotos(tx, await listPhotos());
    if (!stored) return;
    // The app stays readable, and still knows that the system has shown its permission prompt.
    const { language, currency } = stored.settings;
    await putPreferences(tx, { language, currency, notificationsAsked: stored.notificationsAsked });
  }

  await withPhotos(services, () => store.replace(erase, { inNewFile }).then(onErased));
  await removeOtherDatabases('all');
  await removeLeftoverFiles();
  await removeUnsavedPhotos();
  await store.read(scrubFile);
  const leftBehind = await selectLoosePhotos(store.db);
  if (leftBehind.length > 0) throw new Error('Some photos could not be deleted');
}
