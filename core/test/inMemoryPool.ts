import { isUsualYield } from '../src/calculator';
import {
  PoolRefusal,
  readShare,
  readStatsQuery,
  statsOfRanked,
  utcDayOf,
  yieldRatioOf,
  type PoolApi,
  type SharedRecord,
} from '../src/pool';

/** `loseAnswer` does the work, so a share is stored, and then fails as the network would. */
type PoolFault = 'offline' | 'refuse' | 'loseAnswer';

/** The pool for tests: it checks, merges and counts records by the same rules as the server. */
export function createInMemoryPool(now = () => new Date()) {
  const records: SharedRecord[] = [];
  let fault: PoolFault | null = null;
  let gate = Promise.resolve();

  async function answer<T>(work: () => T) {
    await gate;
    if (fault === 'offline') throw new Error('The pool cannot be reached');
    if (fault === 'refuse') throw new PoolRefusal('The pool was set to refuse');
    const result = work();
    if (fault === 'loseAnswer') throw new Error('The answer was lost');
    return result;
  }

  function store(record: SharedRecord) {
    const index = records.findIndex((stored) =>
      Object.entries(record).every(([key, value]) => stored[key as keyof SharedRecord] === value),
    );
    return { id: `share-${index < 0 ? records.push(record) : index + 1}` };
  }

  function statsOf({ province, season }: Pick<SharedRecord, 'province' | 'season'>) {
    const ranked = records
      .filter((record) => record.province === province && record.season === season)
      .filter(({ olivesKg, oilKg }) => isUsualYield(String(olivesKg), String(oilKg)))
      .sort((a, b) => yieldRatioOf(a).localeCompare(yieldRatioOf(b)));
    return statsOfRanked(ranked.length, (rank) => ranked.slice(rank, rank + 2));
  }

  const api: PoolApi = {
    share: (record) => answer(() => store(readShare(record, utcDayOf(now())))),
    stats: (province, season) => answer(() => statsOf(readStatsQuery({ province, season }))),
  };

  return {
    ...api,
    records,

    /** Every call fails in this way from now on; null mends the pool. */
    failWith(next: PoolFault | null) {
      fault = next;
    },

    /** Calls made between now and the next `hold` wait until the returned function is called. */
    hold() {
      let release = () => {};
      gate = new Promise((resolve) => (release = resolve));
      return release;
    },
  };
}
