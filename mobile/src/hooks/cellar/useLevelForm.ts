import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { correctLevel, loadRecordedLevel } from '../../services/movementService';
import type { MovementFormParams } from '../routes';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import { useSubmission } from '../useSubmission';
import { useLitres } from './useLitres';
import { useMovementForm } from './useMovementForm';

export function useLevelForm(params: MovementFormParams) {
  const { t } = useTranslation();
  const services = useServices();
  const basics = useMovementForm(params);
  const { movement, from = null } = params;
  const placeId = movement ? movement.toContainerId : from;
  const correction = { id: basics.id, place: placeId, date: basics.date };
  const recordedCl = dataOf(useLiveQuery(loadRecordedLevel, correction));

  // A correction is stored as a difference, so the level that it set is known only once this has loaded.
  const [setCl, rememberSetCl] = useState<number>();
  if (movement && setCl === undefined && recordedCl !== undefined)
    rememberSetCl(recordedCl + movement.amountCl);
  const level = useLitres({
    id: 'level',
    label: t('cellar.realLevel'),
    mayBeZero: true,
    startsFollowing: true,
    allCl: setCl,
  });
  const submission = useSubmission({
    values: [level.own, basics.date],
    isValid: level.isValid,
    date: basics.date,
  });

  const place = basics.places.find(({ id }) => id === placeId) ?? basics.cellar.unassigned;
  return {
    basics,
    place: basics.cellar.places.find(({ id }) => id === placeId) ?? place,
    recordedCl,
    /** What the place will hold now, after all that came later. */
    resultCl:
      level.isValid && recordedCl !== undefined
        ? place.balanceCl + level.cl - recordedCl
        : undefined,
    level,
    submission,
    save: () => submission.save(() => correctLevel(services, correction, level.cl)),
  };
}
