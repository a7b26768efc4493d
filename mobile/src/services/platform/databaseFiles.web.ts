import { deleteDatabaseAsync } from 'expo-sqlite';

// The browser's SQLite cannot rename a file. Two names take turns, and the one out of use holds
// the spare while it is being built, and the replaced database afterwards.
const KEY = 'olive-yield-database';
const [FIRST, SECOND] = ['olive-yield.db', 'olive-yield-2.db'];

export async function databaseName(which: 'current' | 'spare') {
  const isSecondInUse = localStorage.getItem(KEY) === SECOND;
  return isSecondInUse === (which === 'current') ? SECOND : FIRST;
}

export const adoptSpareDatabase = async () =>
  localStorage.setItem(KEY, await databaseName('spare'));

export async function removeOtherDatabases() {
  const name = await databaseName('spare');
  for (const file of [name, `${name}-journal`]) await deleteDatabaseAsync(file);
}
