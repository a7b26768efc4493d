import cases from '../core/test/calculator-cases.json' with { type: 'json' };
import fees from '../core/test/fee-cases.json' with { type: 'json' };
import receipts from '../core/test/receipt-cases.json' with { type: 'json' };
import { expectNothingClipped, setTextSize } from './support/inspect';
import { choose, save } from './support/journeys';
import { expectStored } from './support/storage';
import { appOn, expect, test } from './support/test';

// What a keypad and the bars around it leave of a 360×640 phone.
const ABOVE_KEYBOARD = { width: 360, height: 380 };

test('acceptance 2, 3 and 4: yield, litres per quintal and cost per litre', async ({ app }) => {
  await app.open();
  await app.fill({ olives: '500', oil: '80' });
  await expect(app.get('result-yieldPercent')).toHaveText('16.0%');
  await expect(app.get('result-litresPer100Kg')).toHaveText('17.5 L/q');

  await app.tap('unit-L');
  await app.fill({ oil: '87.3' });
  await expect(app.get('result-oilKg')).toHaveText('80.0 kg');
  await expect(app.get('result-yieldPercent')).toHaveText('16.0%');

  await app.tap('add-costs');
  await app.fill({ millFee: '60' });
  await expect(app.get('result-costPerLitre')).toHaveText('€0.69');
});

const CHOICES = ['unit', 'yieldBasis', 'feeBasis', 'oilPriceUnit'];

for (const [file, { results }] of Object.entries({ cases, receipts, fees })) {
  test(`all the shared ${file} show their figures`, async ({ app }) => {
    await app.open();
    for (const { given, shown } of results) {
      const { olivesKg = '', oilIs, ...rest }: Record<string, string | undefined> = given;
      const texts = Object.entries(rest).filter(([id]) => !CHOICES.includes(id));
      await app.tap(
        'clear',
        'add-costs',
        ...CHOICES.filter((id) => rest[id]).map((id) => `${id}-${rest[id]}`),
      );
      await app.fill({ olives: olivesKg, ...Object.fromEntries(texts) });
      if (oilIs) await app.tap(`oilIs-${oilIs}`);
      for (const [key, figure] of Object.entries(shown)) {
        const result = app.get(`result-${key}`);
        if (typeof figure === 'boolean') await expect(result).toHaveCount(Number(figure));
        else expect((await result.innerText()).replace(/[^\d.]/g, '')).toBe(figure);
      }
    }
  });
}

test('after a save, the calculator is back at the weights', async ({ app }) => {
  await app.open();
  await app.tap('add-costs');
  await app.fill({ olives: '500', oil: '80', oilPrice: '12' });
  await app.tap('save-as-milling');
  for (const id of ['date', 'millName']) await expect(app.get(id)).toBeInViewport({ ratio: 0.99 });
  await save(app);
  await app.tap('tab-Calculator');
  await expect(app.get('olives')).toBeInViewport({ ratio: 0.99 });
});

test.describe('on a 320 px screen', () => {
  test.use({ locale: 'el', viewport: { width: 320, height: 640 } });

  test('at any text size the unit stays with the oil, no digit is hidden, and little is pinned', async ({
    app,
    page,
  }) => {
    await app.open();
    await app.tap('tab-Settings');
    await choose(app, 'setting-currency', 'ARS');
    await app.tap('tab-Calculator', 'add-costs', 'feeBasis-per100Kg');
    await app.fill({
      olives: '12500,5',
      oil: '2187,25',
      millFee: '15000',
      minimumFee: '250000',
      picking: '1250000,50',
      oilPrice: '18000',
    });
    const boxOf = async (id: string) => (await app.get(id).boundingBox())!;

    for (const percent of [100, 110, 115, 120, 150, 200]) {
      await setTextSize(page, percent);
      await app.tap('olives');
      await expect
        .poll(async () => (await boxOf('unit-L')).y - (await boxOf('oil')).y)
        .toBeGreaterThan(-8);
      await expectNothingClipped(page);

      await app.get('save-as-milling').scrollIntoViewIfNeeded();
      const bottoms = [page.getByRole('banner'), app.get('result-costPerLitre')].map(
        async (each) => {
          const { y, height } = (await each.boundingBox())!;
          return y + height;
        },
      );
      expect(Math.max(...(await Promise.all(bottoms)))).toBeLessThanOrEqual(640 / 4);
    }
  });
});

test.describe('in a Turkish region', () => {
  test.use({ locale: 'tr-TR' });

  test('the browser starts in lira', async ({ app }) => {
    await app.open();
    await app.tap('unit-L', 'add-costs');
    await app.fill({ oil: '40', millFee: '2000' });
    await expect(app.get('result-costPerLitre')).toHaveText('₺50,00');
  });
});

test('what was typed survives a reload, and Enter goes to the next field', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('olives');
  await page.keyboard.type('500\n87,3', { delay: 50 });
  await expect(page.getByRole('status')).toContainText('Yield by weight: 17.5%');
  await expectStored(app, '"87,3"');
  await page.reload();
  await expect(app.get('oil')).toHaveValue('87,3');
  await expect(app.get('failure')).toHaveCount(0);
});

for (const locale of ['it', 'en', 'es', 'el', 'pt', 'fr', 'hr', 'tr']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: ABOVE_KEYBOARD });

    test('with the keyboard up, the answer stays in view', async ({ app, page }) => {
      await app.open();
      for (const [unit, olives, oil] of [
        ['percent', '850', '21,4'],
        ['kg', '12,5 q', '187,5'],
      ] as const) {
        // Turkish needs two lines for a headline's label, and so part of the room that the tab bar takes here.
        await page.setViewportSize(
          locale === 'tr' && unit === 'percent' ? { width: 360, height: 400 } : ABOVE_KEYBOARD,
        );
        await app.tap(`unit-${unit}`);
        await app.fill({ olives, oil });
        for (const id of ['olives', 'oil', 'result-yieldPercent', 'result-litresPer100Kg']) {
          await expect(app.get(id)).toBeInViewport({ ratio: 0.99 });
        }
      }

      await app.tap('add-costs', 'feeBasis-per100Kg');
      for (const id of [
        'millFee',
        'minimumFee',
        'millSharePercent',
        'picking',
        'transport',
        'other',
        'oilPrice',
      ]) {
        await app.tap(id);
        await app.fill({ [id]: '12' });
        await expect(app.get('result-costPerLitre')).toBeInViewport({ ratio: 0.99 });
      }
    });
  });
}

test('a refused cost has its message right under it', async ({ app }) => {
  await app.open();
  await app.tap('add-costs');
  await app.fill({ transport: '-2', other: '5' });
  const [field, message, next] = await Promise.all(
    ['transport', 'problem-transport', 'other'].map(
      async (id) => (await app.get(id).boundingBox())!.y,
    ),
  );
  expect([field < message, message < next]).toEqual([true, true]);
});

test('a second tab says that it cannot save, and still calculates', async ({ app, context }) => {
  await app.open();
  const second = appOn(await context.newPage());
  await second.open();
  await expect(second.get('failure')).toContainText('open in another tab');
  await second.fill({ olives: '500', oil: '80' });
  await expect(second.get('result-yieldPercent')).toHaveText('16.0%');
});

test('a plain-HTTP address beyond localhost says that storage needs HTTPS', async ({
  page,
  baseURL,
}) => {
  // The name is never looked up: every request is answered from the loopback server.
  await page.route('http://preview.test/**', async (route) => {
    const { pathname } = new URL(route.request().url());
    await route.fulfill({ response: await page.request.get(baseURL + pathname) });
  });
  const app = appOn(page);
  await app.open('http://preview.test/');
  await expect(app.get('failure')).toContainText('HTTPS');
  await app.fill({ olives: '500', oil: '80' });
  await expect(app.get('result-yieldPercent')).toHaveText('16.0%');
});
