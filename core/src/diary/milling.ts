import {
  litresOf,
  millKeepsOil,
  oilKgOf,
  takeHomeKgOf,
  type LoadEntry,
  type MillingEntry,
} from '../calculator';
import type { Day } from '../calendar';
import { movementOf, toCentilitres, type Movement } from '../cellar';
import type { Sharing } from './sharing';

/** What is known of a trip to the mill, beside its figures. */
export interface MillVisit {
  id: string;
  date: Day;
  millName: string;
  notes: string;
  currency: string;
  /** A file name, never a path: a phone moves the app's folder between versions. */
  photoName: string | null;
  containerId: string | null;
  /** ISO 8601 instants. */
  createdAt: string;
  updatedAt: string;
}

export interface Milling extends MillVisit, MillingEntry, Sharing {
  /** The day that its oil entered the cellar, where that is later than `date`. */
  oilDate: Day | null;
}

/** Olives left at the mill. They count nowhere until their oil makes them a milling. */
export interface WaitingLoad extends MillVisit, LoadEntry {
  /** How the form's switch was left. */
  share: boolean;
  /** The province that it is to be shared under. Null follows the setting. */
  shareProvince: string | null;
}

export const homeKgOf = (entry: MillingEntry) => takeHomeKgOf(entry, oilKgOf(entry));

/** Typed litres as typed, and litres that were worked out as the calculator shows them. */
export function litresTakenHome(entry: MillingEntry) {
  const isTyped = entry.oilUnit === 'L' && (entry.oilIs === 'takenHome' || !millKeepsOil(entry));
  return isTyped ? entry.oilAmount : litresOf(homeKgOf(entry));
}

/** When a milling's oil enters the cellar: on the day given, or as its load's wait ends, or at once. */
export const oilDayOf = (
  { date, oilDate }: Pick<Milling, 'date' | 'oilDate'>,
  hasWaited: boolean,
  today: Day,
): Day => oilDate ?? (hasWaited ? today : date);

/** The cellar receives the oil taken home. */
export const inflowOf = (milling: Milling, movementId: string): Movement =>
  movementOf({
    id: movementId,
    kind: 'milling',
    date: milling.oilDate ?? milling.date,
    toContainerId: milling.containerId,
    amountCl: toCentilitres(litresTakenHome(milling)),
    millingId: milling.id,
  });

/** An edit that leaves the oil alone keeps the stored amount, however that was rounded. */
export function editedInflow(inflow: Movement, before: Milling, after: Milling): Movement {
  const edited = inflowOf(after, inflow.id);
  const isSameOil = before.oilUnit === after.oilUnit && homeKgOf(before) === homeKgOf(after);
  return isSameOil ? { ...edited, amountCl: inflow.amountCl } : edited;
}
