import Big from 'big.js';

import { USUAL_YIELD_PERCENT } from '../calculator';
import { quotient } from '../numbers';
import type { SharedRecord } from './sharedRecord';

/** With fewer, the quartiles would give the single records away. */
export const MIN_RECORDS = 5;

/** Yields in percent, to one decimal; null while `count` is under MIN_RECORDS. */
export type ProvinceStats = {
  count: number;
  median: number | null;
  q1: number | null;
  q3: number | null;
};

export type Weights = Pick<SharedRecord, 'olivesKg' | 'oilKg'>;

// Two different ratios of valid weights are at least 1e-23 apart, so they never round together.
const RATIO_PLACES = 24;

/** Oil ÷ olives as text. Below 1, its alphabetical order is the exact order of the yields. */
export const yieldRatioOf = ({ olivesKg, oilKg }: Weights) =>
  quotient(oilKg, olivesKg, RATIO_PLACES);

/** The lowest and the highest ratio that the statistics count. */
export const countedRatios = () => ({
  lowest: yieldRatioOf({ olivesKg: 100, oilKg: USUAL_YIELD_PERCENT.min }),
  highest: yieldRatioOf({ olivesKg: 100, oilKg: USUAL_YIELD_PERCENT.max }),
});

/**
 * Inclusive linear quartiles, as Excel's QUARTILE.INC. `pairAt` gives the counted record of a rank
 * (0 is the lowest yield) and the next one, so a database need not hand over the others.
 */
export function statsOfRanked(count: number, pairAt: (rank: number) => Weights[]): ProvinceStats {
  if (count < MIN_RECORDS) return { count, median: null, q1: null, q3: null };

  function quantile(fraction: number) {
    const position = (count - 1) * fraction;
    const [below, above] = pairAt(Math.floor(position));
    if (!below || !above) throw new RangeError(`Fewer than ${count} records are ranked`);
    const step = position % 1;
    // Over one denominator, so that the only rounding is the last.
    const oil = Big(below.oilKg)
      .times(above.olivesKg)
      .times(1 - step)
      .plus(Big(above.oilKg).times(below.olivesKg).times(step));
    return Number(quotient(oil.times(100), Big(below.olivesKg).times(above.olivesKg), 1));
  }
  return { count, median: quantile(0.5), q1: quantile(0.25), q3: quantile(0.75) };
}

/** By the figures as they are shown, so that the sentence never disagrees with them. */
export function standingAmong({ q1, q3 }: ProvinceStats, yieldPercent: number) {
  if (q1 === null || q3 === null) return null;
  return yieldPercent < q1 ? 'below' : yieldPercent > q3 ? 'above' : 'within';
}
