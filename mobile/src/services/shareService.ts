import { causeOfRefusal, unconfirmedAfterFailure, type Sharing } from '@olive/core/diary';
import {
  PoolDeferral,
  PoolRefusal,
  sharedRecordOf,
  type PoolApi,
  type SharedRecord,
} from '@olive/core/pool';

import { selectDepartedSharing } from './database/departureRows';
import { selectMilling } from './database/millingRows';
import { selectPreferences } from './database/preferenceRows';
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
import type { Database } from './database/tables';
import type { Services } from './services';

/** Why a share is still pending. */
export type ShareDelay = 'unreachable' | 'putOff';

export const loadShareCounts = ({ store }: Services) =>
  store.read(async (db) => ({
    ...(await countShares(db)),
    refusals: await selectRefusalCauses(db),
  }));

/** Also of a waiting load, which may have been a shared milling before a restore. */
export const loadSharing = ({ store }: Services, id: string): Promise<Sharing> =>
  store.read(async (db) => (await selectMilling(db, id)) ?? selectDepartedSharing(db, id));

/** Null unless it is pending. One whose changed form is still open, or parked, waits for that. */
async function dueShare(db: Database, id: string) {
  const milling = await selectMilling(db, id);
  if (milling?.shareState !== 'pending' || !milling.shareProvince) return null;
  if ((await selectPreferences(db)).parkedForm?.id === id) return null;
  const record = milling.unconfirmedShare ?? sharedRecordOf(milling.shareProvince, milling);
  return { milling, record };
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
    const due = await dueShare(tx, id);
    if (due) await setUnconfirmed(tx, id, due.record);
    return due;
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

/**
 * One at a time, oldest first. A share that fails holds back no other. One that is put off, or
 * cannot get its question through, holds back only its own province and season.
 */
export const sendPendingShares = (services: Services) =>
  services.inTurn.shares(async () => {
    const { store, pool } = services;
    if (!pool) return null;
    const heldBack = new Set<string>();
    let firstDelay: ShareDelay | null = null;
    for (const id of await selectPendingIds(store.db)) {
      const record = (await dueShare(store.db, id))?.record;
      if (!record || heldBack.has(record.province + record.season)) continue;
      const isThrough = await isReachable(pool, record);
      const delay = isThrough ? await send(services, pool, id) : 'unreachable';
      if (!isThrough || delay === 'putOff') heldBack.add(record.province + record.season);
      firstDelay ??= delay;
    }
    return firstDelay;
  });

/** For callers that never wait for the network. A share that does not go out stays pending. */
export const startSendingShares = (services: Services) =>
  void sendPendingShares(services).catch(() => {});

export async function retryShares(services: Services) {
  await services.store.write(requeueFailed);
  return sendPendingShares(services);
}

export const countMovableShares = ({ store }: Services, province: string, exceptId: string) =>
  countMovable(store.db, province, exceptId);

export async function moveUnsentShares(services: Services, province: string, exceptId: string) {
  await services.store.write((tx) => moveUnsent(tx, province, exceptId));
  startSendingShares(services);
}
