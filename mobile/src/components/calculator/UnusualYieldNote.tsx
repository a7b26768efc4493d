import { likelyMixUps } from '@olive/core/calculator';

import { usePageCalculation } from '../../context/CalculationContext';
import { useSettings } from '../../context/SettingsContext';
import { useSettled } from '../../hooks/useSettled';
import { withUnit } from '../../i18n/formats';
import { translatorFor } from '../../i18n/translator';
import { unusualYieldText } from '../../i18n/unusualYieldText';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

/** Appears only once typing pauses, so that it never flashes on the way from 8 to 80. */
export function UnusualYieldNote() {
  const { language, formats } = useSettings();
  const { draft, figures, partialEntry, edit } = usePageCalculation();
  const { olivesKg, oilAmount, oilUnit } = partialEntry;
  const isSettled = useSettled([draft.olives.text, draft.oil.text, oilUnit].join('|'));
  if (!isSettled || !figures.unusualYield || !olivesKg || !oilAmount) return null;

  const { t } = translatorFor(language);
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
          onPress={() => edit.fix(mixUp)}
        />
      ))}
    </Notice>
  );
}
