import { createStore, type Store } from './database/store';
import { newId } from './platform/ids';

/** What every use case is given, so that none reaches for the clock or the database itself. */
export interface Services {
  store: Store;
  now(): Date;
  newId(): string;
}

export const createServices = (): Services => ({
  store: createStore(),
  now: () => new Date(),
  newId,
});
