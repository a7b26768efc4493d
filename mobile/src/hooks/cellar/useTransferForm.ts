import type { PlaceId } from '@olive/core/cellar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootRoutes } from '../routes';
import { useLitres } from './useLitres';
import { useOutflow } from './useOutflow';
import { useSubmission } from '../useSubmission';

export function useTransferForm({ cellar, from }: RootRoutes['TransferForm']) {
  const { t } = useTranslation();
  const sediment = useLitres({
    id: 'sediment',
    label: t('cellar.sediment'),
    mayBeZero: true,
    required: false,
  });
  const outflow = useOutflow(cellar, from, sediment.cl);
  const [to, setTo] = useState<PlaceId>(
    cellar.containers.find(({ id }) => id !== outflow.from)?.id ?? null,
  );
  const [isRacking, setRacking] = useState(false);

  const isSamePlace = to === outflow.from;
  const submission = useSubmission({
    values: [outflow.values, to, sediment.typed, isRacking],
    isValid: outflow.isValid && sediment.isValid && !isSamePlace,
  });

  return {
    outflow,
    sediment,
    to,
    setTo,
    isSamePlace,
    isRacking,
    setRacking,
    submission,
    save: () =>
      submission.save(() => outflow.record({ kind: 'transfer', toContainerId: to, isRacking })),
  };
}
