import { PoolDeferral } from '@olive/core/pool';

import { createHttpPool } from '../../mobile/src/services/platform/httpPool';
import { createDailyAllowance } from '../src/services/dailyAllowance';
import { NOW, RECORD, startPool } from './support';

const share = async (server, remoteAddress, changes) =>
  (
    await server.inject({
      method: 'POST',
      url: '/shares',
      remoteAddress,
      body: { ...RECORD, ...changes },
    })
  ).statusCode;

test('one address cannot carry the median of twelve honest records', async () => {
  let now = NOW;
  const { server } = await startPool({}, { now: () => now });
  for (let grower = 0; grower < 12; grower++) {
    await share(server, `127.0.1.${grower}`, {
      olivesKg: 100 + grower * 25,
      oilKg: 16 + grower * 4,
    });
  }
  const flood = (grams, changes = {}) =>
    share(server, '127.0.2.1', { oilKg: 170 + grams / 1000, ...changes });
  const statuses = [];
  for (let grams = 0; grams < 20; grams++) statuses.push(await flood(grams));

  expect(statuses).toEqual([...Array(10).fill(200), ...Array(10).fill(503)]);
  expect((await server.inject('/stats?province=IT-BA&season=2024/25')).json()).toMatchObject({
    count: 22,
    median: 16,
  });
  expect(await flood(3)).toBe(200);
  expect(await flood(30, { province: 'IT-LE' })).toBe(200);
  expect(await flood(30, { date: '2023-11-10', season: '2023/24' })).toBe(200);
  now = new Date('2025-09-01T00:00:00Z');
  expect(await flood(30)).toBe(200);
});

describe.each([{ RECORDS_PER_DAY: '2' }, { SHARES_PER_MINUTE: '2' }])('with %j', (limit) => {
  test.each([
    ['127.0.1.1:PORT', '127.0.1.2:PORT'],
    ['[2001:db8::1]:PORT', '[2001:db8:1::1]:PORT'],
    ['[::ffff:127.0.1.1]:PORT', '[::ffff:127.0.1.2]'],
    ['2001:db8:0:0:0:0:0:1:PORT', '2001:db8:1::1'],
    ['127.0.1.1:PORT, 127.0.0.1:PORT', '127.0.1.2:PORT, 127.0.0.1:PORT'],
  ])('a sender forwarded as %s is counted by address, apart from %s', async (one, other) => {
    const { server } = await startPool(limit);
    const statuses = [];
    for (const [index, hops] of [one, one, one, other].entries()) {
      const { statusCode } = await server.inject({
        method: 'POST',
        url: '/shares',
        headers: { 'x-forwarded-for': hops.replaceAll('PORT', 50_000 + index) },
        body: { ...RECORD, oilKg: 80 + index },
      });
      statuses.push(statusCode);
    }
    expect(statuses).toEqual([200, 200, 503, 200]);
  });
});

test('repeats cost nothing, and the app is told to wait until midnight', async () => {
  const pool = createHttpPool((await startPool({ RECORDS_PER_DAY: '2' })).origin);
  for (const oilKg of [80, 80, 80, 81]) await pool.share({ ...RECORD, oilKg });
  const third = pool.share({ ...RECORD, oilKg: 82 });
  await expect(third).rejects.toBeInstanceOf(PoolDeferral);
  await expect(third).rejects.toMatchObject({ retryAfterSeconds: 1785 });
});

test('the counts are bounded, and the stalest goes first', () => {
  const allowance = createDailyAllowance(1, 2);
  for (const key of ['a', 'b', 'c']) allowance.use(key, '2025-01-15');
  expect(['a', 'b', 'c'].map((key) => allowance.hasRoom(key, '2025-01-15'))).toEqual([
    true,
    false,
    false,
  ]);
});
