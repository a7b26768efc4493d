import fc from 'fast-check';

import { draftOf, EURO } from '../../test/sharedCases';
import { LANGUAGES } from '../locale';
import {
  calculate,
  clearedDraft,
  draftAfterSave,
  draftOfEntry,
  holdsCosts,
  likelyMixUps,
  readDraft,
} from '.';

const figuresOf = (texts) => calculate(readDraft(draftOf(texts), 'en', EURO).partialEntry);

describe('each result needs only its own inputs', () => {
  test('oil alone converts', () => {
    expect(figuresOf({ oil: '80' })).toEqual({ oilKg: '80.0', oilL: '87.3' });
  });

  test('a total fee needs no olives', () => {
    expect(figuresOf({ oil: '40', unit: 'L', millFee: '41' }).costPerLitre).toBe('1.03');
  });

  test('a rate needs olives, whatever else is paid', () => {
    const figures = figuresOf({ oil: '40', millFee: '18', feeBasis: 'per100Kg', transport: '20' });
    expect(Object.keys(figures)).toEqual(['oilKg', 'oilL']);
  });

  test('the total paid needs no oil', () => {
    expect(figuresOf({ olives: '500', millFee: '18', feeBasis: 'per100Kg', other: '5' })).toEqual({
      billedFee: '90.00',
      totalCost: '95.00',
    });
  });

  test.each(['millFee', 'minimumFee', 'transport', 'other', 'millSharePercent'])(
    'an invalid %s hides the cost per litre but not the yield',
    (field) => {
      const valid = { olives: '500', oil: '80', feeBasis: 'perKg', millFee: '1', transport: '9' };
      const figures = figuresOf({ ...valid, [field]: 'x' });
      expect(figures.costPerLitre).toBeUndefined();
      expect(figures.yieldPercent).toBe('16.0');
    },
  );

  test.each(['500', 'x'])('a minimum of %s that is not on screen never counts', (minimumFee) => {
    const texts = { oil: '40', unit: 'L', minimumFee };
    expect(figuresOf({ ...texts, millFee: '41' }).costPerLitre).toBe('1.03');
    expect(holdsCosts(draftOf(texts))).toBe(false);
  });
});

describe('two readings', () => {
  test('a chosen reading stands, and the other weight follows it', () => {
    const draft = draftOf({ olives: '14.275', oil: '1.596' });
    draft.olives.chosen = '14.275';
    expect(readDraft(draft, 'hr', EURO).readings).toMatchObject({
      olives: { value: '14.275', alternative: '14275' },
      oil: { value: '1.596', alternative: '1596' },
    });
  });

  test('a chosen reading stands even when its yield is unusual', () => {
    const draft = draftOf({ olives: '1.250', oil: '200' });
    draft.olives.chosen = '1.25';
    expect(readDraft(draft, 'it', EURO).entry.olivesKg).toBe('1.25');
  });
});

test.each([
  ['3.5', '80', 'kg', ['quintals: 350, 80']],
  ['80', '500', 'kg', ['quintals: 8000, 500', 'swapped: 500, 80']],
  ['100', '400', 'L', ['swapped: 400, 100']],
  ['2000', '30000', 'kg', ['swapped: 30000, 2000']],
  ['500', '8', 'kg', []],
  ['500', '80', 'kg', []],
])('%s kg and %s %s could be these slips: %j', (olives, oil, unit, expected) => {
  const slips = likelyMixUps(olives, oil, unit);
  expect(slips.map((slip) => `${slip.kind}: ${slip.olivesKg}, ${slip.oilAmount}`)).toEqual(
    expected,
  );
});

test('Clear keeps only the unit; a save keeps the mill’s terms', () => {
  const terms = {
    unit: 'L',
    feeBasis: 'perKg',
    millFee: '2',
    minimumFee: '5',
    millSharePercent: '9',
  };
  const draft = draftOf({ ...terms, olives: '500', oil: '80', transport: '1', other: '2' });
  expect(clearedDraft(draft)).toEqual(draftOf({ unit: 'L' }));
  expect(draftAfterSave(draft)).toEqual(draftOf(terms));
  expect(draftAfterSave(draftOf({ millFee: '60' }))).toEqual(draftOf({}));
});

describe('against a BigInt reference', () => {
  const ONE = 100_000n;
  const text = (scaled, places = 5) => {
    const digits = scaled.toString().padStart(places + 1, '0');
    return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
  };
  const halfUp = (top, bottom, places) =>
    (2n * top * 10n ** BigInt(places) + bottom) / (2n * bottom);
  const ratio = (top, bottom, places) => text(halfUp(top, bottom, places), places);

  // Few decimals make exact halves common.
  const scaled = (min, max) =>
    fc
      .tuple(fc.bigInt({ min, max }), fc.constantFrom(1n, 100n, 10_000n, ONE))
      .map(([value, step]) => (value - (value % step) < min ? min : value - (value % step)));
  const amount = (min, small, max) => fc.oneof(scaled(min, small * ONE), scaled(min, max * ONE));
  const money = amount(0n, 400n, 10_000_000n);
  const inputs = fc.record({
    olives: amount(ONE, 800n, 100_000n),
    oil: amount(ONE / 10n, 120n, 50_000n),
    unit: fc.constantFrom('kg', 'L'),
    feeBasis: fc.constantFrom('total', 'per100Kg', 'perKg'),
    fee: amount(0n, 30n, 999n),
    minimum: money,
    transport: money,
    other: money,
    share: fc.oneof(fc.constant(0n), scaled(0n, 50n * ONE)),
  });
  const draftFor = (given) =>
    draftOf({
      olives: text(given.olives),
      oil: text(given.oil),
      unit: given.unit,
      feeBasis: given.feeBasis,
      millFee: text(given.fee),
      minimumFee: text(given.minimum),
      transport: text(given.transport),
      other: text(given.other),
      millSharePercent: text(given.share),
    });

  function reference({ olives, oil, unit, feeBasis, fee, minimum, transport, other, share }) {
    // Litres are litresTop / litresBottom; grams are scaled by ONE.
    const [litresTop, litresBottom] = unit === 'L' ? [oil, ONE] : [oil * 1000n, ONE * 916n];
    const grams = oil * (unit === 'L' ? 916n : 1000n);
    const byRate = halfUp(fee * olives, ONE * ONE * (feeBasis === 'perKg' ? 1n : 100n), 2);
    const least = halfUp(minimum, ONE, 2);
    const cents = feeBasis === 'total' ? halfUp(fee, ONE, 2) : byRate > least ? byRate : least;
    const total = cents * 1000n + transport + other;
    const [homeTop, homeBottom] = [litresTop * (100n * ONE - share), litresBottom * 100n * ONE];
    return {
      yieldPercent: ratio(grams, olives * 10n, 1),
      litresPer100Kg: ratio(litresTop * 100n * ONE, litresBottom * olives, 1),
      oilKg: ratio(grams, ONE * 1000n, 1),
      oilL: ratio(litresTop, litresBottom, 1),
      olivesKgPerLitre: ratio(olives * litresBottom, ONE * litresTop, 1),
      olivesKgPerOilKg: ratio(olives * 1000n, grams, 1),
      unusualYield: grams < olives * 50n || grams > olives * 350n,
      takeHomeL: share > 0n ? ratio(homeTop, homeBottom, 1) : undefined,
      billedFee: cents > 0n ? text(cents, 2) : undefined,
      totalCost: total > 0n ? ratio(total, ONE, 2) : undefined,
      costPerLitre: total > 0n ? ratio(total * homeBottom, ONE * homeTop, 2) : undefined,
    };
  }

  test('every figure agrees', () => {
    const agrees = (given) =>
      expect(calculate(readDraft(draftFor(given), 'en', EURO).entry)).toEqual(reference(given));
    fc.assert(fc.property(inputs, agrees), { seed: 916, numRuns: 2000 });
  });

  test('an entry put back into the fields reads as itself, in every language', () => {
    const roundTrips = (given, language) => {
      const { entry } = readDraft(draftFor(given), 'en', EURO);
      expect(readDraft(draftOfEntry(entry, language), language, EURO).entry).toEqual(entry);
    };
    fc.assert(fc.property(inputs, fc.constantFrom(...LANGUAGES), roundTrips), {
      seed: 35,
      numRuns: 1000,
    });
  });
});
