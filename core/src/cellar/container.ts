import type { Day } from '../calendar';
import { foldedName } from '../text';
import type { Centilitres } from './centilitres';

export const CONTAINER_TYPES = ['drum', 'demijohn', 'bottle', 'other'] as const;
export type ContainerType = (typeof CONTAINER_TYPES)[number];

/** Bottled oil is not racked. */
export const defaultRackInterval = (type: ContainerType) => (type === 'bottle' ? null : 30);

export interface Container {
  id: string;
  name: string;
  type: ContainerType;
  capacityCl: Centilitres;
  /** Null for oil that needs no racking. */
  rackIntervalDays: number | null;
  addedOn: Day;
  markedRackedOn: Day | null;
  /** The days that it was marked racked before that, oldest first, with spaces between. */
  earlierMarks: string;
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

export const roomIn = ({ capacityCl, balanceCl }: Place, heldCl = balanceCl): Centilitres =>
  capacityCl === null ? Infinity : Math.max(0, capacityCl - Math.max(0, heldCl));

// Digits keep their marks, so that "1.5 L" and "15 L" are two names.
const comparable = (name: string) =>
  foldedName(name.replace(/(\d)[.,/-](?=\d)/g, '$1·')) || name.trim();

export const isNameAmong = (name: string, names: string[]) =>
  names.some((other) => comparable(other) === comparable(name));

/** "Drum (2)" for a deleted container that returns to find its name in use. */
export function freeName(name: string, names: string[], limit: number, number = 1): string {
  const suffix = number === 1 ? '' : ` (${number})`;
  const candidate = number === 1 ? name : name.slice(0, limit - suffix.length) + suffix;
  return isNameAmong(candidate, names) ? freeName(name, names, limit, number + 1) : candidate;
}
