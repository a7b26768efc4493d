import { test as base, expect, type Page } from '@playwright/test';

import { startServer } from '../../scripts/startServer';

const SHIELD_MS = 500;

/** The app as a user handles it: only what is on screen can be found. */
export function appOn(page: Page) {
  const get = (testId: string) =>
    page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`).filter({ visible: true });
  /** Those over one control, or all. A test that has installed a clock moves it on, which is quicker. */
  async function waitOutShields(testId = 'tap-shield') {
    const covered = `:has(> [data-testid="tap-shield"]) [data-testid="${testId}"]`;
    if ((await page.locator(covered).count()) === 0) return;
    const hasClock = await page.evaluate(() => !String(setTimeout).includes('[native code]'));
    if (hasClock) await page.clock.fastForward(SHIELD_MS);
    await page.waitForFunction((selector) => !document.querySelector(selector), covered);
  }
  return {
    page,
    get,
    waitOutShields,
    async open(address = '/') {
      await page.goto(address);
      await get('olives').waitFor();
    },
    async tap(...testIds: string[]) {
      for (const testId of testIds) {
        await waitOutShields(testId);
        await get(testId).click();
      }
    },
    async fill(texts: Record<string, string>) {
      for (const [testId, text] of Object.entries(texts)) await get(testId).fill(text);
    },
  };
}

export type App = ReturnType<typeof appOn>;

/** Each test has its own server and browser storage, and fails on a console error or an outside request. */
export const test = base.extend<{ app: App; expectedErrors: RegExp | null }>({
  expectedErrors: [null, { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  baseURL: async ({}, provide) => {
    const server = await startServer();
    await provide(server.origin);
    await server.stop();
  },
  app: async ({ page, context, baseURL, expectedErrors }, provide) => {
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(String(error.error())));
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) faults.push(`Request to ${request.url()}`);
    });
    await provide(appOn(page));
    expect(faults.filter((fault) => !expectedErrors?.test(fault))).toEqual([]);
  },
});

export { expect };
