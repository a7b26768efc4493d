import type { Decimal } from '@olive/core/numbers';
import { Text } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { withUnit } from '../../i18n/formats';
import { FigureRow } from '../ui/FigureRow';

interface OilRowProps {
  label: string;
  /** Its figures' testIDs are `result-`, this, and `Kg` or `L`. */
  name: 'oil' | 'kept' | 'takeHome';
  kg: Decimal | undefined;
  litres: Decimal | undefined;
  leading?: boolean;
}

/** An amount of oil in both units, if there is one. */
export function OilRow({ label, name, kg, litres, leading }: OilRowProps) {
  const { formats } = useSettings();
  if (!kg || !litres) return null;
  return (
    <FigureRow label={label} leading={leading}>
      <Text testID={`result-${name}Kg`}>{withUnit(formats.tenths(kg), 'kg')}</Text>
      {' · '}
      <Text testID={`result-${name}L`}>{withUnit(formats.tenths(litres), 'L')}</Text>
    </FigureRow>
  );
}
