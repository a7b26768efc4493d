import type { CompiledQuery, DatabaseConnection, Driver } from 'kysely';

import type { SqliteFile } from '../platform/sqliteFile';
import { takingTurns } from '../turns';

/**
 * Lends Kysely the one connection, to one borrower at a time.
 * Without the queue, a query made during a transaction would join it.
 */
export class QueuedDriver implements Driver, DatabaseConnection {
  private file!: SqliteFile;
  private readonly inTurn = takingTurns();
  private release = () => {};

  constructor(private readonly open: () => Promise<SqliteFile>) {}

  /** Kysely calls this before its first query, and again with each later one if it failed. */
  async init() {
    this.file = await this.open();
  }

  acquireConnection() {
    return new Promise<DatabaseConnection>((lend) => {
      const untilReleased = () =>
        new Promise<void>((release) => {
          this.release = release;
          lend(this);
        });
      void this.inTurn(untilReleased);
    });
  }

  async releaseConnection() {
    this.release();
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
    return {
      rows: await this.file.getAllAsync<Row>(sql, parameters as (string | number | null)[]),
    };
  }

  streamQuery(): never {
    throw new Error('Streaming queries are not supported');
  }

  beginTransaction() {
    return this.file.execAsync('begin');
  }

  commitTransaction() {
    return this.file.execAsync('commit');
  }

  async rollbackTransaction() {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (await this.file.isInTransactionAsync()) await this.file.execAsync('rollback');
  }

  destroy() {
    return this.file.closeAsync();
  }
}
