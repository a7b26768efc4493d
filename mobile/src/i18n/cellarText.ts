import {
  isContainer,
  MOVEMENT_KINDS,
  saleTotal,
  type Forecast,
  type HistoryEntry,
  type Landmark,
  type Obstacle,
  type Place,
  type PlaceId,
} from '@olive/core/cellar';
import type { TFunction } from 'i18next';

import type { Formats } from './formats';

export const placeName = (place: Pick<Place, 'name'> | undefined, t: TFunction) =>
  place?.name ?? t('cellar.unassigned');

export const levelText = ({ balanceCl, capacityCl }: Place, t: TFunction, formats: Formats) =>
  capacityCl === null
    ? formats.litres(balanceCl)
    : t('cellar.level', { holds: formats.litres(balanceCl), capacity: formats.litres(capacityCl) });

/** One sentence for each place that a change leaves at a new level. */
export const newLevelsText = (levels: Place[], t: TFunction, formats: Formats) =>
  levels.map((place) => {
    const values = { name: placeName(place, t), level: formats.litres(place.balanceCl) };
    if (isContainer(place) && place.archived) return t('cellar.willReturn', values);
    return t(place.balanceCl < 0 ? 'cellar.willBeNegative' : 'cellar.willHold', values);
  });

export const landmarkValues = ({ place, day }: Landmark, t: TFunction, formats: Formats) => ({
  name: placeName(place, t),
  day: formats.day(day),
});

export const keptLevelsText = (keptBy: Landmark[], t: TFunction, formats: Formats) =>
  keptBy.map((landmark) => t('cellar.measuredLater', landmarkValues(landmark, t, formats)));

export const obstacleValues = ({ place, day, byCl }: Obstacle, t: TFunction, formats: Formats) => ({
  name: placeName(place, t),
  day: day && formats.day(day),
  holds: formats.litres(place.balanceCl),
  capacity: formats.litres(place.capacityCl ?? 0),
  by: formats.litres(byCl),
});

/** The days that a change leaves short or overfull. */
export const doubtsText = (doubts: Obstacle[], t: TFunction, formats: Formats) => [
  ...doubts.map((doubt) =>
    t(
      `cellar.${doubt.kind === 'short' ? 'laterShort' : 'laterOver'}`,
      obstacleValues(doubt, t, formats),
    ),
  ),
  ...(doubts.length > 0 ? [t('cellar.mayBeMissing')] : []),
];

export const deletionText = (
  { doubts, levels, keptBy }: Forecast,
  t: TFunction,
  formats: Formats,
) => [
  ...doubtsText(doubts, t, formats),
  ...newLevelsText(levels, t, formats),
  ...keptLevelsText(keptBy, t, formats),
];

/** A movement as a history tells it. A place's own history does not name that place. */
export function historyText(entry: HistoryEntry, places: Place[], t: TFunction, formats: Formats) {
  const { kind, changeCl, amountCl, lossCl, pricePerL, currency } = entry;
  const { leavesAPlace, entersAPlace } = MOVEMENT_KINDS[kind];
  const nameOf = (id: PlaceId) =>
    placeName(
      places.find((place) => place.id === id),
      t,
    );
  const namesSource = leavesAPlace && (changeCl === null || changeCl > 0);
  const namesDestination = entersAPlace && (changeCl === null || (leavesAPlace && changeCl < 0));
  const total = saleTotal(entry);
  const sediment =
    changeCl === null ? 'cellar.plusSediment' : changeCl < 0 && 'cellar.ofWhichSediment';
  const shownCl = changeCl ?? entry.differenceCl ?? (entersAPlace ? amountCl : -amountCl);
  const isGain = shownCl > 0 && (changeCl !== null || !leavesAPlace);

  const details = [
    formats.day(entry.date),
    kind === 'adjust' && t('cellar.measured', { litres: formats.litres(amountCl) }),
    entry.millName ?? entry.recipient,
    namesSource && t('cellar.cameFrom', { name: nameOf(entry.fromContainerId) }),
    namesDestination && t('cellar.wentTo', { name: nameOf(entry.toContainerId) }),
    pricePerL && currency && `${formats.money(pricePerL, currency)}/L`,
    total && currency && `${t('cellar.saleTotal')} ${formats.money(total, currency)}`,
    lossCl > 0 && sediment && t(sediment, { litres: formats.litres(lossCl) }),
  ];
  return {
    title: entry.isRacking ? t('cellar.racking') : t(`movementKinds.${kind}`),
    value: (isGain ? '+' : '') + formats.litres(shownCl),
    detail: details.filter(Boolean).join(' · '),
  };
}

/** Where oil went, for a button that opens the movement. */
export function outflowText(entry: HistoryEntry, places: Place[], t: TFunction, formats: Formats) {
  const { title, detail } = historyText(entry, places, t, formats);
  return `${formats.labelled(title, formats.litres(entry.amountCl))} · ${detail}`;
}
