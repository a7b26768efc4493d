import type { Day } from '../calendar';
import type { Centilitres } from './centilitres';
import type { PlaceId } from './container';
import { MOVEMENT_KINDS, type StoredMovement } from './movement';

/** Where a record stands: by date, and within a day by entry. */
export interface Turn {
  date: Day;
  seq: number;
}

export const inOrder = (a: Turn, b: Turn) =>
  a.date === b.date ? a.seq - b.seq : a.date < b.date ? -1 : 1;

/** What a movement does to one place. */
export interface Posting extends Turn {
  place: PlaceId;
  /** Null unless the level was measured. */
  measuredCl: Centilitres | null;
  /** For a measured level, the difference that it makes. A replay works out this and `startsFill`. */
  changeCl: Centilitres;
  /** It brings oil to a place that had none. */
  startsFill: boolean;
}

export function postingsOf(movement: StoredMovement): Posting[] {
  const { kind, date, seq, fromContainerId, toContainerId, amountCl, lossCl } = movement;
  const { leavesAPlace, entersAPlace } = MOVEMENT_KINDS[kind];
  const posting = (
    place: PlaceId,
    changeCl: Centilitres,
    measuredCl: Centilitres | null = null,
  ) => [{ place, date, seq, measuredCl, changeCl, startsFill: false }];
  if (kind === 'adjust') return posting(toContainerId, 0, amountCl);
  return [
    ...(leavesAPlace ? posting(fromContainerId, -(amountCl + lossCl)) : []),
    ...(entersAPlace ? posting(toContainerId, amountCl) : []),
  ];
}

export const isMeasured = ({ measuredCl }: Posting) => measuredCl !== null;
