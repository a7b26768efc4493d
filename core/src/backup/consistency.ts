import { postingsOf, type Movement, type PlaceId } from '../cellar';
import { inflowOf, type Milling } from '../diary';
import { isPlainFileName } from './layout';
import { BackupRefusal, type BackupFault } from './refusal';
import type { BackupContents } from './schemaV1';

type ListName = 'containers' | 'millings' | 'movements' | 'photos';

/** What no single field can show. A negative or overfull place is fine: the app can reach both. */
export function checkConsistency(contents: BackupContents) {
  const { containers, millings, movements } = contents;

  function demand<Name extends ListName>(
    fault: BackupFault,
    list: Name,
    holds: (record: BackupContents[Name][number]) => boolean,
  ) {
    const index = contents[list].findIndex((record) => !holds(record));
    if (index >= 0) throw new BackupRefusal(fault, `${list}.${index}`);
  }

  demand('pathInName', 'photos', ({ name }) => isPlainFileName(name));
  demand('pathInName', 'millings', ({ photoName: name }) => name === null || isPlainFileName(name));

  demand('duplicate', 'containers', firstWithIts('id'));
  demand('duplicate', 'millings', firstWithIts('id'));
  demand('duplicate', 'millings', firstWithIts('photoName'));
  demand('duplicate', 'movements', firstWithIts('id'));
  demand('duplicate', 'movements', firstWithIts('millingId'));
  demand('duplicate', 'photos', firstWithIts('name'));

  demand('invalidValue', 'movements', suitsItsKind);
  demand('invalidValue', 'movements', (each) => each.pricePerL === null || each.currency !== null);
  demand('invalidValue', 'millings', (each) => each.shareState === 'off' || !!each.shareProvince);

  const places = new Set([null, ...containers.map(({ id }) => id)]);
  const millingIds = new Set([null, ...millings.map(({ id }) => id)]);
  const photoNames = new Set(millings.map(({ photoName }) => photoName));
  const inflows = new Map(movements.map((movement) => [movement.millingId, movement]));
  demand(
    'brokenReference',
    'movements',
    ({ fromContainerId, toContainerId, millingId }) =>
      places.has(fromContainerId) && places.has(toContainerId) && millingIds.has(millingId),
  );
  demand('brokenReference', 'millings', (milling) => isInflowOf(milling, inflows.get(milling.id)));
  demand('brokenReference', 'photos', ({ name }) => photoNames.has(name));

  const balances = balancesAfter(movements);
  demand('invalidValue', 'containers', ({ id, archived }) => !archived || !balances.get(id));
}

function firstWithIts<Key extends string>(key: Key) {
  const seen = new Set<string>();
  return (record: Record<Key, string | null>) => {
    const value = record[key];
    if (value === null) return true;
    const isFirst = !seen.has(value);
    seen.add(value);
    return isFirst;
  };
}

function suitsItsKind(movement: Movement) {
  const { kind, fromContainerId: from, toContainerId: to, amountCl } = movement;
  if ((kind === 'milling') !== (movement.millingId !== null)) return false;
  if (kind === 'transfer') return amountCl > 0 && from !== to;
  if (movement.lossCl > 0 || movement.isRacking) return false;
  if (kind === 'adjust') return amountCl !== 0 && from === null;
  return amountCl > 0 && (kind === 'milling' ? from : to) === null;
}

function isInflowOf(milling: Milling, movement: Movement | undefined) {
  if (!movement) return false;
  const expected = inflowOf(milling, movement.id);
  return (['date', 'toContainerId', 'amountCl'] as const).every(
    (field) => movement[field] === expected[field],
  );
}

function balancesAfter(movements: Movement[]) {
  const balances = new Map<PlaceId, number>();
  for (const { place, changeCl } of movements.flatMap(postingsOf)) {
    balances.set(place, (balances.get(place) ?? 0) + changeCl);
  }
  return balances;
}
