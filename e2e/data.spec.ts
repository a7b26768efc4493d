import { readFileSync } from 'node:fs';

import ExcelJS from 'exceljs';

import {
  addContainer,
  addMilling,
  attachReceipt,
  choose,
  deleteAllData,
  download,
  openTab,
  save,
  shownPhoto,
  upload,
} from './support/journeys';
import { expectStored, wordsInStorage } from './support/storage';
import { expect, test, type App } from './support/test';

async function openMilling(app: App) {
  await openTab(app, 'Diary');
  await app.tap('season-2024/25', 'milling-row');
}

test('acceptance 12: after backup, delete all and restore, millings, photos and containers reappear', async ({
  app,
  page,
}) => {
  await app.open();
  await addContainer(app, { name: 'Steel drum', capacity: '200' });
  await openTab(app, 'Diary');
  await app.tap('add-milling', 'unit-L');
  await app.fill({ olives: '500', oil: '87.3', date: '2024-11-10', millName: 'Village mill' });
  await choose(app, 'destination', 'Steel drum');
  await attachReceipt(app);
  await save(app);
  await openMilling(app);
  const photo = await shownPhoto(app);
  const traces = ['Steel drum', 'Village mill', 'JFIF'];
  expect(await wordsInStorage(app, traces)).toEqual(traces);

  const backup = await download(app, 'backup');
  expect(backup.name).toMatch(/^olive-yield-backup-\d{4}-\d\d-\d\d\.zip$/);
  await deleteAllData(app);
  expect(await wordsInStorage(app, traces)).toEqual([]);
  await openTab(app, 'Diary');
  await expect(app.get('diary')).toContainText('No millings yet');

  await upload(app, readFileSync(backup.path));
  await app.tap('confirm');
  await expect(app.get('data-outcome')).toContainText('was restored');
  await page.reload();
  await openMilling(app);
  await expect(app.get('milling')).toContainText('Village mill');
  expect((await shownPhoto(app)).equals(photo)).toBe(true);
  await openTab(app, 'Cellar');
  await expect(app.get('place-Steel drum')).toContainText('87.3');
});

test('a damaged database says so, and is replaced by a backup and then deleted', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () =>
      Boolean((document.documentElement.dataset.askedToPersist = 'yes'));
  });
  await app.open();
  await addMilling(app, { olives: '500', oil: '80', date: '2024-11-10', millName: 'Village mill' });
  await expect(page.locator('html')).toHaveAttribute('data-asked-to-persist');
  const backup = readFileSync((await download(app, 'backup')).path);

  // From a page that does not hold the database open.
  await page.goto('/health');
  await page.evaluate(async () => {
    async function damage(folder) {
      for await (const entry of folder.values()) {
        if (entry.kind !== 'file') await damage(entry);
        const bytes =
          entry.kind === 'file' ? new Uint8Array(await (await entry.getFile()).arrayBuffer()) : [];
        if (bytes.length < 20_000) continue;
        const stream = await entry.createWritable();
        await stream.write(bytes.fill(0, 8192, 12_288));
        await stream.close();
      }
    }
    await damage(await navigator.storage.getDirectory());
  });

  await app.open();
  await expect(app.get('failure')).toContainText('damaged');
  // The mills are still readable, and their row moves the button as it arrives.
  await expect(app.get('choose-mill')).toBeVisible();
  const choosing = page.waitForEvent('filechooser');
  await app.tap('restore-damaged');
  await (
    await choosing
  ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: backup });
  await app.tap('confirm');
  await expect(app.get('data-outcome')).toBeInViewport();
  await expect(app.get('data-outcome')).toContainText('was restored');
  await app.open();
  await openMilling(app);
  await expect(app.get('milling')).toContainText('Village mill');

  await openTab(app, 'Settings');
  await deleteAllData(app);
  expect(await wordsInStorage(app, ['Village mill'])).toEqual([]);
});

for (const timezoneId of ['Europe/Madrid', 'Pacific/Kiritimati', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the spreadsheet downloads with the right day, numbers and text', async ({ app }) => {
      await app.open();
      await addMilling(app, {
        olives: '500',
        oil: '80',
        date: '2024-11-10',
        millName: '=1+1 ελιά 🫒',
      });

      const { path } = await download(app, 'export');

      const workbook = await new ExcelJS.Workbook().xlsx.readFile(path);
      const cells = workbook.getWorksheet('Millings')!.getRow(2).values as unknown[];
      const day = new Date('2024-11-10T00:00:00Z');
      expect(cells.slice(1, 9)).toEqual([day, '2024/25', '=1+1 ελιά 🫒', 500, 80, 87.3, 16, 17.5]);
    });
  });
}

test('a refusal and an outcome come into view from a row at the very foot of the screen', async ({
  app,
  page,
}) => {
  async function tapAtFoot(testID: string) {
    await app.get(testID).click({ trial: true });
    await app.get(testID).evaluate((row) => row.scrollIntoView({ block: 'end' }));
    await app.tap(testID);
  }
  await app.open();
  await openTab(app, 'Settings');

  const choosing = page.waitForEvent('filechooser');
  await tapAtFoot('restore');
  await (
    await choosing
  ).setFiles({ name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('Oil') });
  await expect(app.get('data-outcome')).toContainText('not a zip');
  await expect(app.get('data-outcome')).toBeInViewport({ ratio: 1 });

  await tapAtFoot('backup');
  await expect(app.get('data-outcome')).toContainText('handed over');
  await expect(app.get('data-outcome')).toBeInViewport({ ratio: 1 });
});

test('restore after restore keeps the calculator’s draft, and a deletion leaves none of them', async ({
  app,
}) => {
  await app.open();
  await addMilling(app, { olives: '500', oil: '80', date: '2024-11-10', millName: 'Village mill' });
  const backup = readFileSync((await download(app, 'backup')).path);
  await openTab(app, 'Calculator');
  await app.fill({ olives: '4321.5' });
  await expectStored(app, '4321.5');

  // More of them than the browser's SQLite has files.
  for (let count = 0; count < 7; count++) {
    await upload(app, backup);
    await app.tap('confirm');
    await expect(app.get('data-outcome')).toContainText('was restored');
  }
  await app.open();
  await expect(app.get('olives')).toHaveValue('4321.5');

  await openTab(app, 'Settings');
  await deleteAllData(app);
  expect(await wordsInStorage(app, ['Village mill', '4321.5'])).toEqual([]);
});
