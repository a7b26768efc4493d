import { isWithinLimits, shifted, type Decimal } from '../numbers';
import type { OilUnit } from './entry';
import { exactOilKg, isUsualYield } from './yieldFigures';

export interface MixUp {
  kind: 'quintals' | 'swapped';
  olivesKg: Decimal;
  oilAmount: Decimal;
}

/** The common slips that would turn an unusual yield into a usual one, likeliest first. */
export function likelyMixUps(olivesKg: Decimal, oilAmount: Decimal, unit: OilUnit): MixUp[] {
  if (isUsualYield(olivesKg, exactOilKg(oilAmount, unit))) return [];
  const slips: MixUp[] = [
    { kind: 'quintals', olivesKg: shifted(olivesKg, 2), oilAmount },
    { kind: 'swapped', olivesKg: oilAmount, oilAmount: olivesKg },
  ];
  return slips.filter(
    (slip) =>
      isWithinLimits(slip.olivesKg, 'olives') &&
      isWithinLimits(slip.oilAmount, 'oil') &&
      isUsualYield(slip.olivesKg, exactOilKg(slip.oilAmount, unit)),
  );
}
