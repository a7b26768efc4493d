import { LANGUAGES } from '@olive/core/locale';
import { currencyChoices } from '@olive/core/settings';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useSettings } from '../../context/SettingsContext';
import { useSettingsChange } from '../../hooks/useSettingsChange';
import { LANGUAGE_NAMES } from '../../i18n/catalogues';
import { TapRow } from '../lists/TapRow';
import { FailureNotice } from '../ui/FailureNotice';
import { Panel } from '../ui/Panel';

export function LocaleSettings() {
  const { t } = useTranslation();
  const { language, currency, formats } = useSettings();
  const { choose } = usePrompts();
  const { change, error } = useSettingsChange();

  const currencyLabel = (code: string) => {
    const { sign } = formats.currency(code);
    return sign === code ? code : `${code} (${sign})`;
  };

  const pickLanguage = async () => {
    const picked = await choose({
      title: t('settings.language'),
      choices: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      selected: language,
    });
    if (picked) change({ language: picked });
  };

  const pickCurrency = async () => {
    const names: Record<string, string> = t('currencies', { returnObjects: true });
    const picked = await choose({
      title: t('settings.currency'),
      choices: currencyChoices(currency.code).map((value) => ({
        value,
        label: currencyLabel(value),
        detail: names[value],
      })),
      selected: currency.code,
    });
    if (picked) change({ currency: picked });
  };

  return (
    <>
      <Panel flush>
        <TapRow
          testID="setting-language"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={pickLanguage}
        />
        <TapRow
          testID="setting-currency"
          title={t('settings.currency')}
          value={currencyLabel(currency.code)}
          onPress={pickCurrency}
        />
      </Panel>
      <FailureNotice error={error} during="save" />
    </>
  );
}
