import type { WaitingLoad } from '@olive/core/diary';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
import type { Database, Tables } from './tables';

const loadOf = (row: Tables['waitingLoads']): WaitingLoad => ({
  ...row,
  share: Boolean(row.share),
});

/** Oldest first. */
export const selectWaitingLoads = async (db: Database) =>
  (
    await db
      .selectFrom('waitingLoads')
      .selectAll()
      .orderBy('date')
      .orderBy('createdAt')
      .orderBy(sql`rowid`)
      .execute()
  ).map(loadOf);

export const insertWaitingLoads = (tx: Database, loads: WaitingLoad[]) =>
  inBatches(loads, (batch) =>
    tx
      .insertInto('waitingLoads')
      .values(batch.map((load) => ({ ...load, share: Number(load.share) })))
      .execute(),
  );

/** Removes the load, if there is one, and gives it. Its photo is loose until a record takes it. */
export async function takeWaitingLoad(tx: Database, id: string) {
  const row = await tx
    .deleteFrom('waitingLoads')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return row ? loadOf(row) : null;
}
