import type { Container, Movement } from '@olive/core/cellar';
import type { Milling } from '@olive/core/diary';
import { sql } from 'kysely';

import { millingsQuery } from './millingRows';
import { selectAllMovements } from './movementRows';
import type { Database } from './tables';

/** All that the grower has entered, and nothing that is derived from it. */
export interface Records {
  containers: Container[];
  millings: Milling[];
  movements: Movement[];
}

export type RecordCounts = Record<keyof Records | 'photos', number>;

export async function selectRecords(db: Database): Promise<Records> {
  const containers = await db
    .selectFrom('containers')
    .selectAll()
    .orderBy(sql`rowid`)
    .execute();
  return {
    containers: containers.map((row) => ({ ...row, archived: Boolean(row.archived) })),
    millings: await millingsQuery(db).execute(),
    movements: (await selectAllMovements(db)).map(({ seq, ...movement }) => movement),
  };
}

/** Counts what the screens show, so not archived containers. */
export const selectRecordCounts = (db: Database): Promise<RecordCounts> =>
  db
    .selectNoFrom([
      sql<number>`(select count(*) from millings)`.as('millings'),
      sql<number>`(select count(photoName) from millings)`.as('photos'),
      sql<number>`(select count(*) from containers where not archived)`.as('containers'),
      sql<number>`(select count(*) from movements)`.as('movements'),
    ])
    .executeTakeFirstOrThrow();

export const selectSentShares = (db: Database) =>
  db
    .selectFrom('millings')
    .select(['id', 'shareState', 'shareProvince', 'shareRemoteId'])
    .where('shareState', '=', 'sent')
    .execute();

/** Postings go with their movements, and the millings' photos become loose. */
export async function deleteRecords(tx: Database) {
  for (const table of ['movements', 'millings', 'containers', 'balances'] as const) {
    await tx.deleteFrom(table).execute();
  }
}
