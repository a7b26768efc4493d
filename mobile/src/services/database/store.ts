import { isDamage } from '@olive/core/stored';

import { adoptSpareDatabase, removeOtherDatabases } from '../platform/databaseFiles';
import { queuedConnection } from './connection';
import { openMigrated } from './openMigrated';
import { preferencesOf, type Preferences } from './preferenceRows';
import { queryBuilderOn } from './queryBuilder';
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
  /** Reads the whole file. */
  isDamaged(): Promise<boolean>;
  /**
   * A write that replaces all the data. With `inNewFile` it starts from an empty database, and the
   * present file is set aside once that one is whole.
   */
  replace<Result>(work: Work<Result>, options: { inNewFile: boolean }): Promise<Result>;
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
  const query = <Row>(sql: string) => borrow((file) => file.getAllAsync<Row>(sql, []));
  let builder: Database | undefined;
  const db = () => (builder ??= queryBuilderOn(borrow));

  async function rebuild<Result>(work: Work<Result>) {
    await removeOtherDatabases('spare');
    const spare = await openMigrated('spare');
    const result = await queryBuilderOn((use) => use(spare))
      .transaction()
      .execute(work)
      .finally(() => spare.closeAsync());
    await whileClosed(adoptSpareDatabase);
    return result;
  }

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
    isDamaged: () =>
      query<{ integrity_check: string }>('pragma integrity_check(1)').then(
        ([row]) => row?.integrity_check !== 'ok',
        (error: unknown) => isDamage(error) || Promise.reject(error),
      ),
    async replace(work, { inNewFile }) {
      const result = await (inNewFile ? rebuild(work) : db().transaction().execute(work));
      await replacements.tell();
      await writes.tell();
      return result;
    },
    onReplace: replacements.join,
    preferences: () =>
      query<Tables['preferences']>('select * from preferences').then(preferencesOf),
  };
}
