import { isContainer, roomIn, type PlaceId } from '@olive/core/cellar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cellar } from '../../services/cellarService';
import type { MovementFormParams } from '../routes';
import { useSubmission } from '../useSubmission';
import { useLitres } from './useLitres';
import { useMovementForm } from './useMovementForm';
import { useOutflow, useSource } from './useOutflow';

function firstDestination({ containers }: Cellar, from: PlaceId): PlaceId {
  const others = containers.filter(({ id }) => id !== from);
  return (
    (others.find((container) => roomIn(container) > 0) ?? (from === null ? others[0] : undefined))
      ?.id ?? null
  );
}

export function useTransferForm(params: MovementFormParams) {
  const { t } = useTranslation();
  const { movement } = params;
  const [from, setFrom] = useSource(params);
  const [to, setTo] = useState(
    movement ? movement.toContainerId : firstDestination(params.cellar, from),
  );
  const basics = useMovementForm(params, { from, to });
  const [isRacking, setRacking] = useState(movement?.isRacking ?? false);
  const sediment = useLitres({
    id: 'sediment',
    label: t('cellar.sediment'),
    mayBeZero: true,
    required: false,
    initialCl: movement?.lossCl || undefined,
  });
  const destination = basics.cellar.places.find(({ id }) => id === to);
  const roomCl = destination && roomIn(destination, basics.heldIn(to));
  const outflow = useOutflow(basics, { from, lossCl: sediment.cl, roomCl });

  // The switch only restarts the destination's reminder, so it needs one that has reminders.
  const offersRacking =
    destination !== undefined && isContainer(destination) && destination.rackIntervalDays !== null;
  const keepsRacking = movement?.isRacking === true && movement.toContainerId === to;
  const isSamePlace = to === from;
  const submission = useSubmission({
    values: [outflow.values, to, sediment.typed, isRacking],
    isValid: outflow.litres.isValid && sediment.isValid && !isSamePlace,
    date: basics.date,
  });

  return {
    basics,
    outflow,
    sediment,
    from,
    setFrom,
    to,
    setTo,
    isSamePlace,
    offersRacking,
    isRacking,
    setRacking,
    submission,
    save: () =>
      submission.save(() =>
        basics.record({
          kind: 'transfer',
          amountCl: outflow.litres.cl,
          lossCl: sediment.cl,
          isRacking: offersRacking ? isRacking : keepsRacking,
        }),
      ),
  };
}
