import { queuedConnection } from './connection';
import { preferencesOf, type Preferences } from './preferenceRows';
import { queryBuilderOn } from './queryBuilder';
import type { Database, Tables } from './tables';

export interface Store {
  /** For reads, and for writes that no screen shows. Inside `read` or `write` it would wait for ever. */
  readonly db: Database;
  /** Several reads that see the same state. */
  read<Result>(work: (db: Database) => Promise<Result>): Promise<Result>;
  /** Runs one transaction and, once it has committed, tells every listener. */
  write<Result>(work: (tx: Database) => Promise<Result>): Promise<Result>;
  onWrite(listener: () => void): () => void;
  /** The launch's one query. It is plain SQL, so that the calculator need not wait for Kysely to load. */
  preferences(): Promise<Preferences>;
}

/** While the file cannot be opened, queries reject with a StorageError. */
export function createStore(): Store {
  const listeners = new Set<() => void>();
  const borrow = queuedConnection();
  let builder: Database | undefined;
  const db = () => (builder ??= queryBuilderOn(borrow));

  return {
    get db() {
      return db();
    },
    read: (work) => db().connection().execute(work),
    async write(work) {
      const result = await db().transaction().execute(work);
      listeners.forEach((listener) => listener());
      return result;
    },
    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    preferences: () =>
      borrow((file) => file.getAllAsync<Tables['preferences']>('select * from preferences')).then(
        preferencesOf,
      ),
  };
}
