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

/** Postings go with their movements, and the records' photos become loose. */
export async function deleteRecords(tx: Database) {
  for (const table of [
    'movements',
    'millings',
    'waitingLoads',
    'containers',
    'balances',
  ] as const) {
    await tx.deleteFrom(table).execute();
  }
}
