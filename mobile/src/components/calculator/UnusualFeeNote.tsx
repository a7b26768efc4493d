import { isRate, type FeeFix } from '@olive/core/calculator';
import { prefilled } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { Calculation } from '../../hooks/calculator/useCalculation';
import { useSettled } from '../../hooks/useSettled';
import { unusualFeeText } from '../../i18n/calculatorText';
import { feeText } from '../../i18n/termsText';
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
  const isSettled = useSettled(
    unusualFee !== null && `${partialEntry.millFee}|${unusualFee.perKg}`,
  );
  if (!isSettled || !unusualFee) return null;

  function labelOf({ millFee, feeBasis, paid }: FeeFix) {
    const fee = feeText(millFee, feeBasis, currency.code, t, formats);
    if (!isRate(feeBasis)) return formats.labelled(t('calculator.feeBasis.total'), fee);
    return paid ? t('calculator.fix.fee', { fee, paid: formats.money(paid, currency.code) }) : fee;
  }

  const mend = ({ feeBasis, millFee }: FeeFix) =>
    change({
      feeBasis,
      millFee: prefilled(millFee, language),
      // One left hidden behind a total would make the fee other than the button said.
      minimumFee: prefilled(partialEntry.minimumFee ?? null, language),
    });

  return (
    <Notice
      kind="warning"
      testID="result-unusualFee"
      message={unusualFeeText(unusualFee, currency.code, t, formats)}
    >
      {unusualFee.fixes.map((fix) => (
        <ActionButton
          key={fix.kind}
          testID={`fix-${fix.kind}`}
          look="outlined"
          label={labelOf(fix)}
          onPress={() => mend(fix)}
        />
      ))}
    </Notice>
  );
}
