import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Submission } from '../../hooks/useSubmission';
import { extent, gap, palette } from '../../theme';
import { FailureNotice } from '../ui/FailureNotice';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

interface FormFooterProps {
  submission: Submission;
  onSave(): void;
  /** A way round the failure, shown with it. */
  remedy?: ReactNode;
}

/** Save, and beside it the reason why the last try did not go through. */
export function FormFooter({ submission, onSave, remedy }: FormFooterProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { error, showInvalid, busy } = submission;
  return (
    <View role="contentinfo" style={[styles.bar, { paddingBottom: bottom + gap.snug }]}>
      {(showInvalid || Boolean(error)) && (
        <ScrollView tabIndex={0} style={styles.content}>
          {showInvalid && <Notice kind="error" testID="invalid" message={t('forms.invalid')} />}
          <FailureNotice error={error} during="save">
            {remedy}
          </FailureNotice>
        </ScrollView>
      )}
      <View style={styles.content}>
        <ActionButton testID="save" label={t('forms.save')} disabled={busy} onPress={onSave} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxHeight: '55%',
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
