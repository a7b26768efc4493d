import {
  millKeepsOil,
  oilKgOf,
  unusualYieldPercent,
  USUAL_YIELD_PERCENT,
  type DraftField,
  type MillingEntry,
  type PartialEntry,
  type UnusualFee,
} from '@olive/core/calculator';
import type { TFunction } from 'i18next';

import { unitSign, type Formats } from './formats';

export function fieldLabel(field: DraftField, entry: PartialEntry, t: TFunction) {
  if (field === 'olivesKg') return t('calculator.olives');
  if (field !== 'oilAmount') return t(`calculator.${field}`);
  if (entry.oilUnit === 'percent') return t('calculator.statedYield');
  if (entry.oilIs === 'takenHome') return t('calculator.oilTakenHome');
  return t(millKeepsOil(entry) ? 'calculator.oilIs.all' : 'calculator.oil');
}

export function enteredOilText(
  { oilAmount, oilUnit, yieldBasis }: MillingEntry,
  t: TFunction,
  formats: Formats,
) {
  const oil = formats.amount(oilAmount, unitSign(oilUnit));
  return yieldBasis ? `${oil} · ${t(`calculator.yieldBasis.${yieldBasis}`)}` : oil;
}

export const usualYieldText = (t: TFunction, formats: Formats) =>
  t('calculator.unusualYield', {
    min: formats.exactPercent(USUAL_YIELD_PERCENT.min),
    max: formats.exactPercent(USUAL_YIELD_PERCENT.max),
  });

/** The yield as a warning shows it; undefined while there is none. */
export function warnedYield(entry: PartialEntry, formats: Formats) {
  const oilKg = oilKgOf(entry);
  return (
    entry.olivesKg && oilKg && formats.exactPercent(unusualYieldPercent(entry.olivesKg, oilKg))
  );
}

export function unusualFeeText(
  { side, perKg, latestPerKg }: UnusualFee,
  currencyCode: string,
  t: TFunction,
  formats: Formats,
) {
  const rate = formats.money(perKg, currencyCode);
  if (!latestPerKg) return t(`calculator.unusualFee.${side}`, { rate });
  const latest = formats.money(latestPerKg, currencyCode);
  return t('calculator.unusualFee.unlikeLatest', { rate, latest });
}
