import { USUAL_YIELD_PERCENT } from '@olive/core/calculator';
import type { TFunction } from 'i18next';

import type { Formats } from './formats';

export const unusualYieldText = (t: TFunction, formats: Formats) =>
  t('calculator.unusualYield', {
    min: formats.exactPercent(USUAL_YIELD_PERCENT.min),
    max: formats.exactPercent(USUAL_YIELD_PERCENT.max),
  });
