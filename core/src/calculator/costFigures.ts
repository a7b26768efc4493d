import Big from 'big.js';

import { rounded, type Decimal } from '../numbers';
import { isRate, WAYS_OF_CHARGING } from './charging';
import { COST_LINES, type PartialEntry } from './entry';
import { millKeepsOil, oilKgOf } from './oil';

/** The exact fee before any minimum; undefined while something it needs is unusable. */
export function feeBeforeMinimum(entry: PartialEntry): Big | undefined {
  if (entry.millFee === undefined) return undefined;
  const fee = Big(entry.millFee ?? 0);
  const { rate } = WAYS_OF_CHARGING[entry.feeBasis];
  if (!rate || fee.eq(0)) return fee;
  const kg = rate.on === 'oil' ? oilKgOf(entry) : entry.olivesKg;
  return kg === undefined ? undefined : fee.times(kg).times(rate.unitsPerKg);
}

/** The fee as a bill states it, in cents. */
export function billedFee(entry: PartialEntry): Decimal | undefined {
  const fee = feeBeforeMinimum(entry);
  const minimum = isRate(entry.feeBasis) ? entry.minimumFee : null;
  if (fee === undefined || minimum === undefined) return undefined;
  return rounded(minimum !== null && fee.lt(minimum) ? minimum : fee, 2);
}

export function exactTotalCost(fee: Decimal | undefined, entry: PartialEntry): Big | undefined {
  const lines = COST_LINES.map((line) => entry[line]);
  if (fee === undefined || lines.includes(undefined)) return undefined;
  return lines.reduce((total, amount) => total.plus(amount ?? 0), Big(fee));
}

const MONEY_PAID = ['millFee', 'minimumFee', ...COST_LINES] as const;

export const isPaidInOilAlone = (entry: PartialEntry) =>
  millKeepsOil(entry) && MONEY_PAID.every((field) => Number(entry[field]) === 0);

/** The first field that keeps the cost per litre from being worked out, once any cost is typed. */
export function missingForCost(entry: PartialEntry) {
  if (MONEY_PAID.every((field) => entry[field] === null)) return undefined;
  const isOnOlives = WAYS_OF_CHARGING[entry.feeBasis].rate?.on === 'olives';
  const needsOlives = entry.oilUnit === 'percent' || (isOnOlives && Number(entry.millFee) > 0);
  const needed = [
    ...(needsOlives ? (['olivesKg'] as const) : []),
    'oilAmount',
    'millSharePercent',
    ...MONEY_PAID,
  ] as const;
  return needed.find((field) => entry[field] === undefined);
}
