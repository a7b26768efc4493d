import type { MillingDraft, PartialEntry } from '../calculator';
import type { Language } from '../locale';
import { prefilled } from '../numbers';
import { recordOf } from '../stored';
import type { Milling } from './milling';

const TERM_AMOUNTS = ['millFee', 'minimumFee', 'millSharePercent'] as const;

/** How a mill charged. */
export type MillTerms = Pick<Milling, 'feeBasis' | 'currency' | (typeof TERM_AMOUNTS)[number]>;

export const termsDiffer = (terms: MillTerms, entry: PartialEntry) =>
  TERM_AMOUNTS.some((field) => terms[field] !== entry[field]) ||
  (terms.millFee !== null && terms.feeBasis !== entry.feeBasis);

export const draftOfTerms = (terms: MillTerms, language: Language): Partial<MillingDraft> => ({
  ...recordOf(TERM_AMOUNTS, (field) => prefilled(terms[field], language)),
  feeBasis: terms.feeBasis,
});
