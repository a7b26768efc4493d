import type { Language } from '../locale';
import {
  currencySigns,
  isRefused,
  preferring,
  readTyped,
  UNIT_SIGNS,
  valueOf,
  type AmountKind,
  type AmountReading,
  type Currency,
  type Decimal,
  type TypedAmount,
  type UnitSigns,
} from '../numbers';
import type { PartialEntry } from './costFigures';
import { isFieldShown, type DraftField, type MillingDraft } from './draft';
import type { FeeBasis, MillingEntry } from './entry';
import { exactOilKg, isUsualYield } from './yieldFigures';

type DraftReadings = Record<DraftField, AmountReading>;

interface ReadDraft {
  readings: DraftReadings;
  partialEntry: PartialEntry;
  /** Present once both weights are valid and no other field is refused. */
  entry: MillingEntry | null;
}

const EMPTY: AmountReading = { state: 'empty' };

export function kindOfField(field: DraftField, feeBasis: FeeBasis): AmountKind {
  if (field === 'olives' || field === 'oil') return field;
  if (field === 'millSharePercent') return 'millShare';
  return field === 'millFee' && feeBasis === 'perKg' ? 'ratePerKg' : 'money';
}

function signsOfField(field: DraftField, draft: MillingDraft, currency: Currency): UnitSigns {
  if (field === 'olives') return UNIT_SIGNS.kg;
  if (field === 'oil') return UNIT_SIGNS[draft.unit];
  if (field === 'millSharePercent') return UNIT_SIGNS.percent;
  const per = field === 'millFee' && draft.feeBasis !== 'total' ? UNIT_SIGNS[draft.feeBasis] : [];
  return [...currencySigns(currency), ...per];
}

export function readDraft(draft: MillingDraft, language: Language, currency: Currency): ReadDraft {
  const read = (field: DraftField) =>
    draft[field].text !== '' && isFieldShown(field, draft.feeBasis)
      ? readTyped(draft[field], {
          kind: kindOfField(field, draft.feeBasis),
          language,
          signs: signsOfField(field, draft, currency),
        })
      : EMPTY;
  const readings: DraftReadings = {
    ...likeliestWeights(draft, read('olives'), read('oil')),
    millFee: read('millFee'),
    minimumFee: read('minimumFee'),
    transport: read('transport'),
    other: read('other'),
    millSharePercent: read('millSharePercent'),
  };

  const optional = (reading: AmountReading) => (isRefused(reading) ? undefined : valueOf(reading));
  const partialEntry: PartialEntry = {
    olivesKg: valueOf(readings.olives) ?? undefined,
    oilAmount: valueOf(readings.oil) ?? undefined,
    oilUnit: draft.unit,
    feeBasis: draft.feeBasis,
    millFee: optional(readings.millFee),
    minimumFee: optional(readings.minimumFee),
    transport: optional(readings.transport),
    otherCosts: optional(readings.other),
    millSharePercent: optional(readings.millSharePercent),
  };
  return { readings, partialEntry, entry: isComplete(partialEntry) ? partialEntry : null };
}

const isComplete = (entry: PartialEntry): entry is MillingEntry =>
  Object.values(entry).every((value) => value !== undefined);

/** Takes the first pair of readings that gives a usual yield, if there is one. */
function likeliestWeights(draft: MillingDraft, olives: AmountReading, oil: AmountReading) {
  for (const olivesKg of openValues(olives, draft.olives)) {
    for (const oilAmount of openValues(oil, draft.oil)) {
      if (isUsualYield(olivesKg, exactOilKg(oilAmount, draft.unit))) {
        return { olives: preferring(olives, olivesKg), oil: preferring(oil, oilAmount) };
      }
    }
  }
  return { olives, oil };
}

function openValues(reading: AmountReading, typed: TypedAmount): Decimal[] {
  if (reading.state !== 'ok') return [];
  const { value, alternative } = reading;
  return alternative === undefined || typed.chosen === value ? [value] : [value, alternative];
}
