import type { OilUnit } from '@olive/core/calculator';
import type { Day } from '@olive/core/calendar';
import { toLitres, type Centilitres } from '@olive/core/cellar';
import type { Language } from '@olive/core/locale';
import { MAX_DECIMALS, type Currency, type Decimal } from '@olive/core/numbers';

// Plain "pt" formats the Brazilian way, and plain "en" puts the month first.
const LOCALES: Partial<Record<Language, string>> = { pt: 'pt-PT', en: 'en-GB' };

const fractionDigits = (minimumFractionDigits: number, maximumFractionDigits: number) => ({
  minimumFractionDigits,
  maximumFractionDigits,
});

/** Building an Intl formatter is slow on Android, so each is built once, when first needed. */
function remembered<Key, Value>(build: (key: Key) => Value) {
  const built = new Map<Key, Value>();
  return (key: Key): Value => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

const NUMBER_STYLES = {
  tenths: fractionDigits(1, 1),
  exact: fractionDigits(0, MAX_DECIMALS),
  percent: { style: 'percent', ...fractionDigits(1, 1) },
  exactPercent: { style: 'percent', ...fractionDigits(0, MAX_DECIMALS) },
} as const;

// Read in UTC on both sides, because a formatter keeps the time zone that it was built in.
const DAY_STYLE = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' } as const;

const dayFormat = remembered((locale: string) => new Intl.DateTimeFormat(locale, DAY_STYLE));

/** Prints figures that are already rounded: phones disagree on how Intl rounds a half. */
export const formatsFor = remembered((language: Language) => {
  const locale = LOCALES[language] ?? language;
  const number = remembered(
    (style: keyof typeof NUMBER_STYLES) => new Intl.NumberFormat(locale, NUMBER_STYLES[style]),
  );
  const money = remembered(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        ...fractionDigits(2, MAX_DECIMALS),
      }),
  );

  // iOS has no formatToParts, so the sign is what is left of a formatted zero.
  const currencySign = (code: string) =>
    money(code)
      .format(0)
      .replace(/0[.,]00/, '')
      .trim();
  const exact = (value: Decimal | number) => number('exact').format(Number(value));

  const exactPercent = (value: Decimal | number) =>
    number('exactPercent').format(Number(`${value}e-2`));

  const colon = language === 'fr' ? '\u00a0:' : ':';

  return {
    labelled: (label: string, value: string) => `${label}${colon} ${value}`,
    day: (day: Day) => dayFormat(locale).format(new Date(`${day}T12:00:00Z`)),
    litres: (amount: Centilitres) => withUnit(exact(toLitres(amount)), 'L'),
    kilograms: (value: Decimal) => withUnit(exact(value), 'kg'),
    tenths: (value: Decimal) => number('tenths').format(Number(value)),
    exact,
    percent: (value: Decimal) => number('percent').format(Number(`${value}e-2`)),
    exactPercent,
    /** An amount as it was entered. Turkish puts the per cent sign first. */
    amount: (value: Decimal, unit: string) =>
      unit === '%' ? exactPercent(value) : withUnit(exact(value), unit),
    money: (value: Decimal, currency: string) => money(currency).format(Number(value)),
    currency: remembered((code: string): Currency => ({ code, sign: currencySign(code) })),
  };
});

export type Formats = ReturnType<typeof formatsFor>;

/** A no-break space keeps a figure and its unit on one line. */
export const withUnit = (figure: string, unit: string) => `${figure}\u00a0${unit}`;

export const unitSign = (unit: OilUnit) => (unit === 'percent' ? '%' : unit);
