import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '../../theme';

interface ColumnsProps {
  children: ReactNode;
}

/** Side by side while they fit; one above the other at large text sizes. */
export function Columns({ children }: ColumnsProps) {
  return <View style={styles.columns}>{children}</View>;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.tight },
});
