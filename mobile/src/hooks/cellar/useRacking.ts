import type { Day } from '@olive/core/calendar';
import { lastRackedOn, type StockedContainer } from '@olive/core/cellar';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useReadClock, useToday } from '../../context/TodayContext';
import { loadRackingInto, type Cellar } from '../../services/cellarService';
import { setMarkedRacked } from '../../services/containerService';
import { useAppNavigation } from '../routes';
import { useAction } from '../useAction';
import { useOpenMovement } from './useOpenMovement';

export function useRacking(container: StockedContainer, cellar: Cellar) {
  const services = useServices();
  const navigation = useAppNavigation();
  const openMovement = useOpenMovement();
  const readClock = useReadClock();
  const last = lastRackedOn(container, useToday());
  const { run, error } = useAction();
  const [markedHereOn, setMarkedHereOn] = useState<Day>();
  const { id, markedRackedOn } = container;

  async function markRacked() {
    const day = readClock();
    if (markedRackedOn === day) return;
    await setMarkedRacked(services, id, day);
    setMarkedHereOn(day);
  }

  /** The last racking is either a mark, kept with the container, or a transfer. */
  async function editLast(day: Day) {
    const transfer = day === markedRackedOn ? undefined : await loadRackingInto(services, id, day);
    if (transfer) openMovement(transfer, cellar);
    else navigation.navigate('ContainerForm', { cellar, container });
  }

  return {
    error,
    markRacked: () => run(markRacked),
    undoMark:
      markedHereOn === markedRackedOn
        ? () => run(() => setMarkedRacked(services, id, null))
        : undefined,
    editLast: last ? () => run(() => editLast(last)) : undefined,
  };
}
