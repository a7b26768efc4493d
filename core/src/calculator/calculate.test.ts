import fc from 'fast-check';

import { draftOf, EURO } from '../../test/sharedCases';
import { LANGUAGES } from '../locale';
import {
  calculate,
  changedDraft,
  clearedDraft,
  EMPTY_DRAFT,
  FEE_BASES,
  missingForCost,
  readStoredDraft,
  unusualFeeOf,
  unusualYieldPercent,
  expectedLitres,
  draftOfEntry,
  isPaidInOilAlone,
  likelyMixUps,
  readDraft,
} from '.';

const entryOf = (texts, language = 'en') => readDraft(draftOf(texts), language, EURO).partialEntry;
const figuresOf = (texts) => calculate(entryOf(texts));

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

  test('a rate on the oil needs no olives, and waits for the oil', () => {
    const rate = { millFee: '22', feeBasis: 'perOilKg' };
    expect(figuresOf({ ...rate, oil: '100' }).billedFee).toBe('2200.00');
    expect(missingForCost(entryOf({ ...rate, oil: '100' }))).toBeUndefined();
    expect(figuresOf({ ...rate, olives: '500', minimumFee: '30' })).toEqual({});
  });

  test('the total paid needs no oil', () => {
    expect(figuresOf({ olives: '500', millFee: '18', feeBasis: 'per100Kg', other: '5' })).toEqual({
      billedFee: '90.00',
      totalCost: '95.00',
    });
  });

  test.each(['millFee', 'minimumFee', 'picking', 'transport', 'other', 'millSharePercent'])(
    'an invalid %s hides the cost per litre but not the yield',
    (field) => {
      const valid = { olives: '500', oil: '80', feeBasis: 'perKg', millFee: '1', transport: '9' };
      const figures = figuresOf({ ...valid, [field]: 'x' });
      expect(figures.costPerLitre).toBeUndefined();
      expect(missingForCost(entryOf({ ...valid, [field]: 'x' }))).toMatch(field);
      expect(figures.yieldPercent).toBe('16.0');
    },
  );

  test.each(['500', 'x'])('a minimum of %s that is not on screen never counts', (minimumFee) => {
    const texts = { oil: '40', unit: 'L', minimumFee };
    expect(figuresOf({ ...texts, millFee: '41' }).costPerLitre).toBe('1.03');
  });
});

test.each([
  [{ millSharePercent: '12' }, true],
  [{ millSharePercent: '12', millFee: '0', oilPrice: '9' }, true],
  [{ millSharePercent: '12', picking: '5' }, false],
  [{ millSharePercent: '12', transport: 'x' }, false],
  [{}, false],
])('%j is paid in oil alone: %s', (texts, expected) => {
  expect(isPaidInOilAlone(entryOf(texts))).toBe(expected);
});

test('oil taken home gives no yield while the share cannot be read', () => {
  expect(
    figuresOf({ olives: '35', oil: '3.5', oilIs: 'takenHome', millSharePercent: 'x' }),
  ).toEqual({});
});

test.each([
  [{ olives: '1', oil: '5', unit: 'percent' }],
  [{ olives: '100000', oil: '30000', oilIs: 'takenHome', millSharePercent: '50' }],
])('%j is refused, because all the oil is past its limits', (texts) => {
  const { readings, entry, loadEntry } = readDraft(draftOf(texts), 'en', EURO);
  expect([readings.oilAmount.state, entry, loadEntry]).toEqual(['oilOutOfRange', null, null]);
});

describe('two readings', () => {
  test.each(['perKg', 'perOilKg'])('a rate of 1.250 %s is 1.25 in every language', (feeBasis) => {
    for (const language of LANGUAGES)
      expect(entryOf({ feeBasis, millFee: '1.250' }, language).millFee).toBe('1.25');
  });

  test('a chosen reading stands, and the other weight follows it', () => {
    const draft = draftOf({ olives: '14.275', oil: '1.596' });
    draft.olivesKg.chosen = '14.275';
    expect(readDraft(draft, 'hr', EURO).entry).toMatchObject({
      olivesKg: '14.275',
      oilAmount: '1.596',
    });
  });

  test('a chosen reading stands even when its yield is unusual', () => {
    const draft = draftOf({ olives: '1.250', oil: '200' });
    draft.olivesKg.chosen = '1.25';
    expect(readDraft(draft, 'it', EURO).entry.olivesKg).toBe('1.25');
  });

  test.each([
    ['1.250', '187,5'],
    ['1,250', '600'],
  ])('%s kg of olives beside %s kg of oil can only be 1250', (olives, oil) => {
    expect(readDraft(draftOf({ olives, oil }), 'it', EURO).readings.olivesKg).toEqual({
      state: 'ok',
      value: '1250',
      interpreted: true,
    });
  });

  test('a draft reads the same in every language but the one it was typed in', () => {
    const draft = changedDraft(
      EMPTY_DRAFT,
      draftOf({ olives: '1.250', oil: '15', unit: 'percent', millFee: '1.480' }),
      'fr',
    );
    for (const language of LANGUAGES) {
      expect(readDraft(draft, language, EURO).entry).toMatchObject({
        olivesKg: '1250',
        yieldBasis: 'litres',
        millFee: '1480',
      });
    }
  });
});

test.each([
  ['3.5', '80', 'kg', ['quintals: 350, 80']],
  ['80', '500', 'kg', ['swapped: 500, 80', 'quintals: 8000, 500']],
  ['100', '400', 'L', ['swapped: 400, 100']],
  ['2000', '30000', 'kg', ['swapped: 30000, 2000']],
  ['0,8', '12', 'kg', ['quintals: 80, 12', 'swapped: 12, 0.8']],
  ['4.500', '75', 'kg', ['quintals: 450, 75', 'swapped: 75, 4.5']],
  ['2,7', '450', 'kg', ['tonnes: 2700, 450']],
  ['200', '1.250', 'kg', ['swapped: 1250, 200', 'quintals: 20000, 1250']],
  ['9000', '60000', 'kg', ['swapped: 60000, 9000']],
  ['500', '8', 'kg', []],
  ['500', '80', 'kg', []],
  ['5', '40', 'percent', []],
])('%s kg and %s %s could be these slips: %j', (olives, oil, unit, expected) => {
  for (const language of ['it', 'en']) {
    const slips = likelyMixUps(
      draftOf({ olives, oil }),
      entryOf({ olives, oil, unit }, language),
      language,
    );
    expect(slips.map((slip) => `${slip.kind}: ${slip.olivesKg}, ${slip.oilAmount}`)).toEqual(
      expected,
    );
  }
});

test.each([
  ['35.02', '35.02'],
  ['4.9996', '4.9996'],
  ['35.26', '35.3'],
])('a yield of %s%% is warned of as %s%%', (oilKg, shown) => {
  expect(unusualYieldPercent('100', oilKg)).toBe(shown);
});

test('a stored draft keeps what can be read of it, and nothing else', () => {
  const stored = {
    olivesKg: { text: '500', colour: 'red' },
    oilAmount: 80,
    oilUnit: 'gallons',
    feeBasis: 'perKg',
    extra: 1,
  };
  expect(readStoredDraft(stored)).toStrictEqual(draftOf({ olives: '500', feeBasis: 'perKg' }));
  for (const odd of [null, 'text', 7, []]) expect(readStoredDraft(odd)).toStrictEqual(EMPTY_DRAFT);
});

test('Clear keeps only the unit', () => {
  const draft = draftOf({
    olives: '500',
    unit: 'L',
    feeBasis: 'perKg',
    millFee: '2',
    oilPrice: '9',
  });
  const mill = { name: 'Lower mill', terms: 'carried', seasonId: '2024/25', currency: 'EUR' };
  expect(clearedDraft({ ...draft, mill })).toEqual(draftOf({ unit: 'L' }));
});

test.each([
  ['700', null, '153'],
  ['700', '10', '138'],
  ['40', '10', '7.9'],
])('%s kg at 20%%, with %s%% kept, should bring home about %s L', (olivesKg, share, litres) => {
  expect(expectedLitres(olivesKg, share, { olivesKg: '500', oilKg: '100' })).toBe(litres);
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
    olives: amount(10n * ONE, 800n, 100_000n),
    oil: amount(ONE / 10n, 120n, 25_000n),
    stated: scaled(ONE, 50n * ONE),
    unit: fc.constantFrom('kg', 'L'),
    typed: fc.constantFrom('all', 'takenHome', 'yield'),
    feeBasis: fc.constantFrom(...FEE_BASES),
    fee: amount(0n, 30n, 999n),
    minimum: money,
    own: fc.oneof(fc.constant([0n, 0n, 0n]), fc.tuple(money, money, money)),
    share: fc.oneof(fc.constant(0n), scaled(0n, 50n * ONE)),
    price: money,
    priceUnit: fc.constantFrom('kg', 'L'),
  });

  const draftFor = (given) =>
    draftOf({
      olives: text(given.olives),
      ...(given.typed === 'yield'
        ? {
            oil: text(given.stated),
            unit: 'percent',
            yieldBasis: given.unit === 'L' ? 'litres' : 'weight',
            oilIs: 'takenHome',
          }
        : { oil: text(given.oil), unit: given.unit, oilIs: given.typed }),
      feeBasis: given.feeBasis,
      millFee: text(given.fee),
      minimumFee: text(given.minimum),
      picking: text(given.own[0]),
      transport: text(given.own[1]),
      other: text(given.own[2]),
      millSharePercent: text(given.share),
      oilPrice: text(given.price),
      oilPriceUnit: given.priceUnit,
    });

  function reference({
    olives,
    oil,
    stated,
    unit,
    typed,
    feeBasis,
    fee,
    minimum,
    own,
    share,
    price,
    priceUnit,
  }) {
    const WHOLE = 100n * ONE;
    const all = {
      all: oil,
      takenHome: halfUp(oil * WHOLE, WHOLE - share, 0),
      yield: halfUp(olives * stated, WHOLE, 0),
    }[typed];
    // Weights are whole numbers of 1 / KG of a kilogram, and LITRE of those is a litre.
    const [KG, LITRE] = [ONE * 1000n * WHOLE, ONE * 916n * WHOLE];
    const perUnit = unit === 'L' ? 916n : 1000n;
    const weight = all * perUnit * WHOLE;
    const home = typed === 'takenHome' ? oil * perUnit * WHOLE : all * perUnit * (WHOLE - share);
    const olivesWeight = olives * 1000n * WHOLE;
    const charged = {
      total: KG,
      per100Kg: olivesWeight / 100n,
      perKg: olivesWeight,
      perOilKg: weight,
    }[feeBasis];
    const byRate = halfUp(fee * charged, ONE * KG, 2);
    const least = halfUp(minimum, ONE, 2);
    const cents = feeBasis === 'total' ? halfUp(fee, ONE, 2) : byRate > least ? byRate : least;
    const others = own[0] + own[1] + own[2];
    const total = cents * 1000n + others;
    const worth = (oilWeight) =>
      ratio(oilWeight * price, ONE * (priceUnit === 'L' ? LITRE : KG), 2);
    const [feeTop, feeBottom] = [fee * charged, ONE * olivesWeight];
    const when = (holds, value) => (holds ? value : undefined);
    return {
      yieldPercent: ratio(weight * 100n, olivesWeight, 1),
      litresPer100Kg: ratio(weight * 100n * KG, olivesWeight * LITRE, 1),
      oilKg: ratio(weight, KG, 1),
      oilL: ratio(weight, LITRE, 1),
      olivesKgPerLitre: ratio(olivesWeight * LITRE, weight * KG, 1),
      olivesKgPerOilKg: ratio(olivesWeight, weight, 1),
      unusualYield: weight * 100n < olivesWeight * 5n || weight * 100n > olivesWeight * 35n,
      unusualFee:
        fee > 0n &&
        (((feeBasis !== 'total' || fee > 500n * ONE) && feeTop > 3n * feeBottom) ||
          (share === 0n && 20n * feeTop < feeBottom)),
      takeHomeKg: when(share > 0n, ratio(home, KG, 1)),
      takeHomeL: when(share > 0n, ratio(home, LITRE, 1)),
      keptKg: when(share > 0n, ratio(weight - home, KG, 1)),
      keptL: when(share > 0n, ratio(weight - home, LITRE, 1)),
      billedFee: when(cents > 0n, text(cents, 2)),
      totalCost: when(total > 0n, ratio(total, ONE, 2)),
      costPerLitre: when(total > 0n, ratio(total * LITRE, ONE * home, 2)),
      millCostPerLitre: when(cents > 0n && others > 0n, ratio(cents * LITRE, 100n * home, 2)),
      takeHomeValue: when(price > 0n, worth(home)),
      keptValue: when(price > 0n && share > 0n, worth(weight - home)),
    };
  }

  test('every figure agrees', () => {
    const agrees = (given) => {
      const { entry } = readDraft(draftFor(given), 'en', EURO);
      expect({
        ...calculate(entry),
        unusualFee: unusualFeeOf(entry, { currencyCode: 'EUR' }) !== null,
      }).toEqual(reference(given));
    };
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
