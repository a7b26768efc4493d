import type { Day } from '@olive/core/calendar';
import {
  postingsOf,
  type Ledger,
  type PlaceId,
  type Posting,
  type StoredMovement,
} from '@olive/core/cellar';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
import type { Database } from './tables';

export const placeKey = (place: PlaceId) => place ?? '';

/** A posting that is there already gets its new difference and start of a fill. */
export const putPostings = (tx: Database, postings: Posting[]) =>
  inBatches(postings, (batch) =>
    tx
      .insertInto('postings')
      .values(
        batch.map(({ place, date, seq, measuredCl, changeCl, startsFill }) => ({
          ...{ date, seq, measuredCl, changeCl },
          place: placeKey(place),
          startsFill: Number(startsFill),
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(['place', 'date', 'seq']).doUpdateSet({
          changeCl: sql`excluded.changeCl`,
          startsFill: sql`excluded.startsFill`,
        }),
      )
      .execute(),
  );

/** Reads nothing from before that day: the opening level is the balance less what came since. */
export async function selectLedger(db: Database, place: PlaceId, from: Day): Promise<Ledger> {
  const key = placeKey(place);
  const rows = await db
    .selectFrom('postings')
    .select(['date', 'seq', 'measuredCl', 'changeCl', 'startsFill'])
    .where('place', '=', key)
    .where('date', '>=', from)
    .execute();
  const standing = await db
    .selectFrom('balances')
    .select([
      'balanceCl',
      sql<number>`exists (
        select 1 from postings
        where place = ${key} and date < ${from} and (changeCl > 0 or measuredCl is not null)
      )`.as('hasBegun'),
    ])
    .where('place', '=', key)
    .executeTakeFirst();
  return {
    place,
    openingCl: rows.reduce((level, { changeCl }) => level - changeCl, standing?.balanceCl ?? 0),
    hasBegun: Boolean(standing?.hasBegun),
    postings: rows.map((row) => ({ ...row, place, startsFill: Boolean(row.startsFill) })),
  };
}

/** The ledger of each place that these movements touch, from the first day that they do. */
export async function selectLedgersFor(db: Database, movements: StoredMovement[]) {
  const firstDays = new Map<PlaceId, Day>();
  for (const { place, date } of movements.flatMap(postingsOf)) {
    if (date <= (firstDays.get(place) ?? date)) firstDays.set(place, date);
  }
  const ledgers: Ledger[] = [];
  for (const [place, from] of firstDays) ledgers.push(await selectLedger(db, place, from));
  return ledgers;
}
