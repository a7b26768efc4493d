import Big from 'big.js';

import { quotientPast, type Decimal } from '../numbers';
import { CHARGED_UNITS_PER_KG } from './costFigures';
import { FEE_BASES, type FeeBasis, type PartialEntry } from './entry';

/** Currencies of about one value, so that one pair of bounds serves them all. */
const JUDGED_CURRENCIES = ['EUR', 'GBP', 'USD', 'CHF', 'CAD', 'AUD', 'NZD'];
const USUAL_PER_KG = { min: '0.05', max: '3' };

export interface UnusualFee {
  side: 'high' | 'low';
  perKg: Decimal;
  /** The other ways of charging under which the same number is usual. */
  usualBases: FeeBasis[];
}

/** The fee for some kilograms of olives, before any minimum. */
function chargeOf(fee: Decimal, basis: FeeBasis, olivesKg: Decimal | undefined) {
  if (basis !== 'total')
    return { basis, amount: Big(fee).times(CHARGED_UNITS_PER_KG[basis]), kg: '1' };
  return olivesKg === undefined ? null : { basis, amount: Big(fee), kg: olivesKg };
}

export function unusualFeeOf(entry: PartialEntry, currencyCode: string): UnusualFee | null {
  const { millFee, feeBasis, olivesKg, millSharePercent } = entry;
  if (!millFee || Number(millFee) === 0 || !JUDGED_CURRENCIES.includes(currencyCode)) return null;
  const keepsNoOil = millSharePercent === null || Number(millSharePercent) === 0;

  function sideOf({ basis, amount, kg }: NonNullable<ReturnType<typeof chargeOf>>) {
    // A total has no upper bound: mills charge a small load their minimum.
    if (basis !== 'total' && amount.gt(USUAL_PER_KG.max)) return 'high';
    return keepsNoOil && amount.lt(Big(kg).times(USUAL_PER_KG.min)) ? 'low' : null;
  }

  const charge = chargeOf(millFee, feeBasis, olivesKg);
  const side = charge && sideOf(charge);
  if (!side) return null;
  return {
    side,
    perKg: quotientPast(charge.amount, charge.kg, 2, [0, ...Object.values(USUAL_PER_KG)]),
    usualBases: FEE_BASES.filter((basis) => {
      const other = chargeOf(millFee, basis, olivesKg);
      return other && !sideOf(other);
    }),
  };
}
