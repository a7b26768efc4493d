import {
  isContainer,
  MOVEMENT_KINDS,
  saleTotal,
  type HistoryEntry,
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
  const shownCl = changeCl ?? (entersAPlace ? amountCl : -amountCl);
  const isGain = shownCl > 0 && (changeCl !== null || !leavesAPlace);

  const details = [
    formats.day(entry.date),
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
  return `${formats.labelled(title, formats.litres(Math.abs(entry.amountCl)))} · ${detail}`;
}
