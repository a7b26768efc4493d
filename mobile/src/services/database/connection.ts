import type { SqliteFile } from '../platform/sqliteFile';
import { takingTurns } from '../turns';
import { openMigrated } from './openMigrated';

/** Lends the one connection for as long as `work` lasts. */
export type Borrow = <Result>(work: (file: SqliteFile) => Promise<Result>) => Promise<Result>;

/**
 * One borrower at a time: without the queue, a query made during a transaction would join it.
 * The file opens for the first borrower. If that fails, the next one tries again.
 */
export function queuedConnection() {
  const inTurn = takingTurns();
  let file: SqliteFile | undefined;
  const borrow: Borrow = (work) =>
    inTurn(async () => work((file ??= await openMigrated('current'))));
  const whileClosed = <Result>(work: () => Promise<Result>) =>
    inTurn(async () => {
      await file?.closeAsync();
      file = undefined;
      return work();
    });
  return { borrow, whileClosed };
}
