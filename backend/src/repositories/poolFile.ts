import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { migrate } from './migrations';

export function openPoolFile(dataDir: string) {
  const file = path.resolve(dataDir, 'pool.sqlite');
  let database: Database.Database | undefined;
  try {
    mkdirSync(dataDir, { recursive: true });
    database = new Database(file);
    migrate(database);
    database.pragma('journal_mode = WAL');
    // A phone never resends an acknowledged share, so it must be on the disk before the answer.
    database.pragma('synchronous = FULL');
    return database;
  } catch (cause) {
    database?.close();
    throw new Error(`cannot open ${file}: ${(cause as Error).message}`, { cause });
  }
}
