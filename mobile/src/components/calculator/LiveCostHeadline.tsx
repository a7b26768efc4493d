import { usePageCalculation } from '../../context/CalculationContext';
import { useSettings } from '../../context/SettingsContext';
import { CostHeadline } from './CostHeadline';

export function LiveCostHeadline() {
  const { formats } = useSettings();
  const { figures, currency, costsOpen, edit } = usePageCalculation();
  return (
    <CostHeadline
      costPerLitre={figures.costPerLitre && formats.money(figures.costPerLitre, currency.code)}
      onOpen={costsOpen ? undefined : edit.openCosts}
    />
  );
}
