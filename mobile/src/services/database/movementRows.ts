import type { Centilitres, Movement, PlaceId } from '@olive/core/cellar';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
import { insertPostings, placeKey, refreshFillStarts, type StoredMovement } from './postingRows';
import type { Database } from './tables';

/** A movement as one place's history shows it. */
export interface HistoryEntry extends Movement {
  changeCl: Centilitres;
  millName: string | null;
}

const withFlag = <Row extends { isRacking: number }>({ isRacking, ...row }: Row) => ({
  ...row,
  isRacking: Boolean(isRacking),
});

/** In the order of entry. */
export const selectAllMovements = async (db: Database): Promise<StoredMovement[]> =>
  (await db.selectFrom('movements').selectAll().orderBy('seq').execute()).map(withFlag);

export async function selectMovement(db: Database, key: 'id' | 'millingId', value: string) {
  const row = await db
    .selectFrom('movements')
    .selectAll()
    .where(key, '=', value)
    .executeTakeFirst();
  return row ? withFlag(row) : null;
}

/** Newest first. */
export async function selectHistory(
  db: Database,
  place: PlaceId,
  limit: number,
): Promise<HistoryEntry[]> {
  const rows = await db
    .selectFrom('postings')
    .innerJoin('movements', 'movements.seq', 'postings.seq')
    .leftJoin('millings', 'millings.id', 'movements.millingId')
    .selectAll('movements')
    .select(['changeCl', 'millName'])
    .where('place', '=', placeKey(place))
    .orderBy('postings.date', 'desc')
    .orderBy('postings.seq', 'desc')
    .limit(limit)
    .execute();
  return rows.map(withFlag);
}

/** Enters the movements in order, from `firstSeq` or else after all the others. */
export async function insertMovements(tx: Database, movements: Movement[], firstSeq?: number) {
  const first = firstSeq ?? (await nextSeq(tx));
  const stored = movements.map((movement, index) => ({ ...movement, seq: first + index }));
  await inBatches(stored, (batch) =>
    tx
      .insertInto('movements')
      .values(batch.map((movement) => ({ ...movement, isRacking: Number(movement.isRacking) })))
      .execute(),
  );
  await insertPostings(tx, stored);
  await refreshFillStarts(tx, movements);
}

export async function deleteMovementRow(tx: Database, movement: Movement) {
  await tx.deleteFrom('movements').where('id', '=', movement.id).execute();
  await refreshFillStarts(tx, [movement]);
}

async function nextSeq(db: Database) {
  const { seq } = await db
    .selectFrom('movements')
    .select(sql<number>`coalesce(max(seq), 0) + 1`.as('seq'))
    .executeTakeFirstOrThrow();
  return seq;
}
