import { summaryOf } from './backup/summary';
import { writeArchive } from './backup/writeArchive';
import type { Services } from './createServices';
import { putPreferences, selectPreferences } from './database/preferenceRows';
import { selectRecordCounts, selectRecords } from './database/recordRows';
import { withPhotos } from './photoService';
import { pacing, type OnProgress } from './progress';

export type { BackupSummary } from './backup/summary';
export type { RecordCounts } from './database/recordRows';

export const loadLastBackupDay = async ({ store }: Services) =>
  (await store.preferences()).lastBackupOn;

export const loadRecordCounts = ({ store }: Services) => selectRecordCounts(store.db);

/** Writes the backup and opens the share sheet, which does not tell whether the file was kept. */
export async function createBackup(services: Services, onProgress: OnProgress) {
  const { store, now } = services;
  const advance = pacing(services, onProgress);
  // No milling can drop or change its photo between the snapshot and the last file read.
  const { name, contents, handOver } = await withPhotos(services, async () => {
    const snapshot = await store.read(async (db) => ({
      settings: (await selectPreferences(db)).settings,
      ...(await selectRecords(db)),
    }));
    return writeArchive(snapshot, now(), advance);
  });
  onProgress(1);
  await handOver();

  const summary = summaryOf(contents);
  // The backup exists whether or not its date can be noted.
  await store.write((tx) => putPreferences(tx, { lastBackupOn: summary.madeOn })).catch(() => {});
  return { fileName: name, ...summary };
}
