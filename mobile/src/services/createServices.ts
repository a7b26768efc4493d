import type { PoolApi } from '@olive/core/pool';

import { createStore, type Store } from './database/store';
import { createHttpPool } from './platform/httpPool';
import { newId } from './platform/ids';
import { poolAddress } from './platform/poolAddress';
import { takingTurns, type InTurn } from './turns';

/** What every use case is given, so that none reaches for the clock or the database itself. */
export interface Services {
  store: Store;
  now(): Date;
  newId(): string;
  /** Null where no pool is set up. */
  pool: PoolApi | null;
  /** Work that must not overlap with other work of its own kind. */
  inTurn: Record<'photos' | 'reminders' | 'shares', InTurn>;
}

/** The client is made at each call, so that a launch never has to evaluate axios. */
const poolAt = (address: string | null): PoolApi | null =>
  address === null
    ? null
    : {
        share: (record) => createHttpPool(address).share(record),
        stats: (province, season) => createHttpPool(address).stats(province, season),
      };

export const createServices = (): Services => ({
  store: createStore(),
  now: () => new Date(),
  newId,
  pool: poolAt(poolAddress()),
  inTurn: { photos: takingTurns(), reminders: takingTurns(), shares: takingTurns() },
});
