import shared from '../../test/cellar-cases.json';
import {
  forecast,
  movementOf,
  needsAsking,
  nextRackingOn,
  NO_MARKS,
  replayAll,
  toCentilitres,
  toLitres,
} from '.';

const TODAY = '2027-01-06';
const idOf = (name) => (name === undefined || name === 'Unassigned' ? null : name);

function outcomeOf(result) {
  const told = ({ kind, place, day, byCl }) => ({
    why: kind,
    place: place.name,
    day,
    litres: byCl && toLitres(byCl),
  });
  if (result.obstacle) return { outcome: 'refused', ...told(result.obstacle) };
  if (!needsAsking(result)) return { outcome: 'saved' };
  return { outcome: 'asked', ...told(result.landmark ?? result.doubts[0]) };
}

test.each(shared.cases)('$why', ({ capacities, entries, levels, nextRacking }) => {
  const movements = [];
  const places = () =>
    Object.keys(levels).map((name) => {
      const { steps = [], closingCl = 0 } = replayAll(movements).get(idOf(name)) ?? {};
      return {
        ...NO_MARKS,
        ...{ id: idOf(name), name, rackIntervalDays: 30, rackedIntoOn: null, steps },
        capacityCl: capacities[name] ? toCentilitres(capacities[name]) : null,
        balanceCl: closingCl,
        filledSince: closingCl > 0 ? steps.findLast((step) => step.startsFill).date : null,
      };
    });

  for (const { kind, date, litres, from, to, sediment = '0', wentInLater, gets } of entries) {
    const movement = movementOf({
      ...{ id: '', seq: movements.length, date, kind: kind === 'level' ? 'adjust' : kind },
      ...{ fromContainerId: idOf(from), toContainerId: idOf(to) },
      ...{ amountCl: toCentilitres(litres), lossCl: toCentilitres(sediment) },
    });
    const ledgers = places().map(({ id, steps }) => ({
      ...{ place: id, openingCl: 0, hasBegun: false },
      postings: steps,
    }));
    const enter = (given) =>
      outcomeOf(forecast({ before: [], after: [given] }, places(), ledgers, TODAY));
    expect(enter(movement)).toEqual(gets);
    const saved = wentInLater ? { ...movement, date: TODAY } : movement;
    if (wentInLater) expect(enter(saved)).toEqual({ outcome: 'saved' });
    if (gets.outcome !== 'refused') movements.push(saved);
  }

  const byName = (of, list) => Object.fromEntries(list.map((place) => [place.name, of(place)]));
  const containers = places().filter(({ id }) => id !== null);
  expect(byName(({ balanceCl }) => toLitres(balanceCl), places())).toEqual(levels);
  expect(byName((container) => nextRackingOn(container, TODAY), containers)).toEqual(nextRacking);
});
