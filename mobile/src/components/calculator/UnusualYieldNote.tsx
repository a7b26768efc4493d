import { likelyMixUps, type MixUp } from '@olive/core/calculator';
import { prefilled } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { Calculation } from '../../hooks/calculator/useCalculation';
import { useSettled } from '../../hooks/useSettled';
import { usualYieldText, warnedYield } from '../../i18n/calculatorText';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

interface UnusualYieldNoteProps {
  calculation: Calculation;
}

/** Appears only once typing pauses, so that it never flashes on the way from 8 to 80. */
export function UnusualYieldNote({ calculation }: UnusualYieldNoteProps) {
  const { t } = useTranslation();
  const { language, formats } = useSettings();
  const { draft, figures, readings, partialEntry, change } = calculation;
  const isSuspect =
    figures.unusualYield ||
    [readings.olivesKg.state, readings.oilAmount.state].includes('outOfRange');
  const isSettled = useSettled(
    isSuspect &&
      [draft.olivesKg.text, draft.oilAmount.text, draft.oilUnit, figures.yieldPercent].join('|'),
  );
  if (!isSettled) return null;

  const mixUps = likelyMixUps(draft, partialEntry, language);
  const percent = warnedYield(partialEntry, formats);
  if (!percent && mixUps.length === 0) return null;
  const mend = ({ olivesKg, oilAmount }: MixUp) =>
    change({ olivesKg: prefilled(olivesKg, language), oilAmount: prefilled(oilAmount, language) });

  return (
    <Notice
      kind="warning"
      testID="result-unusualYield"
      message={[percent && t('calculator.thisYield', { percent }), usualYieldText(t, formats)]
        .filter(Boolean)
        .join(' ')}
    >
      {mixUps.map((mixUp) => (
        <ActionButton
          key={mixUp.kind}
          testID={`fix-${mixUp.kind}`}
          look="outlined"
          label={t(`calculator.fix.${mixUp.kind}`, {
            olives: formats.kilograms(mixUp.olivesKg),
            oil: formats.amount(mixUp.oilAmount, draft.oilUnit),
          })}
          onPress={() => mend(mixUp)}
        />
      ))}
    </Notice>
  );
}
