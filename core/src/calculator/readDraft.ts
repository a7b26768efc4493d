import type { Language } from '../locale';
import {
  currencySigns,
  isRefused,
  isWithinLimits,
  readTyped,
  UNIT_SIGNS,
  valueOf,
  type AmountKind,
  type AmountReading,
  type Currency,
  type UnitSigns,
} from '../numbers';
import { recordOf } from '../stored';
import { WAYS_OF_CHARGING } from './charging';
import {
  asksWhatOilIs,
  isFieldShown,
  yieldBasisOf,
  type DraftField,
  type MillingDraft,
} from './draft';
import {
  OPTIONAL_AMOUNTS,
  type EntryChoices,
  type LoadEntry,
  type MillingEntry,
  type PartialEntry,
} from './entry';
import { likeliestWeights } from './likeliestWeights';
import { allOilOf } from './oil';

export interface ReadDraft {
  readings: Record<DraftField, AmountReading>;
  partialEntry: PartialEntry;
  /** Present once both weights are valid and no other field is refused. */
  entry: MillingEntry | null;
  /** Present while only the oil is still to come. */
  loadEntry: LoadEntry | null;
}

const EMPTY: AmountReading = { state: 'empty' };

export function kindOfField(
  field: DraftField,
  { feeBasis, oilUnit }: Pick<EntryChoices, 'feeBasis' | 'oilUnit'>,
): AmountKind {
  if (field === 'olivesKg') return 'olives';
  if (field === 'oilAmount') return oilUnit === 'percent' ? 'statedYield' : 'oil';
  if (field === 'millSharePercent') return 'millShare';
  return field === 'millFee' ? WAYS_OF_CHARGING[feeBasis].kind : 'money';
}

function signsOfField(field: DraftField, draft: MillingDraft, currency: Currency): UnitSigns {
  if (field === 'olivesKg') return UNIT_SIGNS.kg;
  if (field === 'oilAmount') return UNIT_SIGNS[draft.oilUnit];
  if (field === 'millSharePercent') return UNIT_SIGNS.percent;
  const money = currencySigns(currency);
  if (field === 'oilPrice')
    return [...money, ...UNIT_SIGNS[draft.oilPriceUnit === 'L' ? 'perLitre' : 'perKg']];
  return field === 'millFee' ? [...money, ...WAYS_OF_CHARGING[draft.feeBasis].signs] : money;
}

export function readDraft(draft: MillingDraft, language: Language, currency: Currency): ReadDraft {
  const { oilUnit, feeBasis, oilPriceUnit } = draft;
  const read = (field: DraftField) =>
    draft[field].text !== '' && isFieldShown(field, feeBasis)
      ? readTyped(draft[field], {
          kind: kindOfField(field, draft),
          language,
          signs: signsOfField(field, draft, currency),
        })
      : EMPTY;

  const optional = recordOf(OPTIONAL_AMOUNTS, read);
  const terms: PartialEntry = {
    ...recordOf(OPTIONAL_AMOUNTS, (field) =>
      isRefused(optional[field]) ? undefined : valueOf(optional[field]),
    ),
    oilUnit,
    yieldBasis: oilUnit === 'percent' ? yieldBasisOf(draft, language) : null,
    oilIs: asksWhatOilIs(draft) ? draft.oilIs : 'all',
    feeBasis,
    oilPriceUnit,
  };
  const readings = {
    ...optional,
    ...likeliestWeights(draft, terms, read('olivesKg'), read('oilAmount')),
  };

  const load = { ...terms, olivesKg: valueOf(readings.olivesKg) ?? undefined };
  let oilAmount = valueOf(readings.oilAmount) ?? undefined;
  const allOil = allOilOf({ ...load, oilAmount });
  if (allOil && !isWithinLimits(allOil.amount, 'oil')) {
    readings.oilAmount = { state: 'oilOutOfRange', unfinished: false };
    oilAmount = undefined;
  }

  const validLoad = isComplete(load) ? load : null;
  return {
    readings,
    partialEntry: { ...load, oilAmount },
    entry: validLoad && oilAmount ? { ...validLoad, oilAmount } : null,
    loadEntry: readings.oilAmount.state === 'empty' ? validLoad : null,
  };
}

const isComplete = (entry: PartialEntry): entry is LoadEntry =>
  !Object.values(entry).includes(undefined);
