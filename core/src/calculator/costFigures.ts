import Big from 'big.js';

import { rounded, type Decimal } from '../numbers';
import { COST_LINES, type PartialEntry } from './entry';

export const CHARGED_UNITS_PER_KG = { per100Kg: '0.01', perKg: '1' };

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
  const lines = COST_LINES.map((line) => entry[line]);
  if (fee === undefined || lines.includes(undefined)) return undefined;
  return lines.reduce((total, amount) => total.plus(amount ?? 0), Big(fee));
}

const MONEY_PAID = ['millFee', 'minimumFee', ...COST_LINES] as const;

/** The first field that keeps the cost per litre from being worked out, once any cost is typed. */
export function missingForCost(entry: PartialEntry) {
  if (MONEY_PAID.every((field) => entry[field] === null)) return undefined;
  const needsOlives =
    entry.oilUnit === 'percent' || (entry.feeBasis !== 'total' && Number(entry.millFee) > 0);
  const needed = [
    ...(needsOlives ? (['olivesKg'] as const) : []),
    'oilAmount',
    'millSharePercent',
    ...MONEY_PAID,
  ] as const;
  return needed.find((field) => entry[field] === undefined);
}
