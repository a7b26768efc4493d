import type { Milling, RefusalCause } from '@olive/core/diary';
import type { SharedRecord } from '@olive/core/pool';
import { sql } from 'kysely';

import type { Database } from './tables';

const millingWith = (tx: Database, id: string) => tx.updateTable('millings').where('id', '=', id);

/** Oldest first. */
export const selectPendingIds = async (db: Database) =>
  (
    await db
      .selectFrom('millings')
      .select('id')
      .where('shareState', '=', 'pending')
      .orderBy('date')
      .orderBy(sql`rowid`)
      .execute()
  ).map(({ id }) => id);

const countOf = (condition: string) => sql<number>`count(*) filter (where ${sql.raw(condition)})`;

/** By the state that is shown. `retriable` is all that Retry would send. */
export const countShares = (db: Database) =>
  db
    .selectFrom('millings')
    .select([
      countOf(`shareState = 'pending' and unconfirmedShare is null`).as('pending'),
      countOf(`shareState = 'failed' and unconfirmedShare is null`).as('failed'),
      countOf(`unconfirmedShare is not null`).as('unconfirmed'),
      countOf(`shareState = 'sent'`).as('sent'),
      countOf(`shareState in ('pending', 'failed')`).as('retriable'),
    ])
    .executeTakeFirstOrThrow();

export const selectRefusalCauses = async (db: Database) =>
  (
    await db
      .selectFrom('millings')
      .select('shareRefusal')
      .distinct()
      .where('shareState', '=', 'failed')
      .execute()
  ).flatMap(({ shareRefusal }) => shareRefusal ?? []);

/** Not if a restore has meanwhile shown it to be sent. */
export const setUnconfirmed = (tx: Database, id: string, record: SharedRecord | null) =>
  millingWith(tx, id)
    .set({ unconfirmedShare: record && JSON.stringify(record) })
    .where('shareState', '!=', 'sent')
    .execute();

/** Whatever happened to the milling while the request was under way: the pool has it now. */
export const markSent = (tx: Database, id: string, shareProvince: string, shareRemoteId: string) =>
  millingWith(tx, id)
    .set({ shareState: 'sent', shareProvince, shareRemoteId, unconfirmedShare: null })
    .execute();

/** Not if it was edited meanwhile: the refusal was of the old figures. */
export const markFailed = (tx: Database, { id, updatedAt }: Milling, shareRefusal: RefusalCause) =>
  millingWith(tx, id)
    .set({ shareState: 'failed', shareRefusal })
    .where('shareState', '=', 'pending')
    .where('updatedAt', '=', updatedAt)
    .execute();

export const requeueFailed = (tx: Database) =>
  tx
    .updateTable('millings')
    .set({ shareState: 'pending', shareRefusal: null })
    .where('shareState', '=', 'failed')
    .execute();

const canMoveTo = (province: string, exceptId: string) =>
  sql<boolean>`shareState in ('pending', 'failed') and unconfirmedShare is null and shareProvince != ${province} and id != ${exceptId}`;

/** Shares that certainly never left, and are meant for another province. */
export const countMovable = async (db: Database, province: string, exceptId: string) =>
  (await db.selectFrom('millings').select('id').where(canMoveTo(province, exceptId)).execute())
    .length;

export const moveUnsent = (tx: Database, shareProvince: string, exceptId: string) =>
  tx
    .updateTable('millings')
    .set({ shareProvince, shareState: 'pending', shareRefusal: null })
    .where(canMoveTo(shareProvince, exceptId))
    .execute();
