import { queuedConnection } from './connection';
import { preferencesOf, type Preferences } from './preferenceRows';
import { queryBuilderOn } from './queryBuilder';
import type { Database, Tables } from './tables';

/** Must not reject: the write that it hears of has already committed. */
type Listener = () => Promise<void> | void;

export interface Store {
  /** For reads, and for writes that no screen shows. Inside `read` or `write` it would wait for ever. */
  readonly db: Database;
  /** Several reads that see the same state. */
  read<Result>(work: (db: Database) => Promise<Result>): Promise<Result>;
  /** Runs one transaction, then tells every listener and waits for them: no screen is left stale. */
  write<Result>(work: (tx: Database) => Promise<Result>): Promise<Result>;
  onWrite(listener: Listener): () => void;
  /** The launch's one query. It is plain SQL, so that the calculator need not wait for Kysely to load. */
  preferences(): Promise<Preferences>;
}

/** While the file cannot be opened, queries reject with a StorageError. */
export function createStore(): Store {
  const listeners = new Set<Listener>();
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
      await Promise.all([...listeners].map((listener) => listener()));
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
