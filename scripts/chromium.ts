import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
  .find((file) => existsSync(file));

/** CHROMIUM_PATH, else a Chromium on the PATH, else the one that Playwright installed. */
export const CHROMIUM = { executablePath: process.env.CHROMIUM_PATH ?? onPath };
