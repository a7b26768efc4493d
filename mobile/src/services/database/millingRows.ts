import { litresOf } from '@olive/core/calculator';
import { seasonOf, type SeasonId } from '@olive/core/calendar';
import { oilKgOf, type Milling, type SeasonTotals } from '@olive/core/diary';
import { MAX_DECIMALS, shifted } from '@olive/core/numbers';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
import type { Database, Tables } from './tables';

/** Five typed decimals, and three more from the density of oil. */
const SCALE = 8;

const MILLING_COLUMNS = [
  'id',
  'date',
  'millName',
  'olivesKg',
  'oilAmount',
  'oilUnit',
  'feeBasis',
  'millFee',
  'minimumFee',
  'transport',
  'otherCosts',
  'millSharePercent',
  'currency',
  'notes',
  'photoName',
  'containerId',
  'shareState',
  'shareProvince',
  'shareRemoteId',
  'createdAt',
  'updatedAt',
] as const;

function rowOf(milling: Milling): Tables['millings'] {
  const oilKg = oilKgOf(milling);
  return {
    ...milling,
    seasonId: seasonOf(milling.date),
    oilKg,
    oilL: litresOf(oilKg, MAX_DECIMALS),
    olivesScaled: Number(shifted(milling.olivesKg, SCALE)),
    oilScaled: Number(shifted(oilKg, SCALE)),
  };
}

/** Oldest first. */
export const millingsQuery = (db: Database) =>
  db
    .selectFrom('millings')
    .select(MILLING_COLUMNS)
    .orderBy('date')
    .orderBy(sql`rowid`);

export const selectMilling = async (db: Database, id: string): Promise<Milling | null> =>
  (await millingsQuery(db).where('id', '=', id).executeTakeFirst()) ?? null;

export const selectSeasonMillings = (db: Database, seasonId: SeasonId): Promise<Milling[]> =>
  millingsQuery(db).where('seasonId', '=', seasonId).execute();

export const insertMillings = (tx: Database, millings: Milling[]) =>
  inBatches(millings, (batch) => tx.insertInto('millings').values(batch.map(rowOf)).execute());

export const updateMilling = (tx: Database, milling: Milling) =>
  tx.updateTable('millings').set(rowOf(milling)).where('id', '=', milling.id).execute();

export const deleteMillingRow = (tx: Database, id: string) =>
  tx.deleteFrom('millings').where('id', '=', id).execute();

/** Newest first. */
export async function selectSeasonTotals(db: Database): Promise<SeasonTotals[]> {
  const rows = await db
    .selectFrom('millings')
    .select([
      'seasonId',
      sql<number>`count(*)`.as('millingCount'),
      // As text, because a sum can pass what a JavaScript number holds exactly.
      sql<string>`cast(sum(olivesScaled) as text)`.as('olivesKg'),
      sql<string>`cast(sum(oilScaled) as text)`.as('oilKg'),
    ])
    .groupBy('seasonId')
    .orderBy('seasonId', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    olivesKg: shifted(row.olivesKg, -SCALE),
    oilKg: shifted(row.oilKg, -SCALE),
  }));
}

/** Most recently used first. */
export async function selectMillNames(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('millings')
    .select('millName')
    .where('millName', '!=', '')
    .groupBy('millName')
    .orderBy(sql`max(date)`, 'desc')
    .execute();
  return rows.map(({ millName }) => millName);
}
