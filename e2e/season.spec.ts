import { readFileSync } from 'node:fs';

import ExcelJS from 'exceljs';

import {
  addContainer,
  attachReceipt,
  choose,
  deleteAllData,
  download,
  openTab,
  pickProvince,
  save,
  seedPool,
  shownPhoto,
  upload,
  weigh,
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
    for (const to of ['Demijohn', 'Drum']) {
      await app.tap('transfer', 'all');
      await expect(app.get('to')).toContainText(to);
      await save(app);
    }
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

  await test.step('leave crates overnight at a mill that is paid in oil', async () => {
    await app.tap('tab-Calculator', 'clear', 'add-up', 'weighing');
    await weigh(app, '22', '21,5', '23');
    await app.fill({ tare: '1,8' });
    await app.tap('weighings-use', 'add-costs');
    await expect(app.get('expected-litres')).toContainText('about 11 L');
    await app.fill({ millSharePercent: '20' });
    await app.tap('oilIs-takenHome', 'save-as-milling');
    await app.fill({ millName: 'Hill mill' });
    await save(app);

    await page.clock.setSystemTime('2024-12-11T10:00');
    await app.open();
    await app.tap('waiting-line', 'waiting-load');
    await expect(app.get('oil')).toBeFocused();
    await page.keyboard.type('8');
    await expect(app.get('paid-in-oil')).toHaveText('2.0 L');
    await save(app);
  });

  await test.step('enter a receipt that states only a yield', async () => {
    await app.tap('tab-Calculator', 'clear', 'unit-percent');
    await app.fill({ olives: '120', oil: '21,4' });
    await app.tap('save-as-milling');
    await choose(app, 'destination', 'Demijohn');
    await save(app);
    await expect(app.get('season-costPerLitre')).toHaveText('€0.63');
    await openTab(app, 'Cellar');
    await expect(app.get('cellar-total')).toHaveText('107 L');
  });

  await test.step('export', async () => {
    const { worksheets } = await new ExcelJS.Workbook().xlsx.readFile(
      (await download(app, 'export')).path,
    );
    expect(worksheets.map(({ name, rowCount }) => `${name}: ${rowCount - 1}`)).toEqual([
      'Millings: 3',
      'Seasons: 1',
      'Containers: 3',
      'Movements: 8',
    ]);
  });

  await test.step('back up, delete all and restore', async () => {
    const backup = readFileSync((await download(app, 'backup')).path);
    await expect(app.get('backup')).toContainText('11 Dec 2024');
    await deleteAllData(app);
    await openTab(app, 'Cellar');
    await expect(app.get('cellar-total')).toHaveText('0 L');

    await upload(app, backup);
    await app.tap('confirm');
    await expect(app.get('data-outcome')).toContainText('was restored');
    await openTab(app, 'Cellar');
    await app.tap('place-Drum');
    await expect(app.get('place-level')).toHaveText('71 L');
    await expect(app.get('next-racking')).toHaveText('9 Jan 2025');
    await app.tap('tab-Diary', 'season-2024/25');
    await app.get('milling-row').first().click();
    await expect(app.get('share-state')).toHaveText('Sent');
    expect((await shownPhoto(app)).equals(photo)).toBe(true);
  });
});
