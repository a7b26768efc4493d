import { postingsOf, type Movement, type PlaceId } from '@olive/core/cellar';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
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

/**
 * A container's fill is all that was entered since it last stood empty, and starts on the earliest
 * of those inflows. Order of entry, not of date, so that a milling saved a day late is a new fill.
 */
export async function refreshFillStarts(tx: Database, movements: Movement[]) {
  const places = new Set(movements.flatMap(postingsOf).flatMap(({ place }) => place ?? []));
  for (const place of places) {
    await sql`
      update balances set filledSince = (
        select min(date) from postings
        where place = ${place} and changeCl > 0 and seq > coalesce((
          select seq from (
            select seq, sum(changeCl) over (order by seq) as level from postings where place = ${place}
          ) where level <= 0 order by seq desc limit 1
        ), 0)
      ) where place = ${place}`.execute(tx);
  }
}
