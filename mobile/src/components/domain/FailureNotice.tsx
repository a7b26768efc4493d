import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageError } from '../../services/storageError';
import { Notice } from '../ui/Notice';

interface FailureNoticeProps {
  error: unknown;
  during: 'load' | 'save';
  children?: ReactNode;
}

/** Says why storage is unavailable or, failing that, that the load or save did not happen. */
export function FailureNotice({ error, during, children }: FailureNoticeProps) {
  const { t } = useTranslation();
  const message = t(`storage.${error instanceof StorageError ? error.trouble : during}`);
  return (
    <Notice kind="error" testID="failure" message={message}>
      {children}
    </Notice>
  );
}
