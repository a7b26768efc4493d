import type { Day } from '@olive/core/calendar';
import {
  CellarQuestion,
  forecast,
  freeName,
  isContainer,
  keptSeq,
  needsAsking,
  outlookOf,
  postingsOf,
  refuse,
  returningIn,
  type Change,
  type Movement,
  type Obstacle,
  type PlaceId,
  type StoredMovement,
} from '@olive/core/cellar';
import { TEXT_LIMITS, tidied } from '@olive/core/text';

import { selectPlaces, updateContainer } from './database/containerRows';
import {
  deleteMovementRow,
  insertMovementRows,
  nextSeq,
  selectOutflowsAfter,
} from './database/movementRows';
import { putPostings, selectLedger, selectLedgersFor } from './database/postingRows';
import type { Database } from './database/tables';

const MOST_OUTFLOWS_NAMED = 3;

/** Adds, edits or removes a record's movements. */
export interface Replacement {
  before: StoredMovement[];
  after: Movement[];
  today: Day;
  /** They go after all that was entered so far, even in an edit. */
  asNew?: boolean;
}

export interface Asking {
  /** Throws a CellarQuestion rather than write what the grower should be asked about. */
  asksFirst?: boolean;
}

/** Adds to a shortage what explains it. */
async function explained(db: Database, obstacle: Obstacle, { before, after }: Change) {
  if (obstacle.kind !== 'short') return obstacle;
  const { id } = obstacle.place;
  const brought = before
    .flatMap(postingsOf)
    .find(({ place, changeCl }) => place === id && changeCl >= 0);
  return {
    ...obstacle,
    takenBy: brought && (await selectOutflowsAfter(db, id, brought, MOST_OUTFLOWS_NAMED)),
    sedimentCl: after.find(({ fromContainerId }) => fromContainerId === id)?.lossCl,
  };
}

export async function forecastOf(db: Database, { before, after, today, asNew }: Replacement) {
  const next = await nextSeq(db);
  const stored = after.map((movement, index) => ({
    ...movement,
    seq: keptSeq(asNew ? [] : before, movement.toContainerId) ?? next + index,
  }));
  const change = { before, after: stored };
  const places = await selectPlaces(db);
  const ledgers = await selectLedgersFor(db, [...before, ...stored]);
  const { obstacle, doubts, ...rest } = forecast(change, places, ledgers, today);
  return {
    ...rest,
    obstacle: obstacle && (await explained(db, obstacle, change)),
    doubts: await Promise.all(doubts.map((doubt) => explained(db, doubt, change))),
    places,
    stored,
  };
}

/** A place as a record for `to` on that date finds it, leaving out what the record was `before`. */
export async function selectOutlook(
  db: Database,
  place: PlaceId,
  { date, toContainerId }: Pick<Movement, 'date' | 'toContainerId'>,
  { before, asNew }: Pick<Replacement, 'before' | 'asNew'>,
) {
  const [from = date] = [date, ...before.map((movement) => movement.date)].sort();
  const seq = keptSeq(asNew ? [] : before, toContainerId) ?? Infinity;
  return outlookOf(await selectLedger(db, place, from), before, { date, seq });
}

/** Throws a CellarRefusal if the change does not fit. */
export async function replaceMovements(
  tx: Database,
  replacement: Replacement,
  { asksFirst }: Asking = {},
) {
  const outcome = await forecastOf(tx, replacement);
  refuse(outcome.obstacle);
  if (asksFirst && needsAsking(outcome)) throw new CellarQuestion(outcome);

  for (const movement of replacement.before) await deleteMovementRow(tx, movement);
  await insertMovementRows(tx, outcome.stored);
  await putPostings(tx, outcome.restated);

  const names = outcome.places
    .filter(isContainer)
    .flatMap(({ name, archived }) => (archived ? [] : (name ?? [])));
  for (const returning of returningIn(outcome.levels)) {
    const name = tidied(freeName(returning.name, names, TEXT_LIMITS.name));
    names.push(name);
    await updateContainer(tx, returning.id, { name, archived: false });
  }
}
