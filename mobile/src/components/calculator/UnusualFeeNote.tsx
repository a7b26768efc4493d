import { prefilled } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { Calculation } from '../../hooks/calculator/useCalculation';
import { useSettled } from '../../hooks/useSettled';
import { feeText, unusualFeeText } from '../../i18n/calculatorText';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

interface UnusualFeeNoteProps {
  calculation: Calculation;
}

export function UnusualFeeNote({
  calculation: { unusualFee, partialEntry, currency, change },
}: UnusualFeeNoteProps) {
  const { t } = useTranslation();
  const { language, formats } = useSettings();
  const { millFee } = partialEntry;
  const isSettled = useSettled(unusualFee !== null && `${millFee}|${unusualFee.perKg}`);
  if (!isSettled || !unusualFee || !millFee) return null;

  return (
    <Notice
      kind="warning"
      testID="result-unusualFee"
      message={unusualFeeText(unusualFee, currency.code, t, formats)}
    >
      {unusualFee.usualBases.map((feeBasis) => (
        <ActionButton
          key={feeBasis}
          testID={`fix-${feeBasis}`}
          look="outlined"
          label={formats.labelled(
            t(`calculator.feeBasis.${feeBasis}`),
            feeText(millFee, { feeBasis, currency: currency.code }, t, formats),
          )}
          onPress={() => change({ feeBasis, millFee: prefilled(millFee, language) })}
        />
      ))}
    </Notice>
  );
}
