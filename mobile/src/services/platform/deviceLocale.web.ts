import { firstSpokenLanguage } from '@olive/core/locale';
import { DEFAULT_CURRENCY } from '@olive/core/settings';

// Of the app's languages' home regions, the only one outside the euro.
const IN_TURKEY = /^tr$|-TR\b/i;

/** A browser tells no currency, and expo-localization would load all of Intl just to say so. */
export const deviceLocale = () => ({
  language: firstSpokenLanguage(navigator.languages.map((tag) => tag.split('-')[0] ?? null)),
  currency: IN_TURKEY.test(navigator.language) ? 'TRY' : DEFAULT_CURRENCY,
});
