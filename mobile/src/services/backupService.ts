import { BackupRefusal, photoNamesIn, summaryOf } from '@olive/core/backup';
import { dayOf } from '@olive/core/calendar';
import { stateAfterBackup, type BackupState, type Destination } from '@olive/core/diary';
import { StorageError } from '@olive/core/stored';

import { checkArchive } from './backup/checkArchive';
import { planArchive } from './backup/writeArchive';
import { putBackupsMade, selectStrayDepartures } from './database/departureRows';
import { putPreferences, selectPreferences } from './database/preferenceRows';
import { selectRecordCounts, selectRecords } from './database/recordRows';
import { withPhotos } from './photoService';
import type { Outlet, ReadableFile } from './platform/fileTypes';
import { pacing, stretchOf, type OnProgress } from './progress';
import type { Services } from './services';

export const loadBackupState = ({ store }: Services): Promise<BackupState> => store.preferences();

export const putOffBackup = ({ store, now }: Services) =>
  store.write((tx) => putPreferences(tx, { backupPutOffOn: dayOf(now()) }));

/** Null where the data cannot be read, which must not stand in the way of replacing it. */
export const loadRecordCounts = ({ store }: Services) =>
  selectRecordCounts(store.db).catch((error: unknown) =>
    error instanceof StorageError && ['needsHttps', 'openElsewhere'].includes(error.trouble)
      ? Promise.reject(error)
      : null,
  );

export interface BackupOrder {
  destination: Destination;
  outlet: Outlet;
  includePhotos: boolean;
}

export async function createBackup(
  services: Services,
  { destination, outlet, includePhotos }: BackupOrder,
  onProgress: OnProgress,
) {
  const { store, now } = services;
  const advance = pacing(services, onProgress);
  const writtenAt = destination === 'folder' ? 0.6 : 1;
  const madeAt = now();

  const isWhole = (saved: ReadableFile) =>
    checkArchive(saved, stretchOf(advance, writtenAt, 1)).then(
      ({ contents, soundPhotos }) => soundPhotos.length === contents.photos.length,
      (error: unknown) => (error instanceof BackupRefusal ? false : Promise.reject(error)),
    );

  // No record can drop or change its photo between the snapshot and the last file read.
  const { contents, changesHeld, deliver } = await withPhotos(services, async () => {
    const { preferences, ...records } = await store.read(async (db) => ({
      preferences: await selectPreferences(db),
      ...(await selectRecords(db)),
      departures: await selectStrayDepartures(db),
    }));
    const { contents, fill } = await planArchive(
      { settings: preferences.settings, ...records },
      madeAt,
      includePhotos,
      stretchOf(advance, 0, writtenAt),
    );
    // In this turn, so that no deletion comes between. Without it, a restore is only more cautious.
    await putBackupsMade(store.db, [contents.createdAt]).catch(() => {});
    const name = `olive-yield-backup-${dayOf(madeAt)}.zip`;
    return {
      contents,
      changesHeld: preferences.changesSinceBackup,
      deliver: await outlet({ name, mimeType: 'application/zip', fill, isWhole }),
    };
  });
  onProgress(writtenAt);
  const fileName = await deliver();
  const summary = summaryOf(contents);
  // The backup exists whether or not it can be noted.
  await store
    .write(async (tx) => {
      const meanwhile = Math.max((await selectPreferences(tx)).changesSinceBackup - changesHeld, 0);
      await putPreferences(tx, stateAfterBackup(destination, summary.madeOn, meanwhile));
    })
    .catch(() => {});
  const missingPhotos = photoNamesIn(contents).length - contents.photos.length;
  return { fileName, missingPhotos, ...summary };
}
