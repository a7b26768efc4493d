import { dayOf } from '@olive/core/calendar';

import type { Services } from './createServices';
import { putAreaStats, selectAreaStats, type AreaSelection } from './database/areaRows';

export const loadCachedStats = ({ store }: Services, selection: AreaSelection) =>
  selectAreaStats(store.db, selection);

/** The answer is cached under what was asked, so a late one cannot land on another selection. */
export async function refreshStats({ store, pool, now }: Services, selection: AreaSelection) {
  if (!pool) return;
  const stats = await pool.stats(selection.province, selection.seasonId);
  await store.write((tx) => putAreaStats(tx, { ...stats, ...selection, fetchedOn: dayOf(now()) }));
}
