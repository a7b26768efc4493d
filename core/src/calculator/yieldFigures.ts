import Big from 'big.js';

import { quotient, quotientPast, rounded, type Decimal } from '../numbers';
import type { Measure } from './entry';

const OIL_KG_PER_LITRE = Big('0.916');
export const USUAL_YIELD_PERCENT = { min: 5, max: 35 };

/** Kilograms are exact for either unit, so every other figure starts from them. */
export const exactOilKg = (amount: Decimal, unit: Measure): Decimal =>
  unit === 'kg' ? amount : OIL_KG_PER_LITRE.times(amount).toFixed();

export const litresOf = (oilKg: Decimal, places = 1) => quotient(oilKg, OIL_KG_PER_LITRE, places);

export const perLitre = (amount: Big.BigSource, oilKg: Decimal, places: number) =>
  quotient(OIL_KG_PER_LITRE.times(amount), oilKg, places);

/** In cents. */
export const worthOf = (oilKg: Decimal, price: Decimal, per: Measure) =>
  quotient(Big(oilKg).times(price), per === 'L' ? OIL_KG_PER_LITRE : 1, 2);

/** What would go home: to the litre, or to a tenth for a few, which is all that an estimate can claim. */
export function expectedLitres(
  olivesKg: Decimal,
  millSharePercent: Decimal | null,
  past: { olivesKg: Decimal; oilKg: Decimal },
) {
  const homePercent = Big(100).minus(millSharePercent ?? 0);
  const to = (places: number) =>
    quotient(
      homePercent.times(olivesKg).times(past.oilKg),
      OIL_KG_PER_LITRE.times(past.olivesKg).times(100),
      places,
    );
  return Number(to(0)) < 10 ? to(1) : to(0);
}

/** For a warning, where 35.02% must not read as 35.0%. */
export const unusualYieldPercent = (olivesKg: Decimal, oilKg: Decimal) =>
  quotientPast(Big(oilKg).times(100), olivesKg, 1, Object.values(USUAL_YIELD_PERCENT));

export function isUsualYield(olivesKg: Decimal, oilKg: Decimal): boolean {
  const olives = Big(olivesKg);
  const oilTimes100 = Big(oilKg).times(100);
  return (
    oilTimes100.gte(olives.times(USUAL_YIELD_PERCENT.min)) &&
    oilTimes100.lte(olives.times(USUAL_YIELD_PERCENT.max))
  );
}

export const oilFigures = (oilKg: Decimal) => ({ oilKg: rounded(oilKg, 1), oilL: litresOf(oilKg) });

export function yieldFigures(olivesKg: Decimal, oilKg: Decimal) {
  const oilTimes100 = Big(oilKg).times(100);
  return {
    yieldPercent: quotient(oilTimes100, olivesKg, 1),
    litresPer100Kg: quotient(oilTimes100, OIL_KG_PER_LITRE.times(olivesKg), 1),
    olivesKgPerLitre: perLitre(olivesKg, oilKg, 1),
    olivesKgPerOilKg: quotient(olivesKg, oilKg, 1),
    unusualYield: !isUsualYield(olivesKg, oilKg),
  };
}
