import { useTranslation } from 'react-i18next';

import { useScreenState } from '../../context/LiveScreen';
import type { Query } from '../../hooks/useLiveQuery';
import { ActionButton } from '../ui/ActionButton';
import { FailureNotice } from '../ui/FailureNotice';
import { Spinner } from '../ui/Spinner';
import { ScrollPage } from './ScrollPage';
import type { TopBarProps } from './TopBar';

interface WaitingPageProps extends TopBarProps {
  query: Query<unknown>;
}

/** A page whose data is still loading, or failed to. */
export function WaitingPage({ query, ...topBar }: WaitingPageProps) {
  const { t } = useTranslation();
  // Under another screen it has not started to load, and no one sees it wait.
  if (!useScreenState().isInView) return null;
  return (
    <ScrollPage {...topBar}>
      {query.status === 'failed' ? (
        <FailureNotice error={query.error} during="load">
          <ActionButton
            look="outlined"
            testID="try-again"
            label={t('common.tryAgain')}
            onPress={query.retry}
          />
        </FailureNotice>
      ) : (
        <Spinner />
      )}
    </ScrollPage>
  );
}
