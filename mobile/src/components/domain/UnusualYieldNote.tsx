import { likelyMixUps, type MixUp, type OilUnit } from '@olive/core/calculator';
import type { Decimal } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useSettled } from '../../hooks/useSettled';
import { withUnit } from '../../i18n/formats';
import { unusualYieldText } from '../../i18n/unusualYieldText';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

interface UnusualYieldNoteProps {
  olivesKg: Decimal;
  oilAmount: Decimal;
  oilUnit: OilUnit;
  onFix(mixUp: MixUp): void;
}

/** Appears only once typing pauses, so that it never flashes on the way from 8 to 80. */
export function UnusualYieldNote({ olivesKg, oilAmount, oilUnit, onFix }: UnusualYieldNoteProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  if (!useSettled(`${olivesKg} ${oilAmount} ${oilUnit}`)) return null;

  return (
    <Notice kind="warning" testID="result-unusualYield" message={unusualYieldText(t, formats)}>
      {likelyMixUps(olivesKg, oilAmount, oilUnit).map((mixUp) => (
        <ActionButton
          key={mixUp.kind}
          testID={`fix-${mixUp.kind}`}
          look="outlined"
          label={t(`calculator.fix.${mixUp.kind}`, {
            olives: formats.kilograms(mixUp.olivesKg),
            oil: withUnit(formats.exact(mixUp.oilAmount), oilUnit),
          })}
          onPress={() => onFix(mixUp)}
        />
      ))}
    </Notice>
  );
}
