import { readFileSync } from 'node:fs';

import {
  addContainer,
  addMilling,
  download,
  openTab,
  pickProvince,
  save,
  upload,
} from './support/journeys';
import { expect, test, type App } from './support/test';

const ANSWERS = '[data-testid="prompt"] :is(button, [role="radio"], [role="switch"])';

/** The middle of each answer that is on screen. */
const answersOn = ({ page }: App) =>
  page.locator(ANSWERS).evaluateAll((answers) =>
    answers.flatMap((answer) => {
      const { x, y, width, height } = answer.getBoundingClientRect();
      const middle = { x: x + width / 2, y: y + height / 2 };
      return answer.contains(document.elementFromPoint(middle.x, middle.y)) ? [middle] : [];
    }),
  );

/** Opens a dialog again and again, with a second tap on each of its answers, which must not take it. */
async function expectNoAnswerTaken(app: App, open: string | (() => Promise<void>)) {
  const { page } = app;
  const prompt = app.get('prompt');
  const first = typeof open === 'string' ? () => app.tap(open) : open;
  const pageText = () => page.locator('#root').innerText();
  const state = () =>
    prompt.evaluate(
      (dialog) => dialog.innerText + dialog.querySelectorAll('[aria-checked="true"]').length,
    );

  await first();
  await app.get('cancel').click({ trial: true });
  const [answers, asked] = [await answersOn(app), await state()];
  expect(answers.length).toBeGreaterThan(1);
  await app.tap('cancel');
  await prompt.waitFor({ state: 'hidden' });
  const before = await pageText();

  for (const [index, { x, y }] of answers.entries()) {
    await page.clock.resume();
    await app.waitOutShields();
    // The app's clock stands still from here, so that a slow machine cannot stretch the gap.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
    await first();
    await expect(async () => {
      await page.clock.runFor(1);
      expect(await prompt.count()).toBe(1);
    }).toPass({ intervals: [20] });
    await page.clock.runFor([50, 200, 350][index % 3]!);
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(600);
    expect(await state()).toBe(asked);

    // Closing it with a double tap must not reach the page under it either.
    await app.tap('cancel');
    await page.clock.runFor(150);
    await prompt.waitFor({ state: 'hidden' });
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(600);
    expect([await prompt.count(), await pageText()]).toEqual([0, before]);
  }
  await page.clock.resume();
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: '2025-01-15T10:00' });
  await app.open();
  await addContainer(app, { name: 'Drum', capacity: '100' });
  await addMilling(app, { olives: '500', oil: '80' });
});

test('a second tap answers nothing in Settings or Area', async ({ app }) => {
  test.slow();
  const backup = readFileSync((await download(app, 'backup')).path);
  await app.tap('setting-province');
  await pickProvince(app, 'siena', 'IT-SI');
  for (const id of ['setting-language', 'setting-currency', 'setting-province', 'delete-all'])
    await expectNoAnswerTaken(app, id);
  await expectNoAnswerTaken(app, () => upload(app, backup));
  await app.tap('tab-Area');
  await app.get('not-enough').waitFor();
  for (const id of ['province', 'area-season']) await expectNoAnswerTaken(app, id);
});

test('a second tap answers nothing in the diary', async ({ app }) => {
  test.slow();
  await app.tap('milling-row');
  await expectNoAnswerTaken(app, 'delete');
  await app.tap('edit', 'share');
  for (const id of ['destination', 'share-province', 'back']) await expectNoAnswerTaken(app, id);
  await app.fill({ oil: '8' });
  await app.get('result-unusualYield').waitFor();
  await expectNoAnswerTaken(app, 'save');
  await app.tap('add-costs');
  await app.fill({ oil: '80', millFee: '1' });
  await app.get('result-unusualFee').waitFor();
  await expectNoAnswerTaken(app, 'save');
  await app.tap('back', 'confirm');
  await addMilling(app, { olives: '288' });
  await app.tap('waiting-load');
  await expectNoAnswerTaken(app, 'delete');
});

test('a second tap answers nothing in the cellar', async ({ app }) => {
  test.slow();
  await openTab(app, 'Cellar');
  await app.tap('place-Drum', 'edit');
  await expectNoAnswerTaken(app, 'delete');
  await app.tap('back', 'back', 'transfer', 'all');
  for (const id of ['from', 'to']) await expectNoAnswerTaken(app, id);
  await save(app);
  await app.tap('place-Drum', 'history-transfer');
  await expectNoAnswerTaken(app, 'delete');
});

test.describe('offline', () => {
  test.use({ expectedErrors: /ERR_INTERNET_DISCONNECTED/ });

  test('a second tap on a province does not answer the question that follows it', async ({
    app,
    page,
  }) => {
    await page.route('**/stats?*', (route) => route.abort('internetdisconnected'));
    await app.tap('milling-row', 'edit', 'share', 'save');
    await pickProvince(app, 'lecco', 'IT-LC');
    await app.tap('tab-Settings');
    await expectNoAnswerTaken(app, async () => {
      await app.tap('setting-province');
      await app.fill({ search: 'lecce' });
      await page.clock.runFor(600);
      await app.tap('choice-IT-LE');
      await app.get('confirm').waitFor();
    });
  });
});

/** Taps, and once `next` shows in its place, taps the same spot again, which must not leave it. */
async function expectSecondTapLost(app: App, first: string, next: string) {
  const { page } = app;
  await app.get(first).click({ trial: true });
  await app.waitOutShields();
  const tapped = await app.get(first).elementHandle();
  const box = (await tapped!.boundingBox())!;
  const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.touchscreen.tap(spot.x, spot.y);
  await expect(async () => {
    await page.clock.runFor(1);
    expect([await tapped!.isVisible(), await app.get(next).count()]).toEqual([false, 1]);
  }).toPass({ intervals: [20] });
  await page.clock.runFor(200);
  const landsOn = ({ x, y }: typeof spot) =>
    document.elementFromPoint(x, y)!.getAttribute('data-testid');
  expect(await page.evaluate(landsOn, spot)).toBe('tap-shield');
  await page.touchscreen.tap(spot.x, spot.y);
  await page.clock.resume();
  await app.waitOutShields();
  await expect(app.get(next)).toBeVisible();
}

test('a second tap on Use, Save as milling or Save does nothing on the next screen', async ({
  app,
}) => {
  await app.tap('tab-Calculator', 'add-up');
  await app.fill({ weighing: '500' });
  await app.tap('weighing-add');
  await expectSecondTapLost(app, 'weighings-use', 'calculator');
  await app.fill({ oil: '80' });
  await expectSecondTapLost(app, 'save-as-milling', 'milling-form');
  await expectSecondTapLost(app, 'save', 'season');
});

test('a second tap on Back goes back only once', async ({ app }) => {
  await app.tap('milling-row');
  await expectSecondTapLost(app, 'back', 'season');
});

for (const button of ['backup-later', 'backup-now']) {
  test(`a second tap on ${button} misses what takes the backup line's place`, async ({ app }) => {
    await openTab(app, 'Diary');
    await app.page.clock.fastForward(15 * 86_400_000);
    await expectSecondTapLost(app, button, 'diary');
  });
}

test('the tab bar takes one tap straight after another', async ({ app, page }) => {
  await app.waitOutShields();
  await page.clock.pauseAt('2025-01-15T11:00');
  for (const tab of ['tab-Cellar', 'tab-Settings']) await app.get(tab).click();
  await expect(app.get('tab-Settings')).toHaveAttribute('aria-selected', 'true');
});
