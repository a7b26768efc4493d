import { createHash } from 'node:crypto';

import { movementOf } from '../cellar';
import { inflowOf } from '../diary';
import { DEFAULT_SETTINGS } from '../settings';
import { locateEntries } from './layout';
import { readManifest, writeManifest } from './manifest';

const hash = async (text) => createHash('sha256').update(text).digest('hex');

function validContents() {
  const instant = '2024-11-10T09:00:00.000Z';
  const date = '2024-11-10';
  const container = (id) => ({
    id,
    name: 'Drum',
    type: 'drum',
    capacityCl: 1000,
    rackIntervalDays: 30,
    addedOn: date,
    markedRackedOn: null,
    earlierMarks: '',
    archived: false,
  });
  const millings = ['m0', 'm1'].map((id) => ({
    id,
    date,
    oilDate: null,
    millName: 'Village mill',
    olivesKg: '500',
    oilAmount: '87.3',
    oilUnit: 'L',
    feeBasis: 'total',
    ...{ millFee: '60', minimumFee: null, transport: null, otherCosts: null },
    ...{ millSharePercent: null, picking: null, oilPrice: null, oilPriceUnit: 'L' },
    ...{ yieldBasis: null, oilIs: 'all', unconfirmedShare: null, shareRefusal: null },
    currency: 'EUR',
    notes: '',
    photoName: `${id}.jpg`,
    containerId: 'a',
    ...{ shareState: 'pending', shareProvince: 'IT-BA', shareRemoteId: null },
    createdAt: instant,
    updatedAt: instant,
  }));
  const outflow = { date, amountCl: 100, fromContainerId: 'b' };
  return {
    createdAt: instant,
    settings: { ...DEFAULT_SETTINGS },
    containers: [container('a'), container('b')],
    waitingLoads: [],
    departures: [],
    millings,
    movements: [
      ...millings.map((milling) => inflowOf(milling, `in-${milling.id}`)),
      movementOf({ ...outflow, id: 'transfer', kind: 'transfer' }),
      movementOf({ ...outflow, id: 'sale', kind: 'sale', pricePerL: '12', currency: 'EUR' }),
      movementOf({ id: 'adjust', kind: 'adjust', date, amountCl: -50 }),
    ],
    photos: [{ name: 'm0.jpg', size: 3, sha256: 'a'.repeat(64) }],
  };
}

/** By hand, because the app's own writer refuses what a restore would. */
async function manifestOf(contents, schemaVersion = 3) {
  const sha256 = await hash(JSON.stringify(contents));
  return JSON.stringify({
    format: 'olive-oil-yield-tracker-backup',
    schemaVersion,
    sha256,
    contents,
  });
}

const roundTrip = async (contents) => readManifest(await manifestOf(contents), hash);

test('what a restore would refuse is never written', () =>
  expect(writeManifest({ ...validContents(), containers: [] }, hash)).rejects.toMatchObject({
    fault: 'brokenReference',
  }));

test('version 1 is upgraded, with its own rounding and the oddities that its app could write', async () => {
  const { waitingLoads: _new, departures: _newer, ...contents } = validContents();
  const millings = contents.millings.map((milling) => ({
    ...milling,
    oilAmount: '80',
    oilUnit: 'kg',
    millName: `${'x'.repeat(79)}\ufffd\ufffd\ufffd`,
  }));
  const NEW = [
    'yieldBasis',
    'oilIs',
    'picking',
    'oilPrice',
    'oilPriceUnit',
    'unconfirmedShare',
    'shareRefusal',
    'oilDate',
    'earlierMarks',
    'fillsFor',
  ];
  const asOld = (record) =>
    Object.fromEntries(Object.entries(record).filter(([key]) => !NEW.includes(key)));
  const movements = contents.movements.map((each) =>
    each.millingId ? { ...each, amountCl: 8734 } : each,
  );
  const old = {
    ...contents,
    settings: { ...contents.settings, unknownKey: 1 },
    containers: contents.containers.map(asOld),
    millings: millings.map(asOld),
    // The correction took 150 cl from the 100 that the transfer had brought.
    movements: movements.map(asOld).with(4, asOld({ ...movements[4], amountCl: -150 })),
  };
  expect(await readManifest(await manifestOf(old, 1), hash)).toEqual({
    ...validContents(),
    millings,
    movements,
  });
});

test('an overfull container, a negative one and a missing photo are all valid', async () => {
  expect(await roundTrip(validContents())).toEqual(validContents());
});

test('the checksum survives reformatting, but not an edit', async () => {
  const text = await writeManifest(validContents(), hash);
  const indented = JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n');
  expect(await readManifest(indented, hash)).toEqual(validContents());
  await expect(readManifest(text.replace('Drum', 'Dram'), hash)).rejects.toMatchObject({
    fault: 'damaged',
  });
});

test.each([
  ['null', 'foreign'],
  ['[]', 'foreign'],
  ['{"format":"olive-oil-yield-tracker-backup"}', 'invalidValue'],
  ['{"format":"olive-oil-yield-tracker-backup","schemaVersion":1}', 'invalidValue'],
  ['{"format":"olive-oil-yield-tracker-backup","schemaVersion":4,"other":[]}', 'newerVersion'],
])('%s is %s', (text, fault) => expect(readManifest(text, hash)).rejects.toMatchObject({ fault }));

function withValue(path, value) {
  const contents = validContents();
  const keys = path.split('.');
  const last = keys.pop();
  keys.reduce((parent, key) => parent[key], contents)[last] = value;
  return contents;
}

test.each([
  ['createdAt', 'yesterday'],
  ['settings.language', 'de'],
  ['settings.reminderTime', '24:00'],
  ['containers.0.id', ''],
  ['containers.0.capacityCl', 0],
  ['containers.0.rackIntervalDays', 1.5],
  ['containers.0.earlierMarks', '2024-11-10 soon'],
  ['millings.0.date', '2023-02-29'],
  ['millings.0.olivesKg', '0'],
  ['millings.0.olivesKg', 500],
  ['millings.0.oilAmount', '1e3'],
  ['millings.0.oilAmount', '1.000001'],
  ['millings.0.millSharePercent', '100'],
  ['millings.0.currency', 'euro'],
  ['millings.0.notes', 'cut\0here'],
  ['millings.0.millName', 'x'.repeat(241)],
  ['movements.2.kind', 'theft'],
  ['movements.2.lossCl', -1],
])('%s cannot be %p', (where, value) =>
  expect(roundTrip(withValue(where, value))).rejects.toMatchObject({
    fault: 'invalidValue',
    where,
  }),
);

test.each([
  ['photos.0.name', '../m0.jpg', 'pathInName', 'photos.0'],
  ['millings.1.photoName', 'C:\\m1.jpg', 'pathInName', 'millings.1'],
  ['containers.1.id', 'a', 'duplicate', 'containers.1'],
  ['millings.1.id', 'm0', 'duplicate', 'millings.1'],
  ['millings.1.photoName', 'm0.jpg', 'duplicate', 'millings.1'],
  ['movements.3.id', 'transfer', 'duplicate', 'movements.3'],
  ['movements.1.millingId', 'm0', 'duplicate', 'movements.1'],
  ['movements.2.toContainerId', 'b', 'invalidValue', 'movements.2'],
  ['movements.2.amountCl', -100, 'invalidValue', 'movements.2'],
  ['movements.3.toContainerId', 'a', 'invalidValue', 'movements.3'],
  ['movements.3.currency', null, 'invalidValue', 'movements.3'],
  ['movements.4.lossCl', 5, 'invalidValue', 'movements.4'],
  ['movements.0.millingId', null, 'invalidValue', 'movements.0'],
  ['millings.0.shareProvince', null, 'invalidValue', 'millings.0'],
  ['containers.0.archived', true, 'invalidValue', 'containers.0'],
  ['millings.0.oilUnit', 'percent', 'invalidValue', 'millings.0'],
  ['millings.0.oilKg', '80', 'invalidValue', 'millings.0'],
  ['movements.2.fromContainerId', 'gone', 'brokenReference', 'movements.2'],
  ['movements.0.millingId', 'gone', 'brokenReference', 'movements.0'],
  ['millings.0.containerId', 'gone', 'brokenReference', 'millings.0'],
  ['movements.0.amountCl', 8736, 'brokenReference', 'millings.0'],
  ['millings.0.oilDate', '2024-11-09', 'invalidValue', 'millings.0'],
  ['millings.0.oilDate', '2024-11-11', 'brokenReference', 'millings.0'],
  ['movements.3.fillsFor', 'm0', 'invalidValue', 'movements.3'],
  ['movements.length', 1, 'brokenReference', 'millings.1'],
  ['photos.0.name', 'other.jpg', 'brokenReference', 'photos.0'],
])('%s = %p is refused: %s at %s', (path, value, fault, where) =>
  expect(roundTrip(withValue(path, value))).rejects.toMatchObject({ fault, where }),
);

test('entries are found inside a folder, whichever way its slashes lean', () => {
  const names = ['__MACOSX/Oil/._backup.json', 'Oil\\backup.json', 'Oil\\photos\\a.jpg'];
  expect([...locateEntries(names)]).toEqual([
    ['backup.json', 'Oil\\backup.json'],
    ['photos/a.jpg', 'Oil\\photos\\a.jpg'],
  ]);
});
