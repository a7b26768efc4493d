import { causeOfRefusal, unconfirmedAfterFailure, type Milling } from '@olive/core/diary';
import {
  PoolDeferral,
  PoolRefusal,
  sharedRecordOf,
  type PoolApi,
  type SharedRecord,
} from '@olive/core/pool';

import { selectMilling } from './database/millingRows';
import {
  countMovable,
  countShares,
  markFailed,
  markSent,
  moveUnsent,
  requeueFailed,
  selectPendingIds,
  selectRefusalCauses,
  setUnconfirmed,
} from './database/shareRows';
import type { Services } from './services';

/** Why a share is still pending. */
export type ShareDelay = 'unreachable' | 'putOff';

export const loadShareCounts = ({ store }: Services) =>
  store.read(async (db) => ({
    ...(await countShares(db)),
    refusals: await selectRefusalCauses(db),
  }));

function pendingRecordOf(milling: Milling | null) {
  if (milling?.shareState !== 'pending' || !milling.shareProvince) return null;
  return milling.unconfirmedShare ?? sharedRecordOf(milling.shareProvince, milling);
}

/** A harmless question. If it cannot get through, the share certainly never leaves, and stays free to change. */
const isReachable = (pool: PoolApi, { province, season }: SharedRecord) =>
  pool.stats(province, season).then(
    () => true,
    (error: unknown) => error instanceof PoolRefusal,
  );

async function send({ store }: Services, pool: PoolApi, id: string): Promise<ShareDelay | null> {
  // Fixed on disk before it leaves, so that neither an edit nor a kill can come between.
  const fixed = await store.write(async (tx) => {
    const milling = await selectMilling(tx, id);
    const record = pendingRecordOf(milling);
    if (record) await setUnconfirmed(tx, id, record);
    return milling && record && { milling, record };
  });
  if (!fixed) return null;

  const { milling, record } = fixed;
  const answer = await pool.share(record).catch((error: unknown) => ({ error }));
  if ('id' in answer) {
    await store.write((tx) => markSent(tx, id, record.province, answer.id));
    return null;
  }

  const { error } = answer;
  await store.write(async (tx) => {
    await setUnconfirmed(tx, id, unconfirmedAfterFailure(milling, record, error));
    if (error instanceof PoolRefusal) await markFailed(tx, milling, causeOfRefusal(error));
  });
  if (error instanceof PoolRefusal) return null;
  return error instanceof PoolDeferral ? 'putOff' : 'unreachable';
}

/** One at a time, oldest first. A share that is put off holds back only its own province and season. */
export const sendPendingShares = (services: Services) =>
  services.inTurn.shares(async (): Promise<ShareDelay | null> => {
    const { store, pool } = services;
    if (!pool) return null;
    const putOff = new Set<string>();
    for (const id of await selectPendingIds(store.db)) {
      const milling = await selectMilling(store.db, id);
      const record = pendingRecordOf(milling);
      if (!record || putOff.has(record.province + record.season)) continue;
      if (!milling?.unconfirmedShare && !(await isReachable(pool, record))) return 'unreachable';
      const delay = await send(services, pool, id);
      if (delay === 'unreachable') return delay;
      if (delay) putOff.add(record.province + record.season);
    }
    return putOff.size > 0 ? 'putOff' : null;
  });

/** For callers that never wait for the network. A share that does not go out stays pending. */
export const startSendingShares = (services: Services) =>
  void sendPendingShares(services).catch(() => {});

export async function retryShares(services: Services) {
  await services.store.write(requeueFailed);
  return sendPendingShares(services);
}

export const countMovableShares = ({ store }: Services, province: string) =>
  countMovable(store.db, province);

export async function moveUnsentShares(services: Services, province: string) {
  await services.store.write((tx) => moveUnsent(tx, province));
  startSendingShares(services);
}
