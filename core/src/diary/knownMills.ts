import {
  chargeOf,
  millKeepsOil,
  termsOf,
  type EntryChoices,
  type LoadEntry,
  type MillTerms,
} from '../calculator';
import { seasonOf, type SeasonId } from '../calendar';
import type { Decimal } from '../numbers';
import { foldedName } from '../text';
import type { MillVisit } from './milling';
import type { MillingForm } from './millingForm';

/** A milling or, without its oil, a waiting load. */
export interface PastVisit extends LoadEntry, Pick<MillVisit, 'millName' | 'date' | 'currency'> {
  oilAmount?: Decimal;
}

export interface Mill {
  name: string;
  terms: MillTerms | null;
  /** Those of the visit that its terms come from. */
  seasonId: SeasonId | null;
  currency: string | null;
  /** How its latest receipt stated the oil. */
  statesOilIn?: Pick<EntryChoices, 'oilUnit' | 'yieldBasis'>;
}

export const millWithoutTerms = (name: string): Mill => ({
  name,
  terms: null,
  seasonId: null,
  currency: null,
});

export const isSameMill = (name: string, other: string) => foldedName(name) === foldedName(other);

export const millNamed = (name: string, mills: Mill[]) =>
  mills.find((mill) => isSameMill(mill.name, name));

function millOf(visits: [PastVisit, ...PastVisit[]], currency: string): Mill {
  const receipt = visits.find(({ oilAmount }) => oilAmount !== undefined);
  const mill = {
    ...millWithoutTerms(visits[0].millName),
    statesOilIn: receipt && { oilUnit: receipt.oilUnit, yieldBasis: receipt.yieldBasis },
  };
  const latest = visits.find((visit) => visit.currency === currency && termsOf(visit));
  if (!latest) return mill;
  // A stated yield does not say what the mill means by an oil figure.
  const { oilIs } =
    visits.find((each) => each.oilUnit !== 'percent' && millKeepsOil(each)) ?? latest;
  return {
    ...mill,
    terms: termsOf({ ...latest, oilIs }),
    seasonId: seasonOf(latest.date),
    currency,
  };
}

/** Each mill with the terms of its latest visit that has any. Both lists run from the latest. */
export function knownMills(visits: PastVisit[], currency: string): Mill[] {
  const byMill = new Map<string, [PastVisit, ...PastVisit[]]>();
  for (const visit of visits) {
    const key = foldedName(visit.millName);
    const later = byMill.get(key);
    if (later) later.push(visit);
    else if (key) byMill.set(key, [visit]);
  }
  return [...byMill.values()].map((each) => millOf(each, currency));
}

export const latestWithFee = (visits: PastVisit[], currency: string) =>
  visits.find((visit) => visit.currency === currency && chargeOf(visit));

/** A new load joins its mill under the name already in use. An edit may be mending that name. */
export const nameToSave = (
  { millName, origin }: Pick<MillingForm, 'millName' | 'origin'>,
  mills: Mill[],
) => (origin === 'new' ? millNamed(millName, mills)?.name : undefined) ?? millName;
