import {
  ENTRY_CHOICES,
  exactOilKg,
  litresOf,
  oilKgOf,
  OPTIONAL_AMOUNTS,
  type Measure,
} from '@olive/core/calculator';
import { seasonOf } from '@olive/core/calendar';
import type { Milling, SeasonTotals } from '@olive/core/diary';
import { MAX_DECIMALS, shifted } from '@olive/core/numbers';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
import type { Database, Tables } from './tables';

/** Five typed decimals, and three more from the density of oil. */
const SCALE = 8;

const MILLING_COLUMNS = [
  'id',
  'date',
  'oilDate',
  'millName',
  'olivesKg',
  'oilAmount',
  ...ENTRY_CHOICES,
  ...OPTIONAL_AMOUNTS,
  'currency',
  'notes',
  'photoName',
  'containerId',
  'shareState',
  'shareProvince',
  'shareRemoteId',
  'unconfirmedShare',
  'shareRefusal',
  'createdAt',
  'updatedAt',
] as const;

function rowOf(milling: Milling): Tables['millings'] {
  const oilKg = oilKgOf(milling);
  return {
    ...milling,
    unconfirmedShare: milling.unconfirmedShare && JSON.stringify(milling.unconfirmedShare),
    seasonId: seasonOf(milling.date),
    oilKg,
    oilL: litresOf(oilKg, MAX_DECIMALS),
    olivesScaled: Number(shifted(milling.olivesKg, SCALE)),
    oilScaled: Number(shifted(oilKg, SCALE)),
  };
}

/** Oldest first: all of them, or those with this value. */
export async function selectMillings(
  db: Database,
  only?: [key: 'id' | 'seasonId', value: string],
): Promise<Milling[]> {
  const all = db
    .selectFrom('millings')
    .select(MILLING_COLUMNS)
    .orderBy('date')
    .orderBy(sql`rowid`);
  const rows = await (only ? all.where(only[0], '=', only[1]) : all).execute();
  return rows.map((row) => ({
    ...row,
    unconfirmedShare: JSON.parse(row.unconfirmedShare ?? 'null'),
  }));
}

export const selectMilling = async (db: Database, id: string) =>
  (await selectMillings(db, ['id', id]))[0] ?? null;

export const insertMillings = (tx: Database, millings: Milling[]) =>
  inBatches(millings, (batch) => tx.insertInto('millings').values(batch.map(rowOf)).execute());

export const updateMilling = (tx: Database, milling: Milling) =>
  tx.updateTable('millings').set(rowOf(milling)).where('id', '=', milling.id).execute();

export const deleteMillingRow = (tx: Database, id: string) =>
  tx.deleteFrom('millings').where('id', '=', id).execute();

/** The sum of each milling's oil in tenths, rounded half up in whole numbers as its own screen does. */
function tenthsOfOil(unit: Measure) {
  const tenth = sql.lit(Number(shifted(exactOilKg('0.1', unit), SCALE)));
  return sql<string>`cast(sum((2 * oilScaled + ${tenth}) / (2 * ${tenth})) as text)`;
}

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
      tenthsOfOil('kg').as('shownOilKg'),
      tenthsOfOil('L').as('shownOilL'),
    ])
    .groupBy('seasonId')
    .orderBy('seasonId', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    olivesKg: shifted(row.olivesKg, -SCALE),
    oilKg: shifted(row.oilKg, -SCALE),
    shownOilKg: shifted(row.shownOilKg, -1),
    shownOilL: shifted(row.shownOilL, -1),
  }));
}
