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

export const putAreaStats = (tx: Database, stats: CachedStats) =>
  tx.replaceInto('areaStats').values(stats).execute();
