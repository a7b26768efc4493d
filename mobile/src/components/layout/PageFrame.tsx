import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';

import { useScreenState } from '../../context/LiveScreen';
import {
  createPage,
  PageContext,
  ProblemsContext,
  ReportProblemContext,
  type Problem,
} from '../../context/PageContext';
import { extent, gap, palette } from '../../theme';
import { TopBar, type TopBarProps } from './TopBar';

export interface PageFrameProps extends TopBarProps {
  children: ReactNode;
  /** Stays at the foot of the page, where the keyboard covers it. */
  footer?: ReactNode;
  /** Takes no taps, so that nothing is entered which a save under way would miss. */
  isLocked?: boolean;
  /** For a page that must work whatever the database is doing, and hides its own stale data. */
  neverWaits?: boolean;
  testID?: string;
}

// Edge to edge, Android no longer shrinks the window for the keyboard. iOS insets the scroll view.
const KEYBOARD_BEHAVIOUR = Platform.OS === 'android' ? 'padding' : undefined;

export function PageFrame({
  children,
  footer,
  isLocked,
  neverWaits,
  testID,
  title,
  onBack,
  action,
}: PageFrameProps) {
  const [page] = useState(createPage);
  const [problems, setProblems] = useState<Problem[]>([]);
  const isVeiled = useScreenState().isStale && !neverWaits;
  return (
    <PageContext value={page}>
      <ReportProblemContext value={setProblems}>
        <View testID={testID} style={styles.frame}>
          <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOUR} style={styles.fill}>
            <TopBar title={title} onBack={onBack} action={action} />
            <View
              role="main"
              aria-hidden={isVeiled}
              style={[styles.fill, isVeiled && styles.veiled, isLocked && styles.locked]}
            >
              {children}
            </View>
          </KeyboardAvoidingView>
          <ProblemsContext value={problems}>{footer}</ProblemsContext>
        </View>
      </ReportProblemContext>
    </PageContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  // Still mounted, so that it comes back scrolled to where it was.
  veiled: { opacity: 0, pointerEvents: 'none' },
  locked: { pointerEvents: 'none' },
});

export const pageStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: extent.widestPage,
    alignSelf: 'center',
    padding: gap.page,
    gap: gap.snug,
  },
});

/** What a page's scroll view or list is given. On iOS the keypad would also scroll a hidden page. */
export const usePageScrolling = () =>
  ({
    automaticallyAdjustKeyboardInsets: useScreenState().isInView,
    keyboardShouldPersistTaps: 'handled',
  }) as const;
