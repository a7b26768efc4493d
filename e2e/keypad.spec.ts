import { setTextSize } from './support/inspect';
import { expect, test, type App } from './support/test';

// A phone's page ends where its keypad starts, as it does here where the window ends.
const ABOVE_KEYPAD = { width: 360, height: 340 };

async function expectRoomForBoth(app: App, field: string, action: string, picture: string) {
  // A refusal scrolls the page too, a moment after it shows.
  await expect(async () => {
    await app.get(field).scrollIntoViewIfNeeded();
    for (const id of [field, action])
      await expect(app.get(id)).toBeInViewport({ ratio: 0.95, timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await app.page.screenshot({ path: picture });
}

for (const [locale, percent] of [
  ['en', 100],
  ['el', 200],
] as const) {
  test.describe(`${locale} at ${percent}%`, () => {
    test.use({ locale, viewport: ABOVE_KEYPAD });

    test('a field and the main action both fit above a keypad', async ({ app }, { project }) => {
      const pictures = `${project.outputDir}/screens/keypad/${locale}`;
      await app.open();
      await setTextSize(app.page, percent);
      await app.tap('add-up');
      await app.fill({ weighing: '25' });
      await expectRoomForBoth(app, 'weighing', 'weighings-use', `${pictures}-add-up.png`);

      await app.tap('weighing-add', 'weighings-use', 'tab-Cellar', 'add-container', 'save');
      await app.get('invalid').waitFor();
      await expectRoomForBoth(app, 'capacity', 'save', `${pictures}-refused.png`);
    });
  });
}
