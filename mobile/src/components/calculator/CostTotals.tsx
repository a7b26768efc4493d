import type { Decimal } from '@olive/core/numbers';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { FigureRow } from '../ui/FigureRow';

interface CostTotalsProps {
  billedFee: Decimal | undefined;
  totalCost: Decimal | undefined;
  currencyCode: string;
}

export const CostTotals = memo(function CostTotals({
  billedFee,
  totalCost,
  currencyCode,
}: CostTotalsProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  return (
    <>
      {billedFee && (
        <FigureRow testID="billed-fee" label={t('figures.billedFee')}>
          {formats.money(billedFee, currencyCode)}
        </FigureRow>
      )}
      {totalCost && (
        <FigureRow testID="result-totalCost" label={t('figures.totalCost')}>
          {formats.money(totalCost, currencyCode)}
        </FigureRow>
      )}
    </>
  );
});
