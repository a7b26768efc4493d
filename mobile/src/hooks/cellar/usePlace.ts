import { isContainer, type PlaceId } from '@olive/core/cellar';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { historyText } from '../../i18n/cellarText';
import { failureText } from '../../i18n/failureText';
import { useAppNavigation } from '../routes';
import { loadCellar, loadHistory, type HistoryEntry } from '../../services/cellarService';
import { markRacked } from '../../services/containerService';
import type { Services } from '../../services/createServices';
import { deleteMovement } from '../../services/movementService';
import { useAction } from '../useAction';
import { dataOf, useLiveQuery } from '../useLiveQuery';

const HISTORY_PAGE = 50;

export function usePlace(placeId: PlaceId) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { formats } = useSettings();
  const { confirm } = usePrompts();
  const { run, error } = useAction();
  const [limit, setLimit] = useState(HISTORY_PAGE);

  const load = useCallback(
    async (from: Services) => {
      const [cellar, history] = await Promise.all([
        loadCellar(from),
        loadHistory(from, placeId, limit),
      ]);
      return { cellar, history, place: cellar.places.find(({ id }) => id === placeId) };
    },
    [placeId, limit],
  );
  const query = useLiveQuery(load);
  const data = dataOf(query);

  // Deleted in its form, or by a restore.
  const isGone =
    data !== undefined && (!data.place || (isContainer(data.place) && data.place.archived));
  useEffect(() => {
    if (isGone) navigation.pop();
  }, [isGone, navigation]);

  const textOf = (entry: HistoryEntry) => historyText(entry, data?.cellar.places ?? [], t, formats);

  async function confirmAndDelete(entry: HistoryEntry) {
    const { title, value, detail } = textOf(entry);
    const isSure = await confirm({
      title: t('cellar.deleteMovementTitle'),
      paragraphs: [`${title}: ${value}`, detail],
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isSure) return;
    // In a dialog, because the row may be far from anywhere that a notice could stand.
    await deleteMovement(services, entry.id).catch((refusal: unknown) =>
      confirm({
        title: t('cellar.notDeleted'),
        paragraphs: [failureText(refusal, 'save', t, formats)],
      }),
    );
  }

  return {
    query,
    error,
    textOf,
    showMore: () => setLimit(data?.history.length === limit ? limit + HISTORY_PAGE : limit),
    markRacked: (id: string) => run(() => markRacked(services, id)),
    open: (entry: HistoryEntry) =>
      entry.millingId
        ? navigation.navigate('Milling', { id: entry.millingId })
        : run(() => confirmAndDelete(entry)),
  };
}
