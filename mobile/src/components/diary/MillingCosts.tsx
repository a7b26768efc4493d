import type { MillingFigures } from '@olive/core/calculator';
import type { Milling } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { FigureRow } from '../ui/FigureRow';
import { Panel } from '../ui/Panel';
import { CostHeadline } from '../calculator/CostHeadline';
import { CostTotals } from '../calculator/CostTotals';

interface MillingCostsProps {
  milling: Milling;
  figures: MillingFigures;
}

/** The costs that were entered, in the currency that they were entered in. */
export function MillingCosts({ milling, figures }: MillingCostsProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { currency, feeBasis, millFee, millSharePercent } = milling;
  const money = (amount: string | null | undefined) =>
    amount ? formats.money(amount, currency) : undefined;

  const entered = [
    ['millFee', millFee && t(`calculator.feeUnit.${feeBasis}`, { sign: money(millFee) })],
    ['minimumFee', money(milling.minimumFee)],
    ['transport', money(milling.transport)],
    ['other', money(milling.otherCosts)],
    ['millSharePercent', millSharePercent && formats.exactPercent(millSharePercent)],
  ] as const;
  const rows = entered.filter(([, text]) => text);
  if (rows.length === 0) return null;

  return (
    <>
      <CostHeadline costPerLitre={money(figures.costPerLitre)} />
      <Panel testID="milling-costs">
        {rows.map(([field, text]) => (
          <FigureRow key={field} label={t(`calculator.${field}`)}>
            {text}
          </FigureRow>
        ))}
        <CostTotals
          billedFee={figures.billedFee}
          totalCost={figures.totalCost}
          currencyCode={currency}
        />
      </Panel>
    </>
  );
}
