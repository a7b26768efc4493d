import type { Day } from '../calendar';
import type { Comparison } from './comparison';
import { isContainer, type Place } from './container';
import { inOrder, isMeasured, type Turn } from './postings';
import type { Step } from './replay';

/** A day on which a place's oil was accounted for. */
export interface Landmark {
  kind: 'measured' | 'emptied';
  place: Place;
  day: Day;
}

function lastLandmark({ place, was, removed }: Comparison, since: Turn): [Landmark, Turn] | null {
  const later = was.steps.filter(
    (step) => inOrder(step, since) > 0 && !removed.some(({ seq }) => seq === step.seq),
  );
  const empties = ({ levelCl, changeCl }: Step) => levelCl <= 0 && levelCl > changeCl;
  const step =
    later.filter(isMeasured).pop() ?? (isContainer(place) && later.filter(empties).pop());
  if (!step) return null;
  return [{ kind: isMeasured(step) ? 'measured' : 'emptied', place, day: step.date }, step];
}

/** A milling that already stood before the landmark is not asked about again. */
export function crossedLandmark(comparison: Comparison): Landmark[] {
  const { added, removed } = comparison;
  const last = added[0] && lastLandmark(comparison, added[0]);
  return last && !removed.some((old) => inOrder(old, last[1]) < 0) ? [last[0]] : [];
}

/** The measurement, if any, that comes after all of the change. */
export function keepingLandmark(comparison: Comparison): Landmark[] {
  const turn = [...comparison.removed, ...comparison.added].sort(inOrder).pop();
  const last = turn && lastLandmark(comparison, turn);
  return last?.[0].kind === 'measured' ? [last[0]] : [];
}
