import { OPTIONAL_AMOUNTS, type MillingFigures, type OptionalAmount } from '@olive/core/calculator';
import type { Milling } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { feeText } from '../../i18n/calculatorText';
import { CostHeadline } from '../calculator/CostHeadline';
import { MoneyRow } from '../calculator/MoneyRow';
import { ShareOfOilRows } from '../calculator/ShareOfOilRows';
import { FigureRow } from '../ui/FigureRow';
import { Panel } from '../ui/Panel';

const WORKED_OUT = [
  'billedFee',
  'totalCost',
  'millCostPerLitre',
  'takeHomeValue',
  'keptValue',
] as const;

interface MillingCostsProps {
  milling: Milling;
  figures: MillingFigures;
}

/** The costs that were entered, in the currency that they were entered in. */
export function MillingCosts({ milling, figures }: MillingCostsProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { currency } = milling;

  function textOf(field: OptionalAmount) {
    const amount = milling[field];
    if (amount === null) return null;
    if (field === 'millFee') return feeText(amount, milling, t, formats);
    if (field === 'millSharePercent') return formats.exactPercent(amount);
    return (
      formats.money(amount, currency) + (field === 'oilPrice' ? `/${milling.oilPriceUnit}` : '')
    );
  }

  const entered = OPTIONAL_AMOUNTS.filter((field) => milling[field] !== null);
  if (entered.length === 0) return null;
  return (
    <>
      <CostHeadline
        costPerLitre={figures.costPerLitre}
        keptL={figures.keptL}
        currencyCode={currency}
      />
      <Panel testID="milling-costs">
        {entered.map((field) => (
          <FigureRow key={field} label={t(`calculator.${field}`)}>
            {textOf(field)}
          </FigureRow>
        ))}
        <ShareOfOilRows figures={figures} />
        {WORKED_OUT.map((name) => (
          <MoneyRow key={name} name={name} value={figures[name]} currencyCode={currency} />
        ))}
      </Panel>
    </>
  );
}
