import Big from 'big.js';

import type { Language } from '../locale';
import {
  BLANK,
  isRefused,
  isWithinLimits,
  readStoredAmount,
  readTyped,
  sumOf,
  UNIT_SIGNS,
  valueOf,
  type Decimal,
  type TypedAmount,
} from '../numbers';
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

export const readStoredDecimal = textOr('', /^\d+(\.\d+)?$/);
const readWeighing = shape<Weighing>({ count: readStoredDecimal, weight: readStoredDecimal });
const readTally = shape<Tally>({
  weighings: (stored) =>
    (Array.isArray(stored) ? stored : [])
      .map(readWeighing)
      .filter(({ count, weight }) => count && weight),
  tare: readStoredAmount,
  unit: oneOf(MEASURES, null),
});
export const readStoredTallies = shape<Tallies>({ olives: readTally, oil: readTally });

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

/** Litres have no tare, and a field that is not on screen never counts. */
export const readTare = ({ tare, unit }: Tally, language: Language) =>
  readTyped(unit === 'L' ? BLANK : tare, { kind: 'tare', language, signs: UNIT_SIGNS.kg });

/** Undefined for an empty list, and while its tare is unusable. */
export function totalOf(tally: Tally, language: Language) {
  const tare = readTare(tally, language);
  const { weighings } = tally;
  if (weighings.length === 0 || isRefused(tare) || outweighedBy(valueOf(tare), weighings))
    return undefined;
  return netTotal(weighings, valueOf(tare));
}

/** Each list that has weighings. Its sum is no total while it could not stand in its field. */
export const totalsOf = (tallies: Tallies, language: Language) =>
  WEIGHED.filter((weighed) => tallies[weighed].weighings.length > 0).map((weighed) => {
    const sum = totalOf(tallies[weighed], language);
    return {
      weighed,
      sum,
      total: sum && isWithinLimits(sum, weighed) ? sum : undefined,
      unit: tallies[weighed].unit ?? 'kg',
    };
  });

export type ListTotal = Omit<ReturnType<typeof totalsOf>[number], 'sum'>;
