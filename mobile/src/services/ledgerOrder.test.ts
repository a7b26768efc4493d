import { dayAfter } from '@olive/core/calendar';
import { CellarRefusal, movementOf, nextRackingOn } from '@olive/core/cellar';
import fc from 'fast-check';

import { addDrum, enterMilling, servicesOn } from '../../test/household';
import { replayed } from '../../test/independentReplay';
import { freshInstall } from '../../test/phone';
import { loadCellar } from './cellarService';
import { insertMovements } from './database/movementRows';
import { deleteMilling } from './millingService';
import { deleteMovement, recordMovement } from './movementService';

const TODAY = '2025-01-15';
const CAPACITIES = { drum: 20000, demijohn: 5400, tin: 2500 };
const place = fc.constantFrom(null, ...Object.keys(CAPACITIES));

const wishes = fc.array(
  fc.record({
    kind: fc.constantFrom('milling', 'milling', 'transfer', 'transfer', 'give', 'adjust'),
    from: place,
    to: place,
    // Of what would fit. All of it empties a place, or fills one.
    percent: fc.oneof(fc.constant(100), fc.integer({ min: 0, max: 100 })),
    lossCl: fc.constantFrom(0, 50),
    isRacking: fc.boolean(),
    mistake: fc.constantFrom(null, null, null, 'litres', 'date', 'place', 'neverHappened'),
    turns: fc.tuple(fc.nat(), fc.nat()),
  }),
  { minLength: 40, maxLength: 40 },
);

/** Records that each fitted on their day, one a day, with what is first typed for each. */
function trueHistory(drawn) {
  const happened = [];
  const records = drawn.flatMap(({ kind, from, to, percent, mistake, turns, ...rest }, index) => {
    const held = (id) => replayed(happened, id).levelCl;
    const capacity = CAPACITIES[to] ?? 30000;
    const ends = {
      milling: { toContainerId: to },
      adjust: { toContainerId: to },
      give: { fromContainerId: from },
      transfer: { fromContainerId: from, toContainerId: to, ...rest },
    }[kind];
    const mostCl = {
      milling: capacity - held(to),
      adjust: capacity,
      give: held(from),
      transfer: from === to ? 0 : Math.min(held(from) - rest.lossCl, capacity - held(to)),
    }[kind];
    const amountCl = Math.floor((mostCl * percent) / 100);
    if (kind !== 'adjust' && amountCl < 20) return [];

    const date = dayAfter('2024-10-01', 2 * index);
    const truth = movementOf({ id: `r${index}`, kind, date, amountCl, ...ends });
    if (mistake !== 'neverHappened') happened.push(truth);
    const slip = {
      litres: { amountCl: Math.ceil(amountCl / 2) },
      date: { date: dayAfter(date, 7) },
      place: kind === 'milling' && { toContainerId: to ? null : 'drum' },
    }[mistake];
    return { truth, typed: { ...truth, ...slip }, mistake, turns };
  });
  return { happened, records };
}

const enter = (services, movement) =>
  movement.kind === 'milling'
    ? enterMilling(services, movement.id, {
        ...{ date: movement.date, containerId: movement.toContainerId },
        ...{ oilUnit: 'L', oilAmount: String(movement.amountCl / 100) },
      })
    : recordMovement(services, movement);

const mend = (services, { truth, mistake }) =>
  mistake === 'neverHappened'
    ? (truth.kind === 'milling' ? deleteMilling : deleteMovement)(services, truth.id)
    : enter(services, truth);

/** Gives those that were refused, by date. */
async function tryEach(records, attempt) {
  const refused = [];
  for (const record of records) {
    await attempt(record).catch((error) =>
      error instanceof CellarRefusal ? refused.push(record) : Promise.reject(error),
    );
  }
  return refused.sort((a, b) => a.truth.date.localeCompare(b.truth.date));
}

function expectedOf(happened, id) {
  const { levelCl, filledSince } = replayed(happened, id);
  const rackings = happened.filter((each) => each.isRacking && each.toContainerId === id);
  const from = [filledSince, ...rackings.map(({ date }) => date)].sort().at(-1);
  return [id, levelCl, id && filledSince && dayAfter(from, 30)];
}

test.each([
  ['as it was', false],
  ['with mistakes that are then edited or deleted', true],
])('a true history, entered in any order %s, ends as it did', async (_how, hasMistakes) => {
  let refusals = 0;
  async function endsAsItDid(drawn) {
    freshInstall();
    const services = servicesOn(`${TODAY}T10:00`);
    for (const [id, capacityCl] of Object.entries(CAPACITIES))
      await addDrum(services, id, capacityCl);
    const { happened, records } = trueHistory(
      hasMistakes ? drawn : drawn.map((wish) => ({ ...wish, mistake: null })),
    );
    const shuffled = (list, pass) => list.toSorted((a, b) => a.turns[pass] - b.turns[pass]);

    const refused = await tryEach(shuffled(records, 0), ({ typed }) => enter(services, typed));
    refusals += refused.length;
    const mistaken = records.filter((record) => record.mistake && !refused.includes(record));
    let left = [...shuffled(mistaken, 1), ...refused];
    // A slip that is still there can stand in the way of one record, until it is mended.
    for (let pass = 0; pass < (hasMistakes ? 3 : 1); pass++) {
      left = await tryEach(left, (record) => mend(services, record));
    }
    expect(left).toEqual([]);

    const { places } = await loadCellar(services);
    expect(
      places.map((each) => [each.id, each.balanceCl, each.id && nextRackingOn(each, TODAY)]),
    ).toEqual(places.map(({ id }) => expectedOf(happened, id)));
  }
  await fc.assert(fc.asyncProperty(wishes, endsAsItDid), {
    seed: 2027,
    numRuns: 25,
    endOnFailure: true,
  });
  expect(refusals).toBeGreaterThan(50);
});

test('a record dated today, and the cellar’s screen, read no posting of an earlier day', async () => {
  const services = servicesOn(`${TODAY}T10:00`);
  await addDrum(services, 'drum', 20000);
  const level = { kind: 'adjust', toContainerId: 'drum', amountCl: 5000 };
  const past = Array.from({ length: 300 }, (_, index) =>
    movementOf({ ...level, id: `old${index}`, date: dayAfter('2020-01-01', index) }),
  );
  await services.store.write((tx) => insertMovements(tx, past));

  // Were any of these replayed, the level would not come out at 49 L.
  await services.store.db.updateTable('postings').set({ measuredCl: 0 }).execute();
  const gift = { id: 'gift', kind: 'give', date: TODAY, fromContainerId: 'drum', amountCl: 100 };
  await recordMovement(services, movementOf(gift));
  expect((await loadCellar(services)).totalCl).toBe(4900);
});
