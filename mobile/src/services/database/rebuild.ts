import { adoptSpareDatabase, removeOtherDatabases } from '../platform/databaseFiles';
import { openSqliteFile, type SqliteFile } from '../platform/sqliteFile';
import { openMigrated } from './openMigrated';
import { queryBuilderOn } from './queryBuilder';
import type { Database } from './tables';

/** Reads from the database being replaced, which may be in any state. Null if that fails. */
export type Salvage = <Result>(read: (old: Database) => Promise<Result>) => Promise<Result | null>;

export type Refill<Result> = (tx: Database, salvage: Salvage) => Promise<Result>;

const builderOn = (file: SqliteFile) => queryBuilderOn((use) => use(file));

async function fillSpare<Result>(refill: Refill<Result>, salvage: Salvage) {
  await removeOtherDatabases();
  const spare = await openMigrated('spare');
  return builderOn(spare)
    .transaction()
    .execute((tx) => refill(tx, salvage))
    .finally(() => spare.closeAsync());
}

/** Builds a new database beside the present one, which must be closed, and exchanges them once it is whole. */
export async function rebuild<Result>(refill: Refill<Result>) {
  const old = await openSqliteFile('current').catch(() => null);
  // Otherwise one broken definition makes every table unreadable.
  await old?.execAsync('pragma writable_schema = on').catch(() => {});
  const salvage: Salvage = async (read) => old && read(builderOn(old)).catch(() => null);
  const result = await fillSpare(refill, salvage).finally(() => old?.closeAsync().catch(() => {}));
  await adoptSpareDatabase();
  return result;
}
