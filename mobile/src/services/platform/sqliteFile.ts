import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { databaseName } from './databaseFiles';
import { claimStorage } from './storageAccess';

export interface SqliteFile extends Pick<
  SQLiteDatabase,
  'execAsync' | 'isInTransactionAsync' | 'closeAsync'
> {
  getAllAsync<Row>(sql: string, parameters: (string | number | null)[]): Promise<Row[]>;
}

export async function openSqliteFile(which: 'current' | 'spare'): Promise<SqliteFile> {
  await claimStorage();
  // Android remounts the app when it recreates the activity. A shared connection would then be
  // closed under the new mount as soon as the old one's handle was collected.
  return openDatabaseAsync(await databaseName(which), { useNewConnection: true });
}
