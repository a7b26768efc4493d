import { netChanges, placeAfter, refuse } from '@olive/core/cellar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { newLevelsText } from '../../i18n/cellarText';
import { loadCellar } from '../../services/cellarService';
import { deleteMovement, forecastDeletion } from '../../services/movementService';
import type { MovementFormParams } from '../routes';
import { dataOf, useLiveQuery } from '../useLiveQuery';

export type MovementBasics = ReturnType<typeof useMovementForm>;

/** What the form of any movement has, new or edited. */
export function useMovementForm({ cellar: atOpening, movement }: MovementFormParams) {
  const { t } = useTranslation();
  const services = useServices();
  const { formats } = useSettings();
  const { confirm } = usePrompts();
  const today = useToday();
  const [id] = useState(() => movement?.id ?? services.newId());
  const [date, setDate] = useState(movement?.date ?? today);
  // Only an edit can lead to another form, and come back to a cellar that has changed.
  const cellar = dataOf(useLiveQuery(movement ? loadCellar : null)) ?? atOpening;
  const undoing = netChanges(movement ?? null);

  async function confirmAndDelete() {
    const { levels, obstacle } = await forecastDeletion(services, 'id', id);
    refuse(obstacle);
    const isSure = await confirm({
      title: t('cellar.deleteMovementTitle'),
      paragraphs: newLevelsText(levels, t, formats),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    return isSure && deleteMovement(services, id);
  }

  return {
    id,
    date,
    setDate,
    cellar,
    movement,
    /** As they would be without this movement. */
    places: cellar.places.map((place) => placeAfter(place, undoing)),
    confirmAndDelete,
  };
}
