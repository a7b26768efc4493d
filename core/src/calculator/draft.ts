import type { SeasonId } from '../calendar';
import type { Language } from '../locale';
import { prefilled, readStoredAmount, type TypedAmount } from '../numbers';
import { oneOf, recordOf, shape, textOr } from '../stored';
import { FEE_BASES, isRate, type FeeBasis } from './charging';
import {
  MEASURES,
  OIL_MEANINGS,
  OIL_UNITS,
  OPTIONAL_AMOUNTS,
  YIELD_BASES,
  type EntryChoices,
  type PartialEntry,
  type YieldBasis,
} from './entry';
import { readStoredTallies, WEIGHED, type Tallies } from './tally';
import { TERM_FIELDS } from './terms';

export const DRAFT_FIELDS = ['olivesKg', 'oilAmount', ...OPTIONAL_AMOUNTS] as const;
export type DraftField = (typeof DRAFT_FIELDS)[number];

/** The mill that a load's terms began at. */
export interface DraftMill {
  /** Empty for terms that were saved without a mill. */
  name: string;
  /**
   * `carried`: the mill's, untouched, so they give way to another mill's. `held`: they began as the
   * mill's, and have been changed, kept or saved since. `own`: none, or typed for this load.
   */
  terms: 'own' | 'carried' | 'held';
  /** Those of the visit that carried terms come from. */
  seasonId: SeasonId | null;
  currency: string | null;
}

/** A load exactly as typed, under the names of the entry that it becomes, with its weighings. */
export interface MillingDraft extends EntryChoices, Record<DraftField, TypedAmount> {
  tallies: Tallies;
  mill: DraftMill;
}

export const readStoredDraft = shape<MillingDraft>({
  ...recordOf(DRAFT_FIELDS, () => readStoredAmount),
  oilUnit: oneOf(OIL_UNITS, 'kg'),
  yieldBasis: oneOf(YIELD_BASES, null),
  oilIs: oneOf(OIL_MEANINGS, 'all'),
  feeBasis: oneOf(FEE_BASES, 'total'),
  oilPriceUnit: oneOf(MEASURES, 'L'),
  tallies: readStoredTallies,
  mill: shape<DraftMill>({
    name: textOr(''),
    terms: oneOf(['own', 'carried', 'held'], 'own'),
    seasonId: textOr(null),
    currency: textOr(null),
  }),
});

export const EMPTY_DRAFT = readStoredDraft({});

/** Where "per cent" on a receipt means litres from 100 kg. */
const STATED_IN_LITRES: Language[] = ['pt', 'fr', 'hr'];

export const yieldBasisOf = ({ yieldBasis }: EntryChoices, language: Language): YieldBasis =>
  yieldBasis ?? (STATED_IN_LITRES.includes(language) ? 'litres' : 'weight');

/** The minimum fee is on screen only beside a rate, and a field that is not on screen never counts. */
export const isFieldShown = (field: DraftField, feeBasis: FeeBasis) =>
  field !== 'minimumFee' || isRate(feeBasis);

/** A stated yield is always of all the oil. */
export const asksWhatOilIs = ({ oilUnit, millSharePercent }: MillingDraft) =>
  oilUnit !== 'percent' && millSharePercent.text.trim() !== '';

export const holdsInput = (draft: MillingDraft) =>
  draft.mill.name !== '' ||
  DRAFT_FIELDS.some((field) => draft[field].text !== '') ||
  WEIGHED.some((weighed) => draft.tallies[weighed].weighings.length > 0);

export const hasNoWeights = ({ olivesKg, oilAmount }: MillingDraft) =>
  olivesKg.text === '' && oilAmount.text === '';

/** Tapping the choice that is already made changes nothing. */
export const changesTerms = (draft: MillingDraft, change: Partial<MillingDraft>) =>
  TERM_FIELDS.some((field) => field in change && change[field] !== draft[field]);

/** Applies a change, and fixes what the language decides, so that another language reads the same. */
export function changedDraft(
  before: MillingDraft,
  change: Partial<MillingDraft>,
  language: Language,
): MillingDraft {
  const draft = { ...before, ...change };
  if (!change.mill && before.mill.terms === 'carried' && changesTerms(before, change))
    draft.mill = { ...before.mill, terms: 'held' };
  if (change.oilAmount?.text.includes('%')) draft.oilUnit = 'percent';
  if (draft.oilUnit === 'percent') draft.yieldBasis = yieldBasisOf(draft, language);
  for (const field of DRAFT_FIELDS) {
    const { text, typedIn } = draft[field];
    if (text !== '' && !typedIn) draft[field] = { ...draft[field], typedIn: language };
  }
  return draft;
}

export const clearedDraft = ({ oilUnit, yieldBasis }: MillingDraft): MillingDraft => ({
  ...EMPTY_DRAFT,
  oilUnit,
  yieldBasis,
});

export function draftOfEntry(entry: PartialEntry, language: Language): MillingDraft {
  const { oilUnit, yieldBasis, oilIs, feeBasis, oilPriceUnit } = entry;
  const amounts = recordOf(DRAFT_FIELDS, (field) => prefilled(entry[field] ?? null, language));
  return { ...EMPTY_DRAFT, ...amounts, oilUnit, yieldBasis, oilIs, feeBasis, oilPriceUnit };
}
