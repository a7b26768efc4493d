import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '../../theme';

interface StackProps {
  children: ReactNode;
  /** Takes the page's spare height and sits at the foot of it. */
  atFoot?: boolean;
  tight?: boolean;
}

export function Stack({ children, atFoot = false, tight = false }: StackProps) {
  return (
    <View style={[styles.stack, atFoot && styles.atFoot, tight && styles.tight]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: gap.snug },
  tight: { gap: gap.tight },
  atFoot: { flexGrow: 1, justifyContent: 'flex-end' },
});
