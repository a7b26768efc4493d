import { createStore } from './database/store';
import { createHttpPool } from './platform/httpPool';
import { newId } from './platform/ids';
import { poolAddress } from './platform/poolAddress';
import type { Services } from './services';
import { takingTurns } from './turns';

const poolAt = (address: string | null) => (address === null ? null : createHttpPool(address));

export const createServices = (): Services => ({
  store: createStore(),
  now: () => new Date(),
  newId,
  pool: poolAt(poolAddress()),
  inTurn: { photos: takingTurns(), reminders: takingTurns(), shares: takingTurns() },
});
