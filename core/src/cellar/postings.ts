import type { Centilitres } from './centilitres';
import type { Place, PlaceId } from './container';
import { MOVEMENT_KINDS, type Movement } from './movement';

export interface Posting {
  place: PlaceId;
  changeCl: Centilitres;
}

/** Every balance comes from these. */
export function postingsOf(movement: Movement): Posting[] {
  const { kind, fromContainerId, toContainerId, amountCl, lossCl } = movement;
  const { leavesAPlace, entersAPlace } = MOVEMENT_KINDS[kind];
  const postings: Posting[] = [];
  if (leavesAPlace) postings.push({ place: fromContainerId, changeCl: -(amountCl + lossCl) });
  if (entersAPlace) postings.push({ place: toContainerId, changeCl: amountCl });
  return postings;
}

/** What replacing a movement by others does to each place. Either side may be absent. */
export function netChanges(before: Movement | null, ...after: (Movement | null)[]): Posting[] {
  const net = new Map<PlaceId, Centilitres>();
  const add = (movement: Movement | null, sign: number) => {
    for (const { place, changeCl } of movement ? postingsOf(movement) : []) {
      net.set(place, (net.get(place) ?? 0) + sign * changeCl);
    }
  };
  add(before, -1);
  for (const movement of after) add(movement, 1);
  return [...net]
    .map(([place, changeCl]) => ({ place, changeCl }))
    .filter(({ changeCl }) => changeCl !== 0);
}

/** The place as these changes would leave it. */
export const placeAfter = <Kind extends Place>(place: Kind, changes: Posting[]): Kind => ({
  ...place,
  balanceCl: place.balanceCl + (changes.find((change) => change.place === place.id)?.changeCl ?? 0),
});
