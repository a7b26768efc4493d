import { hasNoWeights, isPaidInOilAlone, missingForCost, NO_TERMS } from '@olive/core/calculator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Calculation } from '../../hooks/calculator/useCalculation';
import { fieldLabel } from '../../i18n/calculatorText';
import { CostHeadline } from './CostHeadline';

interface CostAnswerProps {
  calculation: Calculation;
  children?: ReactNode;
}

/** The headline of costs that are still being typed. */
export function CostAnswer({ calculation, children }: CostAnswerProps) {
  const { t } = useTranslation();
  const { draft, figures, partialEntry, readings, currency, areCostsOpen } = calculation;
  const isUntouched = hasNoWeights(draft) && !areCostsOpen;
  const field = isUntouched ? undefined : missingForCost(partialEntry);
  const obstacle =
    field &&
    t(readings[field].state === 'empty' ? 'calculator.needs' : 'forms.invalid', {
      // Plain "Oil", since "Missing: All the oil" would alarm.
      fields: fieldLabel(field, { ...partialEntry, ...NO_TERMS }, t),
    });
  return (
    <CostHeadline
      costPerLitre={figures.costPerLitre}
      keptL={figures.keptL}
      currencyCode={currency.code}
      isInOil={isPaidInOilAlone(partialEntry)}
      obstacle={obstacle}
    >
      {children}
    </CostHeadline>
  );
}
