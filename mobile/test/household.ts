import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { OPTIONAL_AMOUNTS } from '@olive/core/calculator';
import { dayOf } from '@olive/core/calendar';
import { movementOf } from '@olive/core/cellar';

import { createBackup } from '../src/services/backupService';
import { deleteContainer, saveContainer, setMarkedRacked } from '../src/services/containerService';
import { createServices } from '../src/services/createServices';
import { selectPlaces } from '../src/services/database/containerRows';
import { selectSeasonTotals } from '../src/services/database/millingRows';
import { selectRecords } from '../src/services/database/recordRows';
import { deleteMilling, saveMilling, saveWaitingLoad } from '../src/services/millingService';
import { recordMovement } from '../src/services/movementService';
import { openOutlet } from '../src/services/platform/outgoingFiles';
import { pickAndRestore } from '../src/services/restoreService';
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

export const ENTRY = {
  olivesKg: '500',
  oilAmount: '80',
  oilUnit: 'kg',
  yieldBasis: null,
  oilIs: 'all',
  feeBasis: 'total',
  oilPriceUnit: 'L',
  ...Object.fromEntries(OPTIONAL_AMOUNTS.map((field) => [field, null])),
};

/** With a null `oilAmount`, a load that waits for its oil. */
export function enterMilling(services, id: string, given = {}) {
  const { photo, date, millName, notes, currency, containerId, shareProvince, ...entry } = {
    photo: null,
    date: '2024-11-10',
    millName: 'Village mill',
    notes: '',
    currency: 'EUR',
    containerId: null,
    shareProvince: null,
    ...ENTRY,
    ...given,
  };
  const shot = phonePath(`${id}.shot`);
  if (photo) writeFileSync(shot, photo);
  const fresh = photo && { freshUri: pathToFileURL(shot).href };
  const details = {
    id,
    date,
    millName,
    notes,
    currency,
    containerId,
    shareProvince,
    share: !!shareProvince,
    photo: fresh,
  };
  const { oilAmount, ...load } = entry;
  return oilAmount === null
    ? saveWaitingLoad(services, details, load)
    : saveMilling(services, details, entry);
}

export const addDrum = (services, id, capacityCl) =>
  saveContainer(services, {
    id,
    name: id,
    type: 'drum',
    capacityCl,
    rackIntervalDays: 30,
    markedRackedOn: null,
  });

export const setLevel = (services, place, levelCl, date = dayOf(services.now())) =>
  recordMovement(
    services,
    movementOf({
      id: services.newId(),
      kind: 'adjust',
      date,
      toContainerId: place,
      amountCl: levelCl,
    }),
  );

export const markRacked = (services, id) => setMarkedRacked(services, id, dayOf(services.now()));

export const settleShare = ({ store }, id: string, shareState: 'sent' | 'failed') =>
  store.db
    .updateTable('millings')
    .set({ shareState, shareRemoteId: shareState === 'sent' ? `remote-${id}` : null })
    .where('id', '=', id)
    .execute();

/** One of everything: each kind of movement and share, an archived and a negative container. */
export async function enterHousehold(services) {
  const container = (id, name, type, capacityCl, rackIntervalDays) =>
    saveContainer(services, { id, name, type, capacityCl, rackIntervalDays, markedRackedOn: null });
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
  await setLevel(services, 'old', 0);
  await deleteContainer(services, 'old');
  await deleteMilling(services, 'mistake');
  await markRacked(services, 'drum');
}

/** All that the screens could show, with each photo's bytes in place of its file name. */
export async function everythingIn(services) {
  const { db } = services.store;
  const { millings, waitingLoads, movements } = await selectRecords(db);
  const hexOf = (name) => readFileSync(phonePath('documents', 'receipts', name), 'hex');
  const withPhoto = ({ photoName, ...rest }) => ({ ...rest, photo: photoName && hexOf(photoName) });
  return {
    settings: await loadSettings(services),
    places: await selectPlaces(db),
    seasons: await selectSeasonTotals(db),
    millings: millings.map(withPhoto),
    waitingLoads: waitingLoads.map(withPhoto),
    movements,
    photoFiles: filesIn('documents', 'receipts').length,
  };
}

export const lastSharedBytes = () => new Uint8Array(readFileSync(shareSheet.offered.at(-1).path));

export const sendBackup = async (services, onProgress = ignoreProgress, includePhotos = true) =>
  createBackup(
    services,
    { destination: 'send', outlet: await openOutlet('send'), includePhotos },
    onProgress,
  );

export async function backUp(services) {
  await sendBackup(services);
  return lastSharedBytes();
}

export function restoreFrom(services, file, dialogue = {}) {
  documentPicker.file = file;
  return pickAndRestore(services, {
    onChecking: ignoreProgress,
    mayRestore: async () => true,
    onRestoring: ignoreProgress,
    ...dialogue,
  });
}

/** The pickers' own copies of what was picked. */
export const pickedCopies = () => [
  ...filesIn('cache', 'DocumentPicker'),
  ...filesIn('tmp', 'app.oliveyield.tracker-Inbox'),
];
