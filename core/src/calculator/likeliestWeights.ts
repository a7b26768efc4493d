import {
  preferring,
  valueOf,
  type AmountReading,
  type Decimal,
  type TypedAmount,
} from '../numbers';
import type { MillingDraft } from './draft';
import type { PartialEntry } from './entry';
import { oilKgOf } from './oil';
import { isUsualYield } from './yieldFigures';

type Pair = [olivesKg: Decimal, oilAmount: Decimal];

function openValues(reading: AmountReading, typed: TypedAmount): Decimal[] {
  if (reading.state !== 'ok') return [];
  const { value, alternative } = reading;
  return alternative === undefined || typed.chosen === value ? [value] : [value, alternative];
}

function offeringOnly(reading: AmountReading, canBe: (value: Decimal) => boolean): AmountReading {
  if (reading.state !== 'ok') return reading;
  const { alternative, ...alone } = reading;
  return alternative === undefined || canBe(alternative)
    ? reading
    : { ...alone, interpreted: true };
}

/**
 * Where a weight has two readings, takes the first pair that gives a usual yield, or else less oil
 * than olives. A reading that would give more oil than olives is not offered.
 */
export function likeliestWeights(
  draft: MillingDraft,
  terms: PartialEntry,
  olives: AmountReading,
  oil: AmountReading,
) {
  const isOpen = 'alternative' in olives || 'alternative' in oil;
  const pairs = openValues(olives, draft.olivesKg).flatMap((olivesKg) =>
    openValues(oil, draft.oilAmount).map((oilAmount): Pair => [olivesKg, oilAmount]),
  );
  if (!isOpen || pairs.length === 0) return { olivesKg: olives, oilAmount: oil };

  const oilKg = ([olivesKg, oilAmount]: Pair) =>
    oilKgOf({ ...terms, olivesKg, oilAmount }) ?? oilAmount;
  const canBe = (pair: Pair) => Number(oilKg(pair)) < Number(pair[0]);
  const [olivesKg, oilAmount] = pairs.find((pair) => isUsualYield(pair[0], oilKg(pair))) ??
    pairs.find(canBe) ?? [valueOf(olives) ?? '', valueOf(oil) ?? ''];
  return {
    olivesKg: offeringOnly(preferring(olives, olivesKg), (other) => canBe([other, oilAmount])),
    oilAmount: offeringOnly(preferring(oil, oilAmount), (other) => canBe([olivesKg, other])),
  };
}
