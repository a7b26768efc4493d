import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '../../theme';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';

interface BlankSlateProps {
  glyph: GlyphName;
  title: string;
  message: string;
  /** The one thing to do next. */
  children?: ReactNode;
}

export function BlankSlate({ glyph, title, message, children }: BlankSlateProps) {
  return (
    <View testID="blank-slate" style={styles.slate}>
      <Glyph name={glyph} size={48} />
      <AppText role="heading" aria-level={2} variant="title" style={styles.centred}>
        {title}
      </AppText>
      <AppText tone="soft" style={styles.centred}>
        {message}
      </AppText>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.tight,
    paddingVertical: gap.page,
  },
  centred: { textAlign: 'center', alignSelf: 'stretch' },
  action: { alignSelf: 'stretch', marginTop: gap.tight },
});
