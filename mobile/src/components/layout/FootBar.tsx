import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { extent, gap, palette } from '../../theme';

interface FootBarProps {
  /** Above the action; it scrolls if it is long. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A page's main action. */
export function FootBar({ notice, children }: FootBarProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="contentinfo" style={[styles.bar, { paddingBottom: bottom + gap.snug }]}>
      {notice && (
        <ScrollView tabIndex={0} style={styles.content}>
          {notice}
        </ScrollView>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxHeight: '55%',
    flexShrink: 1,
    gap: gap.tight,
    paddingTop: gap.snug,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  content: {
    width: '100%',
    maxWidth: extent.widestPage,
    alignSelf: 'center',
    paddingHorizontal: gap.page,
  },
});
