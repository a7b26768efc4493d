import Big from 'big.js';

import type { Day } from '../calendar';
import { quotient, type Decimal } from '../numbers';
import type { Centilitres } from './centilitres';

/**
 * Which ends of a movement are in the cellar. A null container is Unassigned at an end that is,
 * and the outside world at one that is not.
 */
export const MOVEMENT_KINDS = {
  milling: { leavesAPlace: false, entersAPlace: true },
  transfer: { leavesAPlace: true, entersAPlace: true },
  give: { leavesAPlace: true, entersAPlace: false },
  sale: { leavesAPlace: true, entersAPlace: false },
  adjust: { leavesAPlace: false, entersAPlace: true },
} satisfies Record<string, { leavesAPlace: boolean; entersAPlace: boolean }>;

export type MovementKind = keyof typeof MOVEMENT_KINDS;

export interface Movement {
  id: string;
  date: Day;
  kind: MovementKind;
  fromContainerId: string | null;
  toContainerId: string | null;
  /** For an `adjust`, the level measured; otherwise above zero. */
  amountCl: Centilitres;
  /** Sediment, which leaves a transfer's source on top of the amount. */
  lossCl: Centilitres;
  recipient: string | null;
  pricePerL: Decimal | null;
  currency: string | null;
  millingId: string | null;
  /** For the transfer that fills a container from a milling too large for it: that milling. */
  fillsFor: string | null;
  isRacking: boolean;
}

/** `seq` is the order of entry. */
export type StoredMovement = Movement & { seq: number };

export const movementOf = (
  given: Pick<Movement, 'id' | 'date' | 'kind' | 'amountCl'> & Partial<Movement>,
): Movement => ({
  fromContainerId: null,
  toContainerId: null,
  lossCl: 0,
  recipient: null,
  pricePerL: null,
  currency: null,
  millingId: null,
  fillsFor: null,
  isRacking: false,
  ...given,
});

/** A movement as a history shows it. */
export interface HistoryEntry extends Movement {
  /** What it did to the place whose history this is; null in the whole cellar's. */
  changeCl: Centilitres | null;
  /** The difference that a measured level makes. */
  differenceCl: Centilitres | null;
  millName: string | null;
}

export const saleTotal = ({
  pricePerL,
  amountCl,
}: Pick<Movement, 'pricePerL' | 'amountCl'>): Decimal | null =>
  pricePerL && quotient(Big(pricePerL).times(amountCl), 100, 2);
