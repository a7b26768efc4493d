import type { Measure } from '@olive/core/calculator';
import type { Decimal } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { withUnit } from '../../i18n/formats';
import { FigureRow } from '../ui/FigureRow';

interface RatiosRowProps {
  perKg: Decimal | undefined;
  perLitre: Decimal | undefined;
}

/** The kilograms of olives that a kilogram of oil took, and a litre. */
export function RatiosRow({ perKg, perLitre }: RatiosRowProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  if (!perKg || !perLitre) return null;
  const ratio = (kg: Decimal, per: Measure) =>
    withUnit(formats.tenths(kg), t(`calculator.pricePer.${per}`).replace(' ', '\u00a0'));
  return (
    <FigureRow label={t('figures.olivesKg')}>
      <Text testID="result-olivesKgPerOilKg">{ratio(perKg, 'kg')}</Text>
      {' · '}
      <Text testID="result-olivesKgPerLitre">{ratio(perLitre, 'L')}</Text>
    </FigureRow>
  );
}
