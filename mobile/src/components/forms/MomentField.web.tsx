import { EARLIEST_DAY } from '@olive/core/calendar';
import type { CSSProperties } from 'react';
import { View } from 'react-native';

import { corner, extent, gap, palette } from '../../theme';
import { AppText } from '../ui/AppText';
import { controlStyles } from './controlStyles';
import type { MomentFieldProps } from './MomentField';

/** The browser's own control. It reports an empty value while its parts are being typed. */
export function MomentField({ id, label, mode, value, onChange, latest }: MomentFieldProps) {
  return (
    <View style={controlStyles.labelled}>
      <AppText variant="label">{label}</AppText>
      <input
        type={mode}
        data-testid={id}
        aria-label={label}
        value={value}
        min={mode === 'date' ? EARLIEST_DAY : undefined}
        max={latest}
        onChange={({ target }) => onChange(target.value)}
        style={INPUT}
      />
    </View>
  );
}

const INPUT: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: extent.touch,
  padding: `0 ${gap.snug}px`,
  border: `1px solid ${palette.controlBorder}`,
  borderRadius: corner.control,
  background: palette.card,
  color: palette.ink,
  font: '1rem Roboto, system-ui, sans-serif',
};
