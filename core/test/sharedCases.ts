import { calculate, EMPTY_DRAFT, readDraft } from '../src/calculator';
import { readAmount } from '../src/numbers';
import cases from './calculator-cases.json';

export const EURO = { code: 'EUR', sign: '€' };

export function draftOf({ unit = 'kg', feeBasis = 'total', olivesKg, ...texts }) {
  const fields = Object.entries({ olives: olivesKg ?? '', ...texts });
  const typed = Object.fromEntries(fields.map(([field, text]) => [field, { text }]));
  return { ...EMPTY_DRAFT, ...typed, unit, feeBasis };
}

function shownFor(draft, language) {
  const { partialEntry } = readDraft(draft, language, EURO);
  const { billedFee: _notInCases, ...shown } = calculate(partialEntry);
  return { shown, partialEntry };
}

/** Each shared case with a way to run it, free of any test runner so that Hermes can run it too. */
export const sharedCases = [
  ...cases.results.map(({ why, given, shown }) => ({
    title: `${why}: ${JSON.stringify(given)}`,
    expected: shown,
    run: () => shownFor(draftOf(given), 'en').shown,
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
      const result = shownFor(draftOf({ olives, oil }), language);
      const { olivesKg, oilAmount, oilUnit } = result.partialEntry;
      return { olivesKg, oil: oilAmount, unit: oilUnit, ...result.shown };
    },
  })),
];
