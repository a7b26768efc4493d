import { isDamage } from '@olive/core/stored';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { failureText } from '../../i18n/failureText';
import { Notice } from './Notice';
import { RestoreButton } from './RestoreButton';

interface FailureNoticeProps {
  /** Nothing is shown while there is none. */
  error: unknown;
  during: 'load' | 'save';
  children?: ReactNode;
}

export function FailureNotice({ error, during, children }: FailureNoticeProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  if (!error) return null;
  return (
    <Notice kind="error" testID="failure" message={failureText(error, during, t, formats)}>
      {isDamage(error) ? <RestoreButton /> : children}
    </Notice>
  );
}
