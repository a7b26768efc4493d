import { useTranslation } from 'react-i18next';

import { AddMillingButton } from '../components/diary/AddMillingButton';
import { NoMillings } from '../components/diary/NoMillings';
import { SeasonTableRow, type SeasonTableEntry } from '../components/diary/SeasonTableRow';
import { YearOverYear } from '../components/diary/YearOverYear';
import { ListPage } from '../components/layout/ListPage';
import { ScrollPage } from '../components/layout/ScrollPage';
import { WaitingPage } from '../components/layout/WaitingPage';
import { useSeason } from '../hooks/diary/useDiary';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';

const keyOf = (entry: SeasonTableEntry) =>
  entry === 'head' ? entry : 'id' in entry ? entry.id : 'total';

export function SeasonScreen({ route }: ScreenProps<'Season'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { seasonId } = route.params;
  const query = useSeason(seasonId);
  const topBar = { title: t('diary.season', { season: seasonId }), onBack: navigation.goBack };

  if (query.status !== 'ready') return <WaitingPage {...topBar} query={query} />;
  const { millings, seasons } = query.data;
  const totals = seasons.find((season) => season.seasonId === seasonId);
  if (!totals) {
    return (
      <ScrollPage {...topBar}>
        <NoMillings />
      </ScrollPage>
    );
  }
  return (
    <ListPage<SeasonTableEntry>
      {...topBar}
      testID="season"
      rows={['head', ...millings, totals]}
      keyOf={keyOf}
      renderRow={(entry) => <SeasonTableRow entry={entry} />}
      below={
        <>
          <YearOverYear seasons={seasons} />
          <AddMillingButton />
        </>
      }
    />
  );
}
