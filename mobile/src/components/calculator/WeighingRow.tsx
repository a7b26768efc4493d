import type { Measure, Weighing } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { extent, gap, palette } from '../../theme';
import { FigureRow } from '../ui/FigureRow';
import { Glyph } from '../ui/Glyph';

interface WeighingRowProps extends Weighing {
  number: number;
  unit: Measure;
  onRemove(number: number): void;
}

export function WeighingRow({ number, count, weight, unit, onRemove }: WeighingRowProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const label = t('addUp.weighing', { number });
  return (
    <View testID="weighing-row" style={styles.row}>
      <View style={styles.figure}>
        <FigureRow
          label={label}
        >{`${count === '1' ? '' : `${count} × `}${formats.amount(weight, unit)}`}</FigureRow>
      </View>
      <Pressable
        role="button"
        testID="weighing-remove"
        aria-label={`${t('common.delete')}: ${label}`}
        onPress={() => onRemove(number)}
        style={({ pressed }) => [styles.remove, pressed && styles.pressed]}
      >
        <Glyph name="close" color={palette.error} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: gap.snug },
  figure: { flex: 1 },
  remove: { width: extent.row, height: extent.row, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: palette.errorWash },
});
