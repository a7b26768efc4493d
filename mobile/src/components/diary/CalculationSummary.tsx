import { toCentilitres } from '@olive/core/cellar';
import { litresTakenHome } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { Calculation } from '../../hooks/calculator/useCalculation';
import { useCostTexts } from '../../hooks/calculator/useCostTexts';
import { enteredOilText, fieldLabel } from '../../i18n/calculatorText';
import { TapRow } from '../lists/TapRow';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

interface CalculationSummaryProps {
  calculation: Calculation;
  onOpen(): void;
}

/** What was worked out in the calculator, in a few lines that open for editing. */
export function CalculationSummary({ calculation, onOpen }: CalculationSummaryProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { entry, partialEntry, figures, currency } = calculation;
  const { olivesKg } = partialEntry;
  const { yieldPercent, costPerLitre } = figures;
  const costs = useCostTexts(calculation);
  const lines = [
    entry && formats.labelled(fieldLabel('oilAmount', entry, t), enteredOilText(entry, t, formats)),
    yieldPercent && formats.labelled(t('figures.yieldPercent'), formats.percent(yieldPercent)),
    entry &&
      formats.labelled(t('diary.toCellar'), formats.litres(toCentilitres(litresTakenHome(entry)))),
    ...costs,
    costPerLitre &&
      formats.labelled(t('figures.costPerLitre'), formats.money(costPerLitre, currency.code)),
  ];
  return (
    <Panel flush>
      <TapRow
        testID="calculation-summary"
        title={formats.labelled(
          t('calculator.olives'),
          olivesKg ? formats.kilograms(olivesKg) : '–',
        )}
        value={t('common.edit')}
        onPress={onOpen}
      >
        <AppText tone="soft">{lines.filter(Boolean).join('\n')}</AppText>
      </TapRow>
    </Panel>
  );
}
