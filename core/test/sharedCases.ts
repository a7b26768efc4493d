import { calculate, EMPTY_DRAFT, netTotal, readDraft, unusualFeeOf } from '../src/calculator';
import { readAmount } from '../src/numbers';
import cases from './calculator-cases.json';
import fees from './fee-cases.json';
import receipts from './receipt-cases.json';

export const EURO = { code: 'EUR', sign: '€' };

/** The cases name these as their testIDs do. */
const FIELD_NAMES = { olives: 'olivesKg', oil: 'oilAmount', other: 'otherCosts', unit: 'oilUnit' };

export function draftOf(given) {
  const draft = { ...EMPTY_DRAFT };
  for (const [name, text] of Object.entries(given)) {
    const field = FIELD_NAMES[name] ?? name;
    draft[field] = draft[field]?.text === undefined ? text : { text };
  }
  return draft;
}

// Each file leaves out the figures that the other one is about.
const NOT_IN_CASES = [
  'billedFee',
  'unusualFee',
  'takeHomeKg',
  'keptKg',
  'keptL',
  'millCostPerLitre',
];
const NOT_IN_RECEIPTS = ['billedFee', 'olivesKgPerLitre', 'olivesKgPerOilKg'];

function shownFor(draft, language, leftOut) {
  const { partialEntry } = readDraft(draft, language, EURO);
  const shown = {
    ...calculate(partialEntry),
    unusualFee: unusualFeeOf(partialEntry, { currencyCode: EURO.code }) !== null,
  };
  for (const key of leftOut) delete shown[key];
  return { shown, partialEntry };
}

const resultCases = (results, leftOut) =>
  results.map(({ why, given, shown }) => ({
    title: `${why}: ${JSON.stringify(given)}`,
    expected: shown,
    run: () => shownFor(draftOf(given), 'en', leftOut).shown,
  }));

/** Each shared case with a way to run it, free of any test runner so that Hermes can run it too. */
export const sharedCases = [
  ...resultCases(cases.results, NOT_IN_CASES),
  ...resultCases(receipts.results, NOT_IN_RECEIPTS),
  ...resultCases(fees.results, NOT_IN_RECEIPTS),
  ...receipts.addingUp.map(({ why, weighings, tare, total }) => ({
    title: why,
    expected: { total },
    run: () => ({ total: netTotal(weighings, tare || null) }),
  })),
  ...cases.typing.map(({ typed, language, field, ...expected }) => ({
    title: `${JSON.stringify(typed)} as ${field} in ${language}`,
    expected,
    run: () => {
      const { state, value, alternative } = readAmount(typed, { kind: field, language, signs: [] });
      return { state, value, alternative };
    },
  })),
  ...cases.typingBothWeights.map(({ language, olives, oil, readAs, shown }) => ({
    title: `${olives} and ${oil} in ${language}`,
    expected: { ...readAs, ...shown },
    run: () => {
      const result = shownFor(draftOf({ olives, oil }), language, NOT_IN_CASES);
      const { olivesKg, oilAmount, oilUnit } = result.partialEntry;
      return { olivesKg, oil: oilAmount, unit: oilUnit, ...result.shown };
    },
  })),
];
