import { movementOf, refuse, type Movement, type PlaceId } from '@olive/core/cellar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { deletionText } from '../../i18n/cellarText';
import { loadCellar } from '../../services/cellarService';
import { deleteMovement, forecastDeletion, recordMovement } from '../../services/movementService';
import type { MovementFormParams } from '../routes';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import { useCellarQuestion } from './useCellarQuestion';
import { useOutlooks } from './useOutlooks';

export type MovementBasics = ReturnType<typeof useMovementForm>;

/** What the form of any movement has, new or edited. An end that is outside the cellar is absent. */
export function useMovementForm(
  { cellar: atOpening, movement }: MovementFormParams,
  { from, to }: { from?: PlaceId; to?: PlaceId },
) {
  const { t } = useTranslation();
  const services = useServices();
  const { formats } = useSettings();
  const { confirm } = usePrompts();
  const saveAsking = useCellarQuestion();
  const today = useToday();
  const [id] = useState(() => movement?.id ?? services.newId());
  const [date, setDate] = useState(movement?.date ?? today);
  // Only an edit can lead to another form, and come back to a cellar that has changed.
  const cellar = dataOf(useLiveQuery(movement ? loadCellar : null)) ?? atOpening;
  const known = { id, date, fromContainerId: from ?? null, toContainerId: to ?? null };
  const places = [from, to].filter((end) => end !== undefined);
  const { outlookOf, keptBy } = useOutlooks({ ...known, places }, cellar.places);

  /** On the form's day, without this movement. For a new one dated today, known without waiting. */
  const heldIn = (place: PlaceId) =>
    outlookOf(place)?.heldCl ??
    (!movement && date === today
      ? cellar.places.find((each) => each.id === place)?.balanceCl
      : undefined);

  async function confirmAndDelete() {
    const forecast = await forecastDeletion(services, id);
    refuse(forecast.obstacle);
    const isSure = await confirm({
      title: t('cellar.deleteMovementTitle'),
      paragraphs: deletionText(forecast, t, formats),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    return isSure && deleteMovement(services, id);
  }

  return {
    date,
    setDate,
    cellar,
    movement,
    outlookOf,
    keptBy,
    heldIn,
    record: (details: Pick<Movement, 'kind' | 'amountCl'> & Partial<Movement>) =>
      saveAsking((asking) =>
        recordMovement(services, movementOf({ ...known, ...details }), asking),
      ),
    confirmAndDelete,
  };
}
