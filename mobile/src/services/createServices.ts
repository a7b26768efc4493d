import type { PoolApi } from '@olive/core/pool';

import { createStore } from './database/store';
import { createHttpPool } from './platform/httpPool';
import { newId } from './platform/ids';
import { poolAddress } from './platform/poolAddress';
import type { Services } from './services';
import { takingTurns } from './turns';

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
