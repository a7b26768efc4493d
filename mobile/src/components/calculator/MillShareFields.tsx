import { asksWhatOilIs, OIL_MEANINGS, type EntryChoices } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';

import type { Calculation } from '../../hooks/calculator/useCalculation';
import { AmountRow } from '../forms/AmountRow';
import { SegmentedChoice } from '../forms/SegmentedChoice';
import { ShareOfOilRows } from './ShareOfOilRows';

interface MillShareFieldsProps {
  calculation: Calculation;
  nextId: string;
}

export function MillShareFields({ calculation, nextId }: MillShareFieldsProps) {
  const { t } = useTranslation();
  const { amountOf, change, draft, figures } = calculation;
  const setOilIs = (oilIs: EntryChoices['oilIs']) => change({ oilIs });
  return (
    <>
      <AmountRow amounts={[amountOf('millSharePercent')]} nextId={nextId} />
      {asksWhatOilIs(draft) && (
        <SegmentedChoice
          id="oilIs"
          label={t('calculator.oilIsLabel')}
          values={OIL_MEANINGS}
          labelOf={(value) => t(`calculator.oilIs.${value}`)}
          selected={draft.oilIs}
          onSelect={setOilIs}
        />
      )}
      <ShareOfOilRows figures={figures} />
    </>
  );
}
