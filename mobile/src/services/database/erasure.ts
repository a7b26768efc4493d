import { sql } from 'kysely';

import { deleteRecords } from './recordRows';
import type { Database } from './tables';

export async function deleteAllRows(tx: Database) {
  await deleteRecords(tx);
  await tx.deleteFrom('areaStats').execute();
  await tx.deleteFrom('preferences').execute();
}

/** Deleted rows stay readable in the file's free pages and its log until both are rewritten. */
export async function scrubFile(db: Database) {
  await sql`vacuum`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
