import type { Day } from '@olive/core/calendar';
import {
  inOrder,
  isContainer,
  isMeasured,
  lastRackedOn,
  MOVEMENT_KINDS,
  nextRackingOn,
  replayAll,
  saleTotal,
  toLitres,
  type Centilitres,
  type Movement,
  type Place,
  type StockedContainer,
  type StoredMovement,
} from '@olive/core/cellar';
import type { Milling } from '@olive/core/diary';

import { day, figure, tableOf, text, type Cell } from './table';
import { inUnit, type Wording } from './wording';

const litres = (amount: Centilitres | null) => (amount === null ? null : figure(toLitres(amount)));

/** Unassigned has a row too, so that the column of litres adds up to the cellar's total. */
export function containersTable(places: Place[], today: Day, wording: Wording) {
  const { t, place, yesOrNo } = wording;
  const ifContainer = (cellOf: (container: StockedContainer) => Cell) => (row: Place) =>
    isContainer(row) ? cellOf(row) : null;
  return tableOf(t('sheets.containers'), places, (row) => row, [
    [t('cellar.name'), ({ id }) => place(id)],
    [t('cellar.type'), ifContainer(({ type }) => text(t(`containerTypes.${type}`)))],
    [inUnit(t('cellar.capacity'), 'L'), ({ capacityCl }) => litres(capacityCl)],
    [inUnit(t('cellar.holds'), 'L'), ({ balanceCl }) => litres(balanceCl)],
    [
      inUnit(t('cellar.rackEvery'), t('cellar.days')),
      ifContainer((each) => figure(each.rackIntervalDays)),
    ],
    [t('cellar.lastRacked'), ifContainer((each) => day(lastRackedOn(each, today)))],
    [t('cellar.nextRacking'), ifContainer((each) => day(nextRackingOn(each, today)))],
    [t('sheets.addedOn'), ifContainer(({ addedOn }) => day(addedOn))],
    [t('sheets.archived'), ifContainer(({ archived }) => yesOrNo(archived))],
  ]);
}

/** Oldest first, and within a day in the order of entry. */
export function movementsTable(movements: StoredMovement[], millings: Milling[], wording: Wording) {
  const { t, place, yesOrNo } = wording;
  const millNames = new Map<string | null, string>(
    millings.map((each) => [each.id, each.millName]),
  );
  const byDate = [...movements].sort(inOrder);
  const measurements = [...replayAll(movements).values()].flatMap(({ steps }) =>
    steps.filter(isMeasured),
  );
  const differences = new Map(measurements.map(({ seq, changeCl }) => [seq, changeCl]));
  const isTransfer = ({ kind }: Movement) => kind === 'transfer';
  return tableOf(t('sheets.movements'), byDate, (row) => row, [
    [t('forms.date'), ({ date }) => day(date)],
    [t('cellar.type'), ({ kind }) => text(t(`movementKinds.${kind}`))],
    [
      t('cellar.from'),
      (row) => (MOVEMENT_KINDS[row.kind].leavesAPlace ? place(row.fromContainerId) : null),
    ],
    [
      t('cellar.to'),
      (row) => (MOVEMENT_KINDS[row.kind].entersAPlace ? place(row.toContainerId) : null),
    ],
    [
      inUnit(t('figures.oil'), 'L'),
      ({ seq, amountCl }) => litres(differences.get(seq) ?? amountCl),
    ],
    [t('cellar.realLevel'), ({ kind, amountCl }) => (kind === 'adjust' ? litres(amountCl) : null)],
    [inUnit(t('cellar.sediment'), 'L'), (row) => (isTransfer(row) ? litres(row.lossCl) : null)],
    [t('cellar.racking'), (row) => (isTransfer(row) ? yesOrNo(row.isRacking) : null)],
    [t('diary.mill'), ({ millingId, fillsFor }) => text(millNames.get(millingId ?? fillsFor))],
    [t('cellar.recipient'), ({ recipient }) => text(recipient)],
    [t('cellar.pricePerLitre'), ({ pricePerL }) => figure(pricePerL)],
    [t('settings.currency'), ({ currency }) => text(currency)],
    [t('cellar.saleTotal'), (row) => figure(saleTotal(row), 'hundredths')],
  ]);
}
