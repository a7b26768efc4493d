import { isDeepStrictEqual } from 'node:util';

// What a grower means by a load, as they would keep it on paper. It takes no rule from the app.

const NO_TERMS = { feeBasis: 'total', millFee: null, millSharePercent: null, oilIs: 'all' };

const noWeighings = () => ({ rows: [], tare: 0, unit: 'kg' });

export const emptyLoad = (oilUnit = 'kg') => ({
  millName: '',
  olivesKg: null,
  oilAmount: null,
  oilUnit,
  picking: null,
  terms: NO_TERMS,
  /** The mill that the terms began at, if any, and whether they were only carried over from it. */
  termsFrom: null,
  areCarried: false,
  weighings: { olives: noWeighings(), oil: noWeighings() },
});

const hasTerms = ({ terms }) => Boolean(terms.millFee ?? terms.millSharePercent);

/** `diary` runs in the order in which its loads were first saved. */
const termsAt = (millName, diary) =>
  diary.findLast((load) => millName && load.millName === millName && hasTerms(load))?.terms ??
  NO_TERMS;

const carrying = (load, terms) => ({
  ...load,
  terms,
  termsFrom: hasTerms({ terms }) ? load.millName : null,
  areCarried: hasTerms({ terms }),
});

/** Until there is oil, it is expected as the mill's latest receipt stated it. */
export function inMillsUnit(load, diary) {
  const { millName, oilAmount } = load;
  const receipt = diary.findLast(
    (each) => millName && each.millName === millName && each.oilAmount,
  );
  return oilAmount || !receipt ? load : { ...load, oilUnit: receipt.oilUnit };
}

export const atMill = (load, millName, diary) =>
  carrying(inMillsUnit({ ...load, millName }, diary), termsAt(millName, diary));

/** Terms that were only carried over give way to those of the mill that is named. */
export const asNamed = (load, diary) =>
  load.areCarried && load.termsFrom !== load.millName
    ? carrying(load, termsAt(load.millName, diary))
    : load;

export const isOnAnotherMillsTerms = (load, diary) =>
  !load.areCarried &&
  Boolean(load.termsFrom && load.millName) &&
  load.termsFrom !== load.millName &&
  !isDeepStrictEqual(load.terms, termsAt(load.millName, diary));

/** Until the next load is begun, the calculator follows its mill's latest terms. */
export const betweenLoads = (load, diary) =>
  load.millName && (load.areCarried || !hasTerms(load)) && !load.olivesKg && !load.oilAmount
    ? carrying(load, termsAt(load.millName, diary))
    : load;

export function nextAfter(load, diary) {
  const { millName, oilUnit, terms } = inMillsUnit(load, diary);
  return carrying({ ...emptyLoad(oilUnit), millName }, terms);
}

/** Its weighings end with its form, and its terms are its own from now on. */
export const asSaved = (load) => ({
  ...carrying(load, load.terms),
  areCarried: false,
  weighings: emptyLoad().weighings,
});

/** A waiting load keeps its mill and its terms, but for a fee or a share typed for it. */
export function finishedBy(waiting, typed) {
  const areBorrowed = typed.areCarried || ![null, waiting.millName].includes(typed.termsFrom);
  const keepsTerms = hasTerms(waiting) && (areBorrowed || !hasTerms(typed));
  const { terms, termsFrom, areCarried } = keepsTerms ? waiting : typed;
  const { millSharePercent, oilIs } = terms.millSharePercent ? terms : waiting.terms;
  return {
    ...{ ...typed, id: waiting.id, termsFrom, areCarried },
    terms: { ...terms, millSharePercent, oilIs },
    millName: waiting.millName || typed.millName,
    picking: typed.picking ?? waiting.picking,
  };
}

const totalOf = ({ rows, tare, unit }) =>
  String(rows.reduce((sum, [count, each]) => sum + count * (each - (unit === 'L' ? 0 : tare)), 0));

/** Both lists' totals go to their fields. */
export function withWeighings(load, weighings) {
  const { olives, oil } = weighings;
  return {
    ...load,
    weighings,
    ...(olives.rows.length > 0 && { olivesKg: totalOf(olives) }),
    ...(oil.rows.length > 0 && { oilAmount: totalOf(oil), oilUnit: oil.unit }),
  };
}

export function figuresOf({ olivesKg, oilAmount, oilUnit, terms }) {
  const statedKg = oilAmount * (oilUnit === 'L' ? 0.916 : 1);
  const ownPart = 1 - terms.millSharePercent / 100;
  const allKg = terms.oilIs === 'takenHome' ? statedKg / ownPart : statedKg;
  return { yieldPercent: (100 * allKg) / olivesKg, litresHome: (allKg * ownPart) / 0.916 };
}

export function costsInWords({ terms: { feeBasis, millFee, millSharePercent }, picking }) {
  const per = { per100Kg: 'q', perKg: 'kg olives' }[feeBasis];
  const terms = [
    millFee && `€${Number(millFee).toFixed(2)}/${per}`,
    millSharePercent && `${millSharePercent}% of the oil`,
  ];
  return [terms.filter(Boolean).join(' and '), picking && `Picking €${picking}.00`]
    .filter(Boolean)
    .join(' · ');
}
