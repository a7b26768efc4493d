import { dayAfter, type Day } from '../calendar';

const PATIENCE_DAYS = 14;

export interface BackupState {
  /** The latest backup that the app has read back, or restored from. */
  backupSavedOn: Day | null;
  /** The latest backup given to a share sheet or a browser, which do not say what became of it. */
  backupHandedOverOn: Day | null;
  /** The first change to the records that no backup holds. */
  unsavedSince: Day | null;
  backupPutOffOn: Day | null;
}

export function isBackupDue({ unsavedSince, backupPutOffOn }: BackupState, today: Day) {
  const isRecent = (day: Day | null) =>
    day !== null && day <= today && today < dayAfter(day, PATIENCE_DAYS);
  return unsavedSince !== null && !isRecent(unsavedSince) && !isRecent(backupPutOffOn);
}
