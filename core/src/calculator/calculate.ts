import Big from 'big.js';

import { rounded, type Decimal } from '../numbers';
import { billedFee, exactTotalCost } from './costFigures';
import type { PartialEntry } from './entry';
import { millKeepsOil, oilKgOf, takeHomeKgOf } from './oil';
import { litresOf, oilFigures, perLitre, worthOf, yieldFigures } from './yieldFigures';

/** Figures rounded for display. A missing one is hidden. */
export interface MillingFigures {
  yieldPercent?: Decimal;
  litresPer100Kg?: Decimal;
  oilKg?: Decimal;
  oilL?: Decimal;
  olivesKgPerLitre?: Decimal;
  olivesKgPerOilKg?: Decimal;
  unusualYield?: boolean;
  takeHomeKg?: Decimal;
  takeHomeL?: Decimal;
  keptKg?: Decimal;
  keptL?: Decimal;
  billedFee?: Decimal;
  totalCost?: Decimal;
  costPerLitre?: Decimal;
  millCostPerLitre?: Decimal;
  takeHomeValue?: Decimal;
  keptValue?: Decimal;
}

/** Every figure whose own inputs are usable. */
export function calculate(entry: PartialEntry): MillingFigures {
  const { olivesKg, millSharePercent, oilPrice, oilPriceUnit } = entry;
  const figures: MillingFigures = {};
  const fee = billedFee(entry);
  const total = exactTotalCost(fee, entry);
  if (Number(fee) > 0) figures.billedFee = fee;
  if (total?.gt(0)) figures.totalCost = rounded(total, 2);

  const oilKg = oilKgOf(entry);
  if (oilKg === undefined) return figures;
  Object.assign(figures, oilFigures(oilKg), olivesKg && yieldFigures(olivesKg, oilKg));
  if (millSharePercent === undefined) return figures;

  const homeKg = takeHomeKgOf(entry, oilKg);
  const keptKg = millKeepsOil(entry) ? Big(oilKg).minus(homeKg).toFixed() : undefined;
  if (keptKg) {
    figures.takeHomeKg = rounded(homeKg, 1);
    figures.takeHomeL = litresOf(homeKg);
    figures.keptKg = rounded(keptKg, 1);
    figures.keptL = litresOf(keptKg);
  }
  if (total?.gt(0)) figures.costPerLitre = perLitre(total, homeKg, 2);
  if (figures.billedFee && total?.gt(figures.billedFee)) {
    figures.millCostPerLitre = perLitre(figures.billedFee, homeKg, 2);
  }
  if (oilPrice && Number(oilPrice) > 0) {
    figures.takeHomeValue = worthOf(homeKg, oilPrice, oilPriceUnit);
    if (keptKg) figures.keptValue = worthOf(keptKg, oilPrice, oilPriceUnit);
  }
  return figures;
}
