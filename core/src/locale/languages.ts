export const LANGUAGES = ['it', 'en', 'es', 'el', 'pt', 'fr', 'hr', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const decimalMarkOf = (language: Language) => (language === 'en' ? '.' : ',');

/** The first of the device's preferred languages that the app speaks, else English. */
export function firstSpokenLanguage(preferred: readonly (string | null)[]): Language {
  const isSpoken = (code: string | null): code is Language =>
    LANGUAGES.some((language) => language === code);
  return preferred.find(isSpoken) ?? 'en';
}
