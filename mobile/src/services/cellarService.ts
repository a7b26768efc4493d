import { dayOf, type Day } from '@olive/core/calendar';
import type { Centilitres, Place, PlaceId, StockedContainer } from '@olive/core/cellar';

import type { Services } from './createServices';
import { selectPlaces } from './database/containerRows';
import { selectHistory } from './database/movementRows';

export type { HistoryEntry } from './database/movementRows';

export interface Cellar {
  unassigned: Place;
  /** Those in use. */
  containers: StockedContainer[];
  /** Unassigned and every container, archived ones included. */
  places: Place[];
  totalCl: Centilitres;
  today: Day;
}

export async function loadCellar({ store, now }: Services): Promise<Cellar> {
  const places = await store.read(selectPlaces);
  const [unassigned, ...containers] = places;
  return {
    unassigned,
    containers: containers.filter(({ archived }) => !archived),
    places,
    totalCl: places.reduce((total, { balanceCl }) => total + balanceCl, 0),
    today: dayOf(now()),
  };
}

export const loadHistory = ({ store }: Services, place: PlaceId, limit: number) =>
  selectHistory(store.db, place, limit);
