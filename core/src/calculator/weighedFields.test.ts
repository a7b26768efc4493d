import { draftOf } from '../../test/sharedCases';
import { changedDraft, changeOfTally, changeOfUse, tallyOf, totalOf } from '.';

const crates = (...weights) => weights.map((weight) => ({ count: '1', weight }));

const weigh = (weighed, change) => (draft) =>
  changeOfTally(draft, weighed, { ...tallyOf(draft, weighed), ...change }, 'it');
const olives = (...weights) => weigh('olives', { weighings: crates(...weights) });
const oil = (...weights) => weigh('oil', { weighings: crates(...weights) });
const tare = (text) => weigh('olives', { tare: { text } });
const type = (text) => () => ({ olivesKg: { text } });
const use = ({ tallies }) => changeOfUse(tallies, 'it');

test.each([
  ['an empty field follows its list', {}, [olives('22', '21.5')], ['43,5', '', 'kg']],
  [
    'and follows a mended crate',
    {},
    [olives('22', '2'), use, olives('22', '20')],
    ['42', '', 'kg'],
  ],
  ['and the tare', {}, [olives('22', '20'), tare('1,5')], ['39', '', 'kg']],
  ['and empties without a total', {}, [olives('22'), tare('30')], ['', '', 'kg']],
  ['and comes back with it', {}, [olives('22'), tare('30'), tare('3')], ['19', '', 'kg']],
  ['and empties with the list', {}, [olives('22'), olives()], ['', '', 'kg']],
  ['a typed field stays', { olives: '500' }, [olives('22')], ['500', '', 'kg']],
  ['also once typed over', {}, [olives('22'), type('70'), olives('22', '9')], ['70', '', 'kg']],
  ['until Use', { olives: '500' }, [olives('22'), use], ['22', '', 'kg']],
  [
    'Use takes both lists',
    { olives: '1', oil: '2' },
    [olives('90'), oil('15'), use],
    ['90', '15', 'kg'],
  ],
  ['but no total past the limits', { olives: '500' }, [olives('0.5'), use], ['500', '', 'kg']],
  ['cans are in the unit of the field', { unit: 'L' }, [oil('5')], ['', '5', 'L']],
  ['and take the place of a yield', { unit: 'percent' }, [oil('5')], ['', '5', 'kg']],
])('%s', (_rule, texts, steps, expected) => {
  const draft = steps.reduce((each, step) => changedDraft(each, step(each), 'it'), draftOf(texts));
  expect([draft.olivesKg.text, draft.oilAmount.text, draft.oilUnit]).toEqual(expected);
});

test.each([
  ['kg', '1', '8'],
  ['kg', 'x', undefined],
  ['L', '1', '10'],
  ['L', 'x', '10'],
])('two cans of 5 %s with a tare of %s make %s', (unit, text, total) => {
  expect(totalOf({ weighings: crates('5', '5'), tare: { text }, unit }, 'en')).toBe(total);
});
