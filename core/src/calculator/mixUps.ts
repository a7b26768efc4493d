import type { Language } from '../locale';
import {
  isWithinLimits,
  readAmount,
  shifted,
  UNIT_SIGNS,
  type AmountRules,
  type Decimal,
} from '../numbers';
import type { MillingDraft } from './draft';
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
function asWritten(text: string, rules: AmountRules): Decimal[] {
  const reading = readAmount(text, rules);
  if (reading.state === 'outOfRange') return reading.values;
  if (reading.state !== 'ok') return [];
  return reading.alternative ? [reading.value, reading.alternative] : [reading.value];
}

/** The common slips that would turn these weights into a usual yield, the most typical first. */
export function likelyMixUps(
  draft: MillingDraft,
  entry: PartialEntry,
  language: Language,
): MixUp[] {
  const { oilUnit } = entry;
  if (oilUnit === 'percent') return [];

  function usualYieldOf(weights: Partial<MixUp>) {
    const { olivesKg } = weights;
    const oilKg = oilKgOf({ ...entry, ...weights });
    return olivesKg && oilKg && isUsualYield(olivesKg, oilKg)
      ? Number(oilKg) / Number(olivesKg)
      : null;
  }
  if (usualYieldOf({ olivesKg: entry.olivesKg })) return [];
  const oddness = (slip: MixUp) => Math.abs((usualYieldOf(slip) ?? 0) - TYPICAL_YIELD);

  const oils = asWritten(draft.oilAmount.text, {
    kind: 'oil',
    language,
    signs: UNIT_SIGNS[oilUnit],
  });
  return asWritten(draft.olivesKg.text, { kind: 'olives', language, signs: UNIT_SIGNS.kg })
    .flatMap((olives) =>
      oils.flatMap((oilAmount): MixUp[] => [
        { kind: 'quintals', olivesKg: shifted(olives, 2), oilAmount },
        { kind: 'tonnes', olivesKg: shifted(olives, 3), oilAmount },
        { kind: 'swapped', olivesKg: oilAmount, oilAmount: olives },
      ]),
    )
    .filter(
      (slip) => isWithinLimits(slip.olivesKg, 'olives') && isWithinLimits(slip.oilAmount, 'oil'),
    )
    .filter(usualYieldOf)
    .sort((a, b) => oddness(a) - oddness(b))
    .filter((slip, index, all) => all.findIndex(({ kind }) => kind === slip.kind) === index);
}
