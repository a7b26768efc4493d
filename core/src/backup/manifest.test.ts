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
    archived: false,
  });
  const millings = ['m0', 'm1'].map((id) => ({
    id,
    date,
    millName: 'Village mill',
    olivesKg: '500',
    oilAmount: '87.3',
    oilUnit: 'L',
    feeBasis: 'total',
    ...{ millFee: '60', minimumFee: null, transport: null, otherCosts: null },
    millSharePercent: null,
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

const roundTrip = async (contents) => readManifest(await writeManifest(contents, hash), hash);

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
  ['{"format":"olive-oil-yield-tracker-backup","schemaVersion":2,"other":[]}', 'newerVersion'],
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
  ['millings.0.date', '2023-02-29'],
  ['millings.0.olivesKg', '0'],
  ['millings.0.olivesKg', 500],
  ['millings.0.oilAmount', '1e3'],
  ['millings.0.oilAmount', '1.000001'],
  ['millings.0.millSharePercent', '100'],
  ['millings.0.currency', 'euro'],
  ['millings.0.notes', 'cut\0here'],
  ['millings.0.millName', 'x'.repeat(81)],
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
  ['millings.0.oilKg', '80', 'invalidValue', 'millings.0'],
  ['movements.2.fromContainerId', 'gone', 'brokenReference', 'movements.2'],
  ['movements.0.millingId', 'gone', 'brokenReference', 'movements.0'],
  ['millings.0.containerId', 'gone', 'brokenReference', 'millings.0'],
  ['movements.0.amountCl', 8731, 'brokenReference', 'millings.0'],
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
