import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';

import { extent, gap, palette } from '../../theme';
import { TopBar, type TopBarProps } from './TopBar';

export interface PageFrameProps extends TopBarProps {
  children: ReactNode;
  /** Stays at the foot of the page, where the keyboard covers it. */
  footer?: ReactNode;
  testID?: string;
}

// Edge to edge, Android no longer shrinks the window for the keyboard. iOS insets the scroll view.
const KEYBOARD_BEHAVIOUR = Platform.OS === 'android' ? 'padding' : undefined;

export function PageFrame({ children, footer, testID, ...topBar }: PageFrameProps) {
  return (
    <View testID={testID} style={styles.frame}>
      <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOUR} style={styles.fill}>
        <TopBar {...topBar} />
        <View role="main" style={styles.fill}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
});

/** What a page's scroll view or list is given. */
export const PAGE_SCROLLING = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: StyleSheet.create({
    content: {
      flexGrow: 1,
      width: '100%',
      maxWidth: extent.widestPage,
      alignSelf: 'center',
      padding: gap.page,
      gap: gap.snug,
    },
  }).content,
} as const;
