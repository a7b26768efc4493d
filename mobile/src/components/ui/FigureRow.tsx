import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '../../theme';
import { AppText } from './AppText';

interface FigureRowProps {
  label: string;
  /** A dash stands in while there is none. */
  children?: ReactNode;
  /** The row that matters most in its card. */
  leading?: boolean;
  testID?: string;
}

export function FigureRow({ label, children, leading, testID }: FigureRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant={leading ? 'strong' : 'body'}
        tone={leading ? 'ink' : 'soft'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={leading ? 'lead' : 'strong'}
        tone={leading ? 'olive' : 'ink'}
        testID={children ? testID : undefined}
        style={styles.figure}
      >
        {children || '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: gap.tight,
    paddingHorizontal: gap.hair,
  },
  label: { flexShrink: 1 },
  figure: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
