import type { RecordCounts, Records } from '@olive/core/backup';
import { sql } from 'kysely';

import { selectMillings } from './millingRows';
import { selectAllMovements } from './movementRows';
import type { Database } from './tables';
import { selectWaitingLoads } from './waitingLoadRows';

export async function selectRecords(db: Database): Promise<Records> {
  const containers = await db
    .selectFrom('containers')
    .selectAll()
    .orderBy(sql`rowid`)
    .execute();
  return {
    containers: containers.map((row) => ({ ...row, archived: Boolean(row.archived) })),
    millings: await selectMillings(db),
    waitingLoads: await selectWaitingLoads(db),
    movements: (await selectAllMovements(db)).map(({ seq, ...movement }) => movement),
  };
}

/** Counts what the screens show, so not archived containers. */
export const selectRecordCounts = (db: Database): Promise<RecordCounts> =>
  db
    .selectNoFrom([
      sql<number>`(select count(*) from millings)`.as('millings'),
      sql<number>`(select count(*) from waitingLoads)`.as('waitingLoads'),
      sql<number>`(select count(photoName) from millings) + (select count(photoName) from waitingLoads)`.as(
        'photos',
      ),
      sql<number>`(select count(*) from containers where not archived)`.as('containers'),
      sql<number>`(select count(*) from movements)`.as('movements'),
    ])
    .executeTakeFirstOrThrow();

/** The name of each record's photo, by the record's id. */
export async function selectAttachedPhotos(db: Database) {
  const { rows } = await sql<{ id: string; photoName: string }>`
    select id, photoName from millings where photoName is not null
    union all select id, photoName from waitingLoads where photoName is not null`.execute(db);
  return new Map(rows.map(({ id, photoName }) => [id, photoName]));
}
