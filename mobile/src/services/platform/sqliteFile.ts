import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { claimStorage } from './storageAccess';

export type SqliteFile = Pick<
  SQLiteDatabase,
  'getAllAsync' | 'execAsync' | 'isInTransactionAsync' | 'closeAsync'
>;

export async function openSqliteFile(): Promise<SqliteFile> {
  await claimStorage();
  return openDatabaseAsync('olive-yield.db');
}
