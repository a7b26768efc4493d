import { saleTotal } from '@olive/core/cellar';
import { currencySigns, UNIT_SIGNS } from '@olive/core/numbers';
import { isTooLong, TEXT_LIMITS, tidied } from '@olive/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { loadRecipients } from '../../services/cellarService';
import type { MovementFormParams } from '../routes';
import { useAmount } from '../useAmount';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import { useSubmission } from '../useSubmission';
import { useMovementForm } from './useMovementForm';
import { useOutflow, useSource } from './useOutflow';

export const HAND_OUT_KINDS = ['give', 'sale'] as const;

export function useHandOutForm(params: MovementFormParams) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { movement } = params;
  const currency = settings.formats.currency(movement?.currency ?? settings.currency.code);
  const [from, setFrom] = useSource(params);
  const basics = useMovementForm(params, { from });
  const outflow = useOutflow(basics, { from });
  const [kind, setKind] = useState<(typeof HAND_OUT_KINDS)[number]>(
    movement?.kind === 'sale' ? 'sale' : 'give',
  );
  const [recipient, setRecipient] = useState(movement?.recipient ?? '');
  const price = useAmount({
    id: 'pricePerL',
    label: t('cellar.pricePerLitre'),
    kind: 'money',
    unit: `${currency.sign}/L`,
    signs: [...currencySigns(currency), ...UNIT_SIGNS.perLitre],
    initial: movement?.pricePerL,
  });

  // A price is on screen, and counts, only for a sale.
  const amounts = kind === 'sale' ? [outflow.litres, price] : [outflow.litres];
  const pricePerL = kind === 'sale' ? price.value : null;
  const submission = useSubmission({
    values: [outflow.values, kind, recipient, price.typed],
    isValid: amounts.every(({ isValid }) => isValid) && !isTooLong(recipient, TEXT_LIMITS.name),
    date: basics.date,
  });
  const store = () =>
    basics.record({
      kind,
      amountCl: outflow.litres.cl,
      recipient: tidied(recipient) || null,
      pricePerL,
      currency: pricePerL === null ? null : currency.code,
    });
  const total = outflow.litres.isValid && saleTotal({ pricePerL, amountCl: outflow.litres.cl });

  return {
    basics,
    outflow,
    from,
    setFrom,
    kind,
    setKind,
    recipient,
    setRecipient,
    amounts,
    submission,
    total: total && settings.formats.money(total, currency.code),
    pastRecipients: dataOf(useLiveQuery(loadRecipients)) ?? [],
    save: () => submission.save(store),
  };
}
