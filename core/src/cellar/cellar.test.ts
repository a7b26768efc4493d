import { dayOf } from '../calendar';
import { isBannerDue, obstaclesTo, plannedReminders, toCentilitres, toLitres } from '.';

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

test('only the soonest fifty reminders are planned', () => {
  const many = Array.from({ length: 60 }, (_, index) =>
    container({ filledSince: '2025-01-01', rackIntervalDays: 60 - index }),
  );
  const days = plannedReminders(many, '09:00', new Date(2025, 0, 1)).map(({ at }) => dayOf(at));
  expect([days.length, days[0], days[49]]).toEqual([50, '2025-01-02', '2025-02-20']);
});
