import fc from 'fast-check';

import { LANGUAGES } from '../locale';
import { AMOUNT_LIMITS, currencySigns, isWithinLimits, readAmount, UNIT_SIGNS } from '.';

const EURO_SIGNS = currencySigns({ code: 'EUR', sign: '€' });
const read = (typed, kind = 'money', signs = EURO_SIGNS, language = 'it') =>
  readAmount(typed, { kind, language, signs });

test.each([
  ['500 kg', 'olives', UNIT_SIGNS.kg, '500'],
  ['500KG.', 'olives', UNIT_SIGNS.kg, '500'],
  ['Kg. 500', 'oil', UNIT_SIGNS.kg, '500'],
  ['kg.500', 'oil', UNIT_SIGNS.kg, '500'],
  ['500 κιλά', 'olives', UNIT_SIGNS.kg, '500'],
  ['87,3 litri', 'oil', UNIT_SIGNS.L, '87.3'],
  ['87,3lt', 'oil', UNIT_SIGNS.L, '87.3'],
  ['%10', 'millShare', UNIT_SIGNS.percent, '10'],
  ['12,5\u00a0%', 'millShare', UNIT_SIGNS.percent, '12.5'],
  ['€ 60,00', 'money', EURO_SIGNS, '60'],
  ['€. 60', 'money', EURO_SIGNS, '60'],
  ['1.250,50 EUR', 'money', EURO_SIGNS, '1250.5'],
  ['18 € / q', 'money', [...EURO_SIGNS, ...UNIT_SIGNS.per100Kg], '18'],
  ['€18/100 kg', 'money', [...EURO_SIGNS, ...UNIT_SIGNS.per100Kg], '18'],
  ['450 TL', 'money', currencySigns({ code: 'TRY', sign: '₺' }), '450'],
  ['$.50', 'money', currencySigns({ code: 'USD', sign: 'US$' }), '0.5'],
  ['\u200e500\u200f\n', 'olives', UNIT_SIGNS.kg, '500'],
])('%j pasted into %s reads as a number', (typed, kind, signs, value) => {
  expect(read(typed, kind, signs)).toEqual({ state: 'ok', value });
});

test.each(
  [
    ['87 L', 'oil', 'foreignSign'],
    ['5 q', 'oil', 'foreignSign'],
    ['5²', 'olives', 'foreignSign'],
    ['5 kg 3', 'olives', 'foreignSign'],
    ['kg', 'olives', 'foreignSign'],
    ['-5', 'olives', 'negative'],
    ['−5 kg', 'olives', 'negative'],
    ['1.2.3', 'olives', 'marks'],
    ['1 250.000,5', 'money', 'marks'],
    ['1,123456', 'oil', 'tooManyDecimals'],
    ['2,5', 'days', 'tooManyDecimals'],
    ['1'.repeat(1_000_000), 'olives', 'tooLong'],
  ].map(([typed, ...rest]) => [typed.slice(0, 12), typed, ...rest]),
)('%j is refused with its cause', (_title, typed, kind, cause) => {
  expect(read(typed, kind, UNIT_SIGNS.kg)).toMatchObject({ state: 'notANumber', cause });
});

test.each([
  ['0', 'oil', true],
  ['0,', 'oil', true],
  ['1 2', 'olives', true],
  ['1.250.0', 'money', true],
  ['0,05', 'oil', false],
  ['0,', 'olives', false],
  ['51', 'millShare', false],
  ['1.2.', 'olives', false],
])('%j as %s is unfinished: %s', (typed, kind, unfinished) => {
  expect(read(typed, kind).unfinished).toBe(unfinished);
});

test.each([
  ['5 q', 'en', '500'],
  ['q.li 3,00', 'it', '300'],
  ['2,88 q', 'it', '288'],
  ['Q. 0,8', 'it', '80'],
  ['2.681 tonnes', 'en', '2681'],
  ['2.681 tonnes', 'fr', '2681'],
  ['1,2 τόνοι', 'el', '1200'],
])('olives pasted as %j in %s are %s kg', (typed, spoken, value) => {
  expect(read(typed, 'olives', UNIT_SIGNS.kg, spoken)).toEqual({
    state: 'ok',
    value,
    interpreted: true,
  });
});

const language = fc.constantFrom(...LANGUAGES);

test('a number is among the readings of every valid way to write it', () => {
  const styles = fc
    .tuple(fc.constantFrom('.', ','), fc.constantFrom('', ' ', '\u00a0', '\u202f', 'other'))
    .map(([mark, group]) => [mark, group === 'other' ? (mark === '.' ? ',' : '.') : group]);
  const scaledOf = (decimal) => {
    const [whole, fraction = ''] = decimal.split('.');
    return BigInt(whole + fraction.padEnd(5, '0'));
  };
  const property = fc.property(
    fc.bigInt({ min: 0n, max: 9_999_999n }),
    fc.stringMatching(/^\d{0,5}$/),
    styles,
    fc.constantFrom('', ' '),
    language,
    (whole, fraction, [mark, group], space, spoken) => {
      const grouped = whole.toString().replace(/\B(?=(\d{3})+$)/g, group);
      const typed = space + grouped + (fraction ? space + mark + space + fraction : '');
      const { value, alternative } = read(typed, 'money', [], spoken);
      const readings = [value, alternative].filter(Boolean).map(scaledOf);
      expect(readings).toContain(whole * 100_000n + BigInt(fraction.padEnd(5, '0')));
      // Only one mark followed by exactly three digits can be read two ways.
      if (alternative) expect(typed.replace(/ /g, '')).toMatch(/^[1-9]\d{0,2}[.,]\d{3}$/);
    },
  );
  fc.assert(property, { seed: 1250, numRuns: 3000 });
});

test('any text gives a refusal or a value in range, with its digits in order', () => {
  const junk = fc.string({ unit: fc.constantFrom(...'0012599..,, -e€kg'), maxLength: 10 });
  const kind = fc.constantFrom(...Object.keys(AMOUNT_LIMITS));
  const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const property = fc.property(junk, kind, language, (typed, field, spoken) => {
    const reading = read(typed, field, [...EURO_SIGNS, 'kg'], spoken);
    expect(['empty', 'ok', 'notANumber', 'outOfRange']).toContain(reading.state);
    if (reading.state !== 'ok') return;
    expect(isWithinLimits(reading.value, field)).toBe(true);
    expect(significant(reading.value)).toBe(significant(typed));
  });
  fc.assert(property, { seed: 87, numRuns: 5000 });
});
