import type { Centilitres } from './centilitres';
import { movementOf, type Movement } from './movement';

/**
 * A milling's movements when its container takes only `fillCl`: all the oil enters Unassigned, and
 * a transfer that belongs to the milling takes that much on.
 */
export function withFilling(inflow: Movement, fillCl: Centilitres, transferId: string): Movement[] {
  const { date, toContainerId, amountCl, millingId } = inflow;
  if (toContainerId === null || fillCl <= 0 || fillCl >= amountCl) return [inflow];
  const transfer = { id: transferId, date, toContainerId, amountCl: fillCl, fillsFor: millingId };
  return [{ ...inflow, toContainerId: null }, movementOf({ ...transfer, kind: 'transfer' })];
}
