import { PoolRefusal, sharedRecordOf } from '@olive/core/pool';

import type { Services } from './createServices';
import {
  countUnsent,
  markFailed,
  markSent,
  requeueFailed,
  selectNextPending,
} from './database/shareRows';

export const loadUnsentCounts = ({ store }: Services) => countUnsent(store.db);

/** One at a time, oldest first. Stops at the first that cannot reach the pool; it stays pending. */
export const sendPendingShares = ({ store, pool, inTurn }: Services) =>
  inTurn.shares(async () => {
    if (!pool) return;
    // Read afresh each time, so that a share cancelled meanwhile is never sent.
    for (;;) {
      const milling = await selectNextPending(store.db);
      if (!milling?.shareProvince) return;
      const answer = await pool
        .share(sharedRecordOf(milling.shareProvince, milling))
        .catch((error: unknown) => (error instanceof PoolRefusal ? 'refused' : 'unreachable'));
      if (answer === 'unreachable') return;
      await store.write((tx) =>
        answer === 'refused' ? markFailed(tx, milling) : markSent(tx, milling, answer.id),
      );
    }
  });

export async function retryShares(services: Services) {
  await services.store.write(requeueFailed);
  await sendPendingShares(services);
}
