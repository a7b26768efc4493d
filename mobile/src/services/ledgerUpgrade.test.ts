import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { readManifest } from '@olive/core/backup';
import { dayAfter } from '@olive/core/calendar';
import { DEFAULT_SETTINGS } from '@olive/core/settings';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';

import { servicesOn } from '../../test/household';
import { replayed } from '../../test/independentReplay';
import { databasePath, freshInstall } from '../../test/phone';
import { loadCellar } from './cellarService';
import { MIGRATIONS } from './database/migrations';
import { insertMovements, selectAllMovements } from './database/movementRows';
import { selectMillings } from './database/millingRows';
import { deleteMilling } from './millingService';

const CAPACITIES = { drum: 20000, demijohn: 5400 };
const PLACES = [null, ...Object.keys(CAPACITIES)];
const CONTAINERS = Object.entries(CAPACITIES).map(([id, capacityCl]) => ({
  ...{ id, name: id, type: 'drum', capacityCl, rackIntervalDays: 30 },
  ...{ addedOn: '2024-09-01', markedRackedOn: null, archived: false },
}));
const INSTANT = '2025-01-15T10:00:00.000Z';

const entries = fc.array(
  fc.record({
    kind: fc.constantFrom('milling', 'milling', 'transfer', 'give', 'adjust', 'adjust', 'delete'),
    date: fc.nat(12).map((days) => dayAfter('2024-11-01', days)),
    from: fc.constantFrom(...PLACES),
    to: fc.constantFrom(...PLACES),
    amountCl: fc.integer({ min: 10, max: 7000 }),
  }),
  { minLength: 40, maxLength: 40 },
);

// Versions 1 and 2: every movement is a difference, checked against the balance as it is entered.
const postingsOf = ({ kind, fromContainerId, toContainerId, amountCl, lossCl }) => [
  ...(['transfer', 'give'].includes(kind) ? [[fromContainerId, -amountCl - lossCl]] : []),
  ...(kind === 'give' ? [] : [[toContainerId, amountCl]]),
];
const levelIn = (movements, place) =>
  movements.flatMap(postingsOf).reduce((sum, [id, cl]) => sum + (id === place ? cl : 0), 0);

function writtenByTheOldRule(drawn) {
  let movements = [];
  drawn.forEach(({ kind, date, from, to, amountCl }, index) => {
    const add = (given) =>
      movements.push({
        ...{ id: `${given.kind ?? kind}${index}`, date, kind, amountCl, lossCl: 0 },
        ...{ fromContainerId: null, toContainerId: null, recipient: null, pricePerL: null },
        ...{ currency: null, millingId: null, isRacking: false, ...given },
      });
    const roomCl = (CAPACITIES[to] ?? Infinity) - levelIn(movements, to);
    const hasEnough = levelIn(movements, from) >= amountCl + 5;
    if (kind === 'delete') {
      movements = movements.filter(
        (each, turn) => turn !== amountCl % 20 || each.kind !== 'milling',
      );
    } else if (kind === 'adjust') {
      const differenceCl =
        amountCl -
        levelIn(
          movements.filter((each) => each.date <= date),
          to,
        );
      if (differenceCl !== 0 && differenceCl <= roomCl)
        add({ toContainerId: to, amountCl: differenceCl });
    } else if (kind === 'milling') {
      add({ millingId: `m${index}`, toContainerId: amountCl <= roomCl ? to : null });
      if (amountCl > roomCl && roomCl > 0)
        add({ kind: 'transfer', toContainerId: to, amountCl: roomCl });
    } else if (kind === 'give' && hasEnough) add({ fromContainerId: from });
    else if (hasEnough && from !== to && amountCl <= roomCl) {
      add({ fromContainerId: from, toContainerId: to, lossCl: 5 });
    }
  });
  const millings = movements
    .filter(({ millingId }) => millingId)
    .map(({ millingId, date, toContainerId, amountCl }) => ({
      ...{ id: millingId, date, containerId: toContainerId, oilAmount: String(amountCl / 100) },
      ...{ millName: '', olivesKg: '500', oilUnit: 'L', feeBasis: 'total', millFee: null },
      ...{ minimumFee: null, transport: null, otherCosts: null, millSharePercent: null },
      ...{ currency: 'EUR', notes: '', photoName: null, shareState: 'off', shareProvince: null },
      ...{ shareRemoteId: null, createdAt: INSTANT, updatedAt: INSTANT },
    }));
  return { containers: CONTAINERS, millings, movements };
}

function installDatabase(version, { containers, millings, movements }) {
  freshInstall();
  mkdirSync(path.dirname(databasePath()), { recursive: true });
  const file = new Sqlite(databasePath()).exec(`begin; ${MIGRATIONS[0]()}`);
  const insert = (table, row) =>
    file
      .prepare(`insert into ${table} (${Object.keys(row)}) values (${Object.keys(row).fill('?')})`)
      .run(Object.values(row).map((value) => (typeof value === 'boolean' ? Number(value) : value)));
  const derived = { seasonId: '2024/25', oilKg: '1', oilL: '1', olivesScaled: 1, oilScaled: 1 };
  containers.forEach((container) => insert('containers', container));
  millings.forEach((milling) => insert('millings', { ...milling, ...derived }));
  movements.forEach((movement, index) => {
    // Deletions leave gaps.
    const [seq, date] = [2 * index + 1, movement.date];
    insert('movements', { ...movement, seq });
    for (const [place, changeCl] of postingsOf(movement)) {
      insert('postings', { place: place ?? '', seq, date, changeCl });
    }
  });
  file.exec(`${version === 2 ? MIGRATIONS[1]() : ''} pragma user_version = ${version}; commit`);
  file.close();
  return servicesOn();
}

async function readBackup(schemaVersion, records) {
  const hash = async (text) => createHash('sha256').update(text).digest('hex');
  const added = {
    ...{ yieldBasis: null, oilIs: 'all', picking: null, oilPrice: null, oilPriceUnit: 'L' },
    ...{ unconfirmedShare: null, shareRefusal: null },
  };
  const contents = {
    ...{ createdAt: INSTANT, settings: DEFAULT_SETTINGS, photos: [], ...records },
    ...(schemaVersion === 2 && {
      millings: records.millings.map((milling) => ({ ...milling, ...added })),
      waitingLoads: [],
    }),
  };
  const sha256 = await hash(JSON.stringify(contents));
  const format = 'olive-oil-yield-tracker-backup';
  return readManifest(JSON.stringify({ format, schemaVersion, sha256, contents }), hash);
}

test.each([1, 2])(
  'no level changes when a version %i database or backup is upgraded',
  async (version) => {
    const seen = { corrections: 0, fillings: 0 };
    async function keepsEveryLevel(drawn) {
      const old = writtenByTheOldRule(drawn);
      const levels = PLACES.map((place) => levelIn(old.movements, place));
      const backup = await readBackup(version, old);
      expect(PLACES.map((place) => replayed(backup.movements, place).levelCl)).toEqual(levels);

      const services = installDatabase(version, old);
      const { db } = services.store;
      const migrated = await loadCellar(services);
      expect(migrated.places.map(({ balanceCl }) => balanceCl)).toEqual(levels);
      expect(await selectAllMovements(db)).toMatchObject(backup.movements);
      const containersOf = (millings) =>
        new Map(millings.map((each) => [each.id, each.containerId]));
      expect(containersOf(await selectMillings(db))).toEqual(containersOf(backup.millings));

      // The postings that the migration wrote are those that the app would write.
      const postings = () =>
        db
          .selectFrom('postings')
          .select(['place', 'date', 'measuredCl', 'changeCl', 'startsFill'])
          .orderBy('place')
          .orderBy('seq')
          .execute();
      const asMigrated = await postings();
      await db.deleteFrom('movements').execute();
      await insertMovements(db, backup.movements);
      expect([await postings(), await loadCellar(services)]).toEqual([asMigrated, migrated]);

      seen.corrections += backup.movements.filter(({ kind }) => kind === 'adjust').length;
      seen.fillings += backup.movements.filter(({ fillsFor }) => fillsFor).length;
    }
    await fc.assert(fc.asyncProperty(entries, keepsEveryLevel), {
      seed: version,
      numRuns: 25,
      endOnFailure: true,
    });
    expect(Math.min(seen.corrections, seen.fillings)).toBeGreaterThan(20);
  },
);

test('an old filling goes with its milling, and a transfer that the grower made stays', async () => {
  const milling = { kind: 'milling', date: '2024-11-10', from: null, amountCl: 8730 };
  const services = installDatabase(
    2,
    writtenByTheOldRule([
      { ...milling, to: 'demijohn' },
      { ...milling, to: null },
      { ...milling, kind: 'transfer', to: 'drum', amountCl: 1000 },
    ]),
  );
  const levels = async () => (await loadCellar(services)).places.map(({ balanceCl }) => balanceCl);
  await deleteMilling(services, 'm0');
  expect(await levels()).toEqual([7725, 1000, 0]);
  await deleteMilling(services, 'm1');
  expect(await levels()).toEqual([-1005, 1000, 0]);
});
