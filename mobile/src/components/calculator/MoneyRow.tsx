import type { Decimal } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { FigureRow } from '../ui/FigureRow';

interface MoneyRowProps {
  name: 'billedFee' | 'totalCost' | 'millCostPerLitre' | 'takeHomeValue' | 'keptValue';
  value: Decimal | undefined;
  currencyCode: string;
}

/** A worked-out amount of money, if there is one. */
export function MoneyRow({ name, value, currencyCode }: MoneyRowProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const label = t(`figures.${name}`);
  if (!value) return null;
  return (
    <FigureRow testID={name === 'billedFee' ? 'billed-fee' : `result-${name}`} label={label}>
      {formats.money(value, currencyCode)}
    </FigureRow>
  );
}
