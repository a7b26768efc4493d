import { draftOf, EURO } from '../../test/sharedCases';
import { visitOf } from '../../test/visits';
import { calculate, readDraft } from '../calculator';
import { formFinishing, inMillsUnit, knownMills, loadsToFinish } from '.';

const entryOf = (draft) => readDraft(draft, 'en', EURO).partialEntry;
const SETTINGS = { language: 'en', shareDefault: false };
const waiting = (texts) => ({
  ...visitOf({ millName: 'Upper', oil: '', ...texts }),
  id: 'load',
  notes: 'Early pick',
  containerId: 'drum',
  photoName: 'ticket.jpg',
  share: true,
  shareProvince: 'IT-PZ',
});
const typed = (texts, terms = 'own') => ({
  draft: draftOf({ olives: '500', oil: '90', unit: 'L', ...texts, mill: { name: 'Lower', terms } }),
  fromCalculator: true,
  currency: 'EUR',
  millName: 'Lower',
  notes: '',
  containerId: null,
  photo: null,
  share: false,
  shareProvince: null,
});

test.each([
  [{ olives: '500,0', oil: '80' }, 1],
  [{ olives: '5 q', oil: '16', unit: 'percent' }, 1],
  [{ olives: '500' }, 0],
  [{ olives: '501', oil: '80' }, 0],
])('%j may finish %i of the loads', (texts, count) => {
  expect(
    loadsToFinish(entryOf(draftOf(texts)), [waiting({}), waiting({ olives: '300' })]),
  ).toHaveLength(count);
});

const RATE = { feeBasis: 'per100Kg', millFee: '18' };
const CARRIED = { feeBasis: 'perKg', millFee: '0.1', millSharePercent: '10' };

test.each([
  [
    'the load’s terms outrank carried ones',
    waiting(RATE),
    typed(CARRIED, 'carried'),
    '90.00 Upper',
  ],
  ['typed terms outrank the load’s', waiting(RATE), typed({ millFee: '75' }), '75.00 Lower'],
  ['carried ones stay carried', waiting({}), typed(CARRIED, 'carried'), '50.00 Lower'],
  [
    'costs are each taken once',
    waiting({ picking: '100', transport: '5' }),
    typed({ transport: '8' }),
    '108.00 Upper',
  ],
  [
    'money in another currency is left out',
    waiting({ ...RATE, currency: 'TRY' }),
    typed({ millFee: '75', picking: '9' }),
    '90.00 Upper',
  ],
])('%s', (_rule, load, form, expected) => {
  const { draft } = formFinishing(load, form, SETTINGS);
  expect(`${calculate(entryOf(draft)).totalCost} ${draft.mill.name}`).toBe(expected);
  expect(entryOf(draft)).toMatchObject({ oilAmount: '90', oilUnit: 'L' });
});

test('the load keeps all that it held, and gains what was entered', () => {
  expect(formFinishing(waiting({}), { ...typed({}), notes: 'Peppery' }, SETTINGS)).toMatchObject({
    id: 'load',
    origin: 'waiting',
    fromCalculator: true,
    date: '2024-11-10',
    millName: 'Upper',
    notes: 'Early pick\nPeppery',
    containerId: 'drum',
    photo: { storedName: 'ticket.jpg' },
    shareProvince: 'IT-PZ',
  });
});

const TOOK_HOME = { millSharePercent: '10', oilIs: 'takenHome' };

test.each([
  ['a total leaves the load’s share', TOOK_HOME, { millFee: '30' }, '30.00 100.0'],
  ['a share leaves the load’s rate', RATE, TOOK_HOME, '90.00 100.0'],
])('%s', (_rule, saved, texts, expected) => {
  const { totalCost, oilL } = calculate(
    entryOf(formFinishing(waiting(saved), typed(texts), SETTINGS).draft),
  );
  expect(`${totalCost} ${oilL}`).toBe(expected);
});

test('a total typed beside another mill’s share comes without that share', () => {
  const form = typed({ millFee: '30', millSharePercent: '8' }, 'held');
  const { draft } = formFinishing(waiting(TOOK_HOME), form, SETTINGS);
  expect(entryOf(draft)).toMatchObject({ millFee: '30', ...TOOK_HOME });
  expect(draft.mill.name).toBe('Upper');
});

test.each([
  [false, true],
  [true, false],
])(
  'where sharing is by default %s, a switch that is off leaves the load shared: %s',
  (shareDefault, share) => {
    expect(formFinishing(waiting({}), typed({}), { ...SETTINGS, shareDefault }).share).toBe(share);
  },
);

test.each([
  [{}, { oil: '17', unit: 'percent' }, 'percent all'],
  [{ unit: 'L' }, { oil: '' }, 'L all'],
  [{ unit: 'L', millSharePercent: '10' }, TOOK_HOME, 'kg all'],
  [{ unit: 'percent', ...TOOK_HOME }, TOOK_HOME, 'kg takenHome'],
])(
  'a load saved as %j, at a mill whose latest visit is %j, awaits %s',
  (saved, latest, expected) => {
    const mills = knownMills([visitOf({ millName: 'Upper', ...latest })], 'EUR');
    const { oilUnit, oilIs } = inMillsUnit(waiting(saved), mills);
    expect(`${oilUnit} ${oilIs}`).toBe(expected);
  },
);
