import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WaitingPage } from '../components/layout/WaitingPage';
import { useLaunch } from '../context/LaunchGate';
import { useAppNavigation } from '../hooks/routes';

interface AfterStorageProps {
  children: ReactNode;
}

/** A milling form opened sooner would miss the settings, and be stored over one that was left open. */
export function AfterStorage({ children }: AfterStorageProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stored, error, retry } = useLaunch();
  if (stored) return children;
  return (
    <WaitingPage
      title={t('diary.newMilling')}
      onBack={navigation.goBack}
      query={retry ? { status: 'failed', error, retry } : { status: 'loading' }}
    />
  );
}
