import { accessSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { phone, whenAppIsKilled, whenPhoneIsWiped } from '../phone';

const defaults = () => ({
  /** The files offered so far. As on a phone, nothing tells whether the user kept one. */
  offered: [] as { path: string; mimeType: string }[],
  /** Awaited while the sheet is on screen. */
  whileOpen: async () => {},
});

export const shareSheet = defaults();
whenPhoneIsWiped(() => Object.assign(shareSheet, defaults()));

let isOpen = false;
whenAppIsKilled(() => (isOpen = false));

export async function shareAsync(url: string, { mimeType = '*/*' } = {}) {
  if (isOpen) throw new Error('Another share request is being processed now');
  if (Date.now() < phone.sheetClosesAt) throw new Error('Another sheet is still closing');
  const path = fileURLToPath(url);
  accessSync(path);
  shareSheet.offered.push({ path, mimeType });
  isOpen = true;
  await shareSheet.whileOpen().finally(() => (isOpen = false));
}
