import { netChanges, obstaclesTo, refuse, type Movement } from '@olive/core/cellar';

import { selectPlaces, setArchived } from './database/containerRows';
import { deleteMovementRow, insertMovements } from './database/movementRows';
import type { StoredMovement } from './database/postingRows';
import type { Database } from './database/tables';

export const obstaclesToReplacing = async (
  db: Database,
  before: Movement | null,
  after: Movement | null,
) => obstaclesTo(netChanges(before, after), await selectPlaces(db));

/** Adds, edits or removes a movement, or throws a CellarRefusal. */
export async function replaceMovement(
  tx: Database,
  before: StoredMovement | null,
  after: Movement | null,
) {
  const [obstacle] = await obstaclesToReplacing(tx, before, after);
  refuse(obstacle);
  await replaceUnguarded(tx, before, after);
}

export async function replaceUnguarded(
  tx: Database,
  before: StoredMovement | null,
  after: Movement | null,
) {
  if (before) await deleteMovementRow(tx, before);
  if (after) {
    // An edit keeps its turn in the order of entry, unless the oil is new to its destination.
    const keepsTurn = before !== null && before.toContainerId === after.toContainerId;
    await insertMovements(tx, [after], keepsTurn ? before.seq : undefined);
  }
  const changed = netChanges(before, after).flatMap(({ place }) => place ?? []);
  if (changed.length > 0) await setArchived(tx, changed, false);
}
