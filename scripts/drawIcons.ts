import path from 'node:path';

import { chromium } from '@playwright/test';

import { palette } from '../mobile/src/theme/palette';
import { CHROMIUM } from './chromium';
import { ROOT } from './paths';

const GOLD = '#E9C44C';

/** A drop of oil with an olive leaf cut out of it, on a 100 × 100 grid. */
const MARK = `
  M50 4 C58 22 82 42 82 64 A32 32 0 0 1 18 64 C18 42 42 22 50 4 Z
  M35 80 C33 62 45 48 66 45 C68 64 56 78 35 80 Z
  M38 77 C46 68 52 61 59 53 C53 63 47 70 38 77 Z`;

const ICONS = [
  { name: 'icon', pixels: 1024, scale: 0.72, colour: GOLD, ground: palette.olive },
  // Android masks an adaptive icon to the middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, scale: 0.5, colour: GOLD },
  // Android tints this one to the wallpaper's colours.
  { name: 'monochrome-icon', pixels: 1024, scale: 0.5, colour: 'black' },
  { name: 'splash', pixels: 1024, scale: 0.66, colour: palette.olive },
  // Android draws only a notification icon's outline.
  { name: 'notification-icon', pixels: 96, scale: 0.92, colour: 'white' },
  { name: 'favicon', pixels: 48, scale: 0.84, colour: GOLD, ground: palette.olive },
];

const browser = await chromium.launch(CHROMIUM);
for (const { name, pixels, scale, colour, ground = 'none' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0; background: ${ground}">
      <path d="${MARK}" fill="${colour}" fill-rule="evenodd" transform="scale(${scale})" transform-origin="50 50" />
    </svg>`);
  await page.screenshot({
    path: path.join(ROOT, 'mobile/assets', `${name}.png`),
    omitBackground: true,
  });
}
await browser.close();
