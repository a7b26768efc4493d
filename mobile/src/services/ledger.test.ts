import { CellarRefusal, movementOf } from '@olive/core/cellar';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';

import { addDrum, ENTRY, setLevel } from '../../test/household';
import { replayed } from '../../test/independentReplay';
import { databasePath, freshInstall, phone } from '../../test/phone';
import { loadCellar } from './cellarService';
import { deleteContainer } from './containerService';
import { createServices } from './createServices';
import { deleteMilling, saveMilling, saveWaitingLoad } from './millingService';
import { deleteMovement, recordMovement } from './movementService';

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
    step('correct', { place, amount: fc.oneof(fc.constant(0), amount), date }),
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
        ({ kind, toContainerId, fillsFor }) =>
          kind !== 'milling' && !fillsFor && (kind !== 'transfer' || toContainerId !== place),
      );
      const { seq: _turn, ...old } = editable[rest.pick % editable.length] ?? {};
      if (!old.id) return Promise.resolve();
      if (old.kind === 'adjust')
        return recordMovement(services, { ...old, date, amountCl: amount });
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
      return setLevel(services, place, amount, date);
    case 'deleteMilling':
      return deleteMilling(services, id);
    case 'deleteMovement':
      return deleteMovement(services, movements[rest.pick % movements.length]?.id ?? 'none');
    case 'resize':
      return addDrum(services, id, amount);
    case 'deleteContainer':
      return deleteContainer(services, id);
  }
}

test('the litres always add up, and a refused or failed change leaves everything as it was', async () => {
  const outcomes = { done: 0, refused: 0, failed: 0 };

  async function holdsThroughout(sequence) {
    freshInstall();
    const services = { ...createServices(), pool: null };
    for (const id of CONTAINERS) await addDrum(services, id, 10_000);
    const file = new Sqlite(databasePath(), { readonly: true });
    const TABLES = ['millings', 'waitingLoads', 'containers', 'movements', 'postings', 'balances'];
    const dump = () =>
      Object.fromEntries(TABLES.map((name) => [name, file.prepare(`select * from ${name}`).all()]));

    for (const each of sequence.filter(
      ({ action, place, to }) => action !== 'transfer' || place !== to,
    )) {
      const before = dump();
      let writes = 0;
      phone.beforeSql = (sql) => {
        if (/^\s*(begin|insert|update|delete|commit)/.test(sql) && writes++ === each.failAt)
          throw new Error('injected');
      };
      const outcome = await perform(services, each, before).then(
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
      if (outcome !== 'done') expect(rows).toEqual(before);
      expect(places.map(({ balanceCl }) => balanceCl)).toEqual(
        places.map(({ id }) => replayed(rows.movements, id).levelCl),
      );
      expect(totalCl).toBe(rows.postings.reduce((total, row) => total + row.changeCl, 0));

      const typedCl = ({ oilAmount }) => Number(oilAmount.replace('.', ''));
      // Half of it is worked out, and so goes to the nearest tenth of a litre.
      const takenHome = (row) =>
        row.millSharePercent === '0' ? typedCl(row) : 10 * Math.round(typedCl(row) / 20);
      const waiting = rows.waitingLoads.map(({ id }) => id);
      expect(rows.millings.filter(({ id }) => waiting.includes(id))).toEqual([]);
      const oilOf = ({ id }) => {
        const inflow = rows.movements.find(({ millingId }) => millingId === id);
        const filling = rows.movements.find(({ fillsFor }) => fillsFor === id) ?? inflow;
        return [inflow.date, filling.date, filling.toContainerId, inflow.amountCl];
      };
      const dayOf = (row) => row.oilDate ?? row.date;
      expect(rows.millings.map(oilOf)).toEqual(
        rows.millings.map((row) => [dayOf(row), dayOf(row), row.containerId, takenHome(row)]),
      );

      for (const { id, balanceCl, archived, filledSince } of places.slice(1)) {
        expect(filledSince).toBe(replayed(rows.movements, id).filledSince);
        if (archived) expect(balanceCl).toBe(0);
      }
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
