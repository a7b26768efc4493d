import { isContainer } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { FailureNotice } from '../components/ui/FailureNotice';
import { MoveOilButtons } from '../components/cellar/MoveOilButtons';
import { PlaceSummary } from '../components/cellar/PlaceSummary';
import { ButtonGrid } from '../components/layout/ButtonGrid';
import { ListPage } from '../components/layout/ListPage';
import { SectionTitle } from '../components/layout/SectionTitle';
import { WaitingPage } from '../components/layout/WaitingPage';
import { TapRow } from '../components/lists/TapRow';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { usePlace } from '../hooks/cellar/usePlace';
import { placeName } from '../i18n/cellarText';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';

export function PlaceScreen({ route }: ScreenProps<'Place'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, error, textOf, showMore, markRacked, open } = usePlace(route.params.placeId);

  if (query.status !== 'ready' || !query.data.place) {
    return <WaitingPage title={t('tabs.Cellar')} onBack={navigation.goBack} query={query} />;
  }
  const { cellar, place, history } = query.data;
  const container = isContainer(place) ? place : undefined;
  const edit = () => navigation.navigate('ContainerForm', { container });
  return (
    <ListPage
      testID="place"
      title={placeName(place, t)}
      onBack={navigation.goBack}
      action={container && { label: t('common.edit'), testID: 'edit', onPress: edit }}
      above={
        <>
          <PlaceSummary place={place} />
          <FailureNotice error={error} during="save" />
          <MoveOilButtons cellar={cellar} from={place.id} />
          <ButtonGrid>
            {container && (
              <ActionButton
                look="outlined"
                testID="mark-racked"
                label={t('cellar.markRacked')}
                onPress={() => markRacked(container.id)}
              />
            )}
            <ActionButton
              look="outlined"
              testID="correct-level"
              label={t('cellar.correctLevel')}
              onPress={() => navigation.navigate('LevelForm', { place })}
            />
          </ButtonGrid>
          <SectionTitle title={t('cellar.history')} />
          {history.length === 0 && <AppText tone="soft">{t('cellar.noHistory')}</AppText>}
        </>
      }
      rows={history}
      keyOf={({ id }) => id}
      renderRow={(entry) => (
        <TapRow
          {...textOf(entry)}
          testID={`history-${entry.kind}`}
          glyph={entry.millingId ? 'chevron-forward' : 'trash-outline'}
          onPress={() => open(entry)}
        />
      )}
      onEndReached={showMore}
    />
  );
}
