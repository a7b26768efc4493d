import type { Day } from '../calendar';
import { compare, millingIn, type Change, type Comparison } from './comparison';
import { isContainer, type Place } from './container';
import type { Obstacle } from './guards';
import { crossedLandmark, keepingLandmark, type Landmark } from './landmarks';
import type { Movement, StoredMovement } from './movement';
import type { Ledger, Step } from './replay';
import { verdictOf } from './troubles';

export interface Forecast {
  /** Each place whose level today changes, as it would be. */
  levels: Place[];
  /** The measurements that keep the other places' levels as they are. */
  keptBy: Landmark[];
  /** Why the change is refused. */
  obstacle: Obstacle | undefined;
  /** The first day on which it leaves each place short or overfull, where that is no refusal. */
  doubts: Obstacle[];
  /** What a milling is being put before, although its oil may have gone in later. */
  landmark: Landmark | undefined;
  /** The postings to store. */
  restated: Step[];
}

/** Nothing has been written: the grower has to be asked first. */
export class CellarQuestion extends Error {
  readonly forecast: Forecast;

  constructor(forecast: Forecast) {
    super('The cellar has a question about a change');
    this.forecast = forecast;
  }
}

/** Among a forecast's levels, a deleted container is one that returns. */
export const returningIn = (levels: Place[]) =>
  levels.filter(isContainer).filter(({ archived }) => archived);

export const needsAsking = ({ doubts, landmark, levels }: Forecast) =>
  doubts.length > 0 || landmark !== undefined || returningIn(levels).length > 0;

/**
 * An edit keeps its turn in the order of entry, unless the oil is new to its destination. A filling
 * keeps its turn in any container, so that it stays beside the milling whose oil it takes.
 */
export const keptSeq = (before: StoredMovement[], to: Movement['toContainerId']) =>
  before.find(({ toContainerId, fillsFor }) => toContainerId === to || (fillsFor && to))?.seq;

/**
 * What a change would do, and whether it may. There must be a ledger for each place that it
 * touches, reaching back to its earliest day.
 */
export function forecast(change: Change, places: Place[], ledgers: Ledger[], today: Day): Forecast {
  const comparisons = places.flatMap((place) => {
    const ledger = ledgers.find((each) => each.place === place.id);
    return ledger ? compare(place, ledger, change) : [];
  });
  const verdicts = comparisons.map((comparison) => verdictOf(comparison, change, today));
  const refusals = verdicts.flatMap(({ refusal }) => refusal ?? []);
  const changes = ({ was, will }: Comparison) => was.closingCl !== will.closingCl;
  return {
    levels: comparisons
      .filter(changes)
      .map(({ place, will }) => ({ ...place, balanceCl: will.closingCl })),
    keptBy: comparisons.filter((each) => !changes(each)).flatMap(keepingLandmark),
    obstacle: refusals.find(({ kind }) => kind === 'overCapacity') ?? refusals[0],
    doubts: verdicts.flatMap(({ doubt }) => doubt ?? []),
    // Containers come after Unassigned, and matter more.
    landmark: millingIn(change.after) && comparisons.flatMap(crossedLandmark).pop(),
    restated: comparisons.flatMap(({ will }) => will.restated),
  };
}
