import { draftOf, EURO } from '../../test/sharedCases';
import { visitOf } from '../../test/visits';
import { calculate, changedDraft, readDraft } from '../calculator';
import {
  atChosenMill,
  caughtUpDraft,
  changedFormDraft,
  draftAfterSave,
  draftAtNamedMill,
  formOfMilling,
  hasAnotherMillsTerms,
  knownMills,
  millNamed,
  millToOffer,
  millWithoutTerms,
  withTermsHeld,
} from '.';

const VISITS = [
  visitOf({
    millName: 'Lower',
    unit: 'L',
    feeBasis: 'per100Kg',
    millFee: '10',
    millSharePercent: '10',
    oilIs: 'takenHome',
  }),
  visitOf({ millName: 'Upper', feeBasis: 'per100Kg', millFee: '18', minimumFee: '50' }),
  visitOf({ millName: 'Far', millSharePercent: '12' }),
  visitOf({ millName: 'Plain' }),
];
const MILLS = knownMills(VISITS, 'EUR');
const LOAD = { olives: '500', oil: '81', unit: 'L' };

const entryOf = (draft) => readDraft(draft, 'en', EURO).partialEntry;
const at = (name, draft = draftOf(LOAD)) =>
  atChosenMill(draft, millNamed(name, MILLS) ?? millWithoutTerms(name), 'en');
const typing = (draft, change) => changedDraft(draft, change, 'en');
/** The fee, and the litres that go home. */
function outcome(draft) {
  const { billedFee = '0', takeHomeL, oilL } = calculate(entryOf(draft));
  return `${billedFee} ${takeHomeL ?? oilL}`;
}

test.each([
  ['what the oil figure means comes along', at('Lower'), '50.00 81.0'],
  ['and leaves', at('Far', at('Lower')), '0 71.3'],
  ['a rate and a minimum leave', at('Far', at('Upper')), '0 71.3'],
  ['another mill has none', at('', at('Lower')), '0 81.0'],
  ['a total stays beside a share', at('Far', draftOf({ ...LOAD, millFee: '15' })), '15.00 71.3'],
  ['and gives way to a rate', at('Upper', draftOf({ ...LOAD, millFee: '15' })), '90.00 81.0'],
])('choosing a mill: %s', (_rule, draft, expected) => {
  expect(outcome(draft)).toBe(expected);
});

test.each([
  ['', 'L'],
  ['80', 'kg'],
])('with an oil of %j, a mill that states litres leaves the unit at %s', (oil, unit) => {
  expect(at('Lower', draftOf({ oil })).oilUnit).toBe(unit);
});

const afterSave = (texts, millName = ' Hill ') => {
  const draft = draftOf({ ...LOAD, ...texts });
  const form = { draft, millName, date: '2023-11-04', currency: 'EUR' };
  return draftAfterSave(form, entryOf(draft), MILLS, 'en');
};
const CHANGED = { millFee: { text: '19' } };

describe('after a save', () => {
  test('the mill, its terms, the unit and the price stay, and nothing else', () => {
    const stays = {
      feeBasis: 'perKg',
      millFee: '2',
      minimumFee: '5',
      millSharePercent: '9',
      oilIs: 'takenHome',
      oilPrice: '9',
    };
    const tallies = { olives: { weighings: [{ count: '1', weight: '500' }] } };
    const next = afterSave({ ...stays, picking: '3', transport: '1', other: '2', tallies });
    expect(entryOf(next)).toEqual(entryOf(draftOf({ ...stays, unit: 'L' })));
    expect(next.tallies).toEqual(draftOf({}).tallies);
    expect(next.mill).toEqual({
      name: 'Hill',
      terms: 'carried',
      seasonId: '2023/24',
      currency: 'EUR',
    });
  });

  test('a total goes, with a minimum that was hidden behind it', () => {
    expect(
      entryOf({ ...afterSave({ millFee: '60', minimumFee: '5' }), feeBasis: 'perKg' }),
    ).toMatchObject({ millFee: null, minimumFee: null });
  });

  test.each([
    ['81', 'L'],
    ['', 'kg'],
  ])('with an oil of %j in litres, at a mill that stated kg, the unit is %s', (oil, unit) => {
    expect(afterSave({ oil }, 'Upper').oilUnit).toBe(unit);
  });

  const upper = afterSave({ feeBasis: 'per100Kg', millFee: '81' }, 'upper');
  test.each([
    ['follows a rate that was mended in the diary', upper, MILLS, 'EUR', 'Upper 18'],
    ['drops a mill that is gone', upper, [], 'EUR', ' '],
    ['drops terms in another currency, even without the diary', upper, undefined, 'TRY', 'upper '],
    ['is left alone without the diary', upper, undefined, 'EUR', null],
    ['or once a weight is typed', typing(upper, { olivesKg: { text: '5' } }), MILLS, 'EUR', null],
    ['or a term', typing(upper, CHANGED), MILLS, 'EUR', null],
    [
      'or one at a mill that had none',
      typing(at('Plain', draftOf({})), CHANGED),
      MILLS,
      'EUR',
      null,
    ],
    ['or without a mill', afterSave({ millSharePercent: '9' }, ''), MILLS, 'EUR', null],
    ['or when it is up to date', at('Upper', draftOf({})), MILLS, 'EUR', null],
  ])('the calculator %s', (_rule, draft, mills, currency, expected) => {
    const next = caughtUpDraft(draft, mills, currency, 'en');
    expect(next && `${next.mill.name} ${next.millFee.text}`).toBe(expected);
    expect(caughtUpDraft(typing(draft, next ?? {}), mills, currency, 'en')).toBeNull();
  });
});

describe('naming a mill in the form', () => {
  const lastTimes = { ...at('Upper'), mill: { ...at('Upper').mill, name: '' } };
  const saved = formOfMilling({ ...VISITS[1], photoName: null }, 'en').draft;

  test.each([
    ['carried, same mill', at('Upper'), 'UPPER ', '90.00 81.0', null, false],
    ['carried, known mill', at('Upper'), 'far', '0 71.3', null, false],
    ['carried, mill without terms', at('Upper'), 'Plain', '0 81.0', null, false],
    ['carried, new mill', at('Lower'), 'New', '0 81.0', null, false],
    ['last time’s, no mill', lastTimes, '', '90.00 81.0', null, false],
    ['last time’s, known mill', lastTimes, 'Lower', '50.00 81.0', null, false],
    [
      'carried, with the same basis tapped',
      typing(at('Upper'), { feeBasis: 'per100Kg' }),
      'Far',
      '0 71.3',
      null,
      false,
    ],
    ['taken back', withTermsHeld(at('Upper')), 'Far', '90.00 81.0', 'Far', true],
    ['changed, same mill', typing(at('Upper'), CHANGED), 'Upper', '95.00 81.0', 'Upper', false],
    [
      'changed only in basis',
      typing(at('Upper'), { feeBasis: 'perOilKg' }),
      'Upper',
      '1335.53 81.0',
      'Upper',
      false,
    ],
    [
      'changed only in meaning',
      typing(at('Lower'), { oilIs: 'all' }),
      'Lower',
      '50.00 72.9',
      'Lower',
      false,
    ],
    ['changed, other mill', typing(at('Upper'), CHANGED), 'New', '95.00 81.0', null, true],
    ['changed, no mill', typing(at('Upper'), CHANGED), '', '95.00 81.0', null, false],
    [
      'changed to a total',
      typing(at('Upper'), { feeBasis: 'total' }),
      'New',
      '18.00 81.0',
      null,
      false,
    ],
    ['typed', draftOf({ ...LOAD, millSharePercent: '50' }), 'Far', '0 40.5', 'Far', false],
    ['saved', saved, 'Far', '90.00 87.3', 'Far', true],
    ['none', draftOf(LOAD), 'Lower', '0 81.0', 'Lower', false],
    [
      'a stated yield',
      typing(at('Lower'), { oilAmount: { text: '18.32%' } }),
      'Lower',
      '50.00 90.0',
      null,
      false,
    ],
  ])('terms that are %s', (_case, carried, millName, ...expected) => {
    const draft = draftAtNamedMill({ draft: carried, millName }, MILLS, 'en');
    expect([
      outcome(draft),
      millToOffer(millName, entryOf(draft), MILLS)?.name ?? null,
      hasAnotherMillsTerms({ draft, millName }, entryOf(draft), MILLS),
    ]).toEqual(expected);
  });

  test.each([
    ['a weight leaves the replacement open', { olivesKg: { text: '600' } }, 'Upper carried 18'],
    ['nothing, by a tap on what is shown, does too', { oilIs: 'takenHome' }, 'Upper carried 18'],
    ['a term starts from the named mill’s', { minimumFee: { text: '5' } }, 'Lower held 10'],
  ])('changing %s', (_rule, change, expected) => {
    const { mill, millFee } = changedFormDraft(
      { draft: at('Upper'), millName: 'Lower' },
      change,
      MILLS,
      'en',
    );
    expect(`${mill.name} ${mill.terms} ${millFee.text}`).toBe(expected);
  });
});
