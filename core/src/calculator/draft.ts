import type { Language } from '../locale';
import { BLANK, prefilled, type TypedAmount } from '../numbers';
import type { FeeBasis, MillingEntry, OilUnit } from './entry';

const COST_FIELDS = ['millFee', 'minimumFee', 'transport', 'other', 'millSharePercent'] as const;
export const DRAFT_FIELDS = ['olives', 'oil', ...COST_FIELDS] as const;
export type DraftField = (typeof DRAFT_FIELDS)[number];

/** The calculator's fields exactly as typed. */
export interface MillingDraft extends Record<DraftField, TypedAmount> {
  unit: OilUnit;
  feeBasis: FeeBasis;
}

export const EMPTY_DRAFT: MillingDraft = {
  olives: BLANK,
  oil: BLANK,
  unit: 'kg',
  feeBasis: 'total',
  millFee: BLANK,
  minimumFee: BLANK,
  transport: BLANK,
  other: BLANK,
  millSharePercent: BLANK,
};

/** The minimum fee is on screen only beside a rate, and a field that is not on screen never counts. */
export const isFieldShown = (field: DraftField, feeBasis: FeeBasis) =>
  field !== 'minimumFee' || feeBasis !== 'total';

export const holdsCosts = (draft: MillingDraft) =>
  COST_FIELDS.some((field) => isFieldShown(field, draft.feeBasis) && draft[field].text !== '');

export const clearedDraft = ({ unit }: MillingDraft): MillingDraft => ({ ...EMPTY_DRAFT, unit });

/** Ready for the next load of olives at the same mill: its rate, minimum and share stay. */
export const draftAfterSave = (draft: MillingDraft): MillingDraft => ({
  ...draft,
  olives: BLANK,
  oil: BLANK,
  millFee: draft.feeBasis === 'total' ? BLANK : draft.millFee,
  transport: BLANK,
  other: BLANK,
});

export const draftOfEntry = (entry: MillingEntry, language: Language): MillingDraft => ({
  olives: prefilled(entry.olivesKg, language),
  oil: prefilled(entry.oilAmount, language),
  unit: entry.oilUnit,
  feeBasis: entry.feeBasis,
  millFee: prefilled(entry.millFee, language),
  minimumFee: prefilled(entry.minimumFee, language),
  transport: prefilled(entry.transport, language),
  other: prefilled(entry.otherCosts, language),
  millSharePercent: prefilled(entry.millSharePercent, language),
});
