import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  comeBack,
  fill,
  isShown,
  launch,
  restart,
  tap,
  tapAtOnce,
  textOf,
  typedIn,
  wait,
} from '../../../test/app';
import { documentPicker } from '../../../test/fakes/expoDocumentPicker';
import { folderPicker, PICKED_FOLDER } from '../../../test/fakes/expoFileSystem';
import { shareSheet } from '../../../test/fakes/expoSharing';
import { scheduled } from '../../../test/fakes/notifeeNative';
import { filesIn, lastSharedBytes, phonePath, pickedCopies } from '../../../test/household';
import {
  addContainer,
  addMilling,
  answer,
  cellarTotal,
  choose,
  openMilling,
  openTab,
  runInSettings as run,
  startMilling,
} from '../../../test/journeys';
import { databasePath, killApp, phone } from '../../../test/phone';
import { readSpreadsheet, recordsOf } from '../../../test/spreadsheet';

const savedFile = (index = 0) =>
  readFileSync(phonePath(PICKED_FOLDER, filesIn(PICKED_FOLDER)[index]));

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
  await openMilling();
  const [image] = screen.getByTestId('open-photo').findAll((node) => node.props.source?.uri);
  return readFileSync(fileURLToPath(image.props.source.uri));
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
  await run('backup', 'choice-folder');
  expect(textOf('data-outcome')).toBe(
    'olive-yield-backup-2024-11-12.zip was saved in the folder, and checked.',
  );
  expect(textOf('backup')).toContain('Last backup saved: 12 Nov 2024');
  documentPicker.file = savedFile();

  await run('delete-all', 'safeguard', 'confirm');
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
  expect(pickedCopies()).toEqual([]);
});

test('a backup that was only sent is never called saved', async () => {
  await launch();
  await run('backup', 'choice-send');
  expect(textOf('data-outcome')).toContain('was handed over');
  await run('delete-all');
  for (const text of [textOf('prompt'), textOf('backup')]) {
    expect(text).toContain('Last backup handed over, but not known to be kept: 15 Jan 2025');
    expect(text).not.toContain('saved');
  }
});

test.each(['folder', 'send'])(
  'Delete all data says when records came after the last backup, by %s',
  async (to) => {
    await launch();
    await enterHarvest();
    await run('backup', `choice-${to}`, 'delete-all');
    expect(textOf('prompt')).not.toContain('added or changed since');
    await tap('cancel');
    await addMilling({ olives: '300', oil: '60' });
    await run('delete-all');
    expect(textOf('prompt')).toContain('15 Jan 2025 Records have been added or changed since');
  },
);

describe.each([false, true])('saving to a folder (on a cloud drive: %s)', (isCloud) => {
  beforeEach(async () => {
    folderPicker.isCloud = isCloud;
    await launch();
    await enterHarvest();
  });

  test('never overwrites, names the file that it wrote, and leaves nothing in the cache', async () => {
    const names = ['', ' (1)', ' (2)'].map(
      (number) => `olive-yield-backup-2025-01-15${number}.zip`,
    );
    const saved = [];
    for (const name of names) {
      await run('backup', 'choice-folder');
      expect(textOf('data-outcome')).toBe(`${name} was saved in the folder, and checked.`);
      saved.push(readFileSync(phonePath(PICKED_FOLDER, name)));
    }
    await run('export', 'choice-folder');
    expect(names.map((name) => readFileSync(phonePath(PICKED_FOLDER, name)))).toEqual(saved);
    expect(filesIn(PICKED_FOLDER)).toEqual(['olive-yield-2025-01-15.xlsx', ...names].sort());
    expect(filesIn('cache', 'outgoing')).toEqual([]);
  });

  test('leaves nothing when it is cancelled, or the folder spoils the file', async () => {
    folderPicker.isCancelled = true;
    await run('backup', 'choice-folder');
    expect(isShown('data-outcome')).toBe(false);

    folderPicker.isCancelled = false;
    phone.beforeFileChange = (_change, file) => {
      if (file.endsWith('read-back'))
        truncateSync(phonePath(PICKED_FOLDER, filesIn(PICKED_FOLDER)[0]), 10);
    };
    for (const task of ['backup', 'export']) {
      await run(task, 'choice-folder');
      expect(textOf('data-outcome')).toMatch(/No backup was made|could not be made/);
    }
    expect([filesIn(PICKED_FOLDER), filesIn('cache', 'outgoing')]).toEqual([[], []]);
    expect(textOf('backup')).toContain('No backup made yet');
  });
});

test('a folder that fills up keeps the earlier backup, and no half of the new one', async () => {
  await launch();
  await run('backup', 'choice-folder');
  const earlier = savedFile();
  phone.beforeFileChange = (change) => {
    if (change === 'copy') throw new Error('No space left');
  };
  await run('backup', 'choice-folder');
  expect(textOf('data-outcome')).toMatch(/^No backup was made/);
  expect([filesIn(PICKED_FOLDER).length, savedFile()]).toEqual([1, earlier]);
});

test('past the size limit, the records are offered without the photos', async () => {
  await launch();
  await enterHarvest();
  truncateSync(
    phonePath('documents', 'receipts', filesIn('documents', 'receipts')[0]),
    65 * 1024 * 1024,
  );
  await run('backup', 'choice-folder');
  expect(textOf('prompt')).toContain('Back up without the photos?');
  await answer('confirm');
  expect(textOf('data-outcome')).toMatch(/was saved.*not in the backup: 1/);
});

test('Diary asks for a backup after 14 days without one, and can be put off', async () => {
  await launch('2025-01-01T10:00');
  await enterHarvest();
  await openTab('Diary');
  const isAskedOn = (day) => comeBack(`2025-${day}T10:00`).then(() => isShown('backup-nudge'));
  expect([await isAskedOn('01-14'), await isAskedOn('01-15')]).toEqual([false, true]);
  await tap('backup-later');
  expect([await isAskedOn('01-28'), await isAskedOn('01-29')]).toEqual([false, true]);
  await answer('backup-now', 'choice-folder');
  expect(textOf('data-outcome')).toContain('was saved');
  await tap('close-outcome');
  expect(isShown('data-outcome')).toBe(false);
  expect(await isAskedOn('06-01')).toBe(false);
});

test('damaged data says so, and its Restore button brings the backup back', async () => {
  await launch();
  await enterHarvest();
  await run('backup', 'choice-folder');
  documentPicker.file = savedFile();
  killApp();
  writeFileSync(databasePath(), readFileSync(databasePath()).fill(0, 0, 4096));
  await restart();
  expect(textOf('failure')).toContain('Your saved data is damaged');
  await answer('restore-damaged');
  expect(textOf('prompt')).toContain('Damaged or unreadable data, which cannot be counted');
  await answer('confirm');
  expect(await cellarTotal()).toBe('87.3 L');
  await tap('tab-Calculator');
  expect(isShown('failure')).toBe(false);
});

test('a second tap answers no question, and Delete all data needs its switch', async () => {
  await launch();
  await addMilling({ olives: '500', oil: '87.3', unit: 'L' });
  await openTab('Settings');
  await tap('setting-language');
  await wait(250);
  await tapAtOnce('choice-it');
  await tap('cancel');
  expect(isShown('tap-shield')).toBe(true);
  await run('delete-all', 'confirm');
  expect(textOf('prompt')).toContain('Delete all data?');
  await tap('cancel');
  expect(await cellarTotal()).toBe('87.3 L');
});

test('on iOS the question waits for the picker to close, and no copy is left, even by a kill', async () => {
  await launch();
  await run('backup', 'choice-send');
  documentPicker.file = lastSharedBytes();
  await tap('restore');
  expect(isShown('prompt')).toBe(Platform.OS !== 'ios');
  await wait(1000);
  expect([isShown('prompt'), pickedCopies().length]).toEqual([true, 1]);
  await restart();
  expect(pickedCopies()).toEqual([]);
});

test('a setting that cannot be stored goes back, and says so', async () => {
  await launch();
  await openTab('Settings');
  phone.beforeSql = () => {
    throw new Error('database or disk is full');
  };
  await choose('setting-currency', 'TRY');
  expect([textOf('setting-currency'), isShown('failure')]).toEqual(['Currency EUR (€)', true]);
});

test('backing out of the picker or of either question changes nothing', async () => {
  await launch();
  await run('backup', 'choice-send');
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
  await run('backup', 'choice-send');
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
  await run('backup', 'choice-send');
  expect(textOf('data-outcome')).toMatch(/^No backup was made/);
  await run('export', 'choice-send');
  expect(textOf('data-outcome')).toMatch(/^The spreadsheet could not be made/);
  expect(await cellarTotal()).toContain('87.3 L');
});

test('a missing photo is reported when backing up, and before restoring, and its milling is named', async () => {
  await launch();
  await enterHarvest();
  rmSync(phonePath('documents', 'receipts'), { recursive: true });
  const report = 'not in the backup: 1';

  await run('backup', 'choice-send');
  expect(textOf('data-outcome')).toContain(report);
  documentPicker.file = lastSharedBytes();
  await run('restore');
  expect(textOf('prompt')).toContain(report);
  await answer('confirm');
  expect(textOf('data-outcome')).toContain(`${report} 10 Nov 2024 · 500 kg`);
});

test('a restore brings back the language, and reports in it', async () => {
  await launch();
  await openTab('Settings');
  await choose('setting-language', 'Italiano');
  await run('backup', 'choice-send');
  documentPicker.file = lastSharedBytes();
  await choose('setting-language', 'English');

  await run('restore');
  await answer('confirm');

  expect(textOf('data-outcome')).toBe('Il backup del 15 gen 2025 è stato ripristinato.');
});

test('deleting all data also clears the calculator, now and after a restart', async () => {
  await launch();
  await fill({ olives: '500' });

  await run('delete-all', 'safeguard', 'confirm');
  await openTab('Calculator');
  expect(typedIn('olives')).toBe('');
  await restart();
  expect(typedIn('olives')).toBe('');
});

test('no draft is stored again after the deletion', async () => {
  await launch();
  await fill({ olives: '4321' });

  await run('delete-all', 'safeguard', 'confirm');
  await wait(1000);

  const files = filesIn('documents', 'SQLite').map((name) => readFileSync(databasePath(name)));
  expect(files.filter((bytes) => bytes.includes('"4321"'))).toEqual([]);
});

test('a deletion that fails after its commit has still cleared the calculator', async () => {
  await launch();
  await fill({ olives: '500' });
  phone.beforeFileChange = (change) => {
    if (change === 'delete') throw new Error('Disk error');
  };

  await run('delete-all', 'safeguard', 'confirm');
  expect(textOf('data-outcome')).not.toContain('All data was deleted.');

  await openTab('Calculator');
  expect(typedIn('olives')).toBe('');
});

test('an export runs once however often it is tapped, and its file goes at the next launch', async () => {
  await launch();
  await enterHarvest();
  let closeSheet;
  shareSheet.whileOpen = () => new Promise((resolve) => (closeSheet = resolve));

  await run('export', 'choice-send');
  await run('export');
  await run('backup');
  expect(textOf('data-progress')).toBe('Writing the file… 100%');
  closeSheet();
  await wait(50);

  expect(shareSheet.offered).toHaveLength(1);
  expect(textOf('data-outcome')).toMatch(/^olive-yield-2025-01-15\.xlsx was handed over/);
  const exported = lastSharedBytes();
  await restart();
  await wait(300);
  expect(filesIn('cache', 'outgoing')).toEqual([]);

  await screen.unmountAsync();
  jest.useRealTimers();
  const [millings] = (await readSpreadsheet(exported)).worksheets;
  expect(recordsOf(millings)).toMatchObject([{ 'Oil (L)': 87.3, Container: 'Steel drum' }]);
});
