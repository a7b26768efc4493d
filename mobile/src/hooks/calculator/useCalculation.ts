import {
  calculate,
  DRAFT_FIELDS,
  OPTIONAL_AMOUNTS,
  readDraft,
  unusualFeeOf,
  type DraftField,
  type MillingDraft,
  type PartialEntry,
} from '@olive/core/calculator';
import { isRefused, type Currency, type TypedAmount } from '@olive/core/numbers';
import { recordOf } from '@olive/core/stored';

import { useSettings } from '../../context/SettingsContext';
import type { Amount } from '../useAmount';
import { useFieldSpecs } from './useFieldSpecs';
import { useSpokenResults } from './useSpokenResults';

export type Calculation = ReturnType<typeof useCalculation>;

interface DraftOwner {
  draft: MillingDraft;
  currency: Currency;
  millName: string;
  /** The grower's latest load with a fee in this currency. */
  latestFee: PartialEntry | undefined;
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
export function useCalculation(owner: DraftOwner) {
  const { draft, currency, millName, latestFee, onLeaveField, setCostsOpen } = owner;
  const { language } = useSettings();
  const read = readDraft(draft, language, currency);
  const figures = calculate(read.partialEntry);
  const unusualFee = unusualFeeOf(read.partialEntry, {
    currencyCode: currency.code,
    latest: latestFee,
  });

  const refusedCost = OPTIONAL_AMOUNTS.find((field) => isRefused(read.readings[field]));
  const areCostsOpen = owner.areCostsOpen || refusedCost !== undefined;
  const changeDraft = owner.change;
  function change(fields: Partial<MillingDraft>) {
    // Costs that a refusal opened must not fold under the hand that mends it.
    if (areCostsOpen) setCostsOpen(true);
    changeDraft(fields);
  }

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
    millName,
    refusedCost,
    areCostsOpen,
    setCostsOpen,
  };
}
