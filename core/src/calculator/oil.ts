import Big from 'big.js';

import { MAX_DECIMALS, quotient, type Decimal } from '../numbers';
import type { Measure, MillingEntry, PartialEntry } from './entry';
import { exactOilKg } from './yieldFigures';

interface MeasuredOil {
  amount: Decimal;
  unit: Measure;
}

const workedOut = (dividend: Big, divisor: Big.BigSource) =>
  Big(quotient(dividend, divisor, MAX_DECIMALS)).toFixed();

/** All that the olives gave, as if it had been typed. Undefined while something it needs is unusable. */
export function allOilOf(entry: MillingEntry): MeasuredOil;
export function allOilOf(entry: PartialEntry): MeasuredOil | undefined;
export function allOilOf(entry: PartialEntry): MeasuredOil | undefined {
  const { olivesKg, oilAmount, oilUnit, yieldBasis, oilIs, millSharePercent } = entry;
  if (oilAmount === undefined) return undefined;
  if (oilUnit === 'percent') {
    if (olivesKg === undefined) return undefined;
    return {
      amount: workedOut(Big(olivesKg).times(oilAmount), 100),
      unit: yieldBasis === 'litres' ? 'L' : 'kg',
    };
  }
  if (oilIs === 'all') return { amount: oilAmount, unit: oilUnit };
  if (millSharePercent === undefined) return undefined;
  return {
    amount: workedOut(Big(oilAmount).times(100), Big(100).minus(millSharePercent ?? 0)),
    unit: oilUnit,
  };
}

export function oilKgOf(entry: MillingEntry): Decimal;
export function oilKgOf(entry: PartialEntry): Decimal | undefined;
export function oilKgOf(entry: PartialEntry) {
  const oil = allOilOf(entry);
  return oil && exactOilKg(oil.amount, oil.unit);
}

export const millKeepsOil = ({ millSharePercent }: PartialEntry) => Number(millSharePercent) > 0;

/** Exactly as typed, where the oil typed is what came home. */
export function takeHomeKgOf(entry: PartialEntry, oilKg: Decimal): Decimal {
  const { oilAmount, oilUnit, oilIs, millSharePercent } = entry;
  if (oilIs === 'takenHome' && oilAmount && oilUnit !== 'percent')
    return exactOilKg(oilAmount, oilUnit);
  return Big(100)
    .minus(millSharePercent ?? 0)
    .times(oilKg)
    .times('0.01')
    .toFixed();
}
