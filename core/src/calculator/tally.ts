import Big from 'big.js';

import { readStoredAmount, sumOf, type Decimal, type TypedAmount } from '../numbers';
import { oneOf, shape, textOr } from '../stored';
import { MEASURES, type Measure } from './entry';

export const MOST_WEIGHINGS = 500;
export const WEIGHED = ['olives', 'oil'] as const;
export type Weighed = (typeof WEIGHED)[number];

/** `count` crates, sacks or cans, each of this gross weight. */
export interface Weighing {
  count: Decimal;
  weight: Decimal;
}

export interface Tally {
  /** Oldest first. */
  weighings: Weighing[];
  tare: TypedAmount;
  /** Null until the first weighing, when it is that of the field being filled. */
  unit: Measure | null;
}

export type Tallies = Record<Weighed, Tally>;

const readDecimal = textOr('', /^\d+(\.\d+)?$/);
const readWeighing = shape<Weighing>({ count: readDecimal, weight: readDecimal });
const readTally = shape<Tally>({
  weighings: (stored) =>
    (Array.isArray(stored) ? stored : [])
      .map(readWeighing)
      .filter(({ count, weight }) => count && weight),
  tare: readStoredAmount,
  unit: oneOf(MEASURES, null),
});
export const readStoredTallies = shape<Tallies>({ olives: readTally, oil: readTally });

export const EMPTY_TALLIES = readStoredTallies({});

/** A weighing that the tare would leave nothing of. */
export const outweighedBy = (tare: Decimal | null, weighings: Weighing[]) =>
  tare === null ? undefined : weighings.find(({ weight }) => Big(weight).lte(tare));

export const netTotal = (weighings: Weighing[], tare: Decimal | null) =>
  sumOf(
    weighings.map(({ count, weight }) =>
      Big(weight)
        .minus(tare ?? 0)
        .times(count),
    ),
  );
