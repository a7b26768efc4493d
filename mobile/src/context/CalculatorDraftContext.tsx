import {
  changedDraft,
  clearedDraft,
  DRAFT_FIELDS,
  draftAfterSave,
  EMPTY_DRAFT,
  EMPTY_TALLIES,
  type MillingDraft,
  type Tallies,
} from '@olive/core/calculator';
import { createContext, useEffect, useState, type ReactNode } from 'react';

import { useRequired } from './requiredContext';
import { useSettings } from './SettingsContext';
import { useKeeper } from './useKeeper';

interface Input {
  calculatorDraft: MillingDraft;
  tallies: Tallies;
}

interface Counter extends Input {
  /** What Clear removed, until something else is entered. */
  cleared?: Input;
  /** How many times a load has been saved, or cleared, since the launch. */
  saves: number;
  clears: number;
  /** Only typing may wait to be stored. */
  storing: 'now' | 'afterPause' | 'no';
}

interface CounterActions {
  change(change: Partial<MillingDraft>): void;
  changeTallies(change: (tallies: Tallies) => Tallies): void;
  storeNow(): void;
  clear(): void;
  undoClear(): void;
  startNextLoad(saved: MillingDraft): void;
  /** Follows a deletion of the stored draft, so it stores nothing. */
  forget(): void;
}

const NO_INPUT: Input = { calculatorDraft: EMPTY_DRAFT, tallies: EMPTY_TALLIES };

// Two contexts, so that a screen which only changes the draft is not redrawn by each keystroke.
const CounterContext = createContext<Counter | null>(null);
const ActionsContext = createContext<CounterActions | null>(null);

/** What has been typed into the calculator. */
export const useCounter = () => useRequired(CounterContext);
export const useCounterActions = () => useRequired(ActionsContext);

const holdsInput = ({ calculatorDraft, tallies }: Input) =>
  DRAFT_FIELDS.some((field) => calculatorDraft[field].text !== '') ||
  Object.values(tallies).some(({ weighings }) => weighings.length > 0);

function isTyping(change: Partial<MillingDraft>) {
  const values = Object.values(change);
  return values.length === 1 && typeof values[0] === 'object';
}

interface CalculatorDraftProviderProps {
  stored: Input | undefined;
  children: ReactNode;
}

export function CalculatorDraftProvider({
  stored = NO_INPUT,
  children,
}: CalculatorDraftProviderProps) {
  const { language } = useSettings();
  const keeper = useKeeper();
  const [changed, setChanged] = useState<Counter>();
  const [languageAtLaunch] = useState(language);
  const atLaunch: Counter = {
    calculatorDraft: stored.calculatorDraft,
    tallies: stored.tallies,
    saves: 0,
    clears: 0,
    // A draft from release 1.0 learns its language at launch, and has to be stored before that is lost.
    storing: language !== languageAtLaunch && stored !== NO_INPUT ? 'now' : 'no',
  };
  const counter = changed ?? atLaunch;

  useEffect(() => {
    const { calculatorDraft, tallies, storing } = counter;
    if (storing === 'no') return keeper.cancel();
    keeper.keepSoon({ calculatorDraft, tallies });
    if (storing === 'now') void keeper.flush();
  }, [keeper, counter]);

  const update = (change: (current: Counter) => Partial<Counter>) =>
    setChanged((latest) => {
      const current = latest ?? atLaunch;
      return { ...current, cleared: undefined, storing: 'now', ...change(current) };
    });

  const actions: CounterActions = {
    change: (change) =>
      update(({ calculatorDraft }) => ({
        calculatorDraft: changedDraft(calculatorDraft, change, language),
        storing: isTyping(change) ? 'afterPause' : 'now',
      })),
    changeTallies: (change) => update(({ tallies }) => ({ tallies: change(tallies) })),
    storeNow: keeper.flush,
    clear: () =>
      update(({ calculatorDraft, tallies, cleared, clears }) => ({
        clears: clears + 1,
        calculatorDraft: clearedDraft(calculatorDraft),
        tallies: EMPTY_TALLIES,
        cleared: holdsInput({ calculatorDraft, tallies }) ? { calculatorDraft, tallies } : cleared,
      })),
    undoClear: () => update(({ cleared }) => cleared ?? {}),
    startNextLoad: (saved) =>
      update(({ saves }) => ({
        calculatorDraft: draftAfterSave(saved),
        tallies: EMPTY_TALLIES,
        saves: saves + 1,
      })),
    forget: () => update(() => ({ ...NO_INPUT, storing: 'no' })),
  };

  return (
    <ActionsContext value={actions}>
      <CounterContext value={counter}>{children}</CounterContext>
    </ActionsContext>
  );
}
