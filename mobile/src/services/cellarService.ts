import type { Day } from '@olive/core/calendar';
import type { Centilitres, Place, StockedContainer } from '@olive/core/cellar';

import { selectPlaces } from './database/containerRows';
import {
  selectHistory,
  selectRackingInto,
  selectRecipients,
  type HistoryScope,
} from './database/movementRows';
import type { Services } from './services';

export type { HistoryScope } from './database/movementRows';

export interface Cellar {
  unassigned: Place;
  /** Those in use. */
  containers: StockedContainer[];
  /** Unassigned and every container, archived ones included. */
  places: Place[];
  totalCl: Centilitres;
}

export async function loadCellar({ store }: Services): Promise<Cellar> {
  const places = await store.read(selectPlaces);
  const [unassigned, ...containers] = places;
  return {
    unassigned,
    containers: containers.filter(({ archived }) => !archived),
    places,
    totalCl: places.reduce((total, { balanceCl }) => total + balanceCl, 0),
  };
}

export const loadHistory = async (services: Services, scope: HistoryScope, limit: number) => ({
  cellar: await loadCellar(services),
  history: await selectHistory(services.store.db, scope, limit),
});

export const loadRecipients = ({ store }: Services) => selectRecipients(store.db);

export const loadRackingInto = ({ store }: Services, containerId: string, date: Day) =>
  selectRackingInto(store.db, containerId, date);
