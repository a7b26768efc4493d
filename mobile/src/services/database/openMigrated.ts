import { StorageError } from '@olive/core/stored';

import { openSqliteFile, type SqliteFile } from '../platform/sqliteFile';
import { MIGRATIONS } from './migrations';

export async function openMigrated(which: 'current' | 'spare'): Promise<SqliteFile> {
  let file: SqliteFile | undefined;
  try {
    file = await openSqliteFile(which);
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
  const steps = MIGRATIONS.slice(version)
    .map((step) => step())
    .join('\n');
  await file.execAsync(`begin; ${steps} pragma user_version = ${MIGRATIONS.length}; commit`);
}
