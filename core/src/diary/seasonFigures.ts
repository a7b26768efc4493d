import { oilFigures, yieldFigures } from '../calculator';
import type { SeasonId } from '../calendar';
import { rounded, type Decimal } from '../numbers';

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
