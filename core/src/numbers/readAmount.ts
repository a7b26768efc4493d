import { decimalMarkOf, type Language } from '../locale';
import { AMOUNT_LIMITS, isWithinLimits, type AmountKind } from './amountKinds';
import { shifted, type Decimal } from './decimal';
import { OLIVE_MULTIPLES, withoutSigns, type UnitSigns } from './unitSigns';

export const MAX_AMOUNT_LENGTH = 32;

export interface AmountRules {
  kind: AmountKind;
  language: Language;
  signs: UnitSigns;
}

export type MisreadCause = 'tooLong' | 'negative' | 'foreignSign' | 'marks' | 'tooManyDecimals';

export interface ValidAmount {
  state: 'ok';
  value: Decimal;
  /** The other reading of text such as "1.250", where the field allows both. */
  alternative?: Decimal;
  /** The text has a unit of its own, as "5 q" has, or a second reading that cannot be meant. */
  interpreted?: true;
}

/** `unfinished` text becomes valid with more digits, as "0," does on the way to "0,5". */
export type RefusedAmount =
  | { state: 'notANumber'; cause: MisreadCause; unfinished: boolean }
  | { state: 'outOfRange'; unfinished: boolean; values: Decimal[] }
  // Valid as typed, but all the oil that follows from it is past the limits.
  | { state: 'oilOutOfRange'; unfinished: boolean };

export type AmountReading = { state: 'empty' } | ValidAmount | RefusedAmount;

const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const DIGITS_AND_MARKS = /^[\d., ]*$/;
const COMPLETIONS = ['1', '11', '111'];

// The whole part is plain digits, or threes parted by a space or by the other mark.
const WITH_DECIMAL_MARK = {
  '.': /^(\d*|[1-9]\d{0,2}([, ])\d{3}(?:\2\d{3})*)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}([. ])\d{3}(?:\2\d{3})*)(?:,(\d*))?$/,
};

export function readAmount(typed: string, rules: AmountRules): AmountReading {
  if (typed.length > MAX_AMOUNT_LENGTH) return notANumber('tooLong');
  const spaced = typed.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
  const { bare, places } = withoutUnit(spaced, rules);
  if (!DIGITS_AND_MARKS.test(bare)) {
    return notANumber(/^[-−–] ?[\d.,]/.test(bare) ? 'negative' : 'foreignSign');
  }

  const text = bare.replace(/ ?([.,]) ?/g, '$1');
  if (/^[.,]?$/.test(text)) return bare === spaced ? { state: 'empty' } : notANumber('foreignSign');
  const reading = readDigits(text, places, rules);
  if (reading.state === 'ok') return places > 0 ? { ...reading, interpreted: true } : reading;
  const unfinished = COMPLETIONS.some(
    (more) => readDigits(text + more, places, rules).state === 'ok',
  );
  return { ...reading, unfinished };
}

function withoutUnit(text: string, { kind, signs }: AmountRules) {
  if (DIGITS_AND_MARKS.test(text)) return { bare: text, places: 0 };
  const multiples = kind === 'olives' ? OLIVE_MULTIPLES : [];
  const converted = multiples
    .map((unit) => ({ bare: withoutSigns(text, unit.signs), places: unit.places }))
    .find(({ bare }) => DIGITS_AND_MARKS.test(bare));
  return converted ?? { bare: withoutSigns(text, signs), places: 0 };
}

function readDigits(
  text: string,
  places: number,
  { kind, language }: AmountRules,
): ValidAmount | RefusedAmount {
  const marks = decimalMarkOf(language) === '.' ? (['.', ','] as const) : ([',', '.'] as const);
  const shapes = marks.flatMap((mark) => {
    const [matched, whole = '', , fraction = ''] = WITH_DECIMAL_MARK[mark].exec(text) ?? [];
    return matched ? [{ whole, fraction }] : [];
  });
  if (shapes.length === 0) return notANumber('marks');

  const values = shapes
    .filter(({ fraction }) => fraction.length <= AMOUNT_LIMITS[kind].decimals)
    .map(({ whole, fraction }) => shifted(`0${whole.replace(/\D/g, '')}.${fraction}0`, places));
  if (values.length === 0) return notANumber('tooManyDecimals');

  const readings = [...new Set(values)];
  const [value, alternative] = readings.filter((each) => isWithinLimits(each, kind));
  if (value === undefined) return { state: 'outOfRange', unfinished: false, values };
  if (alternative !== undefined) return { state: 'ok', value, alternative };
  return readings.length > 1 ? { state: 'ok', value, interpreted: true } : { state: 'ok', value };
}

const notANumber = (cause: MisreadCause): RefusedAmount => ({
  state: 'notANumber',
  cause,
  unfinished: false,
});
