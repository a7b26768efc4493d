import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { Calculation } from '../../hooks/calculator/useCalculation';
import { fieldLabel, termsText } from '../../i18n/calculatorText';
import { unitSign } from '../../i18n/formats';
import { TapRow } from '../lists/TapRow';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

interface CalculationSummaryProps {
  calculation: Calculation;
  onOpen(): void;
}

/** What was worked out in the calculator, in a few lines that open for editing. */
export function CalculationSummary({
  calculation: { partialEntry, figures, currency },
  onOpen,
}: CalculationSummaryProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const {
    olivesKg,
    oilAmount,
    oilUnit,
    feeBasis,
    millFee = null,
    minimumFee = null,
    millSharePercent = null,
  } = partialEntry;
  const { yieldPercent, costPerLitre } = figures;
  const lines = [
    oilAmount &&
      formats.labelled(
        fieldLabel('oilAmount', partialEntry, t),
        formats.amount(oilAmount, unitSign(oilUnit)),
      ),
    yieldPercent && formats.labelled(t('figures.yieldPercent'), formats.percent(yieldPercent)),
    termsText(
      { feeBasis, millFee, minimumFee, millSharePercent, currency: currency.code },
      t,
      formats,
      '\n',
    ),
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
