import {
  calculate,
  clearedDraft,
  holdsCosts,
  readDraft,
  type DraftField,
  type FeeBasis,
  type MillingDraft,
  type MixUp,
  type OilUnit,
} from '@olive/core/calculator';
import { prefilled, type Currency, type TypedAmount } from '@olive/core/numbers';
import { useMemo, useState } from 'react';

import type { UpdateDraft } from '../../context/CalculatorDraftContext';
import { useSettings } from '../../context/SettingsContext';
import { useSpokenResults } from './useSpokenResults';

export type Calculation = ReturnType<typeof useCalculation>;

/** Reads a draft, works out its figures, and gives the ways to edit it. */
export function useCalculation(draft: MillingDraft, update: UpdateDraft, currency: Currency) {
  const { language } = useSettings();
  const [costsOpen, setCostsOpen] = useState(false);
  // Once open, the costs stay open: emptying the last one must not close the field being edited.
  if (!costsOpen && holdsCosts(draft)) setCostsOpen(true);

  const read = useMemo(() => {
    const result = readDraft(draft, language, currency);
    return { ...result, figures: calculate(result.partialEntry) };
  }, [draft, language, currency]);
  useSpokenResults(read.figures, currency.code);

  const edit = useMemo(() => {
    const set = (change: Partial<MillingDraft>) => update((current) => ({ ...current, ...change }));
    return {
      amount: (field: DraftField, typed: TypedAmount) => set({ [field]: typed }),
      unit: (unit: OilUnit) => set({ unit }),
      feeBasis: (feeBasis: FeeBasis) => set({ feeBasis }),
      fix: ({ olivesKg, oilAmount }: MixUp) =>
        set({ olives: prefilled(olivesKg, language), oil: prefilled(oilAmount, language) }),
      openCosts: () => setCostsOpen(true),
      clear: () => {
        update(clearedDraft);
        setCostsOpen(false);
      },
    };
  }, [update, language]);

  return { ...read, draft, currency, costsOpen, edit };
}
