import { StorageError } from '@olive/core/stored';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { databaseName } from './databaseFiles';
import { claimStorage } from './storageAccess';

type Parameters = (string | number | null)[];

export interface SqliteFile extends Pick<
  SQLiteDatabase,
  'execAsync' | 'isInTransactionAsync' | 'closeAsync'
> {
  getAllAsync<Row>(sql: string, parameters: Parameters): Promise<Row[]>;
}

// SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite passes on only the text.
const DAMAGE = /malformed|not a database/;

function namingDamage(cause: unknown): never {
  throw DAMAGE.test(String(cause)) ? new StorageError('damaged', { cause }) : cause;
}

/** Not the library's getAllAsync: finalizing a failed statement fails too, and in a browser hides why. */
async function query<Row>(database: SQLiteDatabase, sql: string, parameters: Parameters) {
  const statement = await database.prepareAsync(sql);
  try {
    const rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    await statement.finalizeAsync();
    return rows;
  } catch (error) {
    await statement.finalizeAsync().catch(() => {});
    throw error;
  }
}

export async function openSqliteFile(which: 'current' | 'spare'): Promise<SqliteFile> {
  await claimStorage();
  // Android remounts the app when it recreates the activity. A shared connection would then be
  // closed under the new mount as soon as the old one's handle was collected.
  const database = await openDatabaseAsync(await databaseName(which), {
    useNewConnection: true,
  }).catch(namingDamage);
  return {
    getAllAsync: <Row>(sql: string, parameters: Parameters) =>
      query<Row>(database, sql, parameters).catch(namingDamage),
    execAsync: (sql) => database.execAsync(sql).catch(namingDamage),
    isInTransactionAsync: () => database.isInTransactionAsync(),
    closeAsync: () => database.closeAsync(),
  };
}
