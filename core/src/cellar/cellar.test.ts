import { dayOf } from '../calendar';
import {
  freeName,
  isBannerDue,
  isNameAmong,
  nextRackingOn,
  obstaclesTo,
  plannedReminders,
  toCentilitres,
  toLitres,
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

test.each([
  ['filling to the brim', 5000, 400, []],
  ['a centilitre over', 5000, 401, [['overCapacity', 1]]],
  ['emptying exactly', 5000, -5000, []],
  ['a centilitre short', 5000, -5001, [['short', 1]]],
  ['a negative place getting better', -700, 100, []],
  ['a negative place getting worse', -700, -100, [['short', 800]]],
  ['an overfull place getting better', 6000, -100, []],
])('%s', (_what, balanceCl, changeCl, expected) => {
  const place = { id: 'demijohn', name: 'Demijohn', capacityCl: 5400, balanceCl };
  const obstacles = obstaclesTo([{ place: place.id, changeCl }], [place]);
  expect(obstacles.map(({ kind, byCl }) => [kind, byCl])).toEqual(expected);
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
