import { StorageError } from '@olive/core/stored';

import { openSqliteFile, type SqliteFile } from '../platform/sqliteFile';
import { MIGRATIONS } from './migrations';

// SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite passes on only the text.
const DAMAGE = /malformed|not a database/;

function rethrow(cause: unknown): never {
  throw DAMAGE.test(String(cause)) ? new StorageError('damaged', { cause }) : cause;
}

const namingDamage = (file: SqliteFile): SqliteFile => ({
  getAllAsync: <Row>(...query: Parameters<SqliteFile['getAllAsync']>) =>
    file.getAllAsync<Row>(...query).catch(rethrow),
  execAsync: (sql) => file.execAsync(sql).catch(rethrow),
  isInTransactionAsync: () => file.isInTransactionAsync(),
  closeAsync: () => file.closeAsync(),
});

export async function openMigrated(which: 'current' | 'spare'): Promise<SqliteFile> {
  let file: SqliteFile | undefined;
  try {
    file = namingDamage(await openSqliteFile(which).catch(rethrow));
    await migrate(file);
    // The spare has to be whole in one file, without a log beside it, to be put in place.
    const journal = which === 'current' ? 'wal' : 'delete';
    await file.execAsync(
      `pragma journal_mode = ${journal}; pragma foreign_keys = on; pragma busy_timeout = 2000`,
    );
    return file;
  } catch (cause) {
    // Closing also rolls back a migration that stopped halfway.
    await file?.closeAsync().catch(() => {});
    throw cause instanceof StorageError ? cause : new StorageError('unreadable', { cause });
  }
}

async function migrate(file: SqliteFile) {
  const [header] = await file.getAllAsync<{ user_version: number }>('pragma user_version', []);
  const version = header?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new StorageError('newerVersion');
  if (version === MIGRATIONS.length) return;
  const steps = MIGRATIONS.slice(version).join('\n');
  await file.execAsync(`begin; ${steps} pragma user_version = ${MIGRATIONS.length}; commit`);
}
