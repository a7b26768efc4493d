import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { claimStorage } from './storageAccess';

export type SqliteFile = Pick<
  SQLiteDatabase,
  'getAllAsync' | 'execAsync' | 'isInTransactionAsync' | 'closeAsync'
>;

export async function openSqliteFile(): Promise<SqliteFile> {
  await claimStorage();
  // Android remounts the app when it recreates the activity. A shared connection would then be
  // closed under the new mount as soon as the old one's handle was collected.
  return openDatabaseAsync('olive-yield.db', { useNewConnection: true });
}
