import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { movementOf } from '@olive/core/cellar';

import { cacheUri } from '../../test/fakes/expoFileSystem';
import {
  enterMilling,
  ENTRY,
  everythingIn,
  photoBytes,
  servicesOn,
  setLevel,
} from '../../test/household';
import { phone } from '../../test/phone';
import { loadCellar } from './cellarService';
import { saveContainer } from './containerService';
import { loadMilling } from './diaryService';
import { saveMilling } from './millingService';
import { recordMovement } from './movementService';
import { photoUri } from './platform/photoFiles';

const DETAILS = {
  id: 'one',
  date: '2024-11-10',
  millName: '',
  notes: '',
  currency: 'EUR',
  containerId: null,
  shareProvince: null,
};

test('a form opened before a restore renamed its photo keeps the photo when saved', async () => {
  const services = servicesOn();
  const storedName = async () => (await loadMilling(services, 'one')).milling.photoName;
  const freshUri = cacheUri('ImageManipulator', 'taken.jpg');
  writeFileSync(fileURLToPath(freshUri), 'pixels');
  await saveMilling(services, { ...DETAILS, photo: { freshUri } }, ENTRY);
  const name = await storedName();

  await saveMilling(services, { ...DETAILS, photo: { storedName: 'as-it-was.jpg' } }, ENTRY);
  expect(await storedName()).toBe(name);
  expect(await photoUri(name)).toContain(name);
});

test('a waiting load becomes a milling, with its photo, whole or not at all', async () => {
  const services = servicesOn();
  await enterMilling(services, 'one', { oilAmount: null, photo: photoBytes('load') });
  const waiting = await everythingIn(services);
  const addOil = () => saveMilling(services, { ...DETAILS, photo: { storedName: '' } }, ENTRY);

  phone.beforeSql = (sql) => {
    if (sql.startsWith('insert into "movements"')) throw new Error('disk is full');
  };
  await expect(addOil()).rejects.toThrow('disk is full');
  expect(await everythingIn(services)).toEqual(waiting);

  phone.beforeSql = () => {};
  await addOil();
  expect(await everythingIn(services)).toMatchObject({
    waitingLoads: [],
    millings: [{ photo: waiting.waitingLoads[0].photo }],
    photoFiles: 1,
  });
});

describe('the start of a fill', () => {
  let services;
  const filledSince = async () => (await loadCellar(services)).containers[0].filledSince;
  const mill = (id, date, given = {}) =>
    enterMilling(services, id, {
      containerId: 'drum',
      oilAmount: '30',
      oilUnit: 'L',
      date,
      ...given,
    });
  const moveOut = (amountCl, date) =>
    recordMovement(
      services,
      movementOf({ id: 'out', kind: 'give', date, fromContainerId: 'drum', amountCl }),
    );

  beforeEach(() => {
    services = servicesOn();
    return saveContainer(services, {
      id: 'drum',
      name: 'Drum',
      type: 'drum',
      capacityCl: 20000,
      rackIntervalDays: 30,
      markedRackedOn: null,
    });
  });

  test('is the new oil’s, when the old oil’s move out is entered late', async () => {
    await setLevel(services, 'drum', 2000, '2024-09-01');
    await mill('new', '2024-11-10');
    expect(await filledSince()).toBe('2024-09-01');
    await moveOut(2000, '2024-11-09');
    expect(await filledSince()).toBe('2024-11-10');
  });

  test('is not moved by editing a milling whose oil has since gone', async () => {
    await mill('old', '2024-10-01');
    await moveOut(3000, '2024-11-11');
    await mill('new', '2024-11-12');
    await mill('old', '2024-10-01', { notes: 'Edited' });
    expect(await filledSince()).toBe('2024-11-12');
  });
});
