import type { Day } from '@olive/core/calendar';
import { postingsOf, type Movement, type PlaceId } from '@olive/core/cellar';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
import { SET_FILL_START_V2 } from './migrations/version2';
import type { Database } from './tables';

export type StoredMovement = Movement & { seq: number };

export const placeKey = (place: PlaceId) => place ?? '';

export function insertPostings(tx: Database, movements: StoredMovement[]) {
  const rows = movements.flatMap((movement) =>
    postingsOf(movement).map(({ place, changeCl }) => ({
      place: placeKey(place),
      seq: movement.seq,
      date: movement.date,
      changeCl,
    })),
  );
  return inBatches(rows, (batch) => tx.insertInto('postings').values(batch).execute());
}

export async function refreshFillStarts(tx: Database, movements: Movement[]) {
  const places = new Set(movements.flatMap(postingsOf).flatMap(({ place }) => place ?? []));
  for (const place of places)
    await sql`${sql.raw(SET_FILL_START_V2)} where place = ${place}`.execute(tx);
}

/** What a place held at the end of a day or, given a turn of entry, just before it on that day. */
export async function selectLevelOn(db: Database, place: PlaceId, day: Day, seq: number | null) {
  const { levelCl } = await db
    .selectFrom('postings')
    .select(sql<number>`coalesce(sum(changeCl), 0)`.as('levelCl'))
    .where('place', '=', placeKey(place))
    .where('date', '<=', day)
    .$if(seq !== null, (query) =>
      query.where(sql<boolean>`seq != ${seq} and (date < ${day} or seq < ${seq})`),
    )
    .executeTakeFirstOrThrow();
  return levelCl;
}
