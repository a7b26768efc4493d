import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { extent, gap, palette, useTextScale } from '../../theme';
import { AppText } from '../ui/AppText';
import { FigureRow } from '../ui/FigureRow';
import { Glyph } from '../ui/Glyph';

interface TableRowProps {
  /** The text columns, on a line of their own. */
  lead: string;
  /** The figure columns' headings, and this row's figures. A head row has none. */
  columns: string[];
  cells?: string[];
  look: 'head' | 'body' | 'total';
  /** Each figure beside its own label, where the columns do not fit. */
  isStacked: boolean;
  isNew?: boolean;
  onPress?(): void;
  testID?: string;
}

const VARIANTS = { head: 'label', body: 'body', total: 'strong' } as const;
const LEAST_COLUMN_WIDTH = 62;
const CHARACTER_WIDTH = 9;

export function useColumnsFit(columns: number, longestFigure: number) {
  const room =
    Math.min(useWindowDimensions().width, extent.widestPage) -
    2 * (gap.page + gap.snug + 1) -
    (columns - 1) * gap.hair;
  return (
    columns * Math.max(LEAST_COLUMN_WIDTH, longestFigure * CHARACTER_WIDTH) * useTextScale() <= room
  );
}

/** Six columns do not fit a phone at a size that older eyes can read, so a row takes two lines. */
export function TableRow({
  lead,
  columns,
  cells,
  look,
  isStacked,
  isNew,
  onPress,
  testID,
}: TableRowProps) {
  const spokenLabel =
    cells && [lead, ...cells.map((cell, column) => `${columns[column]}: ${cell}`)].join(', ');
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
      {isStacked ? (
        cells?.map((cell, column) => (
          <FigureRow key={column} label={columns[column] ?? ''}>
            {cell}
          </FigureRow>
        ))
      ) : (
        <View style={styles.cells}>
          {(cells ?? columns).map((cell, column) => (
            <AppText key={column} variant={VARIANTS[look]} style={styles.cell}>
              {cell}
            </AppText>
          ))}
        </View>
      )}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      aria-label={spokenLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.row, (pressed || isNew) && styles.marked]}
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
  marked: { backgroundColor: palette.oliveWash },
  leadLine: { flexDirection: 'row', alignItems: 'center' },
  lead: { flex: 1 },
  cells: { flexDirection: 'row', columnGap: gap.hair },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
