import type { Language } from '../locale';
import { isWithinLimits, readAmount, shifted, UNIT_SIGNS, type Decimal } from '../numbers';
import type { PartialEntry } from './entry';
import { oilKgOf } from './oil';
import { isUsualYield } from './yieldFigures';

export interface MixUp {
  kind: 'quintals' | 'tonnes' | 'swapped';
  olivesKg: Decimal;
  oilAmount: Decimal;
}

const TYPICAL_YIELD = 0.16;

/** Every reading of the text, even one that the field refuses, as 0,8 is. */
function olivesAsWritten(text: string, language: Language): Decimal[] {
  const reading = readAmount(text, { kind: 'olives', language, signs: UNIT_SIGNS.kg });
  if (reading.state === 'outOfRange') return reading.values;
  if (reading.state !== 'ok') return [];
  return reading.alternative ? [reading.value, reading.alternative] : [reading.value];
}

/** The common slips that would turn these weights into a usual yield, the most typical first. */
export function likelyMixUps(olivesText: string, entry: PartialEntry, language: Language): MixUp[] {
  const { oilAmount, oilUnit } = entry;
  if (oilAmount === undefined || oilUnit === 'percent') return [];

  function usualYieldOf(weights: Partial<MixUp>) {
    const { olivesKg } = weights;
    const oilKg = oilKgOf({ ...entry, ...weights });
    return olivesKg && oilKg && isUsualYield(olivesKg, oilKg)
      ? Number(oilKg) / Number(olivesKg)
      : null;
  }
  if (usualYieldOf({ olivesKg: entry.olivesKg })) return [];
  const oddness = (slip: MixUp) => Math.abs((usualYieldOf(slip) ?? 0) - TYPICAL_YIELD);

  return olivesAsWritten(olivesText, language)
    .flatMap((olives): MixUp[] => [
      { kind: 'quintals', olivesKg: shifted(olives, 2), oilAmount },
      { kind: 'tonnes', olivesKg: shifted(olives, 3), oilAmount },
      { kind: 'swapped', olivesKg: oilAmount, oilAmount: olives },
    ])
    .filter(
      (slip) => isWithinLimits(slip.olivesKg, 'olives') && isWithinLimits(slip.oilAmount, 'oil'),
    )
    .filter(usualYieldOf)
    .sort((a, b) => oddness(a) - oddness(b));
}
