import {
  calculate,
  millKeepsOil,
  perLitre,
  yieldFigures,
  type MillingFigures,
} from '../calculator';
import type { SeasonId } from '../calendar';
import { rounded, sumOf, type Decimal } from '../numbers';
import { homeKgOf, type Milling } from './milling';

export interface SeasonTotals {
  seasonId: SeasonId;
  millingCount: number;
  /** Exact sums, for the yields. */
  olivesKg: Decimal;
  oilKg: Decimal;
  /** The sums of the millings' figures as they are shown, so that a table adds up by hand. */
  shownOilKg: Decimal;
  shownOilL: Decimal;
}

/** The average is all the oil over all the olives, not a mean of percentages. */
export const seasonFigures = ({ olivesKg, oilKg, shownOilKg, shownOilL }: SeasonTotals) => ({
  oilKg: shownOilKg,
  oilL: shownOilL,
  ...yieldFigures(olivesKg, oilKg),
});

/** The money is missing where none was paid, and the litres where no mill kept any. */
export interface SeasonCost extends Pick<
  MillingFigures,
  'totalCost' | 'costPerLitre' | 'keptL' | 'takeHomeL'
> {
  currency: string;
  millingCount: number;
}

/** For each currency, what the millings that have a cost or a share cost together. */
export function seasonCosts(millings: Milling[]): SeasonCost[] {
  const costed = millings
    .map((milling) => ({ milling, figures: calculate(milling) }))
    .filter(({ milling, figures }) => figures.totalCost || millKeepsOil(milling));

  return [...new Set(costed.map(({ milling }) => milling.currency))].map((currency) => {
    const counted = costed.filter(({ milling }) => milling.currency === currency);
    const sum = (figureOf: (figures: MillingFigures) => Decimal | undefined, places: number) =>
      rounded(sumOf(counted.map(({ figures }) => figureOf(figures) ?? 0)), places);
    const totalCost = sum((each) => each.totalCost, 2);
    const homeKg = sumOf(counted.map(({ milling }) => homeKgOf(milling)));
    return {
      currency,
      millingCount: counted.length,
      ...(Number(totalCost) > 0 && { totalCost, costPerLitre: perLitre(totalCost, homeKg, 2) }),
      ...(counted.some(({ milling }) => millKeepsOil(milling)) && {
        keptL: sum((each) => each.keptL, 1),
        takeHomeL: sum((each) => each.takeHomeL ?? each.oilL, 1),
      }),
    };
  });
}
