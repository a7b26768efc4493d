import { createStore, type Store } from './database/store';
import { newId } from './platform/ids';
import { takingTurns, type InTurn } from './turns';

/** What every use case is given, so that none reaches for the clock or the database itself. */
export interface Services {
  store: Store;
  now(): Date;
  newId(): string;
  /** Work that must not overlap with other work of its own kind. */
  inTurn: Record<'photos' | 'reminders' | 'shares', InTurn>;
}

export const createServices = (): Services => ({
  store: createStore(),
  now: () => new Date(),
  newId,
  inTurn: { photos: takingTurns(), reminders: takingTurns(), shares: takingTurns() },
});
