import { seasonOf } from '@olive/core/calendar';
import { useTranslation } from 'react-i18next';

import { AddMillingButton } from '../components/diary/AddMillingButton';
import { SeasonCosts } from '../components/diary/SeasonCosts';
import { SeasonTable } from '../components/diary/SeasonTable';
import { YearOverYear } from '../components/diary/YearOverYear';
import { PageFrame } from '../components/layout/PageFrame';
import { WaitingPage } from '../components/layout/WaitingPage';
import { useToday } from '../context/TodayContext';
import { useSeason } from '../hooks/diary/useDiary';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';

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
    <PageFrame {...topBar} testID="season">
      <SeasonTable
        millings={millings}
        totals={totals}
        savedId={savedId}
        below={
          <>
            <SeasonCosts millings={millings} />
            <YearOverYear seasons={seasons} />
            <AddMillingButton date={isCurrent ? undefined : millings.at(-1)?.date} />
          </>
        }
      />
    </PageFrame>
  );
}
