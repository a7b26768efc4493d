import type { Centilitres } from './centilitres';
import type { Place } from './container';
import type { Movement, StoredMovement } from './movement';
import { postingsOf, type Posting } from './postings';
import { replay, type Ledger, type Replay } from './replay';

/** Adds, edits or removes a record. A milling that fills its container is two movements. */
export interface Change {
  before: StoredMovement[];
  after: StoredMovement[];
}

export const millingIn = (movements: Movement[]) =>
  movements.find(({ kind }) => kind === 'milling');

/** One place, with and without the change. */
export interface Comparison {
  place: Place;
  openingCl: Centilitres;
  was: Replay;
  will: Replay;
  removed: Posting[];
  added: Posting[];
}

export function compare(place: Place, ledger: Ledger, { before, after }: Change): Comparison {
  const here = (movements: StoredMovement[]) =>
    movements.flatMap(postingsOf).filter((posting) => posting.place === place.id);
  return {
    place,
    openingCl: ledger.openingCl,
    was: replay(ledger),
    will: replay(ledger, before, after),
    removed: here(before),
    added: here(after),
  };
}
