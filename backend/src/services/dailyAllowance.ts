import type { Day } from '@olive/core/calendar';

// More than one address can fill, even with every province and season: a sender cannot push its
// own count out. About 15 MB when full.
const MOST_COUNTS = 100_000;

/** Counts, in memory only, what each key has been granted today. The stalest count makes room. */
export function createDailyAllowance(perDay: number, mostCounts = MOST_COUNTS) {
  const counts = new Map<string, number>();
  let countedDay: Day | undefined;

  function usedBy(key: string, today: Day) {
    if (today !== countedDay) counts.clear();
    countedDay = today;
    return counts.get(key) ?? 0;
  }

  return {
    hasRoom: (key: string, today: Day) => usedBy(key, today) < perDay,
    use(key: string, today: Day) {
      const used = usedBy(key, today);
      counts.delete(key);
      counts.set(key, used + 1);
      const [stalest = key] = counts.keys();
      if (counts.size > mostCounts) counts.delete(stalest);
    },
  };
}

export type DailyAllowance = ReturnType<typeof createDailyAllowance>;
