import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useSettings } from '../../context/SettingsContext';
import { unusualFeeText, usualYieldText, warnedYield } from '../../i18n/calculatorText';
import type { Calculation } from '../calculator/useCalculation';

/** Gives a function that asks about an unusual yield and an unusual fee, and says whether to save. */
export function useUnusualQuestions({ figures, partialEntry, unusualFee, currency }: Calculation) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { confirm } = usePrompts();
  const ask = (title: string, paragraph: string) =>
    confirm({
      title,
      paragraphs: [paragraph],
      confirmLabel: t('diary.saveAnyway'),
      cancelLabel: t('forms.keepEditing'),
    });

  return async () => {
    const percent = figures.unusualYield && warnedYield(partialEntry, formats);
    if (percent && !(await ask(t('diary.unusualTitle', { percent }), usualYieldText(t, formats))))
      return false;
    return (
      !unusualFee ||
      ask(t('diary.unusualFeeTitle'), unusualFeeText(unusualFee, currency.code, t, formats))
    );
  };
}
