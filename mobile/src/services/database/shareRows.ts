import type { Milling } from '@olive/core/diary';
import { sql } from 'kysely';

import { millingsQuery } from './millingRows';
import type { Database } from './tables';

export const selectNextPending = (db: Database): Promise<Milling | undefined> =>
  millingsQuery(db).where('shareState', '=', 'pending').limit(1).executeTakeFirst();

export async function countUnsent(db: Database) {
  return db
    .selectFrom('millings')
    .select([
      sql<number>`count(*) filter (where shareState = 'pending')`.as('pending'),
      sql<number>`count(*) filter (where shareState = 'failed')`.as('failed'),
    ])
    .where('shareState', 'in', ['pending', 'failed'])
    .executeTakeFirstOrThrow();
}

/** Even if sharing was switched off while the request was under way: the pool has it now. */
export const markSent = (tx: Database, { id, shareProvince }: Milling, shareRemoteId: string) =>
  tx
    .updateTable('millings')
    .set({ shareState: 'sent', shareProvince, shareRemoteId })
    .where('id', '=', id)
    .execute();

/** Not if it was edited meanwhile: the refusal was of the old figures. */
export const markFailed = (tx: Database, { id, updatedAt }: Milling) =>
  tx
    .updateTable('millings')
    .set({ shareState: 'failed' })
    .where('id', '=', id)
    .where('shareState', '=', 'pending')
    .where('updatedAt', '=', updatedAt)
    .execute();

export const requeueFailed = (tx: Database) =>
  tx
    .updateTable('millings')
    .set({ shareState: 'pending' })
    .where('shareState', '=', 'failed')
    .execute();
