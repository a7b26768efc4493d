import { cpSync } from 'node:fs';
import path from 'node:path';

import { PoolDeferral, PoolRefusal } from '@olive/core/pool';

import { createInMemoryPool } from '../../../core/test/inMemoryPool';
import { enterMilling, everythingIn, servicesOn, settleShare } from '../../test/household';
import { databasePath } from '../../test/phone';
import { deleteMilling } from './millingService';
import { loadSharing, sendPendingShares } from './shareService';

let pool, services, offline;
const SHARED = { shareProvince: 'IT-BA' };
const sharing = async () =>
  (await everythingIn(services)).millings.map(
    ({ shareState, shareRefusal }) => shareRefusal ?? shareState,
  );

beforeEach(() => {
  pool = createInMemoryPool(() => new Date('2025-01-15'));
  offline = servicesOn();
  services = { ...offline, pool };
});

test('a share that is put off holds back its own season only, and stays free to change', async () => {
  for (const [id, date] of [
    ['a', '2023-11-01'],
    ['b', '2023-11-02'],
    ['c', '2024-11-01'],
  ]) {
    await enterMilling(offline, id, { ...SHARED, date });
  }
  const share = jest.spyOn(pool, 'share').mockRejectedValueOnce(new PoolDeferral('Later', 60));
  expect(await sendPendingShares(services)).toBe('putOff');
  expect([await sharing(), share.mock.calls.length]).toEqual([['pending', 'pending', 'sent'], 2]);
  await enterMilling(offline, 'a', { date: '2023-11-01' });
  expect((await sharing())[0]).toBe('off');
});

test('a refusal keeps its cause', async () => {
  await enterMilling(offline, 'a', { ...SHARED, date: '2025-03-01' });
  await sendPendingShares(services);
  expect(await sharing()).toEqual(['date']);
});

test('a refusal of figures that have been edited since does not fail the new ones', async () => {
  await enterMilling(offline, 'a', SHARED);
  jest.spyOn(pool, 'share').mockImplementationOnce(async () => {
    await enterMilling({ ...offline, now: () => new Date('2025-01-16') }, 'a', {
      ...SHARED,
      oilAmount: '78',
    });
    throw new PoolRefusal('oilKg must be kilograms', 'oilKg');
  });
  await sendPendingShares(services);
  expect(await sharing()).toEqual(['pending']);
  await sendPendingShares(services);
  expect(pool.records).toMatchObject([{ oilKg: 78 }]);
});

test('a share withdrawn while the pool is being tried never leaves', async () => {
  await enterMilling(offline, 'a', SHARED);
  jest.spyOn(pool, 'stats').mockImplementationOnce(() => enterMilling(offline, 'a'));
  await sendPendingShares(services);
  expect([await sharing(), pool.records]).toEqual([['off'], []]);
});

test.each([new PoolDeferral('Later', 60), new PoolRefusal('No')])(
  'a share that may have arrived stays fixed after a later %s',
  async (error) => {
    await enterMilling(offline, 'a', SHARED);
    pool.failWith('loseAnswer');
    await sendPendingShares(services);
    pool.failWith(null);
    jest.spyOn(pool, 'share').mockRejectedValueOnce(error);
    await sendPendingShares(services);

    await enterMilling(offline, 'a', { ...SHARED, oilAmount: '78' });
    await sendPendingShares(services);
    expect([await sharing(), pool.records]).toMatchObject([['sent'], [{ oilKg: 80 }]]);
  },
);

test.each(['share', 'stats'])(
  'a share whose %s keeps getting a 500 holds back no other',
  async (call) => {
    await enterMilling(offline, 'a', { shareProvince: 'IT-LE', date: '2024-11-01' });
    await enterMilling(offline, 'b', { shareProvince: call === 'share' ? 'IT-LE' : 'IT-BA' });
    jest.spyOn(pool, call).mockRejectedValueOnce(new Error('The pool answered 500'));
    expect(await sendPendingShares(services)).toBe('unreachable');
    expect(await sharing()).toEqual(['pending', 'sent']);
  },
);

test('with no signal the pool is tried once, however many shares wait', async () => {
  pool.failWith('loseAnswer');
  for (const oilAmount of ['70', '80', '90'])
    await enterMilling(offline, oilAmount, { ...SHARED, oilAmount });
  await sendPendingShares(services);
  pool.failWith('offline');
  const calls = [jest.spyOn(pool, 'stats'), jest.spyOn(pool, 'share')];
  await sendPendingShares(services);
  expect(calls.map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
});

test.each([1, 2])('a share sent by a version %i database outlives its milling', async (version) => {
  cpSync(
    path.join(__dirname, `../../test/fixtures/version-${version}/olive-yield.db`),
    databasePath(),
  );
  await deleteMilling(offline, 'first');
  expect(await loadSharing(offline, 'first')).toMatchObject({
    shareState: 'sent',
    shareProvince: 'IT-BA',
  });
});

test('a lost answer casts no doubt on a share that a restore has meanwhile shown to be sent', async () => {
  await enterMilling(offline, 'a', SHARED);
  jest.spyOn(pool, 'share').mockImplementationOnce(async () => {
    await offline.store.db.updateTable('millings').set({ unconfirmedShare: null }).execute();
    await settleShare(offline, 'a', 'sent');
    throw new Error('The answer was lost');
  });
  await sendPendingShares(services);
  expect(await loadSharing(offline, 'a')).toMatchObject({
    shareState: 'sent',
    unconfirmedShare: null,
  });
});
