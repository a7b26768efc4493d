import { seasonOf } from '@olive/core/calendar';
import { useTranslation } from 'react-i18next';

import { AddMillingButton } from '../components/diary/AddMillingButton';
import { SeasonCosts } from '../components/diary/SeasonCosts';
import { SeasonTableRow, type SeasonTableEntry } from '../components/diary/SeasonTableRow';
import { YearOverYear } from '../components/diary/YearOverYear';
import { ListPage } from '../components/layout/ListPage';
import { WaitingPage } from '../components/layout/WaitingPage';
import { useToday } from '../context/TodayContext';
import { useSeason } from '../hooks/diary/useDiary';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';

const keyOf = (entry: SeasonTableEntry) =>
  entry === 'head' ? entry : 'id' in entry ? entry.id : 'total';

export function SeasonScreen({ route }: ScreenProps<'Season'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { seasonId, savedId } = route.params;
  const query = useSeason(seasonId);
  const isCurrent = seasonId === seasonOf(useToday());
  const topBar = { title: t('diary.season', { season: seasonId }), onBack: navigation.goBack };
  const totals =
    query.status === 'ready' && query.data.seasons.find((season) => season.seasonId === seasonId);
  if (query.status !== 'ready' || !totals) return <WaitingPage {...topBar} query={query} />;

  const { millings, seasons } = query.data;
  return (
    <ListPage<SeasonTableEntry>
      {...topBar}
      testID="season"
      rows={['head', ...millings, totals]}
      keyOf={keyOf}
      revealedKey={savedId}
      renderRow={(entry) => (
        <SeasonTableRow entry={entry} totals={totals} isNew={keyOf(entry) === savedId} />
      )}
      below={
        <>
          <SeasonCosts millings={millings} />
          <YearOverYear seasons={seasons} />
          <AddMillingButton date={isCurrent ? undefined : millings.at(-1)?.date} />
        </>
      }
    />
  );
}
