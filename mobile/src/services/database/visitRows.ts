import { ENTRY_CHOICES, OPTIONAL_AMOUNTS, TERM_AMOUNTS } from '@olive/core/calculator';
import type { PastVisit } from '@olive/core/diary';
import type { Decimal } from '@olive/core/numbers';
import { sql } from 'kysely';

import type { Database } from './tables';

const COLUMNS = [
  'millName',
  'date',
  'createdAt',
  'currency',
  'olivesKg',
  ...ENTRY_CHOICES,
  ...OPTIONAL_AMOUNTS,
] as const;

/**
 * The latest visit of each kind to each mill, latest first. That is all that a mill's terms can come
 * from, and does not grow with the years.
 */
export async function selectLatestVisits(db: Database, exceptId: string): Promise<PastVisit[]> {
  const visitsIn = (table: 'millings' | 'waitingLoads') =>
    db
      .selectFrom(table)
      .select(COLUMNS)
      .select(
        sql<Decimal | null>`${sql.raw(table === 'millings' ? 'oilAmount' : 'null')}`.as(
          'oilAmount',
        ),
      )
      .where('id', '!=', exceptId);
  // Beside max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await db
    .selectFrom(visitsIn('millings').unionAll(visitsIn('waitingLoads')).as('visits'))
    .selectAll()
    .select(sql`max(date || createdAt)`.as('latest'))
    .groupBy(['millName', 'currency', 'feeBasis'])
    .groupBy([sql`oilUnit = 'percent'`, sql`oilAmount is null`])
    .groupBy(TERM_AMOUNTS.map((field) => sql`ifnull(${sql.ref(field)} + 0, 0) > 0`))
    .orderBy('latest', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, oilAmount: row.oilAmount ?? undefined }));
}
