import type { Language } from '@olive/core/locale';
import { createInstance, type i18n } from 'i18next';

import { CATALOGUES } from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: (typeof CATALOGUES)['en'] };
  }
}

const translators = new Map<Language, i18n>();

/** One fixed translator a language, so that screens and services never race to switch it. */
export function translatorFor(language: Language): i18n {
  const known = translators.get(language);
  if (known) return known;
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: CATALOGUES[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  translators.set(language, translator);
  return translator;
}
