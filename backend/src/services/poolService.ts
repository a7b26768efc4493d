import { randomUUID } from 'node:crypto';

import { readShare, readStatsQuery, statsOfRanked, utcDayOf } from '@olive/core/pool';

import type { ShareRepository } from '../repositories/shareRepository';

export const createPoolService = (shares: ShareRepository, now: () => Date) => ({
  share(body: unknown) {
    // Only the day is kept, since a time could be matched with a proxy's log.
    const today = utcDayOf(now());
    const record = readShare(body, today);
    return { id: shares.addOnce({ ...record, id: randomUUID(), createdAt: today }) };
  },

  stats(query: unknown) {
    const selection = readStatsQuery(query);
    return statsOfRanked(shares.countUsual(selection), (rank) =>
      shares.usualPairAt(selection, rank),
    );
  },

  health() {
    shares.checkReadable();
    return { status: 'ok' };
  },
});

export type PoolService = ReturnType<typeof createPoolService>;
