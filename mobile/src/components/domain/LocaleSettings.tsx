import { LANGUAGES } from '@olive/core/locale';
import { currencyChoices } from '@olive/core/settings';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useSettings } from '../../context/SettingsContext';
import { useAction } from '../../hooks/useAction';
import { LANGUAGE_NAMES } from '../../i18n/catalogues';
import { TapRow } from '../lists/TapRow';
import { Panel } from '../ui/Panel';
import { FailureNotice } from './FailureNotice';

export function LocaleSettings() {
  const { t } = useTranslation();
  const { language, currency, formats, changeSettings } = useSettings();
  const { choose } = usePrompts();
  const { run, error } = useAction();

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
    if (picked) await changeSettings({ language: picked });
  };

  const pickCurrency = async () => {
    const picked = await choose({
      title: t('settings.currency'),
      choices: currencyChoices(currency.code).map((value) => ({
        value,
        label: currencyLabel(value),
      })),
      selected: currency.code,
    });
    if (picked) await changeSettings({ currency: picked });
  };

  return (
    <>
      <Panel flush>
        <TapRow
          testID="setting-language"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => run(pickLanguage)}
        />
        <TapRow
          testID="setting-currency"
          title={t('settings.currency')}
          value={currencyLabel(currency.code)}
          onPress={() => run(pickCurrency)}
        />
      </Panel>
      {error !== null && <FailureNotice error={error} during="save" />}
    </>
  );
}
