import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';

import type { SqliteFile } from '../platform/sqliteFile';
import type { Borrow } from './connection';
import type { Tables } from './tables';

interface Loan extends DatabaseConnection {
  file: SqliteFile;
  giveBack(): void;
}

const loanOf = (file: SqliteFile, giveBack: () => void): Loan => ({
  file,
  giveBack,
  executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
    rows: await file.getAllAsync<Row>(sql, parameters as (string | number | null)[]),
  }),
  streamQuery() {
    throw new Error('Streaming queries are not supported');
  },
});

const driverOn = (borrow: Borrow): Driver => ({
  // The connection opens itself, and stays open for as long as the app runs.
  async init() {},
  async destroy() {},
  acquireConnection: () =>
    new Promise((lend, fail) => {
      borrow((file) => new Promise<void>((giveBack) => lend(loanOf(file, giveBack)))).catch(fail);
    }),
  releaseConnection: async ({ giveBack }: Loan) => giveBack(),
  beginTransaction: ({ file }: Loan) => file.execAsync('begin'),
  commitTransaction: ({ file }: Loan) => file.execAsync('commit'),
  async rollbackTransaction({ file }: Loan) {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (await file.isInTransactionAsync()) await file.execAsync('rollback');
  },
});

export const queryBuilderOn = (borrow: Borrow) =>
  new Kysely<Tables>({
    dialect: {
      createDriver: () => driverOn(borrow),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (database) => new SqliteIntrospector(database),
    },
  });
