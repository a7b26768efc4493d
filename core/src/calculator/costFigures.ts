import Big from 'big.js';

import { rounded, type Decimal } from '../numbers';
import type { MillingEntry } from './entry';

/** An entry still being typed: null is an empty optional field, undefined one that is unusable. */
export type PartialEntry = Pick<MillingEntry, 'oilUnit' | 'feeBasis'> & Partial<MillingEntry>;

const CHARGED_UNITS_PER_KG = { per100Kg: '0.01', perKg: '1' };

/** The fee as a bill states it, in cents; undefined while something it needs is unusable. */
export function billedFee(entry: PartialEntry): Decimal | undefined {
  const { feeBasis, millFee, minimumFee, olivesKg } = entry;
  if (millFee === undefined) return undefined;
  if (feeBasis === 'total') return rounded(millFee ?? 0, 2);
  if (minimumFee === undefined) return undefined;

  const rate = Big(millFee ?? 0);
  if (olivesKg === undefined && rate.gt(0)) return undefined;
  const byRate = rate.times(olivesKg ?? 0).times(CHARGED_UNITS_PER_KG[feeBasis]);
  return rounded(minimumFee !== null && byRate.lt(minimumFee) ? minimumFee : byRate, 2);
}

export function exactTotalCost(fee: Decimal | undefined, entry: PartialEntry): Big | undefined {
  const { transport, otherCosts } = entry;
  if (fee === undefined || transport === undefined || otherCosts === undefined) return undefined;
  return Big(fee)
    .plus(transport ?? 0)
    .plus(otherCosts ?? 0);
}
