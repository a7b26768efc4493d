import type { Decimal } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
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
  return (
    <FigureRow label={t('figures.olivesKg')}>
      <Text testID="result-olivesKgPerOilKg">{`${formats.tenths(perKg)} ${t('calculator.pricePer.kg')}`}</Text>
      {' · '}
      <Text testID="result-olivesKgPerLitre">{`${formats.tenths(perLitre)} ${t('calculator.pricePer.L')}`}</Text>
    </FigureRow>
  );
}
