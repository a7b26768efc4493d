import {
  billedFee,
  exactTotalCost,
  millKeepsOil,
  oilFigures,
  perLitre,
  yieldFigures,
} from '../calculator';
import type { SeasonId } from '../calendar';
import { rounded, sumOf, type Decimal } from '../numbers';
import { homeKgOf, type Milling } from './milling';

/** Exact sums over a season's millings. */
export interface SeasonTotals {
  seasonId: SeasonId;
  millingCount: number;
  olivesKg: Decimal;
  oilKg: Decimal;
}

/** The average is all the oil over all the olives, not a mean of percentages. */
export const seasonFigures = ({ olivesKg, oilKg }: Pick<SeasonTotals, 'olivesKg' | 'oilKg'>) => ({
  olivesKg: rounded(olivesKg, 1),
  ...oilFigures(oilKg),
  ...yieldFigures(olivesKg, oilKg),
});

export interface SeasonCost {
  currency: string;
  millingCount: number;
  totalCost: Decimal;
  costPerLitre: Decimal;
}

/** For each currency, money over litres taken home, of the millings that have a cost or a share. */
export function seasonCosts(millings: Milling[]): SeasonCost[] {
  const costed = millings
    .map((milling) => ({
      milling,
      paid: rounded(exactTotalCost(billedFee(milling), milling) ?? 0, 2),
    }))
    .filter(({ milling, paid }) => Number(paid) > 0 || millKeepsOil(milling));

  return [...new Set(costed.map(({ milling }) => milling.currency))].map((currency) => {
    const counted = costed.filter(({ milling }) => milling.currency === currency);
    const totalCost = rounded(sumOf(counted.map(({ paid }) => paid)), 2);
    const homeKg = sumOf(counted.map(({ milling }) => homeKgOf(milling)));
    return {
      currency,
      millingCount: counted.length,
      totalCost,
      costPerLitre: perLitre(totalCost, homeKg, 2),
    };
  });
}
