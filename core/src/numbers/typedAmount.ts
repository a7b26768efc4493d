import { decimalMarkOf, type Language } from '../locale';
import type { Decimal } from './decimal';
import { readAmount, type AmountReading, type AmountRules, type RefusedAmount } from './readAmount';

/** A number field's content: the text as typed, and the reading chosen where it has two. */
export interface TypedAmount {
  text: string;
  chosen?: Decimal;
}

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
  return { state: 'ok', value, alternative: reading.value };
}

export const readTyped = (typed: TypedAmount, rules: AmountRules): AmountReading =>
  preferring(readAmount(typed.text, rules), typed.chosen);

export const valueOf = (reading: AmountReading): Decimal | null =>
  reading.state === 'ok' ? reading.value : null;

export const isRefused = (reading: AmountReading): reading is RefusedAmount =>
  reading.state === 'notANumber' || reading.state === 'outOfRange';
