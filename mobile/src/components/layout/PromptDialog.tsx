import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, extent, gap, palette } from '../../theme';
import { AppText } from '../ui/AppText';
import { TapShield } from './TapShield';

interface PromptDialogProps {
  /** Tells one question from the next in the same dialog. */
  turn: number;
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

export function PromptDialog({ turn, title, onDismiss, children }: PromptDialogProps) {
  const insets = useSafeAreaInsets();
  const clearOfBars = { marginTop: insets.top + gap.page, marginBottom: insets.bottom + gap.page };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          key={turn}
          testID="prompt"
          style={[styles.dialog, clearOfBars]}
          onAccessibilityEscape={onDismiss}
        >
          <AppText
            role="heading"
            aria-level={1}
            variant="title"
            maxFontSizeMultiplier={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {children}
          <TapShield />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gap.page,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: extent.widestPage,
    borderRadius: corner.card,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  title: { padding: gap.page, paddingBottom: gap.snug },
});
