import type { Language } from '../locale';
import { prefilled, type Decimal } from '../numbers';
import type { MillingDraft } from './draft';
import type { OilUnit } from './entry';
import { totalsOf, type ListTotal, type Tally, type Weighed } from './tally';

// How a load's lists of weighings and its two weights keep together.

export const WEIGHED_FIELDS = { olives: 'olivesKg', oil: 'oilAmount' } as const;

/** A list without a unit of its own is in its field's. */
export const tallyOf = ({ tallies, oilUnit }: MillingDraft, weighed: Weighed) => ({
  ...tallies[weighed],
  unit: tallies[weighed].unit ?? (weighed === 'oil' && oilUnit === 'L' ? 'L' : 'kg'),
});

export const fieldsOfTotal = (
  { weighed, total, unit }: ListTotal,
  language: Language,
): Partial<MillingDraft> => ({
  [WEIGHED_FIELDS[weighed]]: prefilled(total ?? null, language),
  ...(weighed === 'oil' && total && { oilUnit: unit }),
});

export const isTotalIn = (list: ListTotal, amount: Decimal | undefined, oilUnit: OilUnit) =>
  list.total !== undefined &&
  list.total === amount &&
  (list.weighed === 'olives' || list.unit === oilUnit);

/** A field that is empty, or was filled from its list, follows the list. One that was typed stays. */
export function changeOfTally(
  draft: MillingDraft,
  weighed: Weighed,
  tally: Tally,
  language: Language,
): Partial<MillingDraft> {
  const tallies = { ...draft.tallies, [weighed]: tally };
  const [before, after] = [draft.tallies, tallies].map((each) =>
    totalsOf(each, language).find((list) => list.weighed === weighed),
  );
  const { text, chosen } = draft[WEIGHED_FIELDS[weighed]];
  const follows = text === '' || (before && isTotalIn(before, chosen, draft.oilUnit));
  const list = after ?? { weighed, total: undefined, unit: 'kg' };
  return { tallies, ...(follows && fieldsOfTotal(list, language)) };
}

/** Puts the total of every list that has one in its field. */
export const changeOfUse = (tallies: MillingDraft['tallies'], language: Language) =>
  totalsOf(tallies, language)
    .filter(({ total }) => total)
    .reduce<Partial<MillingDraft>>(
      (change, list) => ({ ...change, ...fieldsOfTotal(list, language) }),
      { tallies },
    );
