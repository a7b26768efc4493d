import {
  changedDraft,
  clearedDraft,
  DRAFT_FIELDS,
  EMPTY_DRAFT,
  holdsInput,
  type MillingDraft,
} from '@olive/core/calculator';
import { createContext, useEffect, useState, type ReactNode } from 'react';

import { useRequired } from './requiredContext';
import { useSettings } from './SettingsContext';
import { useKeeper } from './useKeeper';

interface CalculatorState {
  draft: MillingDraft;
  areCostsOpen: boolean;
  /** What Clear removed, until something else is entered. */
  cleared?: MillingDraft;
  /** Only typing may wait to be stored. */
  storing: 'now' | 'afterPause' | 'no';
}

interface CalculatorActions {
  change(change: Partial<MillingDraft>): void;
  setCostsOpen(areOpen: boolean): void;
  storeNow(): Promise<void>;
  clear(): void;
  undoClear(): void;
  /** Takes a draft that storage already holds, after a save or a deletion. */
  startFrom(stored: MillingDraft): void;
}

// Two contexts, so that a screen which only changes the draft is not redrawn by each keystroke.
const StateContext = createContext<CalculatorState | null>(null);
const ActionsContext = createContext<CalculatorActions | null>(null);

export const useCalculatorState = () => useRequired(StateContext);
export const useCalculatorActions = () => useRequired(ActionsContext);

const isTyping = (change: Partial<MillingDraft>) =>
  Object.keys(change).length === 1 && DRAFT_FIELDS.some((field) => field in change);

const atRest = (draft: MillingDraft): CalculatorState => ({
  draft,
  areCostsOpen: false,
  storing: 'no',
});

interface CalculatorDraftProviderProps {
  stored: MillingDraft | undefined;
  children: ReactNode;
}

export function CalculatorDraftProvider({
  stored = EMPTY_DRAFT,
  children,
}: CalculatorDraftProviderProps) {
  const { language } = useSettings();
  const keeper = useKeeper();
  // Without a draft of its own it shows the stored one, which may arrive late.
  const [own, setOwn] = useState<Partial<CalculatorState>>({});
  const state = { ...atRest(stored), ...own };

  const { draft, storing } = state;
  useEffect(() => {
    if (storing === 'no') return keeper.cancel();
    keeper.keepSoon({ calculatorDraft: draft });
    if (storing === 'now') void keeper.flush();
  }, [keeper, draft, storing]);

  const update = (change: (current: CalculatorState) => Partial<CalculatorState>) =>
    setOwn((latest) => ({ ...latest, ...change({ ...atRest(stored), ...latest }) }));

  const actions: CalculatorActions = {
    change: (change) =>
      update(({ draft: before, cleared }) => {
        const after = changedDraft(before, change, language);
        return {
          draft: after,
          cleared: cleared && holdsInput(after) ? undefined : cleared,
          storing: isTyping(change) ? 'afterPause' : 'now',
        };
      }),
    setCostsOpen: (areCostsOpen) =>
      setOwn((latest) =>
        latest.areCostsOpen === areCostsOpen ? latest : { ...latest, areCostsOpen },
      ),
    storeNow: keeper.flush,
    clear: () =>
      update(({ draft: before, cleared }) => ({
        draft: clearedDraft(before),
        areCostsOpen: false,
        cleared: holdsInput(before) ? before : cleared,
        storing: 'now',
      })),
    undoClear: () =>
      update(({ cleared }) =>
        cleared ? { draft: cleared, cleared: undefined, storing: 'now' } : {},
      ),
    startFrom: (next) => setOwn(atRest(next)),
  };

  return (
    <ActionsContext value={actions}>
      <StateContext value={state}>{children}</StateContext>
    </ActionsContext>
  );
}
