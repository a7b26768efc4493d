import { isContainer } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { HistoryRow } from '../components/cellar/HistoryRow';
import { MoveOilButtons } from '../components/cellar/MoveOilButtons';
import { PlaceSummary } from '../components/cellar/PlaceSummary';
import { RackingButtons } from '../components/cellar/RackingButtons';
import { ListPage } from '../components/layout/ListPage';
import { SectionTitle } from '../components/layout/SectionTitle';
import { WaitingPage } from '../components/layout/WaitingPage';
import { AppText } from '../components/ui/AppText';
import { useHistory } from '../hooks/cellar/useHistory';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';
import { useLeaveIfGone } from '../hooks/useLeaveIfGone';
import { dataOf } from '../hooks/useLiveQuery';
import { placeName } from '../i18n/cellarText';

export function PlaceScreen({ route }: ScreenProps<'Place'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { placeId } = route.params;
  const { query, showMore } = useHistory({ place: placeId });
  const data = dataOf(query);
  const place = data?.cellar.places.find(({ id }) => id === placeId);
  const container = place && isContainer(place) ? place : undefined;
  useLeaveIfGone(data !== undefined && (!place || container?.archived === true));
  if (!data || !place)
    return <WaitingPage title={t('tabs.Cellar')} onBack={navigation.goBack} query={query} />;

  const { cellar, history } = data;
  const edit = () => navigation.navigate('ContainerForm', { cellar, container });
  return (
    <ListPage
      testID="place"
      title={placeName(place, t)}
      onBack={navigation.goBack}
      action={container && { label: t('common.edit'), testID: 'edit', onPress: edit }}
      above={
        <>
          <PlaceSummary place={place} />
          <MoveOilButtons cellar={cellar} from={place.id} />
          {container && <RackingButtons container={container} cellar={cellar} />}
          <SectionTitle title={t('cellar.history')} />
          {history.length === 0 && <AppText tone="soft">{t('cellar.noHistory')}</AppText>}
        </>
      }
      rows={history}
      keyOf={({ id }) => id}
      renderRow={(entry) => <HistoryRow entry={entry} cellar={cellar} />}
      onEndReached={showMore}
    />
  );
}
