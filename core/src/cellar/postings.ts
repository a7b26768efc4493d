import type { Centilitres } from './centilitres';
import type { PlaceId } from './container';
import type { Movement } from './movement';

export interface Posting {
  place: PlaceId;
  changeCl: Centilitres;
}

// The kind decides what a null container means: Unassigned at an end that is in the cellar,
// and outside at one that is not.
export const leavesAPlace = ({ kind }: Movement) => kind !== 'milling' && kind !== 'adjust';
export const entersAPlace = ({ kind }: Movement) => kind !== 'give' && kind !== 'sale';

/** Every balance comes from these. */
export function postingsOf(movement: Movement): Posting[] {
  const { fromContainerId, toContainerId, amountCl, lossCl } = movement;
  const postings: Posting[] = [];
  if (leavesAPlace(movement))
    postings.push({ place: fromContainerId, changeCl: -(amountCl + lossCl) });
  if (entersAPlace(movement)) postings.push({ place: toContainerId, changeCl: amountCl });
  return postings;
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
