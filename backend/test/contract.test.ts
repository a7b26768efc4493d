import { PoolRefusal } from '@olive/core/pool';

import { createInMemoryPool } from '../../core/test/inMemoryPool';
import { createHttpPool } from '../../mobile/src/services/platform/httpPool';
import { NOW, RECORD, startPool } from './support';

const NO_FIGURES = { median: null, q1: null, q3: null };

describe.each([
  ['the in-memory pool', async () => createInMemoryPool(() => NOW)],
  ['the server, through the app’s client', async () => createHttpPool((await startPool()).origin)],
])('%s', (_name, open) => {
  let pool;
  beforeEach(async () => {
    pool = await open();
  });

  const share = (changes = {}) => pool.share({ ...RECORD, ...changes });
  const stats = () => pool.stats('IT-BA', '2024/25');
  async function shareOils(oils, olivesKg = 100) {
    for (const oilKg of oils) await share({ olivesKg, oilKg });
  }
  async function expectRefusal(call, cause, field) {
    await expect(call).rejects.toBeInstanceOf(PoolRefusal);
    await expect(call).rejects.toThrow(cause);
    await expect(call).rejects.toMatchObject({ field });
  }

  test('starts empty', async () => {
    expect(await stats()).toEqual({ count: 0, ...NO_FIGURES });
  });

  test('gives only the count until there are five records', async () => {
    await shareOils([18, 12, 16, 14]);
    expect(await stats()).toEqual({ count: 4, ...NO_FIGURES });
    await shareOils([20]);
    expect(await stats()).toEqual({ count: 5, q1: 14, median: 16, q3: 18 });
  });

  test('interpolates quartiles as QUARTILE.INC, and rounds a half up', async () => {
    await shareOils([22, 9, 14.1, 14.2, 14.3, 17]);
    expect(await stats()).toEqual({ count: 6, q1: 14.1, median: 14.3, q3: 16.3 });
  });

  test('ranks by each record’s yield, whatever its size', async () => {
    const weights = [
      [10000, 1000],
      [10, 3],
      [500, 80],
      [50, 8],
      [3000, 600],
    ];
    for (const [olivesKg, oilKg] of weights) await share({ olivesKg, oilKg });
    expect(await stats()).toEqual({ count: 5, q1: 16, median: 16, q3: 20 });
  });

  test('accepts unusual yields, and counts only 5% to 35% exactly', async () => {
    // In floating point, 0.15 / 3 is under 5% and 1.05 / 3 is over 35%.
    await shareOils([0.14999, 0.15, 0.3, 0.6, 0.9, 1.05, 1.05001, 3, 9, 50000], 3);
    expect(await stats()).toEqual({ count: 5, q1: 10, median: 20, q3: 30 });
  });

  test('keeps provinces and seasons apart', async () => {
    await share();
    await share({ province: 'ES-J' });
    await share({ date: '2024-08-31', season: '2023/24' });
    expect((await stats()).count).toBe(1);
    expect((await pool.stats('ES-J', '2024/25')).count).toBe(1);
    expect((await pool.stats('ES-J', '2023/24')).count).toBe(0);
  });

  test('counts a repeated share once, under one id', async () => {
    const [first, ...repeats] = await Promise.all([share(), share(), share()]);
    expect(first).toEqual({ id: expect.any(String) });
    expect(repeats).toEqual([first, first]);
    expect((await stats()).count).toBe(1);
  });

  test.each([
    { province: 'IT-LE' },
    { date: '2024-11-11' },
    { olivesKg: 500.00001 },
    { oilKg: 80.00001 },
    { olivesKg: 1000, oilKg: 160 },
  ])('takes %j for another milling', async (changes) => {
    expect(await share(changes)).not.toEqual(await share());
  });

  test.each([
    { olivesKg: 1, oilKg: 0.0916 },
    { olivesKg: 100000, oilKg: 50000 },
    { oilKg: 45799.99999084 },
    { date: '2024-02-29', season: '2023/24' },
    { date: '2025-09-01', season: '2025/26' },
    { province: 'GR-CHANIA' },
  ])('accepts %j', async (changes) => {
    expect(await share(changes)).toEqual({ id: expect.any(String) });
  });

  test.each([
    [{ province: 'IT-XX' }, 'province must be the key of a known province'],
    [{ province: undefined }, 'province must be given as text'],
    [{ date: '2025-02-29' }, 'date must be a real day'],
    [{ date: '2024-11-10T08:00:00Z' }, 'date must be a real day'],
    [{ date: '2025-09-02', season: '2025/26' }, 'date must be no later than 2025-09-01'],
    [{ season: '2023/24' }, 'season must be 2024/25'],
    [{ season: '2024/26' }, 'season must be a season'],
    [{ olivesKg: 0.99999 }, 'olivesKg must be kilograms from 1 to 100000'],
    [{ olivesKg: 100000.00001 }, 'olivesKg must be kilograms'],
    [{ olivesKg: 500.000001 }, 'at most 5 decimals'],
    [{ olivesKg: '500' }, 'olivesKg must be given as a number'],
    [{ olivesKg: NaN }, 'olivesKg must be given as a number'],
    [{ oilKg: 0.09159 }, 'oilKg must be kilograms'],
    [{ oilKg: 0.095 }, 'oilKg must be kilograms'],
    [{ oilKg: -80 }, 'oilKg must be kilograms'],
    [{ oilKg: 50000.00001 }, 'oilKg must be kilograms'],
    [{ oilKg: 80.00000001 }, 'oilKg must be kilograms'],
    [{ oilKg: 1e300 }, 'oilKg must be kilograms'],
    [{ oilKg: null }, 'oilKg must be given as a number'],
  ])('refuses %j and names the cause and the field', async (changes, cause) => {
    await expectRefusal(share(changes), cause, Object.keys(changes)[0]);
    expect((await stats()).count).toBe(0);
  });

  test('refuses statistics of an unknown province or season', async () => {
    await expectRefusal(pool.stats('BA', '2024/25'), 'province must be', 'province');
    await expectRefusal(pool.stats('IT-BA', '2024'), 'season must be', 'season');
  });
});
