import Big from 'big.js';

import { rounded, type Decimal } from '../numbers';
import { billedFee, exactTotalCost, type PartialEntry } from './costFigures';
import {
  exactOilKg,
  litresOf,
  oilFigures,
  perLitre,
  takeHomeKg,
  yieldFigures,
} from './yieldFigures';

/** Figures rounded for display. A missing one is hidden. */
export interface MillingFigures {
  yieldPercent?: Decimal;
  litresPer100Kg?: Decimal;
  oilKg?: Decimal;
  oilL?: Decimal;
  olivesKgPerLitre?: Decimal;
  olivesKgPerOilKg?: Decimal;
  unusualYield?: boolean;
  takeHomeL?: Decimal;
  billedFee?: Decimal;
  totalCost?: Decimal;
  costPerLitre?: Decimal;
}

/** Every figure whose own inputs are usable. */
export function calculate(entry: PartialEntry): MillingFigures {
  const { olivesKg, oilAmount, oilUnit, millSharePercent } = entry;
  const figures: MillingFigures = {};

  const fee = billedFee(entry);
  const total = exactTotalCost(fee, entry);
  if (fee !== undefined && Big(fee).gt(0)) figures.billedFee = fee;
  if (total?.gt(0)) figures.totalCost = rounded(total, 2);
  if (oilAmount === undefined) return figures;

  const oilKg = exactOilKg(oilAmount, oilUnit);
  Object.assign(figures, oilFigures(oilKg), olivesKg && yieldFigures(olivesKg, oilKg));
  if (millSharePercent === undefined) return figures;

  const homeKg = takeHomeKg(oilKg, millSharePercent);
  if (Big(millSharePercent ?? 0).gt(0)) figures.takeHomeL = litresOf(homeKg);
  if (total?.gt(0)) figures.costPerLitre = perLitre(total, homeKg, 2);
  return figures;
}
