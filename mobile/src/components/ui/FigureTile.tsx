import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { corner, gap, palette, textSize, useTextWidth } from '../../theme';
import { AppText } from './AppText';

interface FigureTileProps {
  label: string;
  /** A dash stands in while there is none. */
  figure: string | undefined;
  unit?: string;
  /** Has its row to itself. */
  wide?: boolean;
  testID?: string;
}

// Characters that fit a small phone at headline size, a unit's letter counting as a third:
// in half a row at the usual text size, and in a whole row at twice that size.
const ROOM = { half: 6.9, wide: 8 };
/** Twice the headline size is already far larger than any other text, and still fits the page. */
const LARGEST_SCALE = 2;

export const FigureTile = memo(function FigureTile({
  label,
  figure,
  unit,
  wide = false,
  testID,
}: FigureTileProps) {
  const flexBasis = useTextWidth(132);
  return (
    <View accessible style={[styles.tile, { flexBasis }]}>
      <AppText variant="small" tone="soft">
        {label}
      </AppText>
      {figure === undefined ? (
        <AppText variant="headline" tone="soft" style={styles.dash}>
          –
        </AppText>
      ) : (
        <AppText
          testID={testID}
          variant={
            figure.length + (unit?.length ?? 0) / 3 > (wide ? ROOM.wide : ROOM.half)
              ? 'headlineLong'
              : 'headline'
          }
          tone="olive"
          maxFontSizeMultiplier={LARGEST_SCALE}
        >
          {figure}
          {unit && <Text style={styles.unit}>{` ${unit}`}</Text>}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    padding: gap.tight,
    borderRadius: corner.control,
    backgroundColor: palette.tile,
  },
  // No line height of its own: Android would give it to the whole line, and clip the figure.
  unit: { fontSize: textSize(14), fontWeight: '400', color: palette.ink },
  dash: { fontWeight: '300' },
});
