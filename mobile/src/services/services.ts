import type { PoolApi } from '@olive/core/pool';

import type { Store } from './database/store';
import type { InTurn } from './turns';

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
