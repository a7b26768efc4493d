import {
  freeName,
  isContainer,
  netChanges,
  obstaclesTo,
  placeAfter,
  postingsOf,
  refuse,
  type Movement,
  type Obstacle,
  type Place,
} from '@olive/core/cellar';
import { TEXT_LIMITS, tidied } from '@olive/core/text';

import { selectPlaces, updateContainer } from './database/containerRows';
import { deleteMovementRow, insertMovements, selectOutflowsAfter } from './database/movementRows';
import type { StoredMovement } from './database/postingRows';
import type { Database } from './database/tables';

const MOST_OUTFLOWS_NAMED = 3;

/** Adds, edits or removes a movement. The first of `after` takes the place of `before`. */
export interface Replacement {
  before: StoredMovement | null;
  after: Movement[];
}

export interface Forecast {
  /** Each place that changes, as it would be. */
  levels: Place[];
  obstacle: Obstacle | undefined;
}

export async function forecastOf(
  db: Database,
  { before, after }: Replacement,
  places: Place[],
): Promise<Forecast> {
  const changes = netChanges(before, ...after);
  const levels = places
    .filter(({ id }) => changes.some(({ place }) => place === id))
    .map((place) => placeAfter(place, changes));
  const [obstacle] = obstaclesTo(changes, places);
  if (obstacle?.kind !== 'short') return { levels, obstacle };

  const { id } = obstacle.place;
  const broughtOil =
    before && postingsOf(before).some(({ place, changeCl }) => place === id && changeCl > 0);
  const takenBy = broughtOil
    ? await selectOutflowsAfter(db, id, before.seq, MOST_OUTFLOWS_NAMED)
    : [];
  const sedimentCl = after.find(({ fromContainerId }) => fromContainerId === id)?.lossCl;
  return { levels, obstacle: { ...obstacle, takenBy, sedimentCl } };
}

/** Throws a CellarRefusal if the change makes a place worse, unless `despiteObstacles`. */
export async function replaceMovement(
  tx: Database,
  replacement: Replacement,
  { despiteObstacles = false } = {},
) {
  const places = await selectPlaces(tx);
  const { levels, obstacle } = await forecastOf(tx, replacement, places);
  if (!despiteObstacles) refuse(obstacle);

  const {
    before,
    after: [first, ...others],
  } = replacement;
  if (before) await deleteMovementRow(tx, before);
  if (first) {
    // An edit keeps its turn in the order of entry, unless the oil is new to its destination.
    const keepsTurn = before !== null && before.toContainerId === first.toContainerId;
    await insertMovements(tx, [first], keepsTurn ? before.seq : undefined);
  }
  if (others.length > 0) await insertMovements(tx, others);

  const names = places
    .filter(isContainer)
    .flatMap(({ name, archived }) => (archived ? [] : (name ?? [])));
  for (const returning of levels.filter(isContainer).filter(({ archived }) => archived)) {
    const name = tidied(freeName(returning.name, names, TEXT_LIMITS.name));
    names.push(name);
    await updateContainer(tx, returning.id, { name, archived: false });
  }
}
