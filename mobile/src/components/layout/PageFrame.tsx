import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenState } from '../../context/LiveScreen';
import {
  createPage,
  PageContext,
  ProblemsContext,
  ReportProblemContext,
  type Problem,
} from '../../context/PageContext';
import { extent, gap, palette } from '../../theme';
import { useShieldOnLeaving } from './ShieldedScreen';
import { TopBar, type TopBarProps } from './TopBar';
import { useKeyboardTop } from './useKeyboardTop';

export interface PageFrameProps extends TopBarProps {
  children: ReactNode;
  /** Stays at the foot of the page, above the keyboard. */
  footer?: ReactNode;
  /** Takes no taps, so that nothing is entered which a save under way would miss. */
  isLocked?: boolean;
  /** For a page that must work whatever the database is doing, and hides its own stale data. */
  neverWaits?: boolean;
  testID?: string;
}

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
  // Neither phone shrinks the window for the keyboard. A footer's room for the home bar goes under it.
  const keyboardTop = useKeyboardTop();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = keyboardTop && keyboardTop + (footer ? bottom : 0);
  useShieldOnLeaving(Boolean(keyboardTop && footer));
  return (
    <PageContext value={page}>
      <ReportProblemContext value={setProblems}>
        <View testID={testID} style={styles.frame}>
          <View testID="page" style={[styles.fill, { maxHeight }]}>
            <TopBar title={title} onBack={onBack} action={action} />
            <View
              role="main"
              aria-hidden={isVeiled}
              style={[styles.main, isVeiled && styles.veiled, isLocked && styles.locked]}
            >
              {children}
            </View>
            <ProblemsContext value={problems}>{footer}</ProblemsContext>
          </View>
        </View>
      </ReportProblemContext>
    </PageContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  // Room for a field, which a long notice in the footer gives way to.
  main: { flex: 1, minHeight: extent.touch + 2 * gap.tight },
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
