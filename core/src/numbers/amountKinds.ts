import Big from 'big.js';

import type { Decimal } from './decimal';

interface AmountLimits {
  min: Decimal;
  max: Decimal;
  decimals: number;
}

export const MAX_DECIMALS = 5;

const between = (min: Decimal, max: Decimal, decimals = MAX_DECIMALS): AmountLimits => ({
  min,
  max,
  decimals,
});

export const AMOUNT_LIMITS = {
  olives: between('1', '100000'),
  oil: between('0.1', '50000'),
  statedYield: between('1', '50'),
  weighing: between('0.01', '100000'),
  tare: between('0', '100000'),
  itemCount: between('1', '9999', 0),
  money: between('0', '10000000'),
  ratePerKg: between('0', '999'),
  millShare: between('0', '50'),
  litres: between('0.01', '1000000'),
  litresOrNone: between('0', '1000000'),
  days: between('1', '365', 0),
};
export type AmountKind = keyof typeof AMOUNT_LIMITS;

export function isWithinLimits(value: Big.BigSource, kind: AmountKind): boolean {
  const amount = Big(value);
  return amount.gte(AMOUNT_LIMITS[kind].min) && amount.lte(AMOUNT_LIMITS[kind].max);
}
