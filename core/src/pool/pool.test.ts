import fc from 'fast-check';

import { createInMemoryPool } from '../../test/inMemoryPool';
import { exactOilKg } from '../calculator';
import { PoolRefusal, readShare, sharedRecordOf, statsOfRanked, yieldRatioOf } from '.';

const milling = {
  date: '2024-11-10',
  olivesKg: '500',
  oilAmount: '87.3',
  oilUnit: 'L',
  oilIs: 'all',
};
const record = sharedRecordOf('IT-BA', milling);

/** Every amount that can be typed between two limits, given in hundred-thousandths. */
const typed = (min, max) =>
  fc
    .bigInt({ min, max })
    .map((units) => `${units / 100_000n}.${String(units % 100_000n).padStart(5, '0')}`);

describe('a shared record', () => {
  test('holds five values, with all the oil in kilograms', () => {
    const whole = { ...milling, millName: 'Frantoio', notes: 'Early', millSharePercent: '10' };
    expect(sharedRecordOf('IT-BA', whole)).toStrictEqual({
      province: 'IT-BA',
      date: '2024-11-10',
      season: '2024/25',
      olivesKg: 500,
      oilKg: 79.9668,
    });
  });

  test('of any milling crosses JSON exactly, and is accepted', () => {
    const millings = fc.record({
      date: fc.constant('2024-11-10'),
      olivesKg: typed(100_000n, 10_000_000_000n),
      oilAmount: typed(10_000n, 5_000_000_000n),
      oilUnit: fc.constantFrom('kg', 'L'),
      oilIs: fc.constant('all'),
    });
    const isAccepted = (given) => {
      const sent = JSON.parse(JSON.stringify(sharedRecordOf('ES-J', given)));
      const { oilKg } = readShare(sent, '2024-11-10');
      const exact = exactOilKg(given.oilAmount, given.oilUnit);
      expect(String(oilKg)).toBe(exact.includes('.') ? exact.replace(/\.?0+$/, '') : exact);
    };
    fc.assert(fc.property(millings, isAccepted), { seed: 916, numRuns: 1000 });
  });
});

describe('statistics', () => {
  const statsOf = (weights) => {
    const ranked = [...weights].sort((a, b) => (yieldRatioOf(a) < yieldRatioOf(b) ? -1 : 1));
    return statsOfRanked(ranked.length, (rank) => ranked.slice(rank, rank + 2));
  };

  test('agree with QUARTILE.INC worked out in whole numbers', () => {
    // Of 2,000 kg, each kilogram of oil is 0.05%, so that many quartiles land on a half.
    const oilWeights = fc.array(fc.integer({ min: 100, max: 700 }), {
      minLength: 5,
      maxLength: 30,
    });
    const agrees = (oils) => {
      const sorted = [...oils].sort((a, b) => a - b);
      const quartile = (which) => {
        const quarters = (sorted.length - 1) * which;
        const [rank, step] = [Math.floor(quarters / 4), quarters % 4];
        return Math.floor((sorted[rank] * (4 - step) + sorted[rank + 1] * step + 4) / 8) / 10;
      };
      expect(statsOf(oils.map((oilKg) => ({ olivesKg: 2000, oilKg })))).toEqual({
        count: oils.length,
        q1: quartile(1),
        median: quartile(2),
        q3: quartile(3),
      });
    };
    fc.assert(fc.property(oilWeights, agrees), { seed: 35, numRuns: 300 });
  });

  test('round once, where two endless yields meet on a half', () => {
    // 14.1666…% and 14.3333…% average exactly 14.25%.
    const weights = [60, 70, 85, 86, 100, 110].map((oilKg) => ({ olivesKg: 600, oilKg }));
    expect(statsOf(weights).median).toBe(14.3);
  });

  test('rank yields that floating point takes for equal', () => {
    const lower = { olivesKg: 99999.99999, oilKg: 25000 };
    const higher = { olivesKg: 99999.99995, oilKg: 24999.99999 };
    expect(lower.oilKg / lower.olivesKg).toBeCloseTo(higher.oilKg / higher.olivesKg, 15);
    expect(yieldRatioOf(lower) < yieldRatioOf(higher)).toBe(true);
  });
});

describe('the in-memory pool', () => {
  test.each([
    ['offline', false, 0],
    ['refuse', true, 0],
    ['loseAnswer', false, 1],
  ])('set to %s fails, and takes the retry once mended', async (fault, isRefusal, stored) => {
    const pool = createInMemoryPool();
    pool.failWith(fault);
    const error = await pool.share(record).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(Error);
    expect(error instanceof PoolRefusal).toBe(isRefusal);
    expect(pool.records).toHaveLength(stored);

    pool.failWith(null);
    await pool.share(record);
    expect(pool.records).toEqual([record]);
  });

  test('lets a later call overtake a held one', async () => {
    const pool = createInMemoryPool();
    const release = pool.hold();
    const held = pool.share(record);
    pool.hold()();
    expect((await pool.stats('IT-BA', '2024/25')).count).toBe(0);

    release();
    await held;
    expect(pool.records).toEqual([record]);
  });
});
