import { firstSpokenLanguage } from '@olive/core/locale';
import { DEFAULT_CURRENCY } from '@olive/core/settings';

/** A browser tells no currency, and expo-localization would load all of Intl just to say so. */
export const deviceLocale = () => ({
  language: firstSpokenLanguage(navigator.languages.map((tag) => tag.split('-')[0] ?? null)),
  currency: DEFAULT_CURRENCY,
});
