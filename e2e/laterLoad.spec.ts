import { LANGUAGES } from '../core/src/locale';
import { setTextSize } from './support/inspect';
import { save } from './support/journeys';
import { expect, test, type App } from './support/test';

async function expectInView(app: App, ...testIds: string[]) {
  for (const id of testIds) await expect(app.get(id), id).toBeInViewport({ ratio: 0.99 });
}

async function saveFirstLoad(app: App, millName: string, terms: Record<string, string>) {
  await app.tap('tab-Calculator', 'clear', 'add-costs', 'feeBasis-per100Kg');
  await app.fill({ olives: '500', oil: '81', ...terms });
  if (terms.millSharePercent) await app.tap('oilIs-takenHome');
  await app.tap('save-as-milling');
  await app.fill({ millName });
  await save(app);
  await app.tap('tab-Calculator');
}

const LOWER = { millFee: '18,50', millSharePercent: '10' };

for (const locale of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a later load with a rate, a share and picking fits one screen', async ({ app, page }, {
      project,
    }) => {
      await app.open();
      await saveFirstLoad(app, 'Frantoio Sociale', LOWER);
      await app.tap('add-costs');
      await expectInView(app, 'costs-done', 'millFee');
      await app.fill({ olives: '1250', oil: '226,5', picking: '260' });
      await app.tap('costs-done');
      for (const unit of ['kg', 'L']) {
        await app.tap(`unit-${unit}`);
        await page.screenshot({
          path: `${project.outputDir}/screens/${locale}/later-load-${unit}.png`,
        });
        await expectInView(
          app,
          'olives',
          'oil',
          'result-yieldPercent',
          'result-litresPer100Kg',
          'result-takeHomeL',
          'result-costPerLitre',
          'costs-summary',
          'save-as-milling',
        );
      }
    });
  });
}

test('a later load is saved in four taps, and at another known mill in six', async ({
  app,
  page,
}) => {
  await app.open();
  await saveFirstLoad(app, 'Lower mill', LOWER);
  await saveFirstLoad(app, 'Upper mill', { millFee: '18' });
  for (const [millTaps, olives, row] of [
    [[], '600', /Upper mill.*600.*137\.6/],
    [['choose-mill', 'choice-lowermill'], '700', /Lower mill.*700.*152\.8/],
  ] as const) {
    await app.tap('tab-Calculator');
    const typed: Record<string, string> = { olives, oil: '126' };
    for (const id of [...millTaps, 'olives', 'oil', 'save-as-milling', 'save']) {
      await expectInView(app, id);
      await app.tap(id);
      await page.keyboard.type(typed[id] ?? '');
    }
    await expect(app.get('milling-row').last()).toHaveAccessibleName(row);
  }
});

test('Add costs shows the fee with the cursor in it, and Undo is in view at any text size', async ({
  app,
  page,
}) => {
  await app.open();
  for (const percent of [100, 150, 200]) {
    await setTextSize(page, percent);
    await app.fill({ olives: '500', oil: '80' });
    await app.tap('add-costs');
    await expect(app.get('millFee')).toBeFocused();
    await expectInView(app, 'millFee');
    await app.tap('clear');
    await expectInView(app, 'undo-clear', 'olives');
  }
});

test('typing replaces a count, and a weight that is being mended', async ({ app, page }) => {
  await app.open();
  await app.tap('add-up', 'weighingCount');
  await page.keyboard.type('5\n2\n', { delay: 50 });
  await app.tap('weighing-mend');
  await expect(app.get('weighing')).toBeFocused();
  await page.keyboard.type('20\n', { delay: 50 });
  await expect(app.get('weighing-row')).toContainText('5 × 20 kg');
});

test('no digit is lost when the page is slow after a tap on a field', async ({ app, page }) => {
  await page.clock.install({ time: '2026-11-20T10:00' });
  await app.open();
  await app.tap('add-up', 'weighingCount');
  await page.clock.pauseAt('2026-11-20T11:00');
  await page.keyboard.type('7\n1');
  await page.clock.runFor(100);
  await page.keyboard.type('7\n');
  await page.clock.resume();
  await expect(app.get('weighing-row')).toContainText('7 × 17 kg');
});
