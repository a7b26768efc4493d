import { isUsualYield } from '../src/calculator';
import {
  PoolDeferral,
  PoolRefusal,
  readShare,
  readStatsQuery,
  statsOfRanked,
  utcDayOf,
  yieldRatioOf,
  type PoolApi,
  type SharedRecord,
} from '../src/pool';

/**
 * `loseAnswer` stores a share, and then fails as the network would. It and `putOff` leave the
 * statistics working.
 */
type PoolFault = 'offline' | 'refuse' | 'loseAnswer' | 'putOff';

/** The pool for tests: it checks, merges and counts records by the same rules as the server. */
export function createInMemoryPool(now = () => new Date()) {
  const records: SharedRecord[] = [];
  let fault: PoolFault | null = null;
  let gate = Promise.resolve();

  async function answer<T>(work: () => T) {
    await gate;
    if (fault === 'offline') throw new Error('The pool cannot be reached');
    if (fault === 'refuse') throw new PoolRefusal('The pool was set to refuse');
    return work();
  }

  function take(record: SharedRecord) {
    if (fault === 'putOff') throw new PoolDeferral('The pool was set to put shares off', 60);
    const receipt = store(record);
    if (fault === 'loseAnswer') throw new Error('The answer was lost');
    return receipt;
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
    share: (record) => answer(() => take(readShare(record, utcDayOf(now())))),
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
