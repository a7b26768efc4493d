import { OIL_UNITS } from '@olive/core/calculator';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageCalculation } from '../../context/CalculationContext';
import type { AmountSpec } from '../forms/AmountFeedback';
import { AmountGroup } from '../forms/AmountGroup';
import { SegmentedChoice } from '../forms/SegmentedChoice';

interface WeightFieldsProps {
  showMissing: boolean;
}

export function WeightFields({ showMissing }: WeightFieldsProps) {
  const { t } = useTranslation();
  const { draft, readings, edit } = usePageCalculation();
  const { unit } = draft;

  const rows = useMemo<AmountSpec<'olives' | 'oil'>[][]>(
    () => [
      [
        { id: 'olives', kind: 'olives', label: t('calculator.olives'), unit: 'kg', required: true },
        { id: 'oil', kind: 'oil', label: t('calculator.oil'), unit, required: true },
      ],
    ],
    [t, unit],
  );
  const unitToggle = useMemo(
    () => (
      <SegmentedChoice
        beside
        id="unit"
        label={t('calculator.oilUnit')}
        values={OIL_UNITS}
        labelOf={(value) => value}
        spokenLabelOf={(value) => t(`calculator.oilIn.${value}`)}
        selected={unit}
        onSelect={edit.unit}
      />
    ),
    [t, unit, edit],
  );

  return (
    <AmountGroup
      large
      rows={rows}
      typed={draft}
      readings={readings}
      onChange={edit.amount}
      showMissing={showMissing}
      beside={unitToggle}
    />
  );
}
