import { dayOf } from '../calendar';
import {
  freeName,
  isBannerDue,
  isNameAmong,
  nextRackingOn,
  NO_MARKS,
  plannedReminders,
  toCentilitres,
  toLitres,
  withLastMark,
  withNewMark,
} from '.';

test.each([
  ['87.3', 8730, '87.3'],
  ['1.005', 101, '1.01'],
  ['0', 0, '0'],
  ['54.58515', 5459, '54.59'],
])('%s L enters as %i cl and shows as %s', (litres, centilitres, shown) => {
  expect(toCentilitres(litres)).toBe(centilitres);
  expect(toLitres(centilitres)).toBe(shown);
});

const container = (change) => ({
  rackIntervalDays: 10,
  addedOn: '2025-01-01',
  markedRackedOn: null,
  rackedIntoOn: null,
  filledSince: null,
  everFilled: false,
  archived: false,
  ...change,
});

test.each([
  ['never filled', {}, true],
  ['never filled, marked racked since', { markedRackedOn: '2025-01-02' }, false],
  ['emptied', { everFilled: true }, false],
  ['filled later', { everFilled: true, filledSince: '2025-01-02' }, false],
  [
    'racked before this fill',
    { everFilled: true, filledSince: '2025-01-02', markedRackedOn: '2024-03-01' },
    false,
  ],
  ['without an interval', { rackIntervalDays: null }, false],
])('ten days after it was added, a container %s has a banner: %s', (_what, change, isDue) => {
  expect(isBannerDue(container(change), '2025-01-11')).toBe(isDue);
});

test.each([
  ['a mark', { markedRackedOn: '2035-01-01' }, '2025-01-15'],
  [
    'a racking transfer',
    { rackedIntoOn: '2035-01-01', markedRackedOn: '2025-01-07' },
    '2025-01-17',
  ],
  ['a fill', { filledSince: '2035-01-01' }, '2025-01-11'],
  ['a fill and its container', { filledSince: '2035-01-01', addedOn: '2035-01-01' }, '2025-01-10'],
])('%s dated by a wrong clock does not postpone racking', (_what, change, due) => {
  expect(nextRackingOn(container({ filledSince: '2025-01-05', ...change }), '2025-01-10')).toBe(
    due,
  );
});

test('marks are taken back one by one, and keep their order when one is moved', () => {
  const marks = ['2035-01-01', '2025-01-01', '2025-02-01', '2025-02-01', '2025-03-01'].reduce(
    withNewMark,
    NO_MARKS,
  );
  expect(marks).toEqual({ markedRackedOn: '2025-03-01', earlierMarks: '2025-01-01 2025-02-01' });
  expect(withLastMark(marks, '2025-01-20').markedRackedOn).toBe('2025-02-01');
  const takenBack = (times) => Array(times).fill(null).reduce(withLastMark, marks).markedRackedOn;
  expect([1, 2, 3].map(takenBack)).toEqual(['2025-02-01', '2025-01-01', null]);
});

test('names match whatever their case, accents and spaces, but not their figures', () => {
  const names = ['Fût 1', 'Tin 1.5', '🫒'];
  expect([' fut  1', 'Tin 15', 'Fût 2', '🛢', '-'].map((name) => isNameAmong(name, names))).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
  expect(freeName('Drum', ['drum', 'Drum (2)'], 80)).toBe('Drum (3)');
});

test('only the soonest fifty reminders are planned', () => {
  const many = Array.from({ length: 60 }, (_, index) =>
    container({ filledSince: '2025-01-01', rackIntervalDays: 60 - index }),
  );
  const days = plannedReminders(many, '09:00', new Date(2025, 0, 1)).map(({ at }) => dayOf(at));
  expect([days.length, days[0], days[49]]).toEqual([50, '2025-01-02', '2025-02-20']);
});
