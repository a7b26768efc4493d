import type { Day } from '../calendar';
import type { Decimal } from '../numbers';
import type { Centilitres } from './centilitres';

type MovementKind = 'milling' | 'transfer' | 'give' | 'sale' | 'adjust';

export interface Movement {
  id: string;
  date: Day;
  kind: MovementKind;
  fromContainerId: string | null;
  toContainerId: string | null;
  /** Signed for an `adjust`; otherwise above zero. */
  amountCl: Centilitres;
  /** Sediment, which leaves a transfer's source on top of the amount. */
  lossCl: Centilitres;
  recipient: string | null;
  pricePerL: Decimal | null;
  currency: string | null;
  millingId: string | null;
  isRacking: boolean;
}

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
  isRacking: false,
  ...given,
});
