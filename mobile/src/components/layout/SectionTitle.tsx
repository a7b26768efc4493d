import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { extent, gap, palette } from '../../theme';
import { AppText } from '../ui/AppText';

interface SectionTitleProps {
  title: string;
  /** A figure or an action, at the far end. */
  children?: ReactNode;
}

export function SectionTitle({ title, children }: SectionTitleProps) {
  return (
    <View style={styles.rule}>
      <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: {
    minHeight: extent.touch + 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: gap.snug,
    borderBottomWidth: 2,
    borderBottomColor: palette.oliveRule,
    backgroundColor: palette.page,
  },
  title: { flexShrink: 1 },
});
