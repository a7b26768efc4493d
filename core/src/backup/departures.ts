import type { Departure, Milling } from '../diary';
import { sharedRecordOf } from '../pool';
import type { BackupContents } from './contents';

/** One that was waiting, or refused, needed no edit to go after the backup was made. */
function departureInBackup(milling: Milling, wasMadeHere: boolean): Departure | null {
  const { id, shareState, shareProvince, shareRemoteId } = milling;
  if (shareState === 'sent' && shareProvince)
    return { id, shareProvince, shareRemoteId, unconfirmedShare: null };
  const mayHaveGone = shareState !== 'off' && shareProvince !== null && !wasMadeHere;
  const record =
    milling.unconfirmedShare ?? (mayHaveGone ? sharedRecordOf(shareProvince, milling) : null);
  return (
    record && { id, shareProvince: record.province, shareRemoteId: null, unconfirmedShare: record }
  );
}

/**
 * All that either side knows to have left, by milling. A phone that made the backup, and has
 * forgotten nothing since, also knows what has not.
 */
export function departuresAfterRestore(
  backup: Pick<BackupContents, 'createdAt' | 'millings' | 'departures'>,
  phone: { departures: Departure[]; backupsMade: string[] },
) {
  const wasMadeHere = phone.backupsMade.includes(backup.createdAt);
  const inBackup = backup.millings.flatMap((each) => departureInBackup(each, wasMadeHere) ?? []);
  const known = new Map<string, Departure>();
  for (const departure of [...backup.departures, ...inBackup, ...phone.departures]) {
    const isSent = known.get(departure.id)?.unconfirmedShare === null;
    if (!isSent) known.set(departure.id, departure);
  }
  return known;
}
