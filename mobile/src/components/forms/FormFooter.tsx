import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProblemsContext, usePage } from '../../context/PageContext';
import type { Submission } from '../../hooks/useSubmission';
import { gap } from '../../theme';
import { FootBar } from '../layout/FootBar';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FailureNotice } from '../ui/FailureNotice';
import { Notice } from '../ui/Notice';

/** For the messages that a refusal brings up to be drawn. */
const LAYOUT_MS = 50;

interface FormFooterProps {
  submission: Submission;
  onSave(): void;
  saveLabel?: string;
  /** A way round the failure, shown with it. */
  remedy?: ReactNode;
  /** Another way to save, shown while there is no failure. */
  offer?: ReactNode;
  /** What saving will do beyond the phone. */
  caption?: string;
  /** Something that the save depends on is still being read. */
  isPending?: boolean;
}

/** Save, and beside it the reason why the last try did not go through. */
export function FormFooter({
  submission,
  onSave,
  saveLabel,
  remedy,
  offer,
  caption,
  isPending,
}: FormFooterProps) {
  const { t } = useTranslation();
  const page = usePage();
  const problems = use(ProblemsContext);
  const { error, wasTried, busy, lastTry } = submission;

  const revealProblem = useEffectEvent(() => page.reveal(problems[0]?.view.current ?? null));
  useEffect(() => {
    const timer = lastTry && !busy ? setTimeout(() => revealProblem(), LAYOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [lastTry, busy]);

  const fields = wasTried && problems.map(({ label }) => label).join(', ');
  const notice = fields ? (
    <Notice kind="error" testID="invalid" message={t('forms.invalid', { fields })} />
  ) : (
    error !== null && (
      <FailureNotice error={error} during="save">
        {remedy}
      </FailureNotice>
    )
  );

  return (
    <FootBar notice={notice || offer}>
      {caption && (
        <AppText testID="save-caption" variant="label" style={styles.caption}>
          {caption}
        </AppText>
      )}
      <ActionButton
        testID="save"
        look={offer ? 'outlined' : 'filled'}
        label={saveLabel ?? t('forms.save')}
        disabled={busy || isPending}
        onPress={onSave}
      />
    </FootBar>
  );
}

const styles = StyleSheet.create({ caption: { textAlign: 'center', marginBottom: gap.hair } });
