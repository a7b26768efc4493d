import type { Place, PlaceId } from '@olive/core/cellar';
import type { TFunction } from 'i18next';

import type { HistoryEntry } from '../services/cellarService';
import type { Formats } from './formats';

export const placeName = (place: Pick<Place, 'name'> | undefined, t: TFunction) =>
  place?.name ?? t('cellar.unassigned');

export const levelText = ({ balanceCl, capacityCl }: Place, t: TFunction, formats: Formats) =>
  capacityCl === null
    ? formats.litres(balanceCl)
    : t('cellar.level', { holds: formats.litres(balanceCl), capacity: formats.litres(capacityCl) });

/** A movement as the history of one of its places tells it. */
export function historyText(entry: HistoryEntry, places: Place[], t: TFunction, formats: Formats) {
  const { kind, changeCl, lossCl, pricePerL, currency } = entry;
  const nameOf = (id: PlaceId) =>
    placeName(
      places.find((place) => place.id === id),
      t,
    );
  const otherPlace =
    changeCl > 0
      ? t('cellar.cameFrom', { name: nameOf(entry.fromContainerId) })
      : t('cellar.wentTo', { name: nameOf(entry.toContainerId) });
  const details = [
    formats.day(entry.date),
    kind === 'transfer' ? otherPlace : (entry.millName ?? entry.recipient),
    pricePerL && currency && `${formats.money(pricePerL, currency)}/L`,
    changeCl < 0 && lossCl > 0 && t('cellar.ofWhichSediment', { litres: formats.litres(lossCl) }),
  ];
  return {
    title: entry.isRacking ? t('cellar.racking') : t(`movementKinds.${kind}`),
    value: (changeCl > 0 ? '+' : '') + formats.litres(changeCl),
    detail: details.filter(Boolean).join(' · '),
  };
}
