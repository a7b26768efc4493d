import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { screen } from '@testing-library/react-native';

import { fill, isShown, launch, restart, tap, textOf, typedIn, wait } from '../../../test/app';
import { documentPicker } from '../../../test/fakes/expoDocumentPicker';
import { shareSheet } from '../../../test/fakes/expoSharing';
import { scheduled } from '../../../test/fakes/notifeeNative';
import { filesIn, lastSharedBytes, phonePath } from '../../../test/household';
import { addContainer, addMilling, choose, openTab, startMilling } from '../../../test/journeys';
import { phone } from '../../../test/phone';
import { readSpreadsheet, recordsOf } from '../../../test/spreadsheet';

async function run(testID) {
  await openTab('Settings');
  await tap(testID);
  await wait(300);
}

async function answer(testID) {
  await tap(testID);
  await wait(300);
}

async function enterHarvest() {
  await addContainer({ name: 'Steel drum', capacity: '200' });
  await startMilling({
    olives: '500',
    oil: '87.3',
    unit: 'L',
    date: '2024-11-10',
    into: 'Steel drum',
  });
  await tap('photo-camera');
  await tap('save');
}

async function shownPhoto() {
  await openTab('Diary');
  await tap('season-2024/25');
  await tap('milling-row');
  const [image] = screen.getByTestId('open-photo').findAll((node) => node.props.source?.uri);
  return readFileSync(fileURLToPath(image.props.source.uri));
}

async function cellarTotal() {
  await openTab('Cellar');
  return textOf('cellar-total');
}

test('acceptance 12: after backup, delete all and restore, millings, photos and containers reappear', async () => {
  await launch('2024-11-12T10:00');
  await enterHarvest();
  await wait(300);
  const photo = await shownPhoto();
  const reminders = scheduled();
  expect(reminders).toHaveLength(1);

  await openTab('Settings');
  expect(textOf('backup')).toContain('No backup made yet');
  await run('backup');
  expect(textOf('data-outcome')).toMatch(/backup-2024-11-12\.zip was created.*cannot tell/);
  expect(textOf('backup')).toContain('Last backup made: 12 Nov 2024');
  documentPicker.file = lastSharedBytes();

  await run('delete-all');
  await answer('confirm');
  expect(textOf('data-outcome')).toBe('All data was deleted.');
  expect([scheduled(), filesIn('documents', 'receipts'), filesIn('cache', 'outgoing')]).toEqual([
    [],
    [],
    [],
  ]);
  expect(await cellarTotal()).toBe('0 L');
  expect(isShown('place-Steel drum')).toBe(false);
  await openTab('Diary');
  expect(textOf('diary')).toContain('No millings yet');

  await run('restore');
  expect(textOf('prompt')).toMatch(
    /12 Nov 2024 holds: Millings: 1 Photos: 1 Containers: 1 .* replaces.* Millings: 0 Photos: 0/,
  );
  await answer('confirm');
  expect(textOf('data-outcome')).toBe('The backup of 12 Nov 2024 was restored.');
  expect(await shownPhoto()).toEqual(photo);
  expect(await cellarTotal()).toContain('87.3 L');
  expect(textOf('place-Steel drum')).toContain('87.3 L');
  expect(scheduled()).toEqual(reminders);
});

test('backing out of the picker or of either question changes nothing', async () => {
  await launch();
  await run('backup');
  const emptyBackup = lastSharedBytes();
  await addMilling({ olives: '500', oil: '87.3', unit: 'L' });

  await run('restore');
  expect(isShown('prompt')).toBe(false);
  documentPicker.file = emptyBackup;
  for (const row of ['restore', 'delete-all']) {
    await run(row);
    await answer('cancel');
    expect([isShown('data-outcome'), isShown('data-progress')]).toEqual([false, false]);
  }
  expect(await cellarTotal()).toContain('87.3 L');
});

test('a refused file and a full disk each say why, and keep the data', async () => {
  await launch();
  await enterHarvest();
  await run('backup');
  const backup = lastSharedBytes();

  documentPicker.file = backup.slice(0, 500);
  await run('restore');
  expect(textOf('data-outcome')).toMatch(/cut short or damaged.*has not been changed/);

  phone.beforeFileChange = (change) => {
    if (change === 'write') throw new Error('No space left');
  };
  documentPicker.file = backup;
  await run('restore');
  await answer('confirm');
  expect(textOf('data-outcome')).toMatch(/could not be restored, and your data is as it was/);
  await run('backup');
  expect(textOf('data-outcome')).toMatch(/^No backup was made/);
  await run('export');
  expect(textOf('data-outcome')).toMatch(/^The spreadsheet could not be made/);
  expect(await cellarTotal()).toContain('87.3 L');
});

test('a missing photo is reported when backing up, before restoring and after', async () => {
  await launch();
  await enterHarvest();
  rmSync(phonePath('documents', 'receipts'), { recursive: true });
  const report = 'not in the backup: 1';

  await run('backup');
  expect(textOf('data-outcome')).toContain(report);
  documentPicker.file = lastSharedBytes();
  await run('restore');
  expect(textOf('prompt')).toContain(report);
  await answer('confirm');
  expect(textOf('data-outcome')).toContain(report);
});

test('a restore brings back the language, and reports in it', async () => {
  await launch();
  await openTab('Settings');
  await choose('setting-language', 'Italiano');
  await run('backup');
  documentPicker.file = lastSharedBytes();
  await choose('setting-language', 'English');

  await run('restore');
  await answer('confirm');

  expect(textOf('data-outcome')).toBe('Il backup del 15 gen 2025 è stato ripristinato.');
});

test('deleting all data also clears the calculator, now and after a restart', async () => {
  await launch();
  await fill({ olives: '500' });

  await run('delete-all');
  await answer('confirm');

  await openTab('Calculator');
  expect(typedIn('olives')).toBe('');
  await restart();
  expect(typedIn('olives')).toBe('');
});

test('an export runs once however often it is tapped, and its file goes at the next launch', async () => {
  await launch();
  await enterHarvest();
  let closeSheet;
  shareSheet.whileOpen = () => new Promise((resolve) => (closeSheet = resolve));

  await run('export');
  await run('export');
  await run('backup');
  expect(textOf('data-progress')).toBe('Writing the file… 100%');
  closeSheet();
  await wait(50);

  expect(shareSheet.offered).toHaveLength(1);
  expect(textOf('data-outcome')).toMatch(/^olive-yield-2025-01-15\.xlsx was created/);
  const exported = lastSharedBytes();
  await restart();
  await wait(300);
  expect(filesIn('cache', 'outgoing')).toEqual([]);

  await screen.unmountAsync();
  jest.useRealTimers();
  const [millings] = (await readSpreadsheet(exported)).worksheets;
  expect(recordsOf(millings)).toMatchObject([{ 'Oil (L)': 87.3, Container: 'Steel drum' }]);
});
