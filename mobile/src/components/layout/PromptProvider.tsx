import { useState, type ReactNode } from 'react';

import { PromptContext, type Prompts } from '../../context/PromptContext';
import { ChoiceList } from '../lists/ChoiceList';
import { Confirmation } from '../ui/Confirmation';
import { PromptDialog } from './PromptDialog';
import { SECOND_TAP_MS, TapShield } from './TapShield';

/** A follow-up question within this time takes over the open dialog. */
const LINGER_MS = 80;

interface Shown {
  turn: number;
  /** Null once it has closed. */
  dialog: { title: string; body: ReactNode; dismiss(): void } | null;
}

function createPrompts(setShown: (change: (shown: Shown) => Shown) => void): Prompts {
  let turns = 0;
  let dismissEarlier = () => {};

  const ask = <Answer,>(
    title: string,
    render: (answer: (value: Answer | undefined) => void) => ReactNode,
  ) =>
    new Promise<Answer | undefined>((resolve) => {
      const turn = ++turns;
      const answer = (value: Answer | undefined) => {
        setTimeout(
          () => setShown((shown) => (shown.turn === turn ? { turn, dialog: null } : shown)),
          LINGER_MS,
        );
        resolve(value);
      };
      // The shield stops a second tap. This stops a second Enter, or a screen reader's.
      let isListening = false;
      setTimeout(() => (isListening = true), SECOND_TAP_MS);
      const dialog = {
        title,
        body: render((value) => isListening && answer(value)),
        dismiss: () => answer(undefined),
      };
      // A question that is pushed aside counts as declined, so that its asker does not wait for ever.
      dismissEarlier();
      dismissEarlier = dialog.dismiss;
      setShown(() => ({ turn, dialog }));
    });

  return {
    confirm: async (prompt) =>
      (await ask<boolean>(prompt.title, (answer) => (
        <Confirmation {...prompt} onAnswer={answer} />
      ))) ?? false,
    choose: (prompt) => ask(prompt.title, (answer) => <ChoiceList {...prompt} onAnswer={answer} />),
  };
}

interface PromptProviderProps {
  children: ReactNode;
}

/** One dialog for the whole app: iOS cannot present a second while the first is closing. */
export function PromptProvider({ children }: PromptProviderProps) {
  const [{ turn, dialog }, setShown] = useState<Shown>({ turn: 0, dialog: null });
  const [prompts] = useState(() => createPrompts(setShown));

  return (
    <PromptContext value={prompts}>
      {children}
      {dialog ? (
        <PromptDialog turn={turn} title={dialog.title} onDismiss={dialog.dismiss}>
          {dialog.body}
        </PromptDialog>
      ) : (
        turn > 0 && <TapShield />
      )}
    </PromptContext>
  );
}
