import { forecast, movementOf, outlookOf, replayAll } from '.';

const TODAY = '2025-01-20';
const KINDS = { m: 'milling', g: 'give', t: 'transfer', l: 'adjust' };
const END = { a: 'a', b: 'b', u: null };

/** "05 t 30 a b" is a transfer of 30 from a to b on 5 January; "l" is a level and "u" Unassigned. */
function read(text, seq) {
  const [day, letter, amount, ...ends] = text.split(' ');
  const [from, to] = 'ml'.includes(letter) ? ['u', ends[0]] : [ends[0], ends[1] ?? 'u'];
  return movementOf({
    ...{ id: String(seq), seq, date: `2025-01-${day}`, kind: KINDS[letter] },
    ...{ amountCl: Number(amount), fromContainerId: END[from], toContainerId: END[to] },
  });
}

const ledgerOf = (movements, place) => ({
  ...{ place, openingCl: 0, hasBegun: false },
  postings: replayAll(movements).get(place)?.steps ?? [],
});

/** A record marked with * is the one that is replaced. Both containers hold 100. */
function outcome(history, text) {
  const movements = history.map((each, seq) => read(each.replace('*', ''), seq));
  const before = movements.filter(({ seq }) => history[seq].startsWith('*'));
  const after = text ? [read(text, before[0]?.seq ?? history.length)] : [];
  const places = Object.values(END).map((id) => ({ id, name: id, capacityCl: id && 100 }));
  const ledgers = places.map(({ id }) => ledgerOf(movements, id));
  const { obstacle, doubts, landmark } = forecast({ before, after }, places, ledgers, TODAY);
  const told = ({ kind, place, day, byCl }) =>
    [kind, place.id, day?.slice(8), byCl].filter(Boolean).join(' ');
  if (obstacle) return `refused ${told(obstacle)}`;
  return [landmark ?? [], doubts].flat().map(told).join(', ') || 'saved';
}

test.each([
  ['filling to the brim', ['01 m 60 a'], '20 m 40 a', 'saved'],
  ['one over', ['01 m 60 a'], '20 m 41 a', 'refused overCapacity a 1'],
  ['emptying exactly', ['01 m 60 a'], '20 g 60 a', 'saved'],
  ['one short', ['01 m 60 a'], '20 g 61 a', 'refused short a 1'],
  ['too much at both ends', ['01 m 60 a'], '20 t 101 a b', 'refused overCapacity b 1'],
  ['a negative place getting better', ['01 g 7 a'], '20 m 1 a', 'saved'],
  ['a negative place getting worse', ['01 g 7 a'], '20 g 1 a', 'refused short a 8'],
  ['an overfull place getting better', ['01 m 120 a'], '20 g 1 a', 'saved'],
  ['a gift before oil that a wrong clock dated', ['30 m 60 a'], '20 g 1 a', 'refused short a 20 1'],
  ['a gift that its day covers', ['*05 g 1 a', '10 m 60 a'], '10 g 50 a', 'saved'],
  [
    'a gift that only that day’s measurement would hide',
    ['01 m 60 a', '*10 g 1 a', '10 l 50 a'],
    '10 g 70 a',
    'refused short a 10 10',
  ],
  [
    'a shortage that a measurement ends',
    ['01 m 60 a', '10 g 50 a', '15 l 5 a'],
    '05 g 20 a',
    'short a 10 10',
  ],
  [
    'a level that shows a gift to be too large',
    ['15 l 60 a', '10 g 10 a'],
    '05 l 4 a',
    'short a 10 6',
  ],
  [
    'a gift before a milling and a level',
    ['10 m 5 a', '15 l 60 a'],
    '05 g 10 a',
    'refused short a 05 10',
  ],
  ['deleting what a later day needs', ['*01 l 60 a', '10 g 50 a'], null, 'short a 10 50'],
  ['deleting what its own day needs', ['*01 l 60 a', '01 g 50 a'], null, 'refused short a 01 50'],
  [
    'deleting a gift that made room',
    ['01 m 90 a', '*05 g 50 a', '10 m 50 a'],
    null,
    'overCapacity a 10 40',
  ],
  ['deleting a milling', ['*01 m 60 a', '01 g 50 a'], null, 'short a 01 50'],
  ['lowering a milling', ['*01 m 60 a', '10 g 50 a'], '01 m 45 a', 'refused short a 5'],
  [
    'lowering one, with oil since',
    ['*01 m 60 a', '10 g 50 a', '15 m 9 a'],
    '01 m 45 a',
    'short a 10 5',
  ],
  ['changing its container', ['*20 m 60 a', '20 g 50 a'], '20 m 45 b', 'short a 20 50'],
  ['moving it past a gift', ['*01 m 60 a', '10 g 50 a'], '15 m 60 a', 'short a 10 50'],
  ['moving it before a level', ['10 l 20 a', '*15 m 60 a'], '05 m 60 a', 'measured a 10'],
  ['editing one already before a level', ['*05 m 60 a', '10 l 20 a'], '04 m 61 a', 'saved'],
  ['a milling before an emptying', ['01 l 9 a', '10 g 9 a'], '05 m 60 a', 'emptied a 10'],
  ['the same in Unassigned', ['01 l 9 u', '10 g 9 u'], '05 m 60 u', 'saved'],
])('%s', (_what, history, text, expected) => expect(outcome(history, text)).toBe(expected));

test('an outlook leaves out the record itself, and sees its whole day', () => {
  const movements = ['01 m 60 a', '05 g 10 a', '05 g 5 a', '09 l 30 a', '12 g 1 a'].map(read);
  expect(outlookOf(ledgerOf(movements, 'a'), [movements[1]], movements[1])).toEqual({
    ...{ place: 'a', recordedCl: 60, heldCl: 55, closingCl: 29 },
    measuredOn: '2025-01-09',
  });
});
