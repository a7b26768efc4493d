import { visitOf } from '../../test/visits';
import { knownMills, latestWithFee, nameToSave } from '.';

const at = (millName, texts) => visitOf({ millName, ...texts });
const RATE = { feeBasis: 'per100Kg', millFee: '18' };
const TOOK_HOME = { millSharePercent: '10', oilIs: 'takenHome' };

const briefly = ({ name, terms, seasonId }) =>
  [name, ...Object.values(terms ?? {}), seasonId].filter(Boolean).join(' ');

test.each([
  [
    'a rate and its minimum',
    [at('Upper', { ...RATE, minimumFee: '50', picking: '9' })],
    ['Upper per100Kg all 18 50 2024/25'],
  ],
  [
    'a share, and what the oil figure means',
    [at('Lower', TOOK_HOME)],
    ['Lower total takenHome 10 2024/25'],
  ],
  ['never a total', [at('Upper', { millFee: '144' })], ['Upper']],
  [
    'a share beside a total',
    [at('Far', { millFee: '15', millSharePercent: '12' })],
    ['Far total all 12 2024/25'],
  ],
  [
    'nothing from zeros',
    [at('Far', { feeBasis: 'perKg', millFee: '0', millSharePercent: '0' })],
    ['Far'],
  ],
  [
    'the latest visit',
    [at('Upper', { ...RATE, millFee: '20' }), at('Upper', RATE)],
    ['Upper per100Kg all 20 2024/25'],
  ],
  [
    'that has any',
    [
      at('Upper', { oil: '' }),
      at('Upper', { millFee: '144' }),
      at('Upper', { ...RATE, date: '2023-11-01' }),
    ],
    ['Upper per100Kg all 18 2023/24'],
  ],
  ['a waiting load’s too', [at('Upper', { ...RATE, oil: '' })], ['Upper per100Kg all 18 2024/25']],
  [
    'in the current currency',
    [at('Upper', { ...RATE, millFee: '900', currency: 'TRY' }), at('Upper', RATE)],
    ['Upper per100Kg all 18 2024/25'],
  ],
  ['and in no other', [at('Upper', { ...RATE, currency: 'TRY' })], ['Upper']],
  [
    'whatever the spelling',
    [at('λιοτρίβι  Α'), at('Far'), at('ΛΙΟΤΡΙΒΙ Α', RATE), at('', RATE)],
    ['λιοτρίβι  Α per100Kg all 18 2024/25', 'Far'],
  ],
  [
    'and the meaning of its oil figure from a receipt that had one',
    [at('Lower', { oil: '17', unit: 'percent', millSharePercent: '11' }), at('Lower', TOOK_HOME)],
    ['Lower total takenHome 11 2024/25'],
  ],
])('a mill’s terms: %s', (_rule, visits, expected) => {
  expect(knownMills(visits, 'EUR').map(briefly)).toEqual(expected);
});

test('a mill states oil as on its latest receipt, which a waiting load does not have', () => {
  const [mill] = knownMills([at('Upper', { oil: '' }), at('Upper', { unit: 'L' })], 'EUR');
  expect(mill.statesOilIn).toEqual({ oilUnit: 'L', yieldBasis: null });
});

test('the latest fee is the latest in the currency that comes to something per kg', () => {
  const lira = (texts) => visitOf({ currency: 'TRY', ...texts });
  const visits = [
    visitOf(RATE),
    lira({ millSharePercent: '8' }),
    lira({ oil: '', feeBasis: 'perOilKg', millFee: '22' }),
    lira({ millFee: '2000' }),
  ];
  expect(latestWithFee(visits, 'TRY')).toBe(visits[3]);
});

test.each([
  ['new', 'upper  MILL', 'Upper mill'],
  ['new', 'Far', 'Far'],
  ['new', '', ''],
  ['edit', 'Upper Mill', 'Upper Mill'],
])('a %s form that names %j is saved under %j', (origin, millName, expected) => {
  expect(nameToSave({ origin, millName }, knownMills([at('Upper mill'), at('')], 'EUR'))).toBe(
    expected,
  );
});
