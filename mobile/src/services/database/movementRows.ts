import {
  replay,
  type HistoryEntry,
  type Movement,
  type PlaceId,
  type StoredMovement,
  type Turn,
} from '@olive/core/cellar';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
import { placeKey, putPostings, selectLedgersFor } from './postingRows';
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

/** The movement with this id, or those of the milling with it. */
export async function selectMovementsOf(db: Database, id: string): Promise<StoredMovement[]> {
  const rows = await db
    .selectFrom('movements')
    .selectAll()
    .where(sql<boolean>`id = ${id} or millingId = ${id} or fillsFor = ${id}`)
    .execute();
  return rows.map(withFlag);
}

const HISTORY_DETAILS = [
  sql<string | null>`(
    select millName from millings where millings.id = coalesce(millingId, fillsFor)
  )`.as('millName'),
  sql<number | null>`case when kind = 'adjust' then (
    select changeCl from postings as own where own.seq = movements.seq
  ) end`.as('differenceCl'),
] as const;

const entriesOfPlace = (db: Database, place: PlaceId) =>
  db
    .selectFrom('postings')
    .innerJoin('movements', 'movements.seq', 'postings.seq')
    .selectAll('movements')
    .select(['changeCl', ...HISTORY_DETAILS])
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
          .selectAll()
          .select([sql<number | null>`null`.as('changeCl'), ...HISTORY_DETAILS])
          // Spelled out, because SQLite picks a partial index only for its own literal terms.
          .$if(scope === 'handOuts', (all) => all.where(sql<boolean>`kind in ('give', 'sale')`))
          .orderBy('date', 'desc')
          .orderBy('seq', 'desc')
          .limit(limit);
  return (await query.execute()).map(withFlag);
}

/** The first transfers, gifts and sales of the grower's own that took oil from a place after a turn. */
export async function selectOutflowsAfter(
  db: Database,
  place: PlaceId,
  { date, seq }: Turn,
  limit: number,
): Promise<HistoryEntry[]> {
  const rows = await entriesOfPlace(db, place)
    .where(sql<boolean>`(postings.date, postings.seq) > (${date}, ${seq})`)
    .where(sql<boolean>`changeCl < 0 and measuredCl is null and fillsFor is null`)
    .orderBy('postings.date')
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

/** Enters the movements in order, after all the others and with no check. */
export async function insertMovements(tx: Database, movements: Movement[]) {
  const first = await nextSeq(tx);
  const stored = movements.map((movement, index) => ({ ...movement, seq: first + index }));
  const ledgers = await selectLedgersFor(tx, stored);
  await insertMovementRows(tx, stored);
  for (const ledger of ledgers) await putPostings(tx, replay(ledger, [], stored).restated);
}

export const insertMovementRows = (tx: Database, movements: StoredMovement[]) =>
  inBatches(movements, (batch) =>
    tx
      .insertInto('movements')
      .values(batch.map((movement) => ({ ...movement, isRacking: Number(movement.isRacking) })))
      .execute(),
  );

/** Its postings go with it. */
export const deleteMovementRow = (tx: Database, { id }: Movement) =>
  tx.deleteFrom('movements').where('id', '=', id).execute();

export async function nextSeq(db: Database) {
  const { seq } = await db
    .selectFrom('movements')
    .select(sql<number>`coalesce(max(seq), 0) + 1`.as('seq'))
    .executeTakeFirstOrThrow();
  return seq;
}
