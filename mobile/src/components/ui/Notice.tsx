import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { announce } from '../../services/platform/screenReader';
import { corner, gap, palette } from '../../theme';
import { AppText } from './AppText';

interface NoticeProps {
  message: string;
  kind?: 'info' | 'warning' | 'error';
  /** Buttons that resolve it. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({ message, kind = 'info', children, testID }: NoticeProps) {
  useEffect(() => {
    if (kind === 'error') announce(message);
  }, [kind, message]);

  return (
    <View testID={testID} style={[styles.notice, styles[kind]]}>
      <AppText tone={kind === 'info' ? 'ink' : kind}>{message}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: gap.snug, gap: gap.tight, borderRadius: corner.control },
  info: { backgroundColor: palette.oliveWash },
  warning: { backgroundColor: palette.warningWash },
  error: { backgroundColor: palette.errorWash },
});
