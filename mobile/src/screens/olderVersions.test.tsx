import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { unzipSync } from 'fflate';

import { fill, isShown, launch, restart, tap, textOf, typedIn } from '../../test/app';
import { network } from '../../test/fakes/network';
import { everythingIn, phonePath, restoreFrom, servicesOn } from '../../test/household';
import { cellarTotal, choose, openTab, tapAll } from '../../test/journeys';
import { databasePath } from '../../test/phone';
import { asRestored } from '../../test/restored';
import { complaints } from '../../test/setup';

// The fixtures stand for files that growers hold. A release adds its own and never remakes these.
const fixture = (version, name) =>
  path.join(__dirname, `../../test/fixtures/version-${version}`, name);

function expectedOf(version) {
  const expected = JSON.parse(readFileSync(fixture(version, 'expected.json'), 'utf8'));
  // Versions 1 and 2 hold one correction, of -5 L, which left its bottle empty.
  if (version < 3) expected.movements.find(({ kind }) => kind === 'adjust').amountCl = 0;
  return expected;
}

function install(version, name, sql = '') {
  mkdirSync(path.dirname(databasePath()), { recursive: true });
  copyFileSync(fixture(version, name), databasePath());
  new Sqlite(databasePath()).exec(sql).close();
  mkdirSync(phonePath('documents', 'receipts'));
  const photos = unzipSync(readFileSync(fixture(version, 'backup.zip')), {
    filter: (entry) => entry.name.endsWith('.jpg'),
  });
  for (const [entry, bytes] of Object.entries(photos)) {
    writeFileSync(phonePath('documents', 'receipts', path.basename(entry)), bytes);
  }
}

test.each([
  [1, 'backup.zip'],
  [1, 'rezipped-macos-style.zip'],
  [1, 'rezipped-windows-style.zip'],
  [2, 'backup.zip'],
  [3, 'backup.zip'],
])('the version %i %s restores', async (version, name) => {
  const services = servicesOn();
  await restoreFrom(services, readFileSync(fixture(version, name)));
  expect(await everythingIn(services)).toMatchObject(asRestored(expectedOf(version)));
});

test.each([1, 2, 3])('the version %i database opens with all its data', async (version) => {
  install(version, 'olive-yield.db');
  expect(await everythingIn(servicesOn())).toMatchObject(expectedOf(version));
});

test('the app shows a version 1 draft and parked form, and sends its pending share as it was', async () => {
  install(1, 'with-drafts.db');
  await launch();
  expect([typedIn('millName'), typedIn('notes')]).toEqual(['Hill mill', 'Says "oil": fruity']);
  expect(textOf('calculation-summary')).toMatch(/1,250 kg.*190 L.*€18\.00\/q.*10%.*€10\.09/);
  await tapAll('back', 'confirm', 'tab-Settings');
  expect(textOf('backup')).toContain('15 Jan 2025');
  await choose('setting-language', 'Italiano');
  await restart();
  expect(textOf('costs-summary')).toMatch(/^L’ultima volta: 18,00 €\/q e 10% dell’olio/);
  await tap('add-costs');
  expect(['olives', 'oil', 'other'].map(typedIn)).toEqual(['1,250', '187.5', '1,480']);
  expect(textOf('result-costPerLitre')).toBe('10,22 €');
  expect(network.pool.records).toEqual([
    { province: 'IT-BA', date: '2024-11-24', season: '2024/25', olivesKg: 300, oilKg: 60 },
  ]);
});

test('the app shows a version 3 draft and parked form, with their mill and weighings', async () => {
  install(3, 'olive-yield.db');
  await launch();
  expect([typedIn('millName'), typedIn('notes')]).toEqual(['Lower mill', 'Left open']);
  expect(textOf('calculation-summary')).toMatch(/100 kg.*taken home: 18 kg.*19\.7 L.*€0\.61/);
  await tapAll('back', 'confirm');
  expect(textOf('choose-mill')).toBe('Lower mill €0.60/kg oil and 10% of the oil');
  await tap('add-up');
  expect([textOf('weighing-row'), typedIn('tare')]).toEqual(['Weighing 1 4 × 26.8 kg', '1.8']);
});

test.each([
  ['saved since', `'$.id', 'first'`],
  ['deleted since', `'$.origin', 'edit'`],
])('a version 1 parked form whose milling was %s does not come back', async (_why, change) => {
  install(
    1,
    'with-drafts.db',
    `update preferences set json = json_set(json, ${change}) where key = 'parkedForm'`,
  );
  await launch();
  expect(isShown('calculator')).toBe(true);
});

test('a version 1 inflow keeps its amount until the oil itself is edited', async () => {
  install(1, 'olive-yield.db');
  await launch();
  const totalAfter = async (change) => {
    await openTab('Diary');
    await tap('season-2023/24');
    await tapAll('milling-row', 'edit');
    await fill(change);
    await tap('save');
    return cellarTotal();
  };
  expect(await totalAfter({ notes: 'Edited', olives: '510' })).toBe('212.09 L');
  expect(await totalAfter({ oil: '80.1' })).toBe('212.15 L');
});

test('stored values that are incomplete or not as expected get their defaults', async () => {
  install(
    2,
    'olive-yield.db',
    `replace into preferences values ('calculatorDraft', '{"olivesKg":{"text":"500"},"oilUnit":7}'), ('language', '"de"'),
      ('currency', '12'), ('tallies', '{"olives":{"weighings":[1,{}]}}'), ('parkedForm', '{"draft"'), ('unsavedSince', '[]')`,
  );
  await launch();
  await fill({ oil: '80' });
  expect(textOf('result-yieldPercent')).toBe('16.0%');
  for (const tab of ['Diary', 'Settings']) {
    await tap(`tab-${tab}`);
    expect(isShown(tab.toLowerCase())).toBe(true);
  }
});

test('a crash in one tab leaves the others working', async () => {
  install(2, 'olive-yield.db', `update millings set olivesScaled = 0`);
  await launch();
  await tap('tab-Diary');
  expect(screen.getByText(/Something went wrong/)).toBeVisible();
  await tap('tab-Settings');
  expect(isShown('backup')).toBe(true);
  expect(complaints.splice(0).join()).toContain('Division by zero');
});
