import { missingForCost } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';

import type { Calculation } from '../../hooks/calculator/useCalculation';
import { fieldLabel } from '../../i18n/calculatorText';
import { CostHeadline } from './CostHeadline';

interface CostAnswerProps {
  calculation: Calculation;
}

/** The headline of costs that are still being typed. */
export function CostAnswer({ calculation }: CostAnswerProps) {
  const { t } = useTranslation();
  const { figures, partialEntry, readings, currency, costsOpen, setCostsOpen } = calculation;
  const field = missingForCost(partialEntry);
  const obstacle =
    field &&
    t(readings[field].state === 'empty' ? 'calculator.needs' : 'forms.invalid', {
      fields: fieldLabel(field, partialEntry, t),
    });
  const open = () => setCostsOpen(true);
  return (
    <CostHeadline
      costPerLitre={figures.costPerLitre}
      keptL={figures.keptL}
      currencyCode={currency.code}
      obstacle={obstacle}
      onOpen={costsOpen ? undefined : open}
    />
  );
}
