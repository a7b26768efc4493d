import { isRealDay } from '@olive/core/calendar';
import type { Landmark, Place, PlaceId } from '@olive/core/cellar';

import { loadOutlooks, type Prospect } from '../../services/movementService';
import { dataOf, useLiveQuery } from '../useLiveQuery';

/** A record's places as it finds them on its day. Nothing is given of another day while that loads. */
export function useOutlooks(prospect: Prospect, places: Place[], isWanted = true) {
  const isAsked = isWanted && isRealDay(prospect.date);
  const loaded = dataOf(useLiveQuery(isAsked ? loadOutlooks : null, prospect));
  const isCurrent = isAsked && JSON.stringify(loaded?.prospect) === JSON.stringify(prospect);
  const outlooks = (isCurrent && loaded?.outlooks) || [];
  return {
    outlookOf: (id: PlaceId) => outlooks.find(({ place }) => place === id),
    /** The later measurements that keep the record from changing today's levels. */
    keptBy: outlooks.flatMap(({ place: id, measuredOn: day }): Landmark[] => {
      const place = places.find((each) => each.id === id);
      return place && day ? [{ kind: 'measured', place, day }] : [];
    }),
  };
}
