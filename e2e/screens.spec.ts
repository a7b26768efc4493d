import { LANGUAGES } from '../core/src/locale';
import {
  doubleTextSize,
  expectAccessible,
  expectNothingClipped,
  photograph,
} from './support/inspect';
import { test } from './support/test';
import { tour } from './support/tour';

const VARIANTS = [...LANGUAGES.map((locale) => [locale, locale]), ['el', 'el-200']];

for (const [locale, variant] of VARIANTS) {
  test.describe(variant, () => {
    test.use({ locale });

    test('no screen is clipped or inaccessible', async ({ app, page }, { project }) => {
      test.slow();
      await page.clock.install({ time: '2025-01-15T10:00' });
      await app.open();
      if (variant === 'el-200') await doubleTextSize(page);
      await tour(app, (name, readyTestId) =>
        test.step(name, async () => {
          await app.get(readyTestId).waitFor();
          await photograph(page, `${project.outputDir}/screens/${variant}/${name}.png`);
          await expectNothingClipped(page);
          // What axe checks does not depend on the language.
          if (variant === 'en' || variant === 'el-200') await expectAccessible(page);
        }),
      );
    });
  });
}
