import { useTranslation } from 'react-i18next';

import { AddMillingButton } from '../components/diary/AddMillingButton';
import { NoMillings } from '../components/diary/NoMillings';
import { SeasonRow } from '../components/diary/SeasonRow';
import { ListPage } from '../components/layout/ListPage';
import { ScrollPage } from '../components/layout/ScrollPage';
import { WaitingPage } from '../components/layout/WaitingPage';
import { useSeasons } from '../hooks/diary/useDiary';

export function DiaryScreen() {
  const { t } = useTranslation();
  const query = useSeasons();
  const title = t('tabs.Diary');

  if (query.status !== 'ready') return <WaitingPage title={title} query={query} />;
  if (query.data.length === 0) {
    return (
      <ScrollPage testID="diary" title={title}>
        <NoMillings />
      </ScrollPage>
    );
  }
  return (
    <ListPage
      testID="diary"
      title={title}
      above={<AddMillingButton />}
      rows={query.data}
      keyOf={({ seasonId }) => seasonId}
      renderRow={(season) => <SeasonRow season={season} />}
    />
  );
}
