import type { HistoryEntry, Movement, PlaceId } from '@olive/core/cellar';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
import { insertPostings, placeKey, refreshFillStarts, type StoredMovement } from './postingRows';
import type { Database } from './tables';

/** One place's movements, or the whole cellar's: all of them, or only gifts and sales. */
export type HistoryScope = { place: PlaceId } | 'all' | 'handOuts';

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

const entriesOfPlace = (db: Database, place: PlaceId) =>
  db
    .selectFrom('postings')
    .innerJoin('movements', 'movements.seq', 'postings.seq')
    .leftJoin('millings', 'millings.id', 'movements.millingId')
    .selectAll('movements')
    .select(['changeCl', 'millName'])
    .where('place', '=', placeKey(place));

/** Newest first. */
export async function selectHistory(
  db: Database,
  scope: HistoryScope,
  limit: number,
): Promise<HistoryEntry[]> {
  const query =
    typeof scope === 'object'
      ? entriesOfPlace(db, scope.place)
          .orderBy('postings.date', 'desc')
          .orderBy('postings.seq', 'desc')
          .limit(limit)
      : db
          .selectFrom('movements')
          .leftJoin('millings', 'millings.id', 'movements.millingId')
          .selectAll('movements')
          .select([sql<number | null>`null`.as('changeCl'), 'millName'])
          // Spelled out, because SQLite picks a partial index only for its own literal terms.
          .$if(scope === 'handOuts', (all) => all.where(sql<boolean>`kind in ('give', 'sale')`))
          .orderBy('movements.date', 'desc')
          .orderBy('seq', 'desc')
          .limit(limit);
  return (await query.execute()).map(withFlag);
}

/** The first movements that took oil from a place after this turn of entry. */
export async function selectOutflowsAfter(
  db: Database,
  place: PlaceId,
  seq: number,
  limit: number,
): Promise<HistoryEntry[]> {
  const rows = await entriesOfPlace(db, place)
    .where('postings.seq', '>', seq)
    .where('changeCl', '<', 0)
    .orderBy('postings.seq')
    .limit(limit)
    .execute();
  return rows.map(withFlag);
}

export async function selectRackingInto(db: Database, containerId: string, date: string) {
  const row = await db
    .selectFrom('movements')
    .selectAll()
    .where('toContainerId', '=', containerId)
    .where('isRacking', '=', 1)
    .where('date', '=', date)
    .executeTakeFirst();
  return row && withFlag(row);
}

/** Most recently used first. */
export async function selectRecipients(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('movements')
    .select('recipient')
    .where('recipient', 'is not', null)
    .groupBy('recipient')
    .orderBy(sql`max(date)`, 'desc')
    .execute();
  return rows.flatMap(({ recipient }) => recipient ?? []);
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
