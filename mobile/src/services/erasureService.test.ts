import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';

import { EMPTY_DRAFT } from '@olive/core/calculator';
import { DEFAULT_SETTINGS } from '@olive/core/settings';

import {
  backUp,
  enterHousehold,
  everythingIn,
  filesIn,
  phonePath,
  restoreFrom,
  servicesOn,
} from '../../test/household';
import { databasePath, phone } from '../../test/phone';
import { loadBackupState } from './backupService';
import { keepDrafts } from './draftService';
import { deleteAllData } from './erasureService';
import { saveSettings } from './settingsService';

const WORDS = [
  'Village mill',
  'Steel drum',
  'Neighbour',
  'IT-BA',
  'firstPK',
  '4321.5',
  'unsaved',
  'remote-first',
];

function wordsOnThePhone() {
  const files = ['documents', 'cache']
    .flatMap((folder) =>
      readdirSync(phonePath(folder), { recursive: true }).map((name) => phonePath(folder, name)),
    )
    .filter((file) => statSync(file).isFile());
  return WORDS.filter((word) => files.some((file) => readFileSync(file).includes(word)));
}

let services;

beforeEach(async () => {
  services = servicesOn();
  await enterHousehold(services);
});

test('nothing is left readable on the phone but the language and currency', async () => {
  await saveSettings(services, { language: 'el', currency: 'TRY' });
  await keepDrafts(services, { calculatorDraft: { ...EMPTY_DRAFT, olivesKg: { text: '4321.5' } } });
  await services.store.db
    .insertInto('areaStats')
    .values({ province: 'IT-BA', seasonId: '2024/25', count: 3, fetchedOn: '2025-01-15' })
    .execute();
  // A restore leaves the database that it replaced, and so could release 1.1.
  await restoreFrom(services, await backUp(services));
  writeFileSync(databasePath('olive-yield-damaged.db'), 'Steel drum');
  mkdirSync(phonePath('cache', 'ImageManipulator'));
  writeFileSync(phonePath('cache', 'ImageManipulator', 'receipt.jpg'), 'unsaved');
  expect(wordsOnThePhone()).toEqual(WORDS);

  await deleteAllData(services);

  expect(wordsOnThePhone()).toEqual([]);
  expect(await everythingIn(services)).toEqual({
    settings: { ...DEFAULT_SETTINGS, language: 'el', currency: 'TRY' },
    places: [{ id: null, name: null, capacityCl: null, balanceCl: 0 }],
    seasons: [],
    millings: [],
    waitingLoads: [],
    movements: [],
    photoFiles: 0,
  });
  expect(await loadBackupState(services)).toMatchObject({
    backupHandedOverOn: null,
    unsavedSince: null,
  });
});

test('a failure before the commit deletes nothing', async () => {
  const before = await everythingIn(services);
  phone.beforeSql = (sql) => {
    if (sql === 'commit') throw new Error('Disk error');
  };
  await expect(deleteAllData(services)).rejects.toThrow('Disk error');
  expect(await everythingIn(services)).toEqual(before);
});

test('a photo that cannot be deleted is reported, and a second try removes it', async () => {
  phone.beforeFileChange = (_change, file) => {
    if (file.endsWith('.jpg')) throw new Error('Disk error');
  };
  await expect(deleteAllData(services)).rejects.toThrow('photos could not be deleted');

  phone.beforeFileChange = () => {};
  await deleteAllData(services);
  expect(filesIn('documents', 'receipts')).toEqual([]);
});
