import type { MillingFigures } from '@olive/core/calculator';

import { useSettings } from '../../context/SettingsContext';
import { useFigureLabels } from '../../hooks/useFigureLabels';
import { FigureRow } from '../ui/FigureRow';

interface CostTotalsProps {
  figures: MillingFigures;
  currencyCode: string;
}

export function CostTotals({ figures: { billedFee, totalCost }, currencyCode }: CostTotalsProps) {
  const { formats } = useSettings();
  const labels = useFigureLabels();
  return (
    <>
      {billedFee && (
        <FigureRow testID="billed-fee" label={labels.billedFee}>
          {formats.money(billedFee, currencyCode)}
        </FigureRow>
      )}
      {totalCost && (
        <FigureRow testID="result-totalCost" label={labels.totalCost}>
          {formats.money(totalCost, currencyCode)}
        </FigureRow>
      )}
    </>
  );
}
