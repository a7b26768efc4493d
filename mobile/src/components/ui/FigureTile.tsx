import { StyleSheet, View } from 'react-native';

import { corner, gap, palette, useTextScale } from '../../theme';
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

export function FigureTile({ label, figure, unit, wide = false, testID }: FigureTileProps) {
  const flexBasis = 132 * useTextScale();
  const room = wide ? ROOM.wide : ROOM.half;
  const isLong = (figure ?? '').length + (unit ?? '').length / 3 > room;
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
        <View testID={testID} style={styles.figureAndUnit}>
          <AppText
            variant={isLong ? 'headlineLong' : 'headline'}
            tone="olive"
            maxFontSizeMultiplier={LARGEST_SCALE}
          >
            {figure}
          </AppText>
          {unit && <AppText variant="small">{`\u00a0${unit}`}</AppText>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    paddingHorizontal: gap.tight,
    paddingVertical: gap.hair,
    borderRadius: corner.control,
    backgroundColor: palette.tile,
  },
  // Side by side and not nested, because Android gives nested text's line height to the whole line.
  figureAndUnit: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  dash: { fontWeight: '300' },
});
