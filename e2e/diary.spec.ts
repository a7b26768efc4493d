import {
  addContainer,
  addMilling,
  attachReceipt,
  chooseReceipt,
  openTab,
  save,
  shownPhoto,
} from './support/journeys';
import { expectStored } from './support/storage';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: '2025-01-15T10:00' });
  await app.open();
});

test('acceptance 1: a fresh install has no millings and 0 L', async ({ app }) => {
  await app.tap('tab-Diary');
  await expect(app.get('blank-slate')).toContainText('No millings yet');
  await expect(app.get('add-milling')).toHaveText('Add milling');
  await app.tap('tab-Cellar');
  await expect(app.get('cellar-total')).toHaveText('0 L');
});

test('acceptance 5: a saved milling is in its season and its oil in the cellar', async ({
  app,
}) => {
  await addMilling(app, { olives: '500', oil: '87.3', unit: 'L', date: '2024-11-10' });
  await expect(app.get('season')).toContainText('Season 2024/25');
  await expect(app.get('milling-row')).toContainText('10 Nov 2024');
  await app.open();
  await app.tap('tab-Cellar');
  await expect(app.get('cellar-total')).toHaveText('87.3 L');
});

test('acceptance 6: 60 L into a 54 L demijohn is blocked', async ({ app }) => {
  await addContainer(app, { name: 'Demijohn', type: 'demijohn', capacity: '54' });
  await app.tap('transfer');
  await app.fill({ litres: '60' });
  await app.tap('save');
  await expect(app.get('failure')).toContainText('capacity of 54 L');
});

test('acceptance 7: giving 20 L of 50 L leaves 30 L and lists the gift', async ({ app }) => {
  await addContainer(app, { name: 'Drum', capacity: '100' });
  await addMilling(app, { olives: '300', oil: '50', unit: 'L', into: 'Drum' });
  await app.tap('tab-Cellar', 'place-Drum', 'hand-out');
  await app.fill({ litres: '20', recipient: 'Neighbour' });
  await save(app);
  await expect(app.get('place-level')).toHaveText('30 L');
  await expect(app.get('history-give')).toContainText(/Gift.*20.L.*Neighbour/);
});

test('acceptance 8: the season average is weighted', async ({ app }) => {
  await addMilling(app, { olives: '500', oil: '80' });
  await addMilling(app, { olives: '300', oil: '60' });
  await expect(app.get('season-total')).toContainText('17.5%');
});

test('acceptance 9: without notifications, Cellar shows the banner the next day', async ({
  app,
  page,
}) => {
  await addContainer(app, { name: 'Drum', capacity: '100', rackInterval: '1' });
  await expect(app.get('place-Drum')).toBeVisible();
  await expect(app.get('racking-banner')).toHaveCount(0);
  await page.clock.setSystemTime('2025-01-16T07:00');
  await app.open();
  await app.tap('tab-Cellar');
  await expect(app.get('racking-banner')).toContainText('Drum: racking is due');
});

test('the largest milling is summed exactly', async ({ app }) => {
  await addMilling(app, { olives: '99999.99999', oil: '30000.00001', unit: 'L' });
  await expect(app.get('season-total')).toContainText(/99,999\.99999.*30,000\.0.*27\.5%.*30\.0/);
});

test('a typed date in the future is refused', async ({ app }) => {
  await app.tap('save-as-milling');
  await app.fill({ olives: '500', oil: '80', date: '2025-01-16' });
  await app.tap('save');
  await expect(app.get('problem-date')).toHaveText('The date cannot be in the future.');
});

test('a photo is resized, loses its location, and is there after a reload', async ({ app }) => {
  await app.fill({ olives: '500', oil: '80' });
  await app.tap('save-as-milling');
  await attachReceipt(app);
  await save(app);
  await app.open();
  await openTab(app, 'Diary');
  await app.tap('season-2024/25', 'milling-row');
  await expect(app.get('open-photo').locator('img')).toHaveJSProperty('naturalHeight', 2000);
  expect((await shownPhoto(app)).toString('latin1')).toMatch(/^\xff\xd8(?!.*GPS 41)/s);
});

test('a transparent PNG saved at once is kept, on white, and zooms', async ({ app }) => {
  await app.fill({ olives: '500', oil: '80' });
  await app.tap('save-as-milling');
  await app.get('save').click({ trial: true });
  await chooseReceipt(app, 'image/png');
  await save(app);
  await app.tap('milling-row', 'open-photo');
  const photo = app.get('receipt-photo').locator('img').last();
  const corner = await photo.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const pen = document.createElement('canvas').getContext('2d')!;
    pen.drawImage(image, 0, 0);
    return [...pen.getImageData(5, 5, 1, 1).data];
  });
  expect(corner).toEqual([255, 255, 255, 255]);

  await app.tap('zoom-in', 'zoom-in');
  await expect.poll(async () => (await photo.boundingBox())?.x).toBe(-360);
  await app.page.mouse.move(180, 300);
  await app.page.mouse.wheel(100, 0);
  await expect.poll(async () => (await photo.boundingBox())?.x).toBe(-460);
});

test('a changed form and its photo are there after a reload', async ({ app, page }) => {
  await app.tap('save-as-milling');
  await app.fill({ olives: '500', oil: '80' });
  await attachReceipt(app);
  await expectStored(app, 'data:image/jpeg');
  await page.reload();
  await save(app);
  await app.tap('milling-row');
  await expect(app.get('open-photo').locator('img')).toHaveJSProperty('naturalHeight', 2000);
});

test('a refused Save scrolls to its field, and a saved row is in view', async ({ app }) => {
  await app.tap('tab-Diary', 'add-milling', 'add-costs');
  await app.fill({ olives: '500', oil: '80', oilPrice: 'x' });
  await app.get('olives').scrollIntoViewIfNeeded();
  await app.tap('save');
  await expect(app.get('invalid')).toHaveText('Check: Price of oil');
  await expect(app.get('oilPrice')).toBeInViewport({ ratio: 0.99 });
  await app.fill({ oilPrice: '' });
  await save(app);

  for (let olives = 501; olives <= 511; olives++)
    await addMilling(app, { olives: `${olives}`, oil: '80' });
  await expect(app.get('milling-row').filter({ hasText: '511' })).toBeInViewport({ ratio: 0.99 });
});
