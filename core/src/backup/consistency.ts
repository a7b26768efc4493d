import { allOilOf, kindOfField, litresOf } from '../calculator';
import { MOVEMENT_KINDS, replayAll, toCentilitres, type Movement } from '../cellar';
import { homeKgOf, type Milling } from '../diary';
import { isWithinLimits } from '../numbers';
import { photoNamesIn, type BackupContents } from './contents';
import { isPlainFileName } from './layout';
import { BackupRefusal, type BackupFault } from './refusal';

type ListName = 'containers' | 'millings' | 'waitingLoads' | 'movements' | 'photos';

/** Releases round a milling's litres differently, but none further than to a tenth. */
const ROUNDING_CL = 5;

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
  demand('duplicate', 'containers', firstWithIts('id'));
  const [hasOwnId, hasOwnPhoto] = [firstWithIts('id'), firstWithIts('photoName')];
  for (const visits of ['millings', 'waitingLoads'] as const) {
    demand('pathInName', visits, ({ photoName: name }) => name === null || isPlainFileName(name));
    demand('duplicate', visits, (visit) => hasOwnId(visit) && hasOwnPhoto(visit));
  }
  demand('duplicate', 'movements', firstWithIts('id'));
  demand('duplicate', 'movements', firstWithIts('millingId'));
  demand('duplicate', 'movements', firstWithIts('fillsFor'));
  demand('duplicate', 'photos', firstWithIts('name'));

  demand('invalidValue', 'movements', suitsItsKind);
  demand('invalidValue', 'movements', (each) => each.pricePerL === null || each.currency !== null);
  demand('invalidValue', 'millings', (each) => each.shareState === 'off' || !!each.shareProvince);
  demand('invalidValue', 'millings', hasPossibleOil);
  demand('invalidValue', 'millings', ({ date, oilDate }) => oilDate === null || oilDate > date);

  const places = new Set([null, ...containers.map(({ id }) => id)]);
  const millingIds = new Set([null, ...millings.map(({ id }) => id)]);
  const photoNames = new Set(photoNamesIn(contents));
  const inflows = new Map(movements.map((movement) => [movement.millingId, movement]));
  const fillings = new Map(movements.map((movement) => [movement.fillsFor, movement]));
  demand(
    'brokenReference',
    'movements',
    ({ fromContainerId, toContainerId, millingId, fillsFor }) =>
      places.has(fromContainerId) &&
      places.has(toContainerId) &&
      millingIds.has(millingId ?? fillsFor),
  );
  demand('brokenReference', 'millings', (milling) =>
    isOilOf(milling, inflows.get(milling.id), fillings.get(milling.id)),
  );
  demand('brokenReference', 'waitingLoads', ({ containerId }) => places.has(containerId));
  demand('brokenReference', 'photos', ({ name }) => photoNames.has(name));

  const replays = replayAll(movements.map((movement, seq) => ({ ...movement, seq })));
  demand(
    'invalidValue',
    'containers',
    ({ id, archived }) => !archived || !replays.get(id)?.closingCl,
  );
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
  const { leavesAPlace, entersAPlace } = MOVEMENT_KINDS[kind];
  if ((kind === 'milling') !== (movement.millingId !== null)) return false;
  if ((!leavesAPlace && from !== null) || (!entersAPlace && to !== null)) return false;
  if (movement.fillsFor !== null && (kind !== 'transfer' || from !== null)) return false;
  if (kind === 'transfer') return amountCl > 0 && from !== to;
  if (movement.lossCl > 0 || movement.isRacking) return false;
  return kind === 'adjust' || amountCl > 0;
}

const hasPossibleOil = (milling: Milling) =>
  (milling.oilUnit === 'percent') === (milling.yieldBasis !== null) &&
  isWithinLimits(milling.oilAmount, kindOfField('oilAmount', milling)) &&
  isWithinLimits(allOilOf(milling).amount, 'oil');

function isOilOf(milling: Milling, inflow?: Movement, filling?: Movement) {
  const day = milling.oilDate ?? milling.date;
  return (
    inflow?.date === day &&
    (!filling || (filling.date === day && inflow.toContainerId === null)) &&
    (filling ?? inflow).toContainerId === milling.containerId &&
    Math.abs(inflow.amountCl - toCentilitres(litresOf(homeKgOf(milling), 2))) <= ROUNDING_CL
  );
}
