import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { databasePath, nativeDelay, phone, whenAppIsKilled } from '../phone';

const connections = new Set<Database.Database>();

whenAppIsKilled(() => {
  connections.forEach((connection) => connection.close());
  connections.clear();
});

const bindable = (value) => (typeof value === 'boolean' ? Number(value) : (value ?? null));

/** expo-sqlite's async calls on real SQLite: one shared connection, foreign keys off, no queue. */
export async function openDatabaseAsync(name: string, { useNewConnection = false } = {}) {
  if (!useNewConnection && connections.size > 0) {
    throw new Error('On Android this handle dies when the earlier one is collected');
  }
  await phone.beforeOpen();
  mkdirSync(path.dirname(databasePath(name)), { recursive: true });
  const connection = new Database(databasePath(name), { timeout: 0 });
  // Unlike better-sqlite3, expo-sqlite leaves SQLite's defensive mode off.
  connection.unsafeMode();
  connection.pragma('foreign_keys = off');
  connections.add(connection);

  const run = async (sql, work) => {
    await nativeDelay('sql');
    phone.beforeSql(sql);
    return work();
  };

  return {
    execAsync: (sql) => run(sql, () => void connection.exec(sql)),
    async prepareAsync(sql) {
      let hasFailed = false;
      function execute(values) {
        const statement = connection.prepare(sql);
        if (statement.reader) return statement.all(values);
        statement.run(values);
        return [];
      }
      return {
        async executeAsync(parameters) {
          hasFailed = true;
          const rows = await run(sql, () => execute(parameters.map(bindable)));
          hasFailed = false;
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          if (hasFailed) throw new Error('Error finalizing statement');
        },
      };
    },
    isInTransactionAsync: async () => connection.inTransaction,
    closeAsync: async () => void connection.close(),
  };
}
