import { useTranslation } from 'react-i18next';

import { AddMillingButton } from '../components/diary/AddMillingButton';
import { BackupNudge } from '../components/diary/BackupNudge';
import { SeasonRow } from '../components/diary/SeasonRow';
import { WaitingLoads } from '../components/diary/WaitingLoads';
import { BlankSlate } from '../components/layout/BlankSlate';
import { ListPage } from '../components/layout/ListPage';
import { ScrollPage } from '../components/layout/ScrollPage';
import { WaitingPage } from '../components/layout/WaitingPage';
import { useDiary } from '../hooks/diary/useDiary';

export function DiaryScreen() {
  const { t } = useTranslation();
  const query = useDiary();
  const title = t('tabs.Diary');
  if (query.status !== 'ready') return <WaitingPage title={title} query={query} />;

  const { seasons, waitingLoads } = query.data;
  const first = (
    <>
      <WaitingLoads loads={waitingLoads} />
      <BackupNudge />
    </>
  );
  if (seasons.length === 0) {
    return (
      <ScrollPage testID="diary" title={title}>
        {first}
        <BlankSlate glyph="book-outline" title={t('diary.empty')} message={t('diary.emptyHint')}>
          <AddMillingButton />
        </BlankSlate>
      </ScrollPage>
    );
  }
  return (
    <ListPage
      testID="diary"
      title={title}
      above={
        <>
          {first}
          <AddMillingButton />
        </>
      }
      rows={seasons}
      keyOf={({ seasonId }) => seasonId}
      renderRow={(season) => <SeasonRow season={season} />}
    />
  );
}
