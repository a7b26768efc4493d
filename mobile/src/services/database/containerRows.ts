import type { Day } from '@olive/core/calendar';
import type { Container, Place, StockedContainer } from '@olive/core/cellar';
import { sql } from 'kysely';

import { inBatches } from './inBatches';
import { placeKey } from './postingRows';
import type { Database } from './tables';

type ContainerChange = Partial<Omit<Container, 'id'>>;

export const insertContainers = (tx: Database, containers: Container[]) =>
  inBatches(containers, (batch) =>
    tx
      .insertInto('containers')
      .values(batch.map((container) => ({ ...container, archived: Number(container.archived) })))
      .execute(),
  );

export const updateContainer = (
  tx: Database,
  id: string,
  { archived, ...change }: ContainerChange,
) =>
  tx
    .updateTable('containers')
    .set({ ...change, archived: archived === undefined ? undefined : Number(archived) })
    .where('id', '=', id)
    .execute();

/** In the order they were added, archived ones included. */
export async function selectContainers(db: Database): Promise<StockedContainer[]> {
  const rows = await db
    .selectFrom('containers')
    .leftJoin('balances', 'place', 'id')
    .selectAll('containers')
    .select([
      sql<Day | null>`case when balanceCl > 0 then (
        select max(date) from postings where postings.place = containers.id and startsFill = 1
      ) end`.as('filledSince'),
      sql<number>`coalesce(balanceCl, 0)`.as('balanceCl'),
      sql<number>`exists (select 1 from postings where postings.place = containers.id and changeCl != 0)`.as(
        'everFilled',
      ),
      sql<Day | null>`(
        select max(date) from movements where toContainerId = containers.id and isRacking = 1
      )`.as('rackedIntoOn'),
    ])
    .orderBy(sql`containers.rowid`)
    .execute();
  return rows.map((row) => ({
    ...row,
    archived: Boolean(row.archived),
    everFilled: Boolean(row.everFilled),
  }));
}

/** Unassigned, then every container. */
export async function selectPlaces(db: Database): Promise<[Place, ...StockedContainer[]]> {
  const unassigned = await db
    .selectFrom('balances')
    .select('balanceCl')
    .where('place', '=', placeKey(null))
    .executeTakeFirst();
  return [
    { id: null, name: null, capacityCl: null, balanceCl: unassigned?.balanceCl ?? 0 },
    ...(await selectContainers(db)),
  ];
}
