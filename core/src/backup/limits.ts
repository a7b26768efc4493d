import { BackupRefusal } from './refusal';

/** A restore refuses a file past these. A backup keeps to them too, so that it restores. */
export const BACKUP_LIMITS = { entries: 10_000, archiveMb: 512, entryMb: 64 };

const MB = 1024 * 1024;

export function checkArchiveSize(bytes: number) {
  if (bytes > BACKUP_LIMITS.archiveMb * MB) throw new BackupRefusal('tooLarge');
}

export function checkEntrySize(bytes: number) {
  if (bytes > BACKUP_LIMITS.entryMb * MB) throw new BackupRefusal('entryTooLarge');
}

export function checkEntryCount(entries: number) {
  if (entries > BACKUP_LIMITS.entries) throw new BackupRefusal('tooManyEntries');
}

/** Give the result each entry's unpacked size: it throws at the first one past a limit. */
export function entryTally() {
  let entries = 0;
  let totalBytes = 0;
  return (bytes: number) => {
    checkEntryCount(++entries);
    checkArchiveSize((totalBytes += bytes));
    checkEntrySize(bytes);
  };
}
