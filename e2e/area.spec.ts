import { addMilling, goOffline, pickProvince, seedPool } from './support/journeys';
import { expect, test } from './support/test';

test.use({ expectedErrors: /ERR_INTERNET_DISCONNECTED/ });

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: '2025-01-15T10:00' });
  await app.open();
});

test('acceptance 10: a share made offline is sent on reopening, with only five values', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await context.addCookies([{ name: 'visitor', value: 'known', url: baseURL }]);
  await app.tap('tab-Diary', 'add-milling');
  await goOffline(app);
  await app.fill({ olives: '500', oil: '80', date: '2024-11-10', millName: 'Village mill' });
  await app.tap('share', 'save');
  await pickProvince(app, 'bari', 'IT-BA');
  await app.tap('milling-row');
  await expect(app.get('share-state')).toHaveText('Pending');

  await context.setOffline(false);
  const sending = page.waitForRequest('**/shares');
  await app.open();
  const request = await sending;
  expect(request.postDataJSON()).toEqual({
    province: 'IT-BA',
    date: '2024-11-10',
    season: '2024/25',
    olivesKg: 500,
    oilKg: 80,
  });
  expect(
    Object.keys(await request.allHeaders()).filter((name) => /cookie|referer|auth|^x-/.test(name)),
  ).toEqual([]);
  await app.tap('tab-Diary', 'season-2024/25', 'milling-row');
  await expect(app.get('share-state')).toHaveText('Sent');
});

test('acceptance 11: a province with 3 records has not enough data yet', async ({ app }) => {
  await seedPool(app, 'TR-35', [15, 16, 17]);
  await app.tap('tab-Area');
  await pickProvince(app, 'IZMIR', 'TR-35');
  await expect(app.get('not-enough')).toContainText('Not enough data yet');
  await expect(app.get('province-count')).toHaveText('3');
});

test('the comparison stays on screen, with its date, when the network goes', async ({ app }) => {
  await seedPool(app, 'ES-J', [12, 14, 16, 18, 20]);
  await addMilling(app, { olives: '400', oil: '57' });
  await app.tap('tab-Area');
  await pickProvince(app, 'jaen', 'ES-J');
  await expect(app.get('province-median')).toHaveText('16.0%');
  await goOffline(app);
  await app.tap('tab-Cellar', 'tab-Area');
  await expect(app.get('offline')).toBeVisible();
  await expect(app.get('area')).toContainText(/14\.3%.*16\.0%.*14\.0% – 18\.0%.*15 Jan 2025/);
});
