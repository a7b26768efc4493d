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
import { recordOf } from '@olive/core/stored';

import { useSettings } from '../../context/SettingsContext';
import type { Amount } from '../useAmount';
import { useFieldSpecs } from './useFieldSpecs';
import { useSpokenResults } from './useSpokenResults';

export type Calculation = ReturnType<typeof useCalculation>;

interface DraftOwner {
  change(change: Partial<MillingDraft>): void;
  onLeaveField?(): void;
  areCostsOpen: boolean;
  setCostsOpen(areOpen: boolean): void;
}

/** A hook of its own, so that a keystroke leaves the other fields' setters, and so the fields, alone. */
function useSetters(change: DraftOwner['change']) {
  'use memo';
  return recordOf(DRAFT_FIELDS, (field) => (typed: TypedAmount) => change({ [field]: typed }));
}

/** Reads a draft, works out its figures, and gives its fields. */
export function useCalculation(
  draft: MillingDraft,
  currency: Currency,
  { change, onLeaveField, areCostsOpen, setCostsOpen }: DraftOwner,
) {
  const { language } = useSettings();
  const costsOpen = areCostsOpen || holdsCosts(draft);

  const read = readDraft(draft, language, currency);
  const figures = calculate(read.partialEntry);
  const unusualFee = unusualFeeOf(read.partialEntry, { currencyCode: currency.code });
  const specs = useFieldSpecs(read.partialEntry, currency);
  useSpokenResults(figures, currency.code);

  const setters = useSetters(change);
  const amountOf = (field: DraftField): Amount => ({
    spec: specs[field],
    typed: draft[field],
    reading: read.readings[field],
    setTyped: setters[field],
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
