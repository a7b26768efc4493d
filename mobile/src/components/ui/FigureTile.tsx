import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, gap, palette, useTextWidth } from '../../theme';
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

// What fits half of a small phone at full size, counting a unit's letter as a third of a digit.
const WIDEST_AT_FULL_SIZE = 6.9;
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
            figure.length + (unit?.length ?? 0) / 3 > WIDEST_AT_FULL_SIZE * (wide ? 2 : 1)
              ? 'headlineLong'
              : 'headline'
          }
          tone="olive"
          maxFontSizeMultiplier={LARGEST_SCALE}
        >
          {figure}
          {unit && <AppText variant="small">{` ${unit}`}</AppText>}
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
  dash: { fontWeight: '300' },
});
