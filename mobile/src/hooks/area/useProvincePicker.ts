import { COUNTRY_OF_LANGUAGE, searchProvinces } from '@olive/core/provinces';
import { useTranslation } from 'react-i18next';

import type { ChoicePrompt } from '../../components/lists/ChoiceList';
import { usePrompts } from '../../context/PromptContext';
import { useSettings } from '../../context/SettingsContext';
import { provinceName } from '../../i18n/provinceName';
import { useSettingsChange } from '../useSettingsChange';

/** The grower's province: its name, and the list to pick it from. */
export function useProvincePicker() {
  const { t } = useTranslation();
  const { settings, language } = useSettings();
  const { choose } = usePrompts();
  const { change, error } = useSettingsChange();

  const prompt: ChoicePrompt<string> = {
    title: t('area.yourProvince'),
    selected: settings.province ?? undefined,
    choices: (query) =>
      searchProvinces(query, COUNTRY_OF_LANGUAGE[language]).map(({ key, country }) => ({
        value: key,
        label: provinceName(key, language),
        detail: t(`countries.${country}`),
      })),
  };
  const keep = (province: string) => change({ province });

  return {
    name:
      settings.province === null ? t('area.noProvince') : provinceName(settings.province, language),
    prompt,
    keep,
    error,
    /** Resolves to undefined if the grower backs out. */
    async pick() {
      const province = await choose(prompt);
      if (province) keep(province);
      return province;
    },
  };
}
