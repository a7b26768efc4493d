import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** As the browser's own text size setting does. */
export const setTextSize = (page: Page, percent: number) =>
  page.addStyleTag({ content: `html { font-size: ${percent}% }` });

/** Saves the screen at the phone's width, made as tall as its content so that nothing is scrolled away. */
export async function photograph(page: Page, path: string) {
  const phone = page.viewportSize()!;
  const hiddenHeight = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((each) => each.scrollHeight - each.clientHeight));
  });
  await page.setViewportSize({ ...phone, height: phone.height + Math.min(hiddenHeight, 2000) });
  await page.screenshot({ path });
  await page.setViewportSize(phone);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found).toEqual([]);
}

/** Fails on text that leaves the screen or its box, a word broken in two, or a small touch target. */
export async function expectNothingClipped(page: Page) {
  const faults = await page.evaluate(() => {
    const found: string[] = [];
    const isShown = (element: Element) =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"], [role="status"]');

    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode;
      if (!node.parentElement!.closest('div') || !isShown(node.parentElement!)) continue;
      const box = node.parentElement!.closest('div, button, h1, h2')!.parentElement!;
      const limit = Math.min(innerWidth, box.getBoundingClientRect().right);
      for (const word of node.textContent!.matchAll(/[\p{L}\p{N}]+(?:[.,]\p{N}+)*/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const { left, right } = range.getBoundingClientRect();
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        if (lines.size > 1) found.push(`broken: ${word[0]}`);
        else if (left < -1 || right > limit + 1) found.push(`clipped: ${word[0]}`);
      }
    }

    const controls = 'button, input, textarea, [role="radio"], [role="tab"], [role="switch"]';
    for (const control of document.querySelectorAll<HTMLElement>(controls)) {
      if (!isShown(control)) continue;
      const { width, height } = control.getBoundingClientRect();
      if (Math.min(width, height) < 47.5)
        found.push(`small: ${control.dataset.testid} ${width}×${height}`);
      if (
        control.matches('[inputmode="decimal"]') &&
        control.scrollWidth > control.clientWidth + 1
      ) {
        found.push(`hidden digits: ${control.dataset.testid}`);
      }
    }
    return found;
  });
  expect.soft(faults).toEqual([]);
}
