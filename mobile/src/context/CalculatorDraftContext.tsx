import { EMPTY_DRAFT, type MillingDraft } from '@olive/core/calculator';
import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';

import { keepCalculatorDraft } from '../services/calculatorDraftService';
import { useRequired } from './requiredContext';
import { useServices } from './ServicesContext';

export type UpdateDraft = (update: (draft: MillingDraft) => MillingDraft) => void;

// Two contexts, so that a screen which only changes the draft is not redrawn by each keystroke.
const DraftContext = createContext<MillingDraft | null>(null);
const UpdateDraftContext = createContext<UpdateDraft | null>(null);

export const useCalculatorDraft = () => useRequired(DraftContext);
export const useUpdateCalculatorDraft = () => useRequired(UpdateDraftContext);

interface CalculatorDraftProviderProps {
  stored: MillingDraft | undefined;
  children: ReactNode;
}

export function CalculatorDraftProvider({ stored, children }: CalculatorDraftProviderProps) {
  const services = useServices();
  const [typed, setTyped] = useState<MillingDraft>();
  const atLaunch = stored ?? EMPTY_DRAFT;

  const update = useCallback<UpdateDraft>(
    (change) => setTyped((current) => change(current ?? atLaunch)),
    [atLaunch],
  );

  useEffect(() => {
    // The calculator works without storage, so a failure here only costs the draft at a restart.
    if (typed) keepCalculatorDraft(services, typed).catch(() => {});
  }, [services, typed]);

  return (
    <UpdateDraftContext value={update}>
      <DraftContext value={typed ?? atLaunch}>{children}</DraftContext>
    </UpdateDraftContext>
  );
}
