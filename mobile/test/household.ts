import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { movementOf } from '@olive/core/cellar';

import { createBackup } from '../src/services/backupService';
import { deleteContainer, markRacked, saveContainer } from '../src/services/containerService';
import { createServices } from '../src/services/createServices';
import { selectPlaces } from '../src/services/database/containerRows';
import { selectSeasonTotals } from '../src/services/database/millingRows';
import { selectRecords } from '../src/services/database/recordRows';
import { deleteMilling, saveMilling } from '../src/services/millingService';
import { correctLevel, recordMovement } from '../src/services/movementService';
import { pickBackup, restoreBackup } from '../src/services/restoreService';
import { loadSettings, saveSettings } from '../src/services/settingsService';
import { documentPicker } from './fakes/expoDocumentPicker';
import { shareSheet } from './fakes/expoSharing';
import { phone } from './phone';

// A grower's data, entered and read back through the services, with no screens.

export const ignoreProgress = () => {};

export const servicesOn = (now = '2025-01-15T10:00') => ({
  ...createServices(),
  now: () => new Date(now),
  pool: null,
});

export const phonePath = (...names: string[]) => path.join(phone.folder, ...names);

export const filesIn = (...names: string[]) =>
  existsSync(phonePath(...names)) ? readdirSync(phonePath(...names)) : [];

/** Holds a zip's own markers, which a streaming reader would take for the end of the photo. */
export const photoBytes = (label: string) =>
  Buffer.from(`\xff\xd8${label}PK\x07\x08${'\0'.repeat(12)}PK\x03\x04${label}\xff\xd9`, 'latin1');

export function enterMilling(services, id: string, given = {}) {
  const { photo, date, millName, notes, currency, containerId, shareProvince, ...entry } = {
    photo: null,
    date: '2024-11-10',
    millName: 'Village mill',
    notes: '',
    currency: 'EUR',
    containerId: null,
    shareProvince: null,
    olivesKg: '500',
    oilAmount: '80',
    oilUnit: 'kg',
    feeBasis: 'total',
    millFee: null,
    minimumFee: null,
    transport: null,
    otherCosts: null,
    millSharePercent: null,
    ...given,
  };
  const shot = phonePath(`${id}.shot`);
  if (photo) writeFileSync(shot, photo);
  const details = { id, date, millName, notes, currency, containerId, shareProvince };
  const fresh = photo && { freshUri: pathToFileURL(shot).href };
  return saveMilling(services, { ...details, share: !!shareProvince, photo: fresh }, entry);
}

export const settleShare = ({ store }, id: string, shareState: 'sent' | 'failed') =>
  store.db
    .updateTable('millings')
    .set({ shareState, shareRemoteId: shareState === 'sent' ? `remote-${id}` : null })
    .where('id', '=', id)
    .execute();

/** One of everything: each kind of movement and share, an archived and a negative container. */
export async function enterHousehold(services) {
  const container = (id, name, type, capacityCl, rackIntervalDays) =>
    saveContainer(services, { id, name, type, capacityCl, rackIntervalDays });
  const move = (id, kind, amountCl, rest) =>
    recordMovement(services, movementOf({ id, kind, amountCl, date: '2024-12-01', ...rest }));

  await saveSettings(services, { province: 'IT-BA', reminderTime: '07:30' });
  await container('drum', 'Steel drum', 'drum', 20000, 30);
  await container('jar', 'Demijohn 54', 'demijohn', 5400, 45);
  await container('old', 'Old bottle', 'bottle', 500, null);
  await container('tin', 'Tin', 'other', 2500, null);

  await enterMilling(services, 'first', {
    containerId: 'drum',
    oilAmount: '87.3',
    oilUnit: 'L',
    millFee: '60',
    notes: '=1+1',
    photo: photoBytes('first'),
    shareProvince: 'IT-BA',
  });
  await settleShare(services, 'first', 'sent');
  await enterMilling(services, 'second', {
    date: '2024-11-24',
    millName: 'Ελαιοτριβείο 🫒',
    olivesKg: '300',
    oilAmount: '60',
    feeBasis: 'per100Kg',
    millFee: '18.5',
    minimumFee: '50',
    transport: '12',
    otherCosts: '3.25',
    millSharePercent: '10',
    currency: 'TRY',
    photo: photoBytes('second'),
    shareProvince: 'IT-BA',
  });
  await enterMilling(services, 'earlier', { date: '2023-10-29', shareProvince: 'IT-LE' });
  await settleShare(services, 'earlier', 'failed');
  await enterMilling(services, 'mistake', { containerId: 'tin', oilAmount: '20', oilUnit: 'L' });

  const racking = { fromContainerId: 'drum', toContainerId: 'jar', lossCl: 150, isRacking: true };
  await move('racking', 'transfer', 5000, racking);
  await move('gift', 'give', 500, { fromContainerId: 'tin', recipient: 'Neighbour' });
  const sale = { fromContainerId: 'jar', recipient: 'Cousin', pricePerL: '12.5', currency: 'EUR' };
  await move('sale', 'sale', 1000, sale);
  await move('bottling', 'transfer', 500, { toContainerId: 'old' });
  await correctLevel(services, 'old', 0);
  await deleteContainer(services, 'old');
  await deleteMilling(services, 'mistake');
  await markRacked(services, 'drum');
}

/** All that the screens could show, with each photo's bytes in place of its file name. */
export async function everythingIn(services) {
  const { db } = services.store;
  const { millings, movements } = await selectRecords(db);
  const hexOf = (name) => readFileSync(phonePath('documents', 'receipts', name), 'hex');
  return {
    settings: await loadSettings(services),
    places: await selectPlaces(db),
    seasons: await selectSeasonTotals(db),
    millings: millings.map(({ photoName, ...rest }) => ({
      ...rest,
      photo: photoName && hexOf(photoName),
    })),
    movements,
    photoFiles: filesIn('documents', 'receipts').length,
  };
}

export const lastSharedBytes = () => new Uint8Array(readFileSync(shareSheet.offered.at(-1).path));

export async function backUp(services) {
  await createBackup(services, ignoreProgress);
  return lastSharedBytes();
}

export async function restoreFrom(services, file) {
  documentPicker.file = file;
  const backup = await pickBackup(services, ignoreProgress);
  await restoreBackup(services, backup, ignoreProgress);
  return backup.summary;
}
