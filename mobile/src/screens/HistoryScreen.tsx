import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryRow } from '../components/cellar/HistoryRow';
import { SegmentedChoice } from '../components/forms/SegmentedChoice';
import { ListPage } from '../components/layout/ListPage';
import { WaitingPage } from '../components/layout/WaitingPage';
import { AppText } from '../components/ui/AppText';
import { useHistory } from '../hooks/cellar/useHistory';
import { useAppNavigation } from '../hooks/routes';

const SCOPES = ['all', 'handOuts'] as const;

/** The whole cellar's movements, those of deleted containers included. */
export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  const { query, showMore } = useHistory(scope);
  const topBar = { title: t('cellar.history'), onBack: navigation.goBack };
  if (query.status !== 'ready') return <WaitingPage {...topBar} query={query} />;

  const { cellar, history } = query.data;
  return (
    <ListPage
      {...topBar}
      testID="history"
      above={
        <>
          <SegmentedChoice
            unlabelled
            id="historyOf"
            label={t('cellar.history')}
            values={SCOPES}
            labelOf={(value) => t(`cellar.historyOf.${value}`)}
            selected={scope}
            onSelect={setScope}
          />
          {history.length === 0 && (
            <AppText tone="soft">
              {t(scope === 'all' ? 'cellar.noHistory' : 'cellar.noHandOuts')}
            </AppText>
          )}
        </>
      }
      rows={history}
      keyOf={({ id }) => id}
      renderRow={(entry) => <HistoryRow entry={entry} cellar={cellar} />}
      onEndReached={showMore}
    />
  );
}
