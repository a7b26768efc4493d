import { Pressable, StyleSheet, View } from 'react-native';

import { extent, gap, palette, useTextWidth } from '../../theme';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';

interface TableRowProps {
  /** The text columns, on a line of their own. */
  lead: string;
  /** The figure columns. */
  cells: string[];
  look: 'head' | 'body' | 'total';
  /** Pairs each figure with its column, for a screen reader. */
  spokenLabel?: string;
  onPress?(): void;
  testID?: string;
}

const VARIANTS = { head: 'label', body: 'body', total: 'strong' } as const;

/** Six columns do not fit a phone at a size that older eyes can read, so a row takes two lines. */
export function TableRow({ lead, cells, look, spokenLabel, onPress, testID }: TableRowProps) {
  const flexBasis = useTextWidth(64);
  const content = (
    <>
      <View style={styles.leadLine}>
        <AppText
          variant={look === 'head' ? 'label' : 'strong'}
          tone={onPress ? 'olive' : 'ink'}
          style={styles.lead}
        >
          {lead}
        </AppText>
        {onPress && <Glyph name="chevron-forward" size={20} />}
      </View>
      <View style={styles.cells}>
        {cells.map((cell, column) => (
          <AppText key={column} variant={VARIANTS[look]} style={[styles.cell, { flexBasis }]}>
            {cell}
          </AppText>
        ))}
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      aria-label={spokenLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View
      accessible
      role="group"
      testID={testID}
      aria-label={spokenLabel}
      style={[styles.row, styles.shaded]}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: extent.row, paddingHorizontal: gap.snug, paddingVertical: gap.tight },
  shaded: { backgroundColor: palette.tile },
  pressed: { backgroundColor: palette.oliveWash },
  leadLine: { flexDirection: 'row', alignItems: 'center' },
  lead: { flex: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.hair },
  cell: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
