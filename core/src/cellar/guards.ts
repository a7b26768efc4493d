import type { Day } from '../calendar';
import type { Centilitres } from './centilitres';
import type { Place } from './container';
import type { HistoryEntry } from './movement';

export interface Obstacle {
  kind: 'overCapacity' | 'short' | 'capacityTooSmall' | 'notEmpty' | 'nameTaken';
  /** As it stands before the change, on `day`. */
  place: Place;
  /** Absent where it is a matter of the level now. */
  day?: Day;
  /** How many centilitres too many, or too few. */
  byCl: Centilitres;
  /** For a shortage: the sediment that the change takes from the place, on top of its litres. */
  sedimentCl?: Centilitres;
  /** For a shortage of oil that has moved on: the first movements that took it. */
  takenBy?: HistoryEntry[];
  /** For a milling too large for its container: the ways round that would be accepted. */
  remedies?: {
    fillCl: Centilitres | null;
    leaveUnassigned: boolean;
    enterToday: boolean;
    /** The grower has already said that it went in later, so a filling is today's too. */
    wentInLater: boolean;
  };
}

/** A change that the cellar does not allow. Nothing has been written. */
export class CellarRefusal extends Error {
  readonly obstacle: Obstacle;

  constructor(obstacle: Obstacle) {
    super(`The cellar refused a change: ${obstacle.kind}`);
    this.obstacle = obstacle;
  }
}

export function obstacleToResizing(place: Place, capacityCl: Centilitres): Obstacle | null {
  const shrinks = place.capacityCl !== null && capacityCl < place.capacityCl;
  return shrinks && capacityCl < place.balanceCl
    ? { kind: 'capacityTooSmall', place, byCl: place.balanceCl - capacityCl }
    : null;
}

export const obstacleToArchiving = (place: Place): Obstacle | null =>
  place.balanceCl === 0 ? null : { kind: 'notEmpty', place, byCl: place.balanceCl };

export function refuse(obstacle: Obstacle | null | undefined) {
  if (obstacle) throw new CellarRefusal(obstacle);
}
