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
  /** How many changes the latest backup lacks, wherever it went. */
  changesSinceBackup: number;
}

/** Only a file in a folder is known to be there: the other two do not say what became of it. */
export type Destination = 'folder' | 'send' | 'download';

/** A change made while the backup was being written is not in it. */
export function stateAfterBackup(
  destination: Destination,
  day: Day,
  changesMeanwhile: number,
): Partial<BackupState> {
  const lacks = { changesSinceBackup: changesMeanwhile };
  const unsavedSince = changesMeanwhile > 0 ? day : null;
  if (destination === 'folder') return { ...lacks, backupSavedOn: day, unsavedSince };
  if (destination === 'download') return { ...lacks, backupHandedOverOn: day, unsavedSince };
  // The share sheet may have been cancelled, so the reminder is only put off.
  return { ...lacks, backupHandedOverOn: day, backupPutOffOn: day };
}

/** What stands against trusting the last backup's date. Null without a backup: that says it all. */
export function backupCaveat(state: BackupState) {
  if (!state.backupSavedOn && !state.backupHandedOverOn) return null;
  if (state.changesSinceBackup > 0) return 'changedSince';
  return state.unsavedSince === null ? null : 'due';
}

export function isBackupDue({ unsavedSince, backupPutOffOn }: BackupState, today: Day) {
  const isRecent = (day: Day | null) =>
    day !== null && day <= today && today < dayAfter(day, PATIENCE_DAYS);
  return unsavedSince !== null && !isRecent(unsavedSince) && !isRecent(backupPutOffOn);
}
