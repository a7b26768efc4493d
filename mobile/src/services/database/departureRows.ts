import { sharingOf, type Departure } from '@olive/core/diary';

import type { Database } from './tables';

interface DepartureRow extends Omit<Departure, 'unconfirmedShare'> {
  /** JSON. */
  unconfirmedShare: string | null;
}

const withDepartures = (db: Database) =>
  db.withTables<{
    /** Triggers keep this in step with the millings, but leave a row whose milling is deleted. */
    departures: DepartureRow;
    /** The backups made here, for as long as `departures` has missed nothing since. */
    backupsMade: { createdAt: string };
  }>();

const departureOf = (row: DepartureRow): Departure => ({
  ...row,
  unconfirmedShare: JSON.parse(row.unconfirmedShare ?? 'null'),
});

/** For a milling that is not in the diary, though it may have been before a restore. */
export async function selectDepartedSharing(db: Database, id: string) {
  const row = await withDepartures(db)
    .selectFrom('departures')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return sharingOf(row && departureOf(row));
}
