import { decimalMarkOf, LANGUAGES, type Language } from '../locale';
import { oneOf, shape, textOr } from '../stored';
import type { Decimal } from './decimal';
import { readAmount, type AmountReading, type AmountRules, type RefusedAmount } from './readAmount';

/** A number field's content: the text as typed, and the reading chosen where it has two. */
export interface TypedAmount {
  text: string;
  chosen?: Decimal;
  /** Decides between two readings, whatever language the app is later switched to. */
  typedIn?: Language;
}

export const readStoredAmount = shape<TypedAmount>({
  text: textOr(''),
  chosen: textOr(undefined),
  typedIn: oneOf(LANGUAGES, undefined),
});

export const BLANK: TypedAmount = { text: '' };

export const ungrouped = (value: Decimal, language: Language) =>
  value.replace('.', decimalMarkOf(language));

/** Fills a field so that it reads back as this very value, "1,125" included. */
export const prefilled = (value: Decimal | null, language: Language): TypedAmount =>
  value === null ? BLANK : { text: ungrouped(value, language), chosen: value };

/** The same reading with `value` taken, if that is the one it set aside. */
export function preferring(reading: AmountReading, value: Decimal | undefined): AmountReading {
  if (reading.state !== 'ok' || value === undefined || reading.alternative !== value)
    return reading;
  return { ...reading, value, alternative: reading.value };
}

export const readTyped = (
  { text, chosen, typedIn }: TypedAmount,
  rules: AmountRules,
): AmountReading =>
  preferring(readAmount(text, { ...rules, language: typedIn ?? rules.language }), chosen);

export const valueOf = (reading: AmountReading): Decimal | null =>
  reading.state === 'ok' ? reading.value : null;

export const isRefused = (reading: AmountReading): reading is RefusedAmount =>
  reading.state !== 'ok' && reading.state !== 'empty';
