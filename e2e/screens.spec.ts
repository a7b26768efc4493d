import { LANGUAGES } from '../core/src/locale';
import { expectAccessible, expectNothingClipped, photograph, setTextSize } from './support/inspect';
import { test } from './support/test';
import { tour } from './support/tour';

const VARIANTS = [
  ...LANGUAGES.map((locale) => ({ variant: locale, locale, percent: 100, width: 360 })),
  { variant: 'el-200', locale: 'el', percent: 200, width: 360 },
  { variant: 'hr-150-narrow', locale: 'hr', percent: 150, width: 320 },
  { variant: 'es-115-narrow', locale: 'es', percent: 115, width: 320 },
];

for (const { variant, locale, percent, width } of VARIANTS) {
  test.describe(variant, () => {
    test.use({ locale, viewport: { width, height: 640 } });

    test('no screen is clipped or inaccessible', async ({ app, page }, { project }) => {
      test.slow();
      await page.clock.install({ time: '2025-01-15T10:00' });
      await app.open();
      await setTextSize(page, percent);
      await tour(app, (name, readyTestId) =>
        test.step(name, async () => {
          await app.get(readyTestId).first().waitFor();
          await photograph(page, `${project.outputDir}/screens/${variant}/${name}.png`);
          await expectNothingClipped(page);
          // What axe checks does not depend on the language.
          if (variant === 'en' || variant === 'el-200') await expectAccessible(page);
        }),
      );
    });
  });
}
