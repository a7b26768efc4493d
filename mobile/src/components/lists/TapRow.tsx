import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { extent, gap, palette } from '../../theme';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';

interface TapRowProps {
  title: string;
  onPress(): void;
  /** Shown opposite the title. */
  value?: string;
  detail?: string;
  /** Shown under the detail. */
  children?: ReactNode;
  glyph?: GlyphName | null;
  /** Takes the glyph's place. */
  end?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'switch';
  checked?: boolean;
  testID?: string;
}

export function TapRow(props: TapRowProps) {
  const { title, value, detail, children, glyph = 'chevron-forward', checked, disabled } = props;
  return (
    <Pressable
      role={props.role ?? 'button'}
      aria-checked={checked}
      disabled={disabled}
      testID={props.testID}
      onPress={() => void props.onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <View style={styles.body}>
        <View style={styles.titleAndValue}>
          <AppText variant="strong" tone={props.destructive ? 'error' : 'ink'} style={styles.text}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="strong" tone="olive" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {detail !== undefined && (
          <AppText variant="small" tone="soft">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {props.end ?? (glyph && <Glyph name={glyph} size={20} />)}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: extent.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.tight,
    paddingHorizontal: gap.page,
    paddingVertical: gap.snug,
    // The last row's rule falls outside its card, which hides it.
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  pressed: { backgroundColor: palette.oliveWash },
  disabled: { opacity: 0.5 },
  body: { flex: 1, gap: gap.hair },
  titleAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: gap.snug,
  },
  text: { flexShrink: 1 },
});
