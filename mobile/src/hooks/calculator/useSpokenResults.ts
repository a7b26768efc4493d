import type { MillingFigures } from '@olive/core/calculator';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { usualYieldText } from '../../i18n/calculatorText';
import { translatorFor } from '../../i18n/translator';
import { announce } from '../../services/platform/screenReader';
import { TYPING_PAUSE_MS } from '../useSettled';

/** Tells a screen reader the main results once typing pauses. */
export function useSpokenResults(figures: MillingFigures, currencyCode: string) {
  const { language, formats } = useSettings();
  const { yieldPercent, litresPer100Kg, costPerLitre, unusualYield } = figures;
  const results = [yieldPercent, litresPer100Kg, costPerLitre, unusualYield].join();
  const lastSpoken = useRef(results);

  const speak = useEffectEvent(() => {
    lastSpoken.current = results;
    const { t } = translatorFor(language);
    const sentences = [
      yieldPercent && `${t('figures.yieldPercent')}: ${formats.percent(yieldPercent)}.`,
      litresPer100Kg && `${t('figures.litresPer100Kg')}: ${formats.tenths(litresPer100Kg)}.`,
      costPerLitre && `${t('figures.costPerLitre')}: ${formats.money(costPerLitre, currencyCode)}.`,
      unusualYield && usualYieldText(t, formats),
    ].filter(Boolean);
    if (sentences.length > 0) announce(sentences.join(' '));
  });

  useEffect(() => {
    if (results === lastSpoken.current) return;
    const timer = setTimeout(() => speak(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [results]);
}
