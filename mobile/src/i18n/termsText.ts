import {
  COST_LINES,
  isRate,
  type DraftMill,
  type FeeBasis,
  type MillingFigures,
  type MillTerms,
  type PartialEntry,
} from '@olive/core/calculator';
import { seasonOf, type Day } from '@olive/core/calendar';
import type { Mill } from '@olive/core/diary';
import type { Decimal } from '@olive/core/numbers';
import type { TFunction } from 'i18next';

import { withUnit, type Formats } from './formats';

export const feeText = (
  fee: Decimal,
  basis: FeeBasis,
  currency: string,
  t: TFunction,
  formats: Formats,
) => t(`calculator.feeUnit.${basis}`, { sign: formats.money(fee, currency) });

const moneyAndOil = (
  money: string | null | undefined,
  oil: string | null | undefined,
  t: TFunction,
) => (money && oil ? t('terms.both', { money, oil }) : money || oil || undefined);

/** "€10.00/q, at least €50.00 and 10% of the oil". A bill's total is named as the mill's fee. */
export function termsText(
  {
    feeBasis,
    millFee,
    minimumFee,
    millSharePercent,
  }: Pick<MillTerms, 'feeBasis'> & Partial<MillTerms>,
  currency: string,
  t: TFunction,
  formats: Formats,
) {
  const fee = millFee && feeText(millFee, feeBasis, currency, t, formats);
  const money = [
    fee && (isRate(feeBasis) ? fee : `${t('calculator.millFee')} ${fee}`),
    minimumFee && t('terms.minimum', { amount: formats.money(minimumFee, currency) }),
  ];
  const oil =
    millSharePercent && t('terms.share', { percent: formats.exactPercent(millSharePercent) });
  return moneyAndOil(money.filter(Boolean).join(', '), oil, t) ?? '';
}

/** Terms say so where they are of no mill, or of an earlier season. */
function withSource(
  text: string,
  { name, seasonId }: Pick<Mill, 'name' | 'seasonId'>,
  today: Day,
  t: TFunction,
  formats: Formats,
) {
  const isEarlier = seasonId !== null && seasonId < seasonOf(today);
  const source = [!name && t('terms.lastTime'), isEarlier && seasonId].filter(Boolean).join(', ');
  return source ? formats.labelled(source, text) : text;
}

export const millTermsText = (mill: Mill, today: Day, t: TFunction, formats: Formats) =>
  mill.terms && mill.currency
    ? withSource(termsText(mill.terms, mill.currency, t, formats), mill, today, t, formats)
    : t('terms.none');

/** Every amount that counts towards a load's figures, one a part. */
export function costTexts(
  entry: PartialEntry,
  currency: string,
  t: TFunction,
  formats: Formats,
  carried?: { mill: DraftMill; today: Day },
) {
  const terms = termsText(entry, currency, t, formats);
  const named = (field: (typeof COST_LINES)[number] | 'oilPrice', unit = '') => {
    const amount = entry[field];
    return amount && `${t(`calculator.${field}`)}\u00a0${formats.money(amount, currency)}${unit}`;
  };
  return [
    terms && carried?.mill.terms === 'carried'
      ? withSource(terms, carried.mill, carried.today, t, formats)
      : terms,
    ...COST_LINES.map((line) => named(line)),
    named('oilPrice', `/${entry.oilPriceUnit}`),
  ].flatMap((part) => part || []);
}

/** What a mill takes for a load: "€70.00 and 15.3 L". */
export function chargeText(
  { billedFee, keptL }: MillingFigures,
  currency: string,
  t: TFunction,
  formats: Formats,
) {
  const oil = keptL && withUnit(formats.tenths(keptL), 'L');
  // Litres alone would read as the oil that one gets there.
  if (!billedFee) return oil && formats.labelled(t('figures.paidInOil'), oil);
  return moneyAndOil(formats.money(billedFee, currency), oil, t);
}
