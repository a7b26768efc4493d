import { dayOf } from '@olive/core/calendar';

import { putAreaStats, selectAreaStats, type AreaSelection } from './database/areaRows';
import type { Services } from './services';

export const loadCachedStats = ({ store }: Services, selection: AreaSelection) =>
  selectAreaStats(store.db, selection);

/** The answer is cached under what was asked, so a late one cannot land on another selection, nor on a newer answer. */
export async function refreshStats(
  { store, pool, now }: Services,
  selection: AreaSelection,
  isLatest: () => boolean,
) {
  if (!pool) return;
  const stats = await pool.stats(selection.province, selection.seasonId);
  if (!isLatest()) return;
  await store.write((tx) =>
    putAreaStats(tx, [{ ...stats, ...selection, fetchedOn: dayOf(now()) }]),
  );
}
