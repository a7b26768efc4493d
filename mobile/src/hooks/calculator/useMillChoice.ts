import { calculate, readDraft, type MillingDraft } from '@olive/core/calculator';
import { atChosenMill, knownMills, millWithoutTerms } from '@olive/core/diary';
import { foldedName } from '@olive/core/text';
import { useTranslation } from 'react-i18next';

import { useCalculatorActions } from '../../context/CalculatorDraftContext';
import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { chargeText, millTermsText } from '../../i18n/termsText';
import { loadLatestVisits } from '../../services/diaryService';

/** No folded name has a hyphen. */
const ANOTHER = 'another-mill';

/** Gives a function that lists the known mills for the calculator's load, and takes the one chosen. */
export function useMillChoice() {
  const services = useServices();
  const { t } = useTranslation();
  const { choose } = usePrompts();
  const { language, currency, formats } = useSettings();
  const { change, setCostsOpen } = useCalculatorActions();
  const today = useToday();

  return async (draft: MillingDraft) => {
    // Read now, because the tap may come before the screen's own query has answered.
    const mills = knownMills(await loadLatestVisits(services, '').catch(() => []), currency.code);
    const rows = mills.map((mill) => {
      const there = readDraft(atChosenMill(draft, mill, language), language, currency);
      return {
        value: foldedName(mill.name),
        label: mill.name,
        detail: millTermsText(mill, today, t, formats),
        figure: chargeText(calculate(there.partialEntry), currency.code, t, formats),
      };
    });
    const picked = await choose({
      title: t('diary.mill'),
      choices: [...rows, { value: ANOTHER, label: t('terms.anotherMill') }],
      selected: foldedName(draft.mill.name),
    });
    if (picked === undefined) return;
    const mill = mills.find(({ name }) => foldedName(name) === picked);
    change(atChosenMill(draft, mill ?? millWithoutTerms(''), language));
    if (!mill) setCostsOpen(true);
  };
}
