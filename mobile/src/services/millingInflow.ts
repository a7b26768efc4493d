import {
  CellarRefusal,
  movementOf,
  netChanges,
  obstaclesTo,
  placeAfter,
  roomIn,
  type Movement,
  type Place,
} from '@olive/core/cellar';

import { selectPlaces } from './database/containerRows';
import type { StoredMovement } from './database/postingRows';
import type { Database } from './database/tables';
import { replaceMovement } from './ledger';

/** All the oil into Unassigned, and from there as much as fits into the container. */
function fillingOf(before: Movement | null, inflow: Movement, places: Place[], transferId: string) {
  const { date, toContainerId } = inflow;
  const container = places.find(({ id }) => id !== null && id === toContainerId);
  const roomCl = container ? roomIn(placeAfter(container, netChanges(before))) : 0;
  const amountCl = Math.min(roomCl, inflow.amountCl);
  return {
    unassigned: { ...inflow, toContainerId: null },
    transfer: movementOf({ id: transferId, kind: 'transfer', date, toContainerId, amountCl }),
  };
}

interface Inflow {
  before: StoredMovement | null;
  inflow: Movement;
  /** Given where the grower chose to fill the container and leave the rest Unassigned. */
  transferId: string | null;
}

/** A refusal for capacity says which ways round it would be accepted. */
export async function enterInflow(tx: Database, { before, inflow, transferId }: Inflow) {
  if (transferId) {
    const { unassigned, transfer } = fillingOf(before, inflow, await selectPlaces(tx), transferId);
    return replaceMovement(tx, {
      before,
      after: transfer.amountCl > 0 ? [unassigned, transfer] : [unassigned],
    });
  }
  try {
    await replaceMovement(tx, { before, after: [inflow] });
  } catch (error) {
    if (!(error instanceof CellarRefusal) || error.obstacle.kind !== 'overCapacity') throw error;
    const places = await selectPlaces(tx);
    const { unassigned, transfer } = fillingOf(before, inflow, places, '');
    const isAccepted = (...after: Movement[]) =>
      obstaclesTo(netChanges(before, ...after), places).length === 0;
    const fillCl =
      transfer.amountCl > 0 && isAccepted(unassigned, transfer) ? transfer.amountCl : null;
    throw new CellarRefusal({
      ...error.obstacle,
      remedies: { fillCl, leaveUnassigned: isAccepted(unassigned) },
    });
  }
}
