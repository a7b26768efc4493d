import type { Decimal } from '../numbers';

export const OIL_UNITS = ['kg', 'L'] as const;
export type OilUnit = (typeof OIL_UNITS)[number];

export const FEE_BASES = ['total', 'per100Kg', 'perKg'] as const;
export type FeeBasis = (typeof FEE_BASES)[number];

/** What a receipt says, as valid values. `millFee` is a total or a rate, by `feeBasis`. */
export interface MillingEntry {
  olivesKg: Decimal;
  oilAmount: Decimal;
  oilUnit: OilUnit;
  feeBasis: FeeBasis;
  millFee: Decimal | null;
  minimumFee: Decimal | null;
  transport: Decimal | null;
  otherCosts: Decimal | null;
  millSharePercent: Decimal | null;
}
