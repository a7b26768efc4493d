import { inBatches } from './inBatches';
import type { Database, Tables } from './tables';

type CachedStats = Tables['areaStats'];
export type AreaSelection = Pick<CachedStats, 'province' | 'seasonId'>;

export const selectAreaStats = (db: Database, { province, seasonId }: AreaSelection) =>
  db
    .selectFrom('areaStats')
    .selectAll()
    .where('province', '=', province)
    .where('seasonId', '=', seasonId)
    .executeTakeFirst();

export const selectAllAreaStats = (db: Database) =>
  db.selectFrom('areaStats').selectAll().execute();

export const putAreaStats = (tx: Database, stats: CachedStats[]) =>
  inBatches(stats, (batch) => tx.replaceInto('areaStats').values(batch).execute());
