import { departureSchema } from '@olive/core/backup';
import { sharingOf, type Departure } from '@olive/core/diary';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
import type { Salvage } from './rebuild';
import type { Database, Tables } from './tables';

type DepartureRow = Tables['departures'];

const departureOf = (row: DepartureRow): Departure => ({
  ...row,
  unconfirmedShare: JSON.parse(row.unconfirmedShare ?? 'null'),
});

/** For a milling that is not in the diary, though it may have been before a restore. */
export async function selectDepartedSharing(db: Database, id: string) {
  const row = await db.selectFrom('departures').selectAll().where('id', '=', id).executeTakeFirst();
  return sharingOf(row && departureOf(row));
}

/** Those that no milling tells of. */
export const selectStrayDepartures = async (db: Database) =>
  (
    await db
      .selectFrom('departures')
      .selectAll()
      .where('id', 'not in', db.selectFrom('millings').select('id'))
      .execute()
  ).map(departureOf);

export const putDepartures = (tx: Database, departures: Departure[]) =>
  inBatches(departures, (batch) =>
    tx
      .replaceInto('departures')
      .values(
        batch.map((each) => ({
          ...each,
          unconfirmedShare: each.unconfirmedShare && JSON.stringify(each.unconfirmedShare),
        })),
      )
      .execute(),
  );

export const putBackupsMade = (tx: Database, instants: string[]) =>
  inBatches(instants, (batch) =>
    tx
      .replaceInto('backupsMade')
      .values(batch.map((createdAt) => ({ createdAt })))
      .execute(),
  );

// Unquoted: SQLite takes a quoted column that damage has renamed for a piece of text.
const DEPARTURES = sql<DepartureRow>`
  select id, shareProvince, shareRemoteId, unconfirmedShare from departures`;
const DEPARTED_MILLINGS = sql<DepartureRow>`
  select id, coalesce(shareProvince, unconfirmedShare ->> 'province') as shareProvince, shareRemoteId, unconfirmedShare
  from millings where shareState = 'sent' or unconfirmedShare is not null`;
const BACKUPS_MADE = sql<{ createdAt: string }>`
  select createdAt from backupsMade where typeof(createdAt) = 'text'`;

/** From two tables, so that damage to one loses nothing that the other holds. */
export async function salvageDepartures(salvage: Salvage) {
  const read = (query: typeof DEPARTURES) =>
    salvage(async (old) =>
      (await query.execute(old)).rows.map((row) => departureSchema.parse(departureOf(row))),
    );
  const [noted, ofMillings] = [await read(DEPARTURES), await read(DEPARTED_MILLINGS)];
  const made = noted && (await salvage((old) => BACKUPS_MADE.execute(old)));
  return {
    departures: [...(noted ?? []), ...(ofMillings ?? [])],
    backupsMade: made?.rows.map(({ createdAt }) => createdAt) ?? [],
  };
}
