import ExcelJS from 'exceljs';

import { addContainer, choose, download, openTab, save } from './support/journeys';
import { expect, test, type App } from './support/test';

// Every figure here was worked out by hand, at 0.916 kg a litre. Rossi charges 18 a quintal, at
// least 60, and weighs the oil. Bianchi keeps 12%, and its receipts give the litres taken home.

test.use({ locale: 'it-IT', timezoneId: 'Europe/Rome' });

async function expectShown(app: App, texts: Record<string, string | RegExp>) {
  for (const [testId, text] of Object.entries(texts))
    await expect(app.get(testId)).toContainText(text);
}

async function restartOn(app: App, day: string) {
  await app.page.clock.setSystemTime(`${day}T12:00Z`);
  await app.open();
}

async function saveAt(app: App, millName: string) {
  await app.tap('save-as-milling');
  await app.fill({ millName });
  await save(app);
}

test('a season at two mills, with the cellar written up weeks late', async ({ app, page }) => {
  await page.clock.install({ time: '2025-10-25T12:00Z' });
  await app.open();

  await test.step('Rossi, paid in money', async () => {
    await app.fill({ olives: '500', oil: '80' });
    await app.tap('add-costs', 'feeBasis-per100Kg');
    await app.fill({ millFee: '18', minimumFee: '60', picking: '40' });
    await expectShown(app, { 'result-yieldPercent': '16,0%', 'result-costPerLitre': '1,49' });
    await saveAt(app, 'Frantoio Rossi');
  });

  await test.step('Bianchi, paid in oil and nothing else', async () => {
    await restartOn(app, '2025-11-02');
    await app.fill({ olives: '420' });
    await expectShown(app, { 'choose-mill': 'Frantoio Rossi', 'expected-litres': '73 L' });
    await choose(app, 'choose-mill', 'Un altro frantoio');
    await app.tap('unit-L');
    await app.fill({ oil: '66', millSharePercent: '12' });
    await app.tap('oilIs-takenHome');
    await expectShown(app, { 'result-yieldPercent': '16,4%', 'paid-in-oil': '9,0 L' });
    await saveAt(app, 'Oleificio Bianchi');
  });

  await test.step('Rossi again, in its own unit and at its minimum', async () => {
    await restartOn(app, '2025-11-09');
    await app.fill({ olives: '280' });
    await expectShown(app, { 'expected-litres': '43 L' });
    await choose(app, 'choose-mill', 'Frantoio Rossi');
    await app.fill({ oil: '47,5' });
    await expectShown(app, { 'result-yieldPercent': '17,0%', 'result-costPerLitre': '1,16' });
    await app.tap('save-as-milling');
    await save(app);
  });

  await test.step('Bianchi, named only in the form', async () => {
    await restartOn(app, '2025-11-16');
    await app.tap('unit-L');
    await app.fill({ olives: '360', oil: '55' });
    await app.tap('save-as-milling');
    await app.fill({ millName: 'Oleificio Bianchi' });
    await expectShown(app, { 'terms-replaced': '12%', 'calculation-summary': '15,9%' });
    await save(app);
    await expectShown(app, {
      'season-total': /1560.*276,7.*16,2%.*17,7/,
      'season-totalCost': '190,00',
      'season-keptL': '16,5 L',
      'season-takeHomeL': '260,2 L',
      'season-costPerLitre': '0,73',
    });
  });

  await test.step('a month later, fill the drum as it was filled', async () => {
    await restartOn(app, '2025-12-14');
    await addContainer(app, { name: 'Fusto', capacity: '200' });
    await app.tap('transfer');
    await app.fill({ date: '2025-11-03' });
    await expectShown(app, { all: '153,3 L' });
    await app.tap('all');
    await save(app);
    await expectShown(app, { 'cellar-total': '260,2 L', 'racking-banner': 'Fusto' });
  });

  await test.step('measure it, and then remember a sale', async () => {
    await app.tap('place-Fusto', 'correct-level');
    await app.fill({ level: '140' });
    await save(app);
    await app.tap('hand-out', 'kind-sale');
    await app.fill({ litres: '10', pricePerL: '12,50', date: '2025-11-01' });
    await app.tap('save');
    await expectShown(app, { failure: '1 nov 2025' });
    await app.fill({ date: '2025-11-25' });
    await expectShown(app, { 'measured-later': '14 dic 2025' });
    await save(app);
    await expectShown(app, { 'history-adjust': '-3,3 L', 'next-racking': '3 dic 2025' });
    await expect(app.get('place-level')).toHaveText('140 L');
  });

  await test.step('find an older receipt, whose rate does not become the mill’s', async () => {
    await app.tap('tab-Calculator');
    await app.fill({ olives: '340' });
    await expectShown(app, { 'expected-litres': '53 L' });
    await choose(app, 'choose-mill', 'Frantoio Rossi');
    await app.tap('add-costs');
    await app.fill({ oil: '41,2', millFee: '20' });
    await app.tap('save-as-milling');
    await app.fill({ date: '2025-10-18' });
    await choose(app, 'destination', 'Fusto');
    await app.tap('save', 'went-in-later');
    await expectShown(app, { 'season-total': /1900.*321,7.*15,5%.*16,9/ });
    await app.tap('tab-Calculator');
    await expectShown(app, { 'costs-summary': '18,00' });
    await openTab(app, 'Cellar');
    await expectShown(app, { 'place-Fusto': '185 L', 'cellar-total': '291,9 L' });
  });

  await test.step('the spreadsheet agrees', async () => {
    const { path } = await download(app, 'export');
    const workbook = await new ExcelJS.Workbook().xlsx.readFile(path);
    function column(sheetName: string, heading: string) {
      const sheet = workbook.getWorksheet(sheetName)!;
      const number = sheet.getRow(1).values.indexOf(heading);
      return sheet.getRows(2, sheet.rowCount - 1)!.map((row) => row.getCell(number).value);
    }
    expect(column('Moliture', 'Olio (L)')).toEqual([45, 87.3, 75, 51.9, 62.5]);
    expect(column('Moliture', 'Porti a casa (L)')).toEqual([45, 87.3, 66, 51.9, 55]);
    expect(column('Moliture', 'Pagato al frantoio')).toEqual([68, 90, null, 60, null]);
    expect(column('Campagne', 'Olio (L)')).toEqual([321.7]);
    expect(column('Contenitori', 'Contiene ora (L)')).toEqual([106.9, 185]);
    expect(column('Movimenti', 'Olio (L)')).toEqual([87.3, 66, 153.3, 51.9, 55, 10, -3.3, 45]);
  });
});
