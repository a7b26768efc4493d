import {
  oilKgOf,
  unusualYieldPercent,
  USUAL_YIELD_PERCENT,
  type DraftField,
  type EntryChoices,
  type PartialEntry,
  type UnusualFee,
} from '@olive/core/calculator';
import type { MillTerms } from '@olive/core/diary';
import type { Decimal } from '@olive/core/numbers';
import type { TFunction } from 'i18next';

import type { Formats } from './formats';

export function fieldLabel(
  field: DraftField,
  { oilUnit, oilIs }: Pick<EntryChoices, 'oilUnit' | 'oilIs'>,
  t: TFunction,
) {
  if (field === 'olivesKg') return t('calculator.olives');
  if (field !== 'oilAmount') return t(`calculator.${field}`);
  if (oilUnit === 'percent') return t('calculator.statedYield');
  return t(oilIs === 'takenHome' ? 'calculator.oilTakenHome' : 'calculator.oil');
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

export const feeText = (
  millFee: Decimal,
  { feeBasis, currency }: Pick<MillTerms, 'feeBasis' | 'currency'>,
  t: TFunction,
  formats: Formats,
) => t(`calculator.feeUnit.${feeBasis}`, { sign: formats.money(millFee, currency) });

export function termsText(terms: MillTerms, t: TFunction, formats: Formats, separator = ' · ') {
  const { millFee, minimumFee, millSharePercent, currency } = terms;
  const parts = [
    millFee && formats.labelled(t('calculator.millFee'), feeText(millFee, terms, t, formats)),
    minimumFee && formats.labelled(t('calculator.minimumFee'), formats.money(minimumFee, currency)),
    millSharePercent &&
      formats.labelled(t('calculator.millSharePercent'), formats.exactPercent(millSharePercent)),
  ];
  return parts.filter(Boolean).join(separator);
}
