import { asksWhatOilIs, OIL_MEANINGS, type EntryChoices } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';

import type { Calculation } from '../../hooks/calculator/useCalculation';
import { AmountRow } from '../forms/AmountRow';
import { SegmentedChoice } from '../forms/SegmentedChoice';
import { OilRow } from './OilRow';

interface MillShareFieldsProps {
  calculation: Calculation;
  nextId: string;
}

export function MillShareFields({ calculation, nextId }: MillShareFieldsProps) {
  const { t } = useTranslation();
  const { amountOf, change, draft, figures } = calculation;
  const { oilIs } = draft;
  const isAsked = asksWhatOilIs(draft);
  const setOilIs = (meaning: EntryChoices['oilIs']) => change({ oilIs: meaning });
  return (
    <>
      <AmountRow amounts={[amountOf('millSharePercent')]} nextId={nextId} />
      {isAsked && (
        <SegmentedChoice
          id="oilIs"
          label={t('calculator.oilIsLabel')}
          values={OIL_MEANINGS}
          labelOf={(value) => t(`calculator.oilIs.${value}`)}
          selected={oilIs}
          onSelect={setOilIs}
        />
      )}
      <OilRow name="kept" label={t('figures.kept')} kg={figures.keptKg} litres={figures.keptL} />
    </>
  );
}
