import { COUNTRY_OF_LANGUAGE, searchProvinces } from '@olive/core/provinces';
import { useTranslation } from 'react-i18next';

import { usePrompts, type ChoicePrompt } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { provinceName } from '../../i18n/provinceName';
import { countMovableShares, moveUnsentShares } from '../../services/shareService';
import { useAction } from '../useAction';

/** The grower's province: its name, and the list to pick it from. An open form's milling follows its form. */
export function useProvincePicker(openMillingId = '') {
  const { t } = useTranslation();
  const services = useServices();
  const { settings, language, changeSettings } = useSettings();
  const { choose, confirm } = usePrompts();
  const { run, error } = useAction();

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

  async function keepAndOfferMove(province: string) {
    // Both at once, so that the question takes over the list's dialog before that closes.
    const [total] = await Promise.all([
      countMovableShares(services, province, openMillingId),
      changeSettings({ province }),
    ]);
    if (total === 0) return;
    const shouldMove = await confirm({
      title: t('sharing.moveTitle', { province: provinceName(province, language) }),
      paragraphs: [t('sharing.moveMessage', { total })],
      confirmLabel: t('sharing.move'),
      cancelLabel: t('sharing.leaveThem'),
    });
    if (shouldMove) await moveUnsentShares(services, province, openMillingId);
  }

  const keep = (province: string) => run(() => keepAndOfferMove(province));
  return {
    name:
      settings.province === null ? t('area.noProvince') : provinceName(settings.province, language),
    prompt,
    keep,
    error,
    /** Resolves to undefined if the grower backs out. */
    async pick() {
      const province = await choose(prompt);
      if (province) await keep(province);
      return province;
    },
  };
}
