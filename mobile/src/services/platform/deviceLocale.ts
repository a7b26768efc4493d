import { firstSpokenLanguage } from '@olive/core/locale';
import { CURRENCY_CODE, DEFAULT_CURRENCY } from '@olive/core/settings';
import { getLocales } from 'expo-localization';

export function deviceLocale() {
  const locales = getLocales();
  const currency = locales[0].currencyCode ?? '';
  return {
    language: firstSpokenLanguage(locales.map((locale) => locale.languageCode)),
    currency: CURRENCY_CODE.test(currency) ? currency : DEFAULT_CURRENCY,
  };
}
