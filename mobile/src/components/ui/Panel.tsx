import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, gap, palette, SOFT_SHADOW } from '../../theme';

interface PanelProps {
  children: ReactNode;
  /** For rows that run from edge to edge. */
  flush?: boolean;
  /** For a card that has to fit above the keypad. */
  snug?: boolean;
  testID?: string;
}

export function Panel({ children, flush = false, snug = false, testID }: PanelProps) {
  return (
    <View
      testID={testID}
      style={[styles.panel, flush ? styles.flush : styles.padded, snug && styles.snug]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: palette.card,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    boxShadow: SOFT_SHADOW,
  },
  padded: { padding: gap.snug, gap: gap.tight },
  snug: { padding: gap.tight, gap: gap.hair },
  flush: { overflow: 'hidden' },
});
