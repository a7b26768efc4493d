import path from 'node:path';

import { LANGUAGES } from '@olive/core/locale';
import { strFromU8, unzipSync } from 'fflate';

import { shareSheet } from '../../test/fakes/expoSharing';
import {
  enterHousehold,
  enterMilling,
  ignoreProgress,
  lastSharedBytes,
  servicesOn,
} from '../../test/household';
import { readSpreadsheet, recordsOf } from '../../test/spreadsheet';
import { exportSpreadsheet } from './exportService';
import { openOutlet } from './platform/outgoingFiles';
import { saveSettings } from './settingsService';

const on = (day) => new Date(`${day}T00:00:00Z`);

async function exported(services) {
  await exportSpreadsheet(services, await openOutlet('send'), ignoreProgress);
  return readSpreadsheet(lastSharedBytes());
}

describe("a household's spreadsheet", () => {
  let workbook;
  const rowsOf = (name) => recordsOf(workbook.getWorksheet(name));

  beforeEach(async () => {
    const services = servicesOn();
    await enterHousehold(services);
    workbook = await exported(services);
  });

  test('is a dated Excel file of four sheets, with columns as wide as their headers', () => {
    const [{ path: shared, mimeType }] = shareSheet.offered;
    expect(path.basename(shared)).toBe('olive-yield-2025-01-15.xlsx');
    expect(mimeType).toMatch(/spreadsheetml\.sheet$/);
    const names = workbook.worksheets.map(({ name }) => name);
    expect(names).toEqual(['Millings', 'Seasons', 'Containers', 'Movements']);
    for (const { width, values } of workbook.worksheets.flatMap(({ columns }) => columns)) {
      expect(width).toBeGreaterThan(Math.max(10, values[1].length));
    }
  });

  test('has all that was entered for a milling, and the figures that its screen shows', () => {
    const [earlier, first, second] = rowsOf('Millings');
    expect(second).toEqual({
      Date: on('2024-11-24'),
      Season: '2024/25',
      Mill: 'Ελαιοτριβείο 🫒',
      'Olives (kg)': 300,
      'Oil (kg)': 60,
      'Oil (L)': 65.5,
      'Yield by weight (%)': 20,
      'Litres per quintal': 21.8,
      'Oil as entered': 60,
      'Unit of the oil': 'kg',
      'The oil you typed is': 'All the oil',
      'Oil the mill keeps (%)': 10,
      'The mill keeps (L)': 6.6,
      'The mill alone, per litre': 0.94,
      'You take home (L)': 59,
      Currency: 'TRY',
      'Mill fee': 18.5,
      'The mill charges': 'Per quintal',
      'Minimum fee': 50,
      'Paid to the mill': 55.5,
      Transport: 12,
      'Other costs': 3.25,
      'Total paid': 70.75,
      'Cost per litre': 1.2,
      Container: 'Unassigned',
      'Receipt photo': 'Yes',
      'Anonymous sharing': 'Pending',
      Province: 'Bari',
      'Date added': on('2025-01-15'),
      'Last changed': on('2025-01-15'),
    });
    expect(first).toMatchObject({
      'Oil (kg)': 80,
      'Cost per litre': 0.69,
      Container: 'Steel drum',
    });
    expect(earlier).not.toHaveProperty('Total paid');
  });

  test('weighs the average yield of each season, and has its costs by currency', () => {
    expect(rowsOf('Seasons').map(Object.values)).toEqual([
      ['2024/25', 2, 800, 140, 152.8, 17.5, 19.1, 60, 0.69, 1, 70.75, 1.2, 6.6, 59, 1],
      ['2023/24', 1, 500, 80, 87.3, 16, 17.5],
    ]);
  });

  test('lists Unassigned and every container, deleted and negative ones included', () => {
    const today = on('2025-01-15');
    expect(rowsOf('Containers').map(Object.values)).toEqual([
      ['Unassigned', 141.3],
      ['Steel drum', 'Drum', 200, 35.8, 30, today, on('2025-02-14'), today, 'No'],
      ['Demijohn 54', 'Demijohn', 54, 40, 45, on('2024-12-01'), today, today, 'No'],
      ['Old bottle', 'Bottle', 5, 0, today, 'Yes'],
      ['Tin', 'Other', 25, -5, today, 'No'],
    ]);
  });

  test('names both ends of a movement, and leaves the outside world empty', () => {
    const rows = rowsOf('Movements');
    expect(rows.map((row) => [row.Type, row.From, row.To, row['Oil (L)']].join('|'))).toEqual([
      'Milling||Unassigned|87.3',
      'Milling||Steel drum|87.3',
      'Milling||Unassigned|59',
      'Transfer|Steel drum|Demijohn 54|50',
      'Gift|Tin||5',
      'Sale|Demijohn 54||10',
      'Transfer|Unassigned|Old bottle|5',
      'Correction||Old bottle|-5',
    ]);
    expect(rows[7]).toMatchObject({ 'Litres really there': 0 });
    expect(rows[0]).toMatchObject({ Date: on('2023-10-29'), Mill: 'Village mill' });
    expect(rows[3]).toMatchObject({ 'Sediment lost (L)': 1.5, Racking: 'Yes' });
    expect(rows[5]).toMatchObject({
      Recipient: 'Cousin',
      'Price per litre': 12.5,
      Currency: 'EUR',
      Total: 125,
    });
  });
});

test('has every way that a receipt is written, and the loads that wait', async () => {
  const services = servicesOn();
  const priced = { picking: '160', oilPrice: '4.8', oilPriceUnit: 'kg' };
  await enterMilling(services, 'stated', {
    olivesKg: '850',
    oilAmount: '21.4',
    oilUnit: 'percent',
    yieldBasis: 'weight',
    ...priced,
  });
  await enterMilling(services, 'home', {
    olivesKg: '35',
    oilAmount: '3.5',
    oilUnit: 'L',
    millSharePercent: '20',
    oilIs: 'takenHome',
  });
  await enterMilling(services, 'waits', { olivesKg: '288', oilAmount: null, picking: '40' });
  const workbook = await exported(services);
  expect(recordsOf(workbook.getWorksheet('Millings'))).toMatchObject([
    {
      'Oil (kg)': 181.9,
      'Oil as entered': 21.4,
      'Unit of the oil': '%',
      'The oil you typed is': 'By weight',
      Picking: 160,
      'Price of oil': 4.8,
      'Unit of the price': 'per kg',
      'Your oil is worth': 873.12,
    },
    { 'Oil (L)': 4.4, 'You take home (L)': 3.5, 'The oil you typed is': 'What I took home' },
  ]);
  expect(recordsOf(workbook.getWorksheet('Waiting for oil'))).toMatchObject([
    { Mill: 'Village mill', 'Olives (kg)': 288, Picking: 40 },
  ]);
  expect(recordsOf(workbook.getWorksheet('Seasons'))).toMatchObject([
    { Millings: 2, 'Total paid (EUR)': 160, 'Cost per litre (EUR)': 0.79 },
  ]);
});

test("users' text stays text, letter for letter", async () => {
  const texts = ['=1+1', '+39 080', '@SUM(A1)', '007', '2024-11-10', 'TRUE', '__proto__'];
  texts.push('<b>&amp;"\'</b>', 'two\nlines\r\nhere', 'a_x0041_b', 'bell\x07\uffff', 'İı 🫒');
  const services = servicesOn();
  for (const [index, notes] of texts.entries()) await enterMilling(services, `${index}`, { notes });

  const rows = recordsOf((await exported(services)).getWorksheet('Millings'));

  expect(rows.map(({ Notes }) => Notes)).toEqual(texts);
});

test('a date is a whole serial number in the built-in date format', async () => {
  const services = servicesOn();
  await enterMilling(services, 'only', { date: '2024-11-10' });

  const workbook = await exported(services);

  const sheet = strFromU8(unzipSync(lastSharedBytes())['xl/worksheets/sheet1.xml']);
  expect(sheet).toMatch(/<c r="A2"[^>]*><v>45606<\/v>/);
  expect(workbook.worksheets[0].getCell('A2').numFmt).toBe('mm-dd-yy');
});

test.each(LANGUAGES)('an app with no millings exports distinct headers in %s', async (language) => {
  const services = servicesOn();
  await saveSettings(services, { language });

  await enterMilling(services, 'waits', { oilAmount: null });
  const { worksheets } = await exported(services);

  expect(worksheets[0].name === 'Millings').toBe(language === 'en');
  for (const sheet of worksheets) {
    const headers = sheet.getRow(1).values.slice(1);
    expect([...new Set(headers)]).toEqual(headers);
    expect(headers.join()).not.toMatch(/\w\.\w/);
  }
});
