import {
  DRAFT_FIELDS,
  kindOfField,
  type DraftField,
  type PartialEntry,
} from '@olive/core/calculator';
import type { Currency } from '@olive/core/numbers';
import { recordOf } from '@olive/core/stored';
import { useTranslation } from 'react-i18next';

import { fieldLabel } from '../../i18n/calculatorText';
import { unitSign } from '../../i18n/formats';
import type { AmountSpec } from '../useAmount';

const SHORT_IDS: Partial<Record<DraftField, string>> = {
  olivesKg: 'olives',
  oilAmount: 'oil',
  otherCosts: 'other',
};

export const idOfField = (field: DraftField) => SHORT_IDS[field] ?? field;

/** All about the calculator's fields that a keystroke does not change. */
export function useFieldSpecs(entry: PartialEntry, currency: Currency) {
  const { oilUnit, feeBasis } = entry;
  const { t } = useTranslation();
  const oilLabel = fieldLabel('oilAmount', entry, t);
  function unitOf(field: DraftField) {
    if (field === 'olivesKg') return 'kg';
    if (field === 'oilAmount') return unitSign(oilUnit);
    if (field === 'millSharePercent') return '%';
    return field === 'millFee'
      ? t(`calculator.feeUnit.${feeBasis}`, { sign: currency.sign })
      : currency.sign;
  }

  return recordOf(DRAFT_FIELDS, (field): AmountSpec => ({
    id: idOfField(field),
    label:
      field === 'oilAmount' ? oilLabel : t(`calculator.${field === 'olivesKg' ? 'olives' : field}`),
    unit: unitOf(field),
    kind: kindOfField(field, { oilUnit, feeBasis }),
    required: field === 'olivesKg' || field === 'oilAmount',
  }));
}
