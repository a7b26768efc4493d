import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { gap } from '../../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

export interface ConfirmPrompt {
  title: string;
  paragraphs: string[];
  /** Without one, the dialog only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmationProps extends ConfirmPrompt {
  onAnswer(confirmed: boolean): void;
}

export function Confirmation(props: ConfirmationProps) {
  const { paragraphs, confirmLabel, cancelLabel, destructive, onAnswer } = props;
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {confirmLabel && (
        <ActionButton
          testID="confirm"
          label={confirmLabel}
          look={destructive ? 'danger' : 'filled'}
          onPress={() => onAnswer(true)}
        />
      )}
      <ActionButton
        testID="cancel"
        label={cancelLabel ?? t(confirmLabel ? 'common.cancel' : 'common.close')}
        look="outlined"
        onPress={() => onAnswer(false)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: gap.page, paddingTop: 0, gap: gap.snug },
});
