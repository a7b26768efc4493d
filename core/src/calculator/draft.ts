import type { Language } from '../locale';
import { BLANK, prefilled, readStoredAmount, type TypedAmount } from '../numbers';
import { oneOf, recordOf, shape } from '../stored';
import { FEE_BASES, isRate, type FeeBasis } from './charging';
import {
  COST_LINES,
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

export const DRAFT_FIELDS = ['olivesKg', 'oilAmount', ...OPTIONAL_AMOUNTS] as const;
export type DraftField = (typeof DRAFT_FIELDS)[number];

/** A load exactly as typed, under the names of the entry that it becomes, with its weighings. */
export interface MillingDraft extends EntryChoices, Record<DraftField, TypedAmount> {
  tallies: Tallies;
}

export const readStoredDraft = shape<MillingDraft>({
  ...recordOf(DRAFT_FIELDS, () => readStoredAmount),
  oilUnit: oneOf(OIL_UNITS, 'kg'),
  yieldBasis: oneOf(YIELD_BASES, null),
  oilIs: oneOf(OIL_MEANINGS, 'all'),
  feeBasis: oneOf(FEE_BASES, 'total'),
  oilPriceUnit: oneOf(MEASURES, 'L'),
  tallies: readStoredTallies,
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

export const holdsCosts = (draft: MillingDraft) =>
  OPTIONAL_AMOUNTS.some((field) => isFieldShown(field, draft.feeBasis) && draft[field].text !== '');

export const holdsInput = (draft: MillingDraft) =>
  DRAFT_FIELDS.some((field) => draft[field].text !== '') ||
  WEIGHED.some((weighed) => draft.tallies[weighed].weighings.length > 0);

/** Applies a change, and fixes what the language decides, so that another language reads the same. */
export function changedDraft(
  before: MillingDraft,
  change: Partial<MillingDraft>,
  language: Language,
): MillingDraft {
  const draft = { ...before, ...change };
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

/** Ready for the next load of olives: the mill's rate, minimum and share stay, as does the price. */
export const draftAfterSave = (draft: MillingDraft): MillingDraft => ({
  ...draft,
  ...recordOf(['olivesKg', 'oilAmount', ...COST_LINES], () => BLANK),
  tallies: EMPTY_DRAFT.tallies,
  millFee: isRate(draft.feeBasis) ? draft.millFee : BLANK,
});

export function draftOfEntry(entry: PartialEntry, language: Language): MillingDraft {
  const { oilUnit, yieldBasis, oilIs, feeBasis, oilPriceUnit } = entry;
  const amounts = recordOf(DRAFT_FIELDS, (field) => prefilled(entry[field] ?? null, language));
  return { ...EMPTY_DRAFT, ...amounts, oilUnit, yieldBasis, oilIs, feeBasis, oilPriceUnit };
}
