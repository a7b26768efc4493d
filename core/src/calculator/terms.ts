import type { Decimal } from '../numbers';
import { isRate } from './charging';
import type { LoadEntry, PartialEntry } from './entry';

export const TERM_AMOUNTS = ['millFee', 'minimumFee', 'millSharePercent'] as const;
export const TERM_FIELDS = ['feeBasis', 'oilIs', ...TERM_AMOUNTS] as const;

/** How a mill charges, and what its oil figure means. */
export type MillTerms = Pick<LoadEntry, (typeof TERM_FIELDS)[number]>;

export const NO_TERMS: MillTerms = {
  feeBasis: 'total',
  oilIs: 'all',
  millFee: null,
  minimumFee: null,
  millSharePercent: null,
};

const counted = (amount: Decimal | null | undefined) =>
  amount && Number(amount) > 0 ? amount : null;

/** What of a load's costs would hold for the next one. A bill's total never does. */
export function termsOf(entry: PartialEntry): MillTerms | null {
  const { feeBasis, oilIs } = entry;
  const [millFee, minimumFee] = [counted(entry.millFee), counted(entry.minimumFee)];
  const millSharePercent = counted(entry.millSharePercent);
  const hasRate = isRate(feeBasis) && (millFee ?? minimumFee) !== null;
  if (!hasRate && !millSharePercent) return null;
  return {
    ...NO_TERMS,
    ...(hasRate && { feeBasis, millFee, minimumFee }),
    ...(millSharePercent && { millSharePercent, oilIs }),
  };
}

/** A stated yield is of all the oil, so it agrees with either meaning of a mill's oil figure. */
export function isOnTerms(entry: PartialEntry, terms: MillTerms | null) {
  const [own, other] = [termsOf(entry) ?? NO_TERMS, terms ?? NO_TERMS];
  return TERM_FIELDS.every(
    (field) => own[field] === other[field] || (field === 'oilIs' && entry.oilUnit === 'percent'),
  );
}
