import type { Day } from '../calendar';
import type { Centilitres } from './centilitres';
import { millingIn, type Change, type Comparison } from './comparison';
import type { Obstacle } from './guards';
import type { Movement } from './movement';
import { inOrder, isMeasured, type Turn } from './postings';
import type { Replay } from './replay';

/** Gives the level after a turn. Turns must be asked for in order. */
function levelReader({ steps }: Replay, openingCl: Centilitres) {
  let read = 0;
  return (turn: Turn) => {
    while (read < steps.length && inOrder(steps[read]!, turn) <= 0) read++;
    return steps[read - 1]?.levelCl ?? openingCl;
  };
}

const isKnown = ({ knownFrom }: Replay, turn: Turn) => !knownFrom || inOrder(turn, knownFrom) >= 0;

/** Levels are judged as each day ends, and on both sides of a measurement. */
function judgedTurns({ will, removed }: Comparison) {
  const gone = removed.map((posting) => ({ ...posting, measuredCl: null }));
  return [...will.steps, ...gone].sort(inOrder).filter((turn, index, turns) => {
    const next = turns[index + 1];
    return next?.date !== turn.date || isMeasured(turn) || isMeasured(next);
  });
}

/** Only a level that the change makes worse counts, or one that nothing was known of before. */
function troublesIn(comparison: Comparison) {
  const { place, openingCl, was, will } = comparison;
  const [wasAt, willAt] = [levelReader(was, openingCl), levelReader(will, openingCl)];
  const troubles: { obstacle: Obstacle; isWorse: boolean }[] = [];
  for (const turn of judgedTurns(comparison)) {
    const [wasCl, willCl] = [wasAt(turn), willAt(turn)];
    const overCl = willCl - (place.capacityCl ?? Infinity);
    const isOver = overCl > 0 && willCl > wasCl;
    const isShort = willCl < 0 && isKnown(will, turn) && (willCl < wasCl || !isKnown(was, turn));
    if (!isOver && !isShort) continue;
    const obstacle: Obstacle = {
      kind: isOver ? 'overCapacity' : 'short',
      place: { ...place, balanceCl: wasCl },
      byCl: isOver ? overCl : -willCl,
      day: turn.date,
    };
    troubles.push({ obstacle, isWorse: isOver || willCl < wasCl });
  }
  return troubles;
}

/** A change must fit its own day. A milling's oil that has moved on is only a doubt. */
function refusalIn({ added }: Comparison, troubles: Obstacle[], { before, after }: Change) {
  const ownDay = (after.length > 0 ? added : before)[0]?.date;
  const isMilling = millingIn([...before, ...after]) !== undefined;
  return troubles.find(
    ({ kind, day }) => day === ownDay && (!isMilling || kind === 'overCapacity'),
  );
}

/** Lowering a milling's oil, where it stays in its container, may not leave a place below zero. */
function loweringBlock(
  { place, was, will }: Comparison,
  { before, after }: Change,
): Obstacle | undefined {
  const [old, edited] = [millingIn(before), millingIn(after)];
  const containerOf = (movements: Movement[]) =>
    movements.find(({ toContainerId }) => toContainerId !== null)?.toContainerId;
  const isLowered =
    old && edited && edited.amountCl < old.amountCl && containerOf(before) === containerOf(after);
  return isLowered && will.closingCl < Math.min(0, was.closingCl)
    ? { kind: 'short', place, byCl: -will.closingCl }
    : undefined;
}

/** Why one place refuses a change or, failing that, the first day that the change troubles it. */
export function verdictOf(comparison: Comparison, change: Change, today: Day) {
  const troubles = troublesIn(comparison);
  const worse = troubles.filter(({ isWorse }) => isWorse).map(({ obstacle }) => obstacle);
  const refusal = refusalIn(comparison, worse, change);
  if (!refusal) return { refusal: loweringBlock(comparison, change), doubt: troubles[0]?.obstacle };
  // A refusal that speaks of the level on screen need not name its day.
  const isNow = refusal.day === today && refusal.place.balanceCl === comparison.was.closingCl;
  return { refusal: isNow ? { ...refusal, day: undefined } : refusal };
}
