import type { Day } from '@olive/core/calendar';
import { countedRatios, yieldRatioOf, type SharedRecord, type Weights } from '@olive/core/pool';
import type { Database } from 'better-sqlite3';

type StoredShare = SharedRecord & { id: string; createdAt: Day };
type Selection = Pick<SharedRecord, 'province' | 'season'>;

const IN_SELECTION = 'FROM shares WHERE province = @province AND season = @season';
const USUAL = `${IN_SELECTION} AND yield_ratio BETWEEN @lowest AND @highest`;

export function createShareRepository(database: Database) {
  const bounds = countedRatios();
  const insert = database.prepare(`
    INSERT INTO shares (province, season, yield_ratio, date, olives_kg, oil_kg, id, created_at)
    VALUES (@province, @season, @yieldRatio, @date, @olivesKg, @oilKg, @id, @createdAt)
    ON CONFLICT DO NOTHING`);
  const findId = database.prepare(`
    SELECT id ${IN_SELECTION} AND yield_ratio = @yieldRatio
    AND date = @date AND olives_kg = @olivesKg AND oil_kg = @oilKg`);
  const count = database.prepare(`SELECT count(*) ${USUAL}`);
  const pair = database.prepare<object, Weights>(`
    SELECT olives_kg AS olivesKg, oil_kg AS oilKg ${USUAL}
    ORDER BY yield_ratio LIMIT 2 OFFSET @rank`);
  const anyRow = database.prepare('SELECT 1 FROM shares LIMIT 1');

  return {
    /** The id that the record is stored under: the earlier one, if it was there already. */
    addOnce(share: StoredShare) {
      const row = { ...share, yieldRatio: yieldRatioOf(share) };
      return insert.run(row).changes > 0 ? share.id : (findId.pluck().get(row) as string);
    },

    countUsual: (selection: Selection) => count.pluck().get({ ...selection, ...bounds }) as number,

    usualPairAt: (selection: Selection, rank: number) =>
      pair.all({ ...selection, ...bounds, rank }),

    checkReadable: () => void anyRow.get(),
  };
}

export type ShareRepository = ReturnType<typeof createShareRepository>;
