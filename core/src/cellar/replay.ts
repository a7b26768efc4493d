import type { Day } from '../calendar';
import type { Centilitres } from './centilitres';
import type { PlaceId } from './container';
import type { StoredMovement } from './movement';
import { inOrder, isMeasured, postingsOf, type Posting, type Turn } from './postings';

/** A place's postings from some day on, with all that matters of the days before it. */
export interface Ledger {
  place: PlaceId;
  openingCl: Centilitres;
  /** Oil has come in, or been measured, before these postings. */
  hasBegun: boolean;
  postings: Posting[];
}

export interface Step extends Posting {
  levelCl: Centilitres;
}

export interface Replay {
  steps: Step[];
  closingCl: Centilitres;
  /** The measured level with which the place's oil begins, if it does. Nothing is known before it. */
  knownFrom: Turn | null;
  /** The steps that differ from the postings as they were stored. */
  restated: Step[];
}

/** Every level, difference and start of a fill comes from here. */
export function replay(
  { place, openingCl, hasBegun, postings }: Ledger,
  removed: StoredMovement[] = [],
  added: StoredMovement[] = [],
): Replay {
  const fresh = new Set(added.flatMap(postingsOf).filter((posting) => posting.place === place));
  const kept = postings.filter(({ seq }) => !removed.some((movement) => movement.seq === seq));
  const ordered = [...kept, ...fresh].sort(inOrder);

  let levelCl = openingCl;
  const restated: Step[] = [];
  const steps = ordered.map((posting) => {
    const beforeCl = levelCl;
    levelCl = posting.measuredCl ?? beforeCl + posting.changeCl;
    const [changeCl, startsFill] = [levelCl - beforeCl, beforeCl <= 0 && levelCl > 0];
    const step = { ...posting, changeCl, startsFill, levelCl };
    const isAsStored = changeCl === posting.changeCl && startsFill === posting.startsFill;
    if (fresh.has(posting) || !isAsStored) restated.push(step);
    return step;
  });

  const first = hasBegun ? null : ordered.find((each) => isMeasured(each) || each.changeCl > 0);
  const knownFrom = first && isMeasured(first) ? first : null;
  return { steps, closingCl: levelCl, knownFrom, restated };
}

/** Each place's whole history, from movements in their order of entry. */
export function replayAll(movements: StoredMovement[]): Map<PlaceId, Replay> {
  const ledgers = new Map<PlaceId, Ledger>();
  for (const posting of movements.flatMap(postingsOf)) {
    const { place } = posting;
    const ledger = ledgers.get(place) ?? { place, openingCl: 0, hasBegun: false, postings: [] };
    ledger.postings.push(posting);
    ledgers.set(place, ledger);
  }
  return new Map([...ledgers].map(([place, ledger]) => [place, replay(ledger)]));
}

/** A place as a record at some turn finds it. */
export interface Outlook {
  place: PlaceId;
  /** Just before the turn. */
  recordedCl: Centilitres;
  /** What the record has to fit: the level as its day ends, or before that day's next measurement. */
  heldCl: Centilitres;
  closingCl: Centilitres;
  /** The last measurement after the turn, which keeps the record from changing today's level. */
  measuredOn: Day | null;
}

export function outlookOf(ledger: Ledger, removed: StoredMovement[], turn: Turn): Outlook {
  const { steps, closingCl } = replay(ledger, removed);
  const later = steps.filter((step) => inOrder(step, turn) > 0);
  const levelBefore = (step?: Step) => (step ? step.levelCl - step.changeCl : closingCl);
  return {
    place: ledger.place,
    recordedCl: levelBefore(later[0]),
    heldCl: levelBefore(later.find((step) => step.date > turn.date || isMeasured(step))),
    closingCl,
    measuredOn: later.filter(isMeasured).pop()?.date ?? null,
  };
}
