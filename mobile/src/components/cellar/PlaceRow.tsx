import { isContainer, isRackingDue, type Place } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { useAppNavigation } from '../../hooks/routes';
import { placeName } from '../../i18n/cellarText';
import { TapRow } from '../lists/TapRow';
import { AppText } from '../ui/AppText';
import { FillBar } from '../ui/FillBar';

interface PlaceRowProps {
  place: Place;
  /** The banner also names a container that has never been filled. */
  isInBanner: boolean;
}

export function PlaceRow({ place, isInBanner }: PlaceRowProps) {
  const today = useToday();
  const { t } = useTranslation();
  const { formats } = useSettings();
  const navigation = useAppNavigation();
  const container = isContainer(place) ? place : null;
  const detail = container
    ? `${t(`containerTypes.${container.type}`)} · ${t('cellar.capacityOf', { litres: formats.litres(container.capacityCl) })}`
    : t('cellar.unassignedHint');

  return (
    <TapRow
      testID={`place-${place.name ?? 'unassigned'}`}
      title={placeName(place, t)}
      value={formats.litres(place.balanceCl)}
      detail={detail}
      onPress={() => navigation.navigate('Place', { placeId: place.id })}
    >
      {container && <FillBar fraction={container.balanceCl / container.capacityCl} />}
      {container && (isInBanner || isRackingDue(container, today)) && (
        <AppText variant="label" tone="warning">
          {t('cellar.rackingDue')}
        </AppText>
      )}
      {place.balanceCl < 0 && (
        <AppText variant="label" tone="error">
          {t('cellar.belowZero')}
        </AppText>
      )}
    </TapRow>
  );
}
