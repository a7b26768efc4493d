import type { Language } from '@olive/core/locale';

import { el } from './locales/el';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { hr } from './locales/hr';
import { it } from './locales/it';
import { pt } from './locales/pt';
import { tr } from './locales/tr';

export const CATALOGUES: Record<Language, typeof en> = { it, en, es, el, pt, fr, hr, tr };

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  it: 'Italiano',
  en: 'English',
  es: 'Español',
  el: 'Ελληνικά',
  pt: 'Português',
  fr: 'Français',
  hr: 'Hrvatski',
  tr: 'Türkçe',
};

/** In every language, because the grower can switch to any of them. */
export const unassignedNames = () =>
  Object.values(CATALOGUES).map(({ cellar }) => cellar.unassigned);
