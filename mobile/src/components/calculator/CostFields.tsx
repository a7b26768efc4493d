import { FEE_BASES, isFieldShown, kindOfField, type DraftField } from '@olive/core/calculator';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageCalculation } from '../../context/CalculationContext';
import type { AmountSpec } from '../forms/AmountFeedback';
import { AmountGroup } from '../forms/AmountGroup';
import { SegmentedChoice } from '../forms/SegmentedChoice';
import { CostTotals } from './CostTotals';

const ROWS = [['millFee', 'minimumFee'], ['transport', 'other'], ['millSharePercent']] as const;

export const CostFields = () => usePageCalculation().costsOpen && <OpenCostFields />;

function OpenCostFields() {
  const { t } = useTranslation();
  const { draft, readings, figures, currency, edit } = usePageCalculation();
  const { feeBasis } = draft;

  const rows = useMemo(() => {
    const units: Partial<Record<DraftField, string>> = {
      millFee: t(`calculator.feeUnit.${feeBasis}`, { sign: currency.sign }),
      millSharePercent: '%',
    };
    return ROWS.map((row) =>
      row
        .filter((id) => isFieldShown(id, feeBasis))
        .map((id): AmountSpec<DraftField> => ({
          id,
          kind: kindOfField(id, feeBasis),
          label: t(`calculator.${id}`),
          unit: units[id] ?? currency.sign,
        })),
    );
  }, [t, feeBasis, currency]);

  const basisChoice = useMemo(
    () => (
      <SegmentedChoice
        id="feeBasis"
        label={t('calculator.millCharges')}
        values={FEE_BASES}
        labelOf={(value) => t(`calculator.feeBasis.${value}`)}
        selected={feeBasis}
        onSelect={edit.feeBasis}
      />
    ),
    [t, feeBasis, edit],
  );

  return (
    <>
      {basisChoice}
      <AmountGroup rows={rows} typed={draft} readings={readings} onChange={edit.amount} />
      <CostTotals
        billedFee={figures.billedFee}
        totalCost={figures.totalCost}
        currencyCode={currency.code}
      />
    </>
  );
}
