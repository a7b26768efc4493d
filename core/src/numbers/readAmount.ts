import { decimalMarkOf, type Language } from '../locale';
import { AMOUNT_LIMITS, isWithinLimits, type AmountKind } from './amountKinds';
import type { Decimal } from './decimal';
import { withoutSigns, type UnitSigns } from './unitSigns';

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
}

/** `unfinished` text becomes valid with more digits, as "0," does on the way to "0,5". */
export type RefusedAmount =
  | { state: 'notANumber'; cause: MisreadCause; unfinished: boolean }
  | { state: 'outOfRange'; unfinished: boolean };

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
  const bare = DIGITS_AND_MARKS.test(spaced) ? spaced : withoutSigns(spaced, rules.signs);
  if (!DIGITS_AND_MARKS.test(bare)) {
    return notANumber(/^[-−–] ?[\d.,]/.test(bare) ? 'negative' : 'foreignSign');
  }

  const text = bare.replace(/ ?([.,]) ?/g, '$1');
  if (/^[.,]?$/.test(text)) return bare === spaced ? { state: 'empty' } : notANumber('foreignSign');
  const reading = readDigits(text, rules);
  if (reading.state === 'ok') return reading;
  const unfinished = COMPLETIONS.some((more) => readDigits(text + more, rules).state === 'ok');
  return { ...reading, unfinished };
}

function readDigits(text: string, { kind, language }: AmountRules): ValidAmount | RefusedAmount {
  const marks = decimalMarkOf(language) === '.' ? (['.', ','] as const) : ([',', '.'] as const);
  const shapes = marks.flatMap((mark) => {
    const [matched, whole = '', , fraction = ''] = WITH_DECIMAL_MARK[mark].exec(text) ?? [];
    return matched ? [{ whole, fraction }] : [];
  });
  if (shapes.length === 0) return notANumber('marks');

  const values = shapes
    .filter(({ fraction }) => fraction.length <= AMOUNT_LIMITS[kind].decimals)
    .map(({ whole, fraction }) => toDecimal(whole, fraction));
  if (values.length === 0) return notANumber('tooManyDecimals');

  const [value, alternative] = [...new Set(values)].filter((each) => isWithinLimits(each, kind));
  if (value === undefined) return { state: 'outOfRange', unfinished: false };
  return alternative === undefined ? { state: 'ok', value } : { state: 'ok', value, alternative };
}

function toDecimal(whole: string, fraction: string): Decimal {
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const decimals = fraction.replace(/0+$/, '');
  return decimals ? `${digits}.${decimals}` : digits;
}

const notANumber = (cause: MisreadCause): RefusedAmount => ({
  state: 'notANumber',
  cause,
  unfinished: false,
});
