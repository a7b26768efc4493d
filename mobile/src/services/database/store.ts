import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';

import { openMigrated } from './openMigrated';
import { QueuedDriver } from './QueuedDriver';
import type { Database, Tables } from './tables';

export interface Store {
  /** For reads, and for writes that no screen shows. Inside `read` or `write` it would wait for ever. */
  db: Database;
  /** Several reads that see the same state. */
  read<Result>(work: (db: Database) => Promise<Result>): Promise<Result>;
  /** Runs one transaction and, once it has committed, tells every listener. */
  write<Result>(work: (tx: Database) => Promise<Result>): Promise<Result>;
  onWrite(listener: () => void): () => void;
}

/** The file opens with the first query; while it cannot, queries reject with a StorageError. */
export function createStore(): Store {
  const listeners = new Set<() => void>();
  const db = new Kysely<Tables>({
    dialect: {
      createDriver: () => new QueuedDriver(openMigrated),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (database) => new SqliteIntrospector(database),
    },
  });

  return {
    db,
    read: (work) => db.connection().execute(work),
    async write(work) {
      const result = await db.transaction().execute(work);
      listeners.forEach((listener) => listener());
      return result;
    },
    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
