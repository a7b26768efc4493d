import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@olive/core/locale';

import { CATALOGUES } from '../mobile/src/i18n/catalogues';

/** What a generated project must do, each with the assertions that throw if it does not. */
export type Guarantees = Record<string, () => void>;

/** The app's languages under the tags that the phones know them by. */
export const NATIVE_LOCALES = LANGUAGES.map((language) => ({
  tag: language === 'pt' ? 'pt-PT' : language,
  appName: CATALOGUES[language].common.appName,
}));

export const textReader = (folder: string) => (file: string) =>
  readFileSync(path.resolve(folder, file), 'utf8');

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(new RegExp(pattern, 'g'))].map(([, group = '']) => group);
