import { useTranslation } from 'react-i18next';

import { MoveOilButtons } from '../components/cellar/MoveOilButtons';
import { PlaceRow } from '../components/cellar/PlaceRow';
import { RackingBanner } from '../components/cellar/RackingBanner';
import { BlankSlate } from '../components/layout/BlankSlate';
import { Columns } from '../components/layout/Columns';
import { ListPage } from '../components/layout/ListPage';
import { WaitingPage } from '../components/layout/WaitingPage';
import { ActionButton } from '../components/ui/ActionButton';
import { FigureTile } from '../components/ui/FigureTile';
import { Panel } from '../components/ui/Panel';
import { useSettings } from '../context/SettingsContext';
import { useCellar } from '../hooks/cellar/useCellar';
import { useAppNavigation } from '../hooks/routes';

export function CellarScreen() {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const navigation = useAppNavigation();
  const { query, dueForBanner } = useCellar();
  const title = t('tabs.Cellar');

  if (query.status !== 'ready') return <WaitingPage title={title} query={query} />;
  const cellar = query.data;
  const addContainer = (
    <ActionButton
      testID="add-container"
      label={t('cellar.addContainer')}
      onPress={() => navigation.navigate('ContainerForm', { cellar })}
    />
  );
  return (
    <ListPage
      testID="cellar"
      title={title}
      action={{
        label: t('cellar.history'),
        testID: 'cellar-history',
        onPress: () => navigation.navigate('History'),
      }}
      above={
        <>
          <RackingBanner due={dueForBanner} />
          <Panel>
            <Columns>
              <FigureTile
                wide
                testID="cellar-total"
                label={t('cellar.remaining')}
                figure={formats.litres(cellar.totalCl)}
              />
            </Columns>
            <MoveOilButtons cellar={cellar} />
          </Panel>
        </>
      }
      rows={[cellar.unassigned, ...cellar.containers]}
      keyOf={({ id }) => id ?? 'unassigned'}
      renderRow={(place) => (
        <PlaceRow place={place} isInBanner={dueForBanner.some(({ id }) => id === place.id)} />
      )}
      below={
        cellar.containers.length > 0 ? (
          addContainer
        ) : (
          <BlankSlate
            glyph="water-outline"
            title={t('cellar.empty')}
            message={t('cellar.emptyHint')}
          >
            {addContainer}
          </BlankSlate>
        )
      }
    />
  );
}
