import type { Centilitres, PlaceId } from '@olive/core/cellar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MovementFormParams } from '../routes';
import { useLitres } from './useLitres';
import type { MovementBasics } from './useMovementForm';

/** The place that oil leaves: the movement's own, the one that the form was opened from, or the first with oil. */
export function useSource({ cellar, from, movement }: MovementFormParams) {
  const firstWithOil = cellar.places.find(({ balanceCl }) => balanceCl > 0)?.id ?? null;
  return useState(movement ? movement.fromContainerId : from === undefined ? firstWithOil : from);
}

interface OutflowOptions {
  from: PlaceId;
  lossCl?: Centilitres;
  roomCl?: Centilitres;
}

/** What a transfer, a gift and a sale share: litres leave a place. */
export function useOutflow(
  { date, heldIn, movement }: MovementBasics,
  { from, lossCl = 0, roomCl = Infinity }: OutflowOptions,
) {
  const { t } = useTranslation();
  const heldCl = (heldIn(from) ?? 0) - lossCl;
  const allCl = Math.min(heldCl, roomCl);
  const litres = useLitres({
    id: 'litres',
    label: t('cellar.litres'),
    initialCl: movement?.amountCl,
    allCl,
  });

  return {
    litres,
    all: { allCl, isLimited: roomCl < heldCl, onPress: litres.follow },
    values: [from, date, litres.typed],
  };
}
