import { readFileSync } from 'node:fs';

import ExcelJS from 'exceljs';

import {
  addContainer,
  attachReceipt,
  choose,
  download,
  openTab,
  pickProvince,
  save,
  seedPool,
  shownPhoto,
  upload,
} from './support/journeys';
import { expect, test } from './support/test';

test('a whole season, from the mill counter to a restored backup', async ({ app, page }) => {
  await page.clock.install({ time: '2024-11-10T17:00' });
  await app.open();

  await test.step('calculate', async () => {
    await app.tap('unit-L', 'add-costs', 'feeBasis-per100Kg');
    await app.fill({ olives: '500', oil: '87,3', millFee: '12' });
    await expect(app.get('result-costPerLitre')).toHaveText('€0.69');
  });

  const photo = await test.step('save with a photo, and share', async () => {
    await app.tap('save-as-milling');
    await app.fill({ millName: 'Village mill' });
    await attachReceipt(app);
    await app.tap('share', 'save');
    await pickProvince(app, 'bari', 'IT-BA');
    await app.tap('milling-row');
    await expect(app.get('share-state')).toHaveText('Sent');
    return shownPhoto(app);
  });

  await test.step('fill two containers', async () => {
    await addContainer(app, { name: 'Demijohn', type: 'demijohn', capacity: '54' });
    await addContainer(app, { name: 'Drum', capacity: '100' });
    await app.tap('transfer');
    await app.fill({ litres: '54' });
    await save(app);
    await app.tap('transfer');
    await choose(app, 'to', 'Drum');
    await app.tap('all');
    await save(app);
    await expect(app.get('place-Drum')).toContainText('33.3 L');
  });

  await test.step('rack, a month later', async () => {
    await page.clock.setSystemTime('2024-12-10T10:00');
    await app.open();
    await app.tap('tab-Cellar');
    await expect(app.get('racking-banner')).toContainText(/Demijohn.*Drum/s);
    await app.tap('transfer', 'all', 'isRacking');
    await app.fill({ sediment: '1.3' });
    await save(app);
    await expect(app.get('cellar-total')).toHaveText('86 L');
    await expect(app.get('racking-banner')).toHaveCount(0);
  });

  await test.step('give and sell', async () => {
    await app.tap('hand-out');
    await app.fill({ litres: '5', recipient: 'Neighbour' });
    await save(app);
    await app.tap('hand-out', 'kind-sale');
    await app.fill({ litres: '10', pricePerL: '12' });
    await save(app);
    await expect(app.get('cellar-total')).toHaveText('71 L');
  });

  await test.step('compare', async () => {
    await seedPool(app, 'IT-BA', [12, 14, 18, 20]);
    await app.tap('tab-Area');
    await expect(app.get('province-count')).toHaveText('5');
    await expect(app.get('province-median')).toHaveText('16.0%');
  });

  await test.step('export', async () => {
    const { worksheets } = await new ExcelJS.Workbook().xlsx.readFile(
      (await download(app, 'export')).path,
    );
    expect(worksheets.map(({ name, rowCount }) => `${name}: ${rowCount - 1}`)).toEqual([
      'Millings: 1',
      'Seasons: 1',
      'Containers: 3',
      'Movements: 6',
    ]);
  });

  await test.step('back up, delete all and restore', async () => {
    const backup = readFileSync((await download(app, 'backup')).path);
    expect(await app.get('backup').innerText()).toContain('10 Dec 2024');
    await app.tap('delete-all', 'confirm');
    await expect(app.get('data-outcome')).toHaveText('All data was deleted.');
    await openTab(app, 'Cellar');
    await expect(app.get('cellar-total')).toHaveText('0 L');

    await upload(app, backup);
    await app.tap('confirm');
    await expect(app.get('data-outcome')).toContainText('was restored');
    await openTab(app, 'Cellar');
    await app.tap('place-Drum');
    await expect(app.get('place-level')).toHaveText('71 L');
    await expect(app.get('next-racking')).toHaveText('9 Jan 2025');
    await app.tap('tab-Diary', 'season-2024/25', 'milling-row');
    await expect(app.get('share-state')).toHaveText('Sent');
    expect((await shownPhoto(app)).equals(photo)).toBe(true);
  });
});
