import type { Day } from '@olive/core/calendar';
import { countedRatios, yieldRatioOf, type SharedRecord, type Weights } from '@olive/core/pool';
import type { Database } from 'better-sqlite3';

type StoredShare = SharedRecord & { id: string; createdAt: Day };
type Selection = Pick<SharedRecord, 'province' | 'season'>;

const IN_SELECTION = 'FROM shares WHERE province = @province AND season = @season';
const USUAL = `${IN_SELECTION} AND yield_ratio BETWEEN @lowest AND @highest`;

const PROBE: StoredShare = {
  province: '',
  season: '',
  date: '',
  olivesKg: 1,
  oilKg: 1,
  id: '',
  createdAt: '',
};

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
  const removeProbe = database.prepare(`DELETE ${IN_SELECTION}`);

  const rowOf = (record: SharedRecord) => ({ ...record, yieldRatio: yieldRatioOf(record) });
  const idOf = (record: SharedRecord) => findId.pluck().get(rowOf(record)) as string | undefined;

  return {
    idOf,
    /** The id that the record is stored under: the earlier one, if another process was first. */
    addOnce: (share: StoredShare) =>
      insert.run(rowOf(share)).changes > 0 ? share.id : (idOf(share) as string),
    countUsual: (selection: Selection) => count.pluck().get({ ...selection, ...bounds }) as number,

    usualPairAt: (selection: Selection, rank: number) =>
      pair.all({ ...selection, ...bounds, rank }),

    /** Commits a row and its removal together, which takes the path of a share and leaves nothing. */
    checkWritable: database.transaction(() => {
      insert.run(rowOf(PROBE));
      removeProbe.run(PROBE);
    }),
  };
}

export type ShareRepository = ReturnType<typeof createShareRepository>;
