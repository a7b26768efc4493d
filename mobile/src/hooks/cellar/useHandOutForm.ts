import { currencySigns, UNIT_SIGNS } from '@olive/core/numbers';
import { isTooLong, TEXT_LIMITS, tidied } from '@olive/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { RootRoutes } from '../routes';
import { useAmount } from '../useAmount';
import { useOutflow } from './useOutflow';
import { useSubmission } from '../useSubmission';

export const HAND_OUT_KINDS = ['give', 'sale'] as const;

export function useHandOutForm({ cellar, from }: RootRoutes['HandOutForm']) {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const outflow = useOutflow(cellar, from);
  const [kind, setKind] = useState<(typeof HAND_OUT_KINDS)[number]>('give');
  const [recipient, setRecipient] = useState('');
  const price = useAmount({
    id: 'pricePerL',
    label: t('cellar.pricePerLitre'),
    kind: 'money',
    unit: `${currency.sign}/L`,
    signs: [...currencySigns(currency), ...UNIT_SIGNS.perLitre],
  });

  // A price is on screen, and counts, only for a sale.
  const amounts = kind === 'sale' ? [outflow.litres, price] : [outflow.litres];
  const pricePerL = kind === 'sale' ? price.value : null;
  const submission = useSubmission({
    values: [outflow.values, kind, recipient, price.typed],
    isValid:
      outflow.isValid &&
      amounts.every(({ isValid }) => isValid) &&
      !isTooLong(recipient, TEXT_LIMITS.name),
  });

  const store = () =>
    outflow.record({
      kind,
      recipient: tidied(recipient) || null,
      pricePerL,
      currency: pricePerL === null ? null : currency.code,
    });

  return {
    outflow,
    kind,
    setKind,
    recipient,
    setRecipient,
    amounts,
    submission,
    save: () => submission.save(store),
  };
}
