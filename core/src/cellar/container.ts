import type { Day } from '../calendar';
import type { Centilitres } from './centilitres';

export const CONTAINER_TYPES = ['drum', 'demijohn', 'bottle', 'other'] as const;
export type ContainerType = (typeof CONTAINER_TYPES)[number];

export const DEFAULT_RACK_INTERVAL_DAYS = 30;

export interface Container {
  id: string;
  name: string;
  type: ContainerType;
  capacityCl: Centilitres;
  /** Null for oil that needs no racking. */
  rackIntervalDays: number | null;
  addedOn: Day;
  markedRackedOn: Day | null;
  archived: boolean;
}

/** A container with what the ledger says of it. */
export interface StockedContainer extends Container {
  balanceCl: Centilitres;
  /** The day that the oil now in it began to arrive; null while it holds none. */
  filledSince: Day | null;
  /** The latest transfer into it that counted as racking. */
  rackedIntoOn: Day | null;
  everFilled: boolean;
}

/** A container's id, or null for Unassigned. */
export type PlaceId = string | null;

/** Somewhere that oil is kept. Unassigned has no name of its own and no capacity. */
export interface Place {
  id: PlaceId;
  name: string | null;
  capacityCl: Centilitres | null;
  balanceCl: Centilitres;
}

export const isContainer = (place: Place): place is StockedContainer => place.id !== null;
