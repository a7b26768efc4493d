import { CellarRefusal, movementOf } from '@olive/core/cellar';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';

import { ENTRY, setLevel } from '../../test/household';
import { databasePath, freshInstall, phone } from '../../test/phone';
import { loadCellar } from './cellarService';
import { deleteContainer, saveContainer } from './containerService';
import { createServices } from './createServices';
import { deleteMilling, saveMilling, saveWaitingLoad } from './millingService';
import { correctLevel, deleteMovement, recordMovement } from './movementService';

const CONTAINERS = ['drum', 'demijohn', 'tin'];
const place = fc.constantFrom(null, ...CONTAINERS);
const container = fc.constantFrom(...CONTAINERS);
const milling = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const amount = fc.integer({ min: 10, max: 6000 });
const date = fc.constantFrom('2024-08-31', '2024-09-01', '2024-11-10');

const step = (action, shape) =>
  fc.record({ action: fc.constant(action), failAt: fc.option(fc.nat(8), { freq: 2 }), ...shape });
const steps = fc.array(
  fc.oneof(
    {
      weight: 3,
      arbitrary: step('mill', {
        id: milling,
        place,
        amount,
        date,
        share: fc.constantFrom(0, 50),
        fill: fc.boolean(),
      }),
    },
    {
      weight: 3,
      arbitrary: step('transfer', { place, to: place, amount, loss: fc.nat(200), date }),
    },
    step('give', { place, amount, date, kind: fc.constantFrom('give', 'sale') }),
    step('correct', { place, amount: fc.oneof(fc.constant(0), amount) }),
    step('wait', { id: milling, place, date }),
    { weight: 2, arbitrary: step('edit', { pick: fc.nat(), place, amount, date }) },
    step('deleteMilling', { id: milling }),
    step('deleteMovement', { pick: fc.nat() }),
    step('resize', { id: container, amount }),
    step('deleteContainer', { id: container }),
  ),
  { minLength: 120, maxLength: 120 },
);

const NO_DETAILS = {
  share: false,
  millName: '',
  notes: '',
  currency: 'EUR',
  photo: null,
  shareProvince: null,
};
const resize = (services, id, capacityCl) =>
  saveContainer(services, {
    id,
    name: id,
    type: 'drum',
    capacityCl,
    rackIntervalDays: 30,
    markedRackedOn: null,
  });

function perform(services, { action, id, place, amount, date, ...rest }, { movements, millings }) {
  const outflow = { id: services.newId(), date, fromContainerId: place, amountCl: amount };
  switch (action) {
    case 'mill': {
      const weights = { olivesKg: '100', oilAmount: (amount / 100).toFixed(2), oilUnit: 'L' };
      const entry = { ...ENTRY, ...weights, millSharePercent: String(rest.share) };
      return saveMilling(services, { ...NO_DETAILS, id, date, containerId: place }, entry, {
        fillContainer: rest.fill,
      });
    }
    case 'wait': {
      const { oilAmount: _later, ...load } = ENTRY;
      if (millings.some((each) => each.id === id)) return Promise.resolve();
      return saveWaitingLoad(services, { ...NO_DETAILS, id, date, containerId: place }, load);
    }
    case 'edit': {
      const editable = movements.filter(
        ({ kind, toContainerId }) =>
          kind !== 'milling' && (kind !== 'transfer' || toContainerId !== place),
      );
      const { seq: _turn, ...old } = editable[rest.pick % editable.length] ?? {};
      if (!old.id) return Promise.resolve();
      if (old.kind === 'adjust')
        return correctLevel(services, { id: old.id, place: old.toContainerId, date }, amount);
      return recordMovement(services, {
        ...old,
        isRacking: false,
        date,
        fromContainerId: place,
        amountCl: amount,
      });
    }
    case 'transfer':
      return recordMovement(
        services,
        movementOf({ ...outflow, kind: 'transfer', toContainerId: rest.to, lossCl: rest.loss }),
      );
    case 'give':
      return recordMovement(services, movementOf({ ...outflow, kind: rest.kind }));
    case 'correct':
      return setLevel(services, place, amount);
    case 'deleteMilling':
      return deleteMilling(services, id);
    case 'deleteMovement':
      return deleteMovement(services, movements[rest.pick % movements.length]?.id ?? 'none');
    case 'resize':
      return resize(services, id, amount);
    case 'deleteContainer':
      return deleteContainer(services, id);
  }
}

/** The ledger worked out again from the rows, without postings. */
function balanceOf(movements, id) {
  const arrives = ({ kind, toContainerId }) =>
    !['give', 'sale'].includes(kind) && toContainerId === id;
  const leaves = ({ kind, fromContainerId }) =>
    !['milling', 'adjust'].includes(kind) && fromContainerId === id;
  const sum = (rows, of) => rows.reduce((total, row) => total + of(row), 0);
  return (
    sum(movements.filter(arrives), (row) => row.amountCl) -
    sum(movements.filter(leaves), (row) => row.amountCl + row.lossCl)
  );
}

test('the litres always add up, and a refused or failed change leaves everything as it was', async () => {
  const outcomes = { done: 0, refused: 0, failed: 0 };

  async function holdsThroughout(sequence) {
    freshInstall();
    const services = { ...createServices(), pool: null };
    for (const id of CONTAINERS) await resize(services, id, 10_000);
    const file = new Sqlite(databasePath(), { readonly: true });
    const TABLES = ['millings', 'waitingLoads', 'containers', 'movements', 'postings', 'balances'];
    const dump = () =>
      Object.fromEntries(TABLES.map((name) => [name, file.prepare(`select * from ${name}`).all()]));

    for (const each of sequence.filter(
      ({ action, place, to }) => action !== 'transfer' || place !== to,
    )) {
      const before = { rows: dump(), cellar: await loadCellar(services) };
      let writes = 0;
      phone.beforeSql = (sql) => {
        if (/^\s*(begin|insert|update|delete|commit)/.test(sql) && writes++ === each.failAt)
          throw new Error('injected');
      };
      const outcome = await perform(services, each, before.rows).then(
        () => 'done',
        (error) =>
          error instanceof CellarRefusal
            ? 'refused'
            : error.message === 'injected'
              ? 'failed'
              : Promise.reject(error),
      );
      phone.beforeSql = () => {};
      outcomes[outcome]++;

      const rows = dump();
      const { places, totalCl } = await loadCellar(services);
      if (outcome !== 'done') expect(rows).toEqual(before.rows);
      expect(places.map(({ balanceCl }) => balanceCl)).toEqual(
        places.map(({ id }) => balanceOf(rows.movements, id)),
      );
      const net = ({ kind, amountCl, lossCl }) =>
        kind === 'transfer' ? -lossCl : ['give', 'sale'].includes(kind) ? -amountCl : amountCl;
      expect(totalCl).toBe(rows.movements.reduce((total, row) => total + net(row), 0));

      const typedCl = ({ oilAmount }) => Number(oilAmount.replace('.', ''));
      // Half of it is worked out, and so goes to the nearest tenth of a litre.
      const takenHome = (row) =>
        row.millSharePercent === '0' ? typedCl(row) : 10 * Math.round(typedCl(row) / 20);
      const waiting = rows.waitingLoads.map(({ id }) => id);
      expect(rows.millings.filter(({ id }) => waiting.includes(id))).toEqual([]);
      const inflows = rows.movements.filter(({ kind }) => kind === 'milling');
      expect(
        inflows.map((row) => [row.millingId, row.date, row.toContainerId, row.amountCl]).sort(),
      ).toEqual(
        rows.millings.map((row) => [row.id, row.date, row.containerId, takenHome(row)]).sort(),
      );

      places.forEach(({ id, balanceCl, capacityCl, archived, filledSince }, index) => {
        const floor = Math.min(0, before.cellar.places[index].balanceCl);
        if (each.action !== 'deleteMilling') expect(balanceCl).toBeGreaterThanOrEqual(floor);
        if (id === null) return;
        expect(balanceCl).toBeLessThanOrEqual(capacityCl);
        expect(filledSince !== null).toBe(balanceCl > 0);
        if (archived) expect(balanceCl).toBe(0);
      });
    }
    file.close();
  }

  await fc.assert(fc.asyncProperty(steps, holdsThroughout), {
    seed: 2024,
    numRuns: 10,
    endOnFailure: true,
  });
  expect(Math.min(...Object.values(outcomes))).toBeGreaterThan(100);
});
