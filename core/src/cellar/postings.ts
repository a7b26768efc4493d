import type { Centilitres } from './centilitres';
import type { PlaceId } from './container';
import type { Movement } from './movement';

export interface Posting {
  place: PlaceId;
  changeCl: Centilitres;
}

/** Every balance comes from these. The kind decides whether a null is Unassigned or outside. */
export function postingsOf(movement: Movement): Posting[] {
  const inflow = { place: movement.toContainerId, changeCl: movement.amountCl };
  const outflow = {
    place: movement.fromContainerId,
    changeCl: -(movement.amountCl + movement.lossCl),
  };
  switch (movement.kind) {
    case 'milling':
    case 'adjust':
      return [inflow];
    case 'give':
    case 'sale':
      return [outflow];
    case 'transfer':
      return [outflow, inflow];
  }
}

/** What replacing one movement by another does to each place. Either may be absent. */
export function netChanges(before: Movement | null, after: Movement | null): Posting[] {
  const net = new Map<PlaceId, Centilitres>();
  const add = (movement: Movement | null, sign: number) => {
    for (const { place, changeCl } of movement ? postingsOf(movement) : []) {
      net.set(place, (net.get(place) ?? 0) + sign * changeCl);
    }
  };
  add(before, -1);
  add(after, 1);
  return [...net]
    .map(([place, changeCl]) => ({ place, changeCl }))
    .filter(({ changeCl }) => changeCl !== 0);
}
