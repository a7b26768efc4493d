import { insertLoosePhotos, selectLoosePhotos } from './database/loosePhotoRows';
import { putPreferences, selectPreferences } from './database/preferenceRows';
import type { Refill } from './database/rebuild';
import { withPhotos } from './photoService';
import { removeLeftoverFiles, removeUnsavedPhotos } from './platform/cacheFolders';
import { removeOtherDatabases } from './platform/databaseFiles';
import { listPhotos } from './platform/photoFiles';
import type { Services } from './services';

const startAfresh: Refill<void> = async (tx, salvage) => {
  await insertLoosePhotos(tx, await listPhotos());
  const stored = await salvage(selectPreferences);
  if (!stored) return;
  // The app stays readable, and still knows that the system has shown its permission prompt.
  const { language, currency } = stored.settings;
  await putPreferences(tx, { language, currency, notificationsAsked: stored.notificationsAsked });
};

/**
 * The rows go together or not at all, and `onErased` hears of it at once. If a later step fails,
 * calling this again finishes it.
 */
export async function deleteAllData(services: Services, onErased?: () => void) {
  const { store } = services;
  await withPhotos(services, () =>
    store.replace(startAfresh).then(onErased).then(removeOtherDatabases),
  );
  await removeLeftoverFiles();
  await removeUnsavedPhotos();
  const leftBehind = await selectLoosePhotos(store.db);
  if (leftBehind.length > 0) throw new Error('Some photos could not be deleted');
}
