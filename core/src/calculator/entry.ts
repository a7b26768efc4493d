import type { Decimal } from '../numbers';
import type { FeeBasis } from './charging';

export const MEASURES = ['kg', 'L'] as const;
export type Measure = (typeof MEASURES)[number];

/** With `percent`, the receipt states a yield in place of the oil. */
export const OIL_UNITS = [...MEASURES, 'percent'] as const;
export type OilUnit = (typeof OIL_UNITS)[number];

export const YIELD_BASES = ['weight', 'litres'] as const;
export type YieldBasis = (typeof YIELD_BASES)[number];

export const OIL_MEANINGS = ['all', 'takenHome'] as const;

/** What the grower pays beside the mill's fee. Everything that handles a cost follows this list. */
export const COST_LINES = ['picking', 'transport', 'otherCosts'] as const;

export const OPTIONAL_AMOUNTS = [
  'millFee',
  'minimumFee',
  'millSharePercent',
  ...COST_LINES,
  'oilPrice',
] as const;
type OptionalAmount = (typeof OPTIONAL_AMOUNTS)[number];

export const ENTRY_CHOICES = [
  'oilUnit',
  'yieldBasis',
  'oilIs',
  'feeBasis',
  'oilPriceUnit',
] as const;

export interface EntryChoices {
  oilUnit: OilUnit;
  /** In an entry, null unless the oil is a stated yield. In a draft, null follows the language. */
  yieldBasis: YieldBasis | null;
  oilIs: (typeof OIL_MEANINGS)[number];
  feeBasis: FeeBasis;
  oilPriceUnit: Measure;
}

/** A receipt without its oil, as valid values. `millFee` is a total or a rate, by `feeBasis`. */
export interface LoadEntry extends EntryChoices, Record<OptionalAmount, Decimal | null> {
  olivesKg: Decimal;
}

export interface MillingEntry extends LoadEntry {
  /** As typed, in `oilUnit`. */
  oilAmount: Decimal;
}

/** An entry still being typed: null is an empty optional field, undefined one that is unusable. */
export type PartialEntry = EntryChoices & Partial<MillingEntry>;
