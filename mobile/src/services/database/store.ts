import { queuedConnection } from './connection';
import { preferencesOf, type Preferences } from './preferenceRows';
import { queryBuilderOn } from './queryBuilder';
import { rebuild, type Refill } from './rebuild';
import type { Database, Tables } from './tables';

/** Must not reject: the write that it hears of has already committed. */
type Listener = () => Promise<void> | void;
type Work<Result> = (db: Database) => Promise<Result>;

export interface Store {
  /** For reads, and for writes that no screen shows. Inside `read` or `write` it would wait for ever. */
  readonly db: Database;
  /** Several reads that see the same state. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Runs one transaction, then tells every listener and waits for them. */
  write<Result>(work: Work<Result>): Promise<Result>;
  onWrite(listener: Listener): () => void;
  /** A write that starts from an empty database, whatever state the present one is in. Other work waits. */
  replace<Result>(refill: Refill<Result>): Promise<Result>;
  onReplace(listener: Listener): () => void;
  /** Plain SQL, because the launch reads these too, and the calculator need not wait for Kysely to load. */
  preferences(): Promise<Preferences>;
}

function audience() {
  const listeners = new Set<Listener>();
  return {
    join(listener: Listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: () => Promise.all([...listeners].map((listener) => listener())),
  };
}

/** While the file cannot be opened or is damaged, queries reject with a StorageError. */
export function createStore(): Store {
  const [writes, replacements] = [audience(), audience()];
  const { borrow, whileClosed } = queuedConnection();
  let builder: Database | undefined;
  const db = () => (builder ??= queryBuilderOn(borrow));

  return {
    get db() {
      return db();
    },
    read: (work) => db().connection().execute(work),
    async write(work) {
      const result = await db().transaction().execute(work);
      await writes.tell();
      return result;
    },
    onWrite: writes.join,
    async replace(refill) {
      const result = await whileClosed(() => rebuild(refill));
      await replacements.tell();
      await writes.tell();
      return result;
    },
    onReplace: replacements.join,
    preferences: () =>
      borrow((file) =>
        file.getAllAsync<Tables['preferences']>('select * from preferences', []),
      ).then(preferencesOf),
  };
}
