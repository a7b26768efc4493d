import type { Measure, Weighing } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { extent, gap, palette } from '../../theme';
import { controlStyles } from '../forms/controlStyles';
import { FigureRow } from '../ui/FigureRow';
import { Glyph } from '../ui/Glyph';

interface WeighingRowProps extends Weighing {
  number: number;
  unit: Measure;
  isMended: boolean;
  onMend(number: number): void;
  onRemove(number: number): void;
}

export function WeighingRow({
  number,
  count,
  weight,
  unit,
  isMended,
  onMend,
  onRemove,
}: WeighingRowProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const label = t('addUp.weighing', { number });
  return (
    <View testID="weighing-row" style={[styles.row, isMended && controlStyles.pressed]}>
      <Pressable
        role="button"
        testID="weighing-mend"
        onPress={() => onMend(number)}
        style={({ pressed }) => [styles.figure, pressed && controlStyles.pressed]}
      >
        <FigureRow
          label={label}
        >{`${count === '1' ? '' : `${count} × `}${formats.amount(weight, unit)}`}</FigureRow>
      </Pressable>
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
  row: { flexDirection: 'row', alignItems: 'center' },
  figure: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: gap.snug },
  remove: { width: extent.row, height: extent.row, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: palette.errorWash },
});
