import { randomUUID } from 'node:crypto';

import { PoolDeferral, readShare, readStatsQuery, statsOfRanked, utcDayOf } from '@olive/core/pool';

import type { ShareRepository } from '../repositories/shareRepository';
import type { DailyAllowance } from './dailyAllowance';

const DAY_SECONDS = 86_400;

const secondsToMidnight = (moment: Date) =>
  DAY_SECONDS - (Math.floor(moment.getTime() / 1000) % DAY_SECONDS);

export const createPoolService = (
  shares: ShareRepository,
  allowance: DailyAllowance,
  now: () => Date,
) => ({
  share(body: unknown, sender: string) {
    // Only the day is kept, since a time could be matched with a proxy's log.
    const today = utcDayOf(now());
    const record = readShare(body, today);
    const earlierId = shares.idOf(record);
    if (earlierId) return { id: earlierId };

    const key = `${sender} ${record.province} ${record.season}`;
    if (!allowance.hasRoom(key, today)) {
      throw new PoolDeferral(
        'Too many shares for this province and season today. Try again tomorrow.',
        secondsToMidnight(now()),
      );
    }
    const id = shares.addOnce({ ...record, id: randomUUID(), createdAt: today });
    allowance.use(key, today);
    return { id };
  },

  stats(query: unknown) {
    const selection = readStatsQuery(query);
    return statsOfRanked(shares.countUsual(selection), (rank) =>
      shares.usualPairAt(selection, rank),
    );
  },

  health() {
    shares.checkWritable();
    return { status: 'ok' };
  },
});

export type PoolService = ReturnType<typeof createPoolService>;
