import {
  calculate,
  DRAFT_FIELDS,
  holdsCosts,
  kindOfField,
  readDraft,
  unusualFeeOf,
  type DraftField,
  type MillingDraft,
} from '@olive/core/calculator';
import type { Currency, TypedAmount } from '@olive/core/numbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { fieldLabel } from '../../i18n/calculatorText';
import { unitSign } from '../../i18n/formats';
import type { Amount } from '../useAmount';
import { useSpokenResults } from './useSpokenResults';

const SHORT_IDS: Partial<Record<DraftField, string>> = {
  olivesKg: 'olives',
  oilAmount: 'oil',
  otherCosts: 'other',
};

export const idOfField = (field: DraftField) => SHORT_IDS[field] ?? field;

export type Calculation = ReturnType<typeof useCalculation>;

interface DraftOwner {
  change(change: Partial<MillingDraft>): void;
  onLeaveField?(): void;
}

/** Reads a draft, works out its figures, and gives its fields. */
export function useCalculation(
  draft: MillingDraft,
  currency: Currency,
  { change, onLeaveField }: DraftOwner,
) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const [costsOpen, setCostsOpen] = useState(false);
  // Once open, the costs stay open: emptying the last one must not close the field being edited.
  if (!costsOpen && holdsCosts(draft)) setCostsOpen(true);

  const read = readDraft(draft, language, currency);
  const figures = calculate(read.partialEntry);
  useSpokenResults(figures, currency.code);

  function setTyped(typed: TypedAmount, id: string) {
    const field = DRAFT_FIELDS.find((each) => idOfField(each) === id);
    if (field) change({ [field]: typed });
  }

  function unitOf(field: DraftField) {
    if (field === 'olivesKg') return 'kg';
    if (field === 'oilAmount') return unitSign(draft.oilUnit);
    if (field === 'millSharePercent') return '%';
    return field === 'millFee'
      ? t(`calculator.feeUnit.${draft.feeBasis}`, { sign: currency.sign })
      : currency.sign;
  }

  const amountOf = (field: DraftField): Amount => ({
    spec: {
      id: idOfField(field),
      label: fieldLabel(field, read.partialEntry, t),
      unit: unitOf(field),
      kind: kindOfField(field, draft),
      required: field === 'olivesKg' || field === 'oilAmount',
    },
    typed: draft[field],
    reading: read.readings[field],
    setTyped,
    onLeave: onLeaveField,
  });

  const unusualFee = unusualFeeOf(read.partialEntry, currency.code);
  return {
    ...read,
    draft,
    currency,
    figures,
    unusualFee,
    amountOf,
    change,
    costsOpen,
    setCostsOpen,
  };
}
