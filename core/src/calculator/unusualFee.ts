import Big from 'big.js';

import { isWithinLimits, MAX_DECIMALS, quotientPast, shifted, type Decimal } from '../numbers';
import { FEE_BASES, isRate, WAYS_OF_CHARGING, type FeeBasis } from './charging';
import { billedFee, feeBeforeMinimum } from './costFigures';
import type { PartialEntry } from './entry';

/** Currencies of about one value, so that one set of bounds serves them all. */
const BOUNDED_CURRENCIES = ['EUR', 'GBP', 'USD', 'CHF', 'CAD', 'AUD', 'NZD'];
const USUAL_PER_KG = { min: '0.05', max: '3' };
/** Up to this, a total may be a mill's minimum for a small load. */
const LARGEST_MINIMUM = 500;
/** What a missed or an extra digit does. */
const SLIP_FACTOR = 10;
const MOST_FIXES = 3;

/** What a fee is held against. */
export interface FeeYardstick {
  currencyCode: string;
  /** The grower's latest load with a fee in this currency. */
  latest?: PartialEntry;
}

export interface FeeFix {
  kind: 'cents' | FeeBasis;
  feeBasis: FeeBasis;
  millFee: Decimal;
  /** Undefined while a weight that it needs is missing. */
  paid: Decimal | undefined;
}

export interface UnusualFee {
  side: 'high' | 'low';
  perKg: Decimal;
  /** Given where the fee was held against the grower's latest. */
  latestPerKg?: Decimal;
  /** The usual fees that the same number could have meant, the likeliest first. */
  fixes: FeeFix[];
}

/** A fee with the olives that it is for, where there is one and both are known. */
export function chargeOf(entry: PartialEntry) {
  // A rate on the olives comes to the same per kg, whatever they weigh.
  const isOnOlives = WAYS_OF_CHARGING[entry.feeBasis].rate?.on === 'olives';
  const olivesKg = isOnOlives ? '1' : entry.olivesKg;
  const amount = feeBeforeMinimum({ ...entry, olivesKg });
  return olivesKg && amount?.gt(0) ? { amount, olivesKg } : null;
}

type Charge = NonNullable<ReturnType<typeof chargeOf>>;

function sideOfBounds({ amount, olivesKg }: Charge, { feeBasis, millSharePercent }: PartialEntry) {
  const mayBeMinimum = !isRate(feeBasis) && amount.lte(LARGEST_MINIMUM);
  if (!mayBeMinimum && amount.gt(Big(olivesKg).times(USUAL_PER_KG.max))) return 'high';
  const keepsNoOil = Number(millSharePercent) === 0;
  return keepsNoOil && amount.lt(Big(olivesKg).times(USUAL_PER_KG.min)) ? 'low' : 'usual';
}

function sideOfLatest(charge: Charge, latest: Charge) {
  const now = charge.amount.times(latest.olivesKg);
  const then = latest.amount.times(charge.olivesKg);
  if (now.gte(then.times(SLIP_FACTOR))) return 'high';
  return then.gte(now.times(SLIP_FACTOR)) ? 'low' : 'usual';
}

const perKgOf = ({ amount, olivesKg }: Charge) =>
  quotientPast(amount, olivesKg, 2, [0, ...Object.values(USUAL_PER_KG)]);

function otherMeaningsOf(millFee: Decimal, feeBasis: FeeBasis): Omit<FeeFix, 'paid'>[] {
  const meanings = [
    { kind: 'cents' as const, feeBasis, millFee: shifted(millFee, -2) },
    ...FEE_BASES.map((basis) => ({ kind: basis, feeBasis: basis, millFee })),
  ];
  return meanings.filter(
    (each) =>
      Big(each.millFee).round(MAX_DECIMALS).eq(each.millFee) &&
      isWithinLimits(each.millFee, WAYS_OF_CHARGING[each.feeBasis].kind),
  );
}

/** Judges a fee by what it comes to per kg of olives, before any minimum. */
export function unusualFeeOf(entry: PartialEntry, yardstick: FeeYardstick): UnusualFee | null {
  const isBounded = BOUNDED_CURRENCIES.includes(yardstick.currencyCode);
  const latest = !isBounded && yardstick.latest ? chargeOf(yardstick.latest) : null;
  function judge(fee: PartialEntry) {
    const charge = isBounded || latest ? chargeOf(fee) : null;
    if (!charge) return null;
    return {
      charge,
      side: latest ? sideOfLatest(charge, latest) : sideOfBounds(charge, fee),
    } as const;
  }

  const verdict = judge(entry);
  if (!verdict || verdict.side === 'usual' || !entry.millFee) return null;
  return {
    side: verdict.side,
    perKg: perKgOf(verdict.charge),
    latestPerKg: latest ? perKgOf(latest) : undefined,
    fixes: otherMeaningsOf(entry.millFee, entry.feeBasis)
      .filter((fix) => judge({ ...entry, ...fix })?.side === 'usual')
      .slice(0, MOST_FIXES)
      .map((fix) => ({ ...fix, paid: billedFee({ ...entry, ...fix }) })),
  };
}
