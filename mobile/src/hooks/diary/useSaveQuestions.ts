import { hasAnotherMillsTerms, type Mill } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useSettings } from '../../context/SettingsContext';
import { unusualFeeText, usualYieldText, warnedYield } from '../../i18n/calculatorText';
import { termsText } from '../../i18n/termsText';
import type { Calculation } from '../calculator/useCalculation';

/** Gives a function that asks about whatever may be a slip in the figures, and says whether to save. */
export function useSaveQuestions(calculation: Calculation, mills: Mill[]) {
  const { figures, partialEntry, unusualFee, currency, draft, millName } = calculation;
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

  async function areTermsAccepted() {
    if (!hasAnotherMillsTerms(calculation, partialEntry, mills)) return true;
    const terms = termsText(partialEntry, currency.code, t, formats);
    return ask(
      t('terms.strayTitle'),
      t('terms.stray', { from: draft.mill.name, to: millName, terms }),
    );
  }

  return async () => {
    if (!(await areTermsAccepted())) return false;
    const percent = figures.unusualYield && warnedYield(partialEntry, formats);
    if (percent && !(await ask(t('diary.unusualTitle', { percent }), usualYieldText(t, formats))))
      return false;
    return (
      !unusualFee ||
      ask(t('diary.unusualFeeTitle'), unusualFeeText(unusualFee, currency.code, t, formats))
    );
  };
}
