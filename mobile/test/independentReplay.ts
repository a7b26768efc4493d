/** A place's level and the start of its fill, worked out from stored movements without `core`. */
export function replayed(movements, place) {
  let [levelCl, filledSince] = [0, null];
  const byDate = movements.toSorted((a, b) => a.date.localeCompare(b.date));
  for (const { kind, date, fromContainerId, toContainerId, amountCl, lossCl } of byDate) {
    if (['transfer', 'give', 'sale'].includes(kind) && fromContainerId === place)
      levelCl -= amountCl + lossCl;
    if (['milling', 'transfer'].includes(kind) && toContainerId === place) levelCl += amountCl;
    if (kind === 'adjust' && toContainerId === place) levelCl = amountCl;
    filledSince = levelCl > 0 ? (filledSince ?? date) : null;
  }
  return { levelCl, filledSince };
}
