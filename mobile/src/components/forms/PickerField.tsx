import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { gap } from '../../theme';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { controlStyles } from './controlStyles';

interface PickerFieldProps {
  id: string;
  label: string;
  value: string;
  detail?: string;
  glyph?: GlyphName;
  onPress(): void;
}

/** A field whose value is picked rather than typed. */
export function PickerField({
  id,
  label,
  value,
  detail,
  glyph = 'chevron-down',
  onPress,
}: PickerFieldProps) {
  return (
    <View style={controlStyles.labelled}>
      <AppText variant="label">{label}</AppText>
      <Pressable
        role="button"
        testID={id}
        aria-label={`${label}: ${value} ${detail ?? ''}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [
          controlStyles.box,
          controlStyles.inset,
          styles.box,
          pressed && controlStyles.pressed,
        ]}
      >
        <View style={styles.value}>
          <AppText>{value}</AppText>
          {detail !== undefined && (
            <AppText variant="small" tone="soft">
              {detail}
            </AppText>
          )}
        </View>
        <Glyph name={glyph} size={20} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: gap.tight },
  value: { flex: 1 },
});
