import type { ContentsV2 } from './schemaV2';

// Frozen with version 2, so it reads movements by that version's rule: each one is a difference.
// The database's migration does the same in SQL.

type MovementV2 = ContentsV2['movements'][number];

/** Gives a function that applies a movement, and says what its destination then holds. */
function runningLevels() {
  const levels = new Map<string | null, number>();
  const add = (place: string | null, changeCl: number) =>
    levels.set(place, (levels.get(place) ?? 0) + changeCl);
  return ({ kind, fromContainerId, toContainerId, amountCl, lossCl }: MovementV2) => {
    if (kind !== 'milling' && kind !== 'adjust') add(fromContainerId, -amountCl - lossCl);
    if (kind !== 'give' && kind !== 'sale') add(toContainerId, amountCl);
    return levels.get(toContainerId) ?? 0;
  };
}

/** A correction becomes the level that it leaves by date, so every level after it stays. */
function measuredLevels(movements: MovementV2[]) {
  const apply = runningLevels();
  const byDate = movements
    .map((movement, seq) => ({ movement, seq, date: movement.date }))
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date) || a.seq - b.seq);
  return new Map(byDate.map(({ movement }) => [movement, apply(movement)]));
}

/** "Fill it and leave the rest" left no link, but its transfer comes straight after its milling. */
const mayFillFor = (transfer: MovementV2, inflow: MovementV2) =>
  inflow.kind === 'milling' &&
  inflow.toContainerId === null &&
  transfer.kind === 'transfer' &&
  transfer.fromContainerId === null &&
  transfer.date === inflow.date &&
  transfer.amountCl < inflow.amountCl &&
  transfer.lossCl === 0 &&
  !transfer.isRacking;

export function cellarToV3({ containers, millings, movements }: ContentsV2) {
  const capacities = new Map<string | null, number>(
    containers.map(({ id, capacityCl }) => [id, capacityCl]),
  );
  const measured = measuredLevels(movements);
  const applyAsEntered = runningLevels();
  const upgraded = movements.map((movement, index) => {
    const previous = movements[index - 1];
    const isToTheBrim = applyAsEntered(movement) === capacities.get(movement.toContainerId);
    return {
      ...movement,
      amountCl: movement.kind === 'adjust' ? measured.get(movement)! : movement.amountCl,
      fillsFor:
        isToTheBrim && previous && mayFillFor(movement, previous) ? previous.millingId : null,
    };
  });
  const filled = new Map(upgraded.map(({ fillsFor, toContainerId }) => [fillsFor, toContainerId]));
  return {
    containers: containers.map((container) => ({ ...container, earlierMarks: '' })),
    millings: millings.map((milling) => ({
      ...milling,
      oilDate: null,
      containerId: filled.get(milling.id) ?? milling.containerId,
    })),
    movements: upgraded,
  };
}
