import { useTranslation } from 'react-i18next';

import type { MovementFormParams } from '../routes';
import { useSubmission } from '../useSubmission';
import { useLitres } from './useLitres';
import { useMovementForm } from './useMovementForm';

export function useLevelForm(params: MovementFormParams) {
  const { t } = useTranslation();
  const { movement, from = null } = params;
  const placeId = movement ? movement.toContainerId : from;
  const basics = useMovementForm(params, { to: placeId });
  const level = useLitres({
    id: 'level',
    label: t('cellar.realLevel'),
    mayBeZero: true,
    initialCl: movement?.amountCl,
  });
  const submission = useSubmission({
    values: [level.typed, basics.date],
    isValid: level.isValid,
    date: basics.date,
  });

  const outlook = basics.outlookOf(placeId);
  const differenceCl = outlook && level.isValid ? level.cl - outlook.recordedCl : undefined;
  return {
    basics,
    place: basics.cellar.places.find(({ id }) => id === placeId) ?? basics.cellar.unassigned,
    recordedCl: outlook?.recordedCl,
    /** What the place will hold now, after all that came later. */
    resultCl:
      outlook && differenceCl !== undefined
        ? outlook.closingCl + (outlook.measuredOn ? 0 : differenceCl)
        : undefined,
    level,
    submission,
    save: () => submission.save(() => basics.record({ kind: 'adjust', amountCl: level.cl })),
  };
}
