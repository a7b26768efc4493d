import {
  doubleTextSize,
  expectAccessible,
  expectNothingClipped,
  photograph,
} from './support/inspect';
import { test, type App } from './support/test';

/** Visits every screen, calling `look` at each. */
async function tour(app: App, look: (name: string) => Promise<void>) {
  await look('calculator-empty');
  await app.fill({ olives: '80', oil: '500' });
  await app.get('result-unusualYield').waitFor();
  await look('calculator-unusual');
  await app.tap('add-costs', 'feeBasis-per100Kg');
  await app.fill({
    olives: '1.250',
    oil: '187,5',
    millFee: '18,50',
    transport: '-2',
    millSharePercent: '10',
  });
  await look('calculator-problem');
  await app.fill({ transport: '20' });
  await look('calculator-costs');
  await app.tap('tab-Settings');
  await look('settings');
  await app.tap('setting-language');
  await look('choice');
}

const VARIANTS = [
  ...['it', 'en', 'es', 'el', 'pt', 'fr', 'hr', 'tr'].map((locale) => ({ locale, name: locale })),
  { locale: 'el', name: 'el-200' },
];

for (const { locale, name: variant } of VARIANTS) {
  test.describe(variant, () => {
    test.use({ locale });

    test('no screen is clipped or inaccessible', async ({ app, page }, { project }) => {
      await app.open();
      if (variant === 'el-200') await doubleTextSize(page);
      await tour(app, (name) =>
        test.step(name, async () => {
          await photograph(page, `${project.outputDir}/screens/${variant}/${name}.png`);
          await expectNothingClipped(page);
          // What axe checks does not depend on the language.
          if (variant === 'en' || variant === 'el-200') await expectAccessible(page);
        }),
      );
    });
  });
}
