import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { costTexts } from '../../i18n/termsText';
import type { Calculation } from './useCalculation';

/** Names each amount that counts towards a load being typed, and where its terms came from. */
export function useCostTexts({ partialEntry, currency, draft: { mill } }: Calculation) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  return costTexts(partialEntry, currency.code, t, formats, { mill, today: useToday() });
}
