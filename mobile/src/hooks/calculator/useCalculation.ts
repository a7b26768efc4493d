import {
  calculate,
  DRAFT_FIELDS,
  holdsCosts,
  readDraft,
  unusualFeeOf,
  type DraftField,
  type MillingDraft,
} from '@olive/core/calculator';
import type { Currency, TypedAmount } from '@olive/core/numbers';
import { useState } from 'react';

import { useSettings } from '../../context/SettingsContext';
import type { Amount } from '../useAmount';
import { idOfField, useFieldSpecs } from './useFieldSpecs';
import { useSpokenResults } from './useSpokenResults';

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
  const { language } = useSettings();
  const [costsOpen, setCostsOpen] = useState(false);
  // Once open, the costs stay open: emptying the last one must not close the field being edited.
  if (!costsOpen && holdsCosts(draft)) setCostsOpen(true);

  const read = readDraft(draft, language, currency);
  const figures = calculate(read.partialEntry);
  const unusualFee = unusualFeeOf(read.partialEntry, { currencyCode: currency.code });
  const specs = useFieldSpecs(read.partialEntry, currency);
  useSpokenResults(figures, currency.code);

  function setTyped(typed: TypedAmount, id: string) {
    const field = DRAFT_FIELDS.find((each) => idOfField(each) === id);
    if (field) change({ [field]: typed });
  }

  const amountOf = (field: DraftField): Amount => ({
    spec: specs[field],
    typed: draft[field],
    reading: read.readings[field],
    setTyped,
    onLeave: onLeaveField,
  });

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
