import { createContext, useMemo, useRef, useState, type ReactNode } from 'react';

import { PromptDialog } from '../components/layout/PromptDialog';
import { ChoiceList, type ChoicePrompt } from '../components/lists/ChoiceList';
import { Confirmation, type ConfirmPrompt } from '../components/ui/Confirmation';
import { useRequired } from './requiredContext';

interface Prompts {
  confirm(prompt: ConfirmPrompt): Promise<boolean>;
  /** Resolves to undefined when the user backs out. */
  choose<Value>(prompt: ChoicePrompt<Value>): Promise<Value | undefined>;
}

const PromptContext = createContext<Prompts | null>(null);

export const usePrompts = () => useRequired(PromptContext);

/** A follow-up question within this time takes over the open dialog. */
const LINGER_MS = 80;

interface PromptProviderProps {
  children: ReactNode;
}

/** One dialog for the whole app: iOS cannot present a second while the first is closing. */
export function PromptProvider({ children }: PromptProviderProps) {
  const [shown, setShown] = useState<{ title: string; body: ReactNode; dismiss(): void }>();

  const dismissEarlier = useRef(() => {});

  const prompts = useMemo<Prompts>(() => {
    const ask = <Answer,>(
      title: string,
      render: (answer: (value: Answer | undefined) => void) => ReactNode,
    ) =>
      new Promise<Answer | undefined>((resolve) => {
        const answer = (value: Answer | undefined) => {
          setTimeout(
            () => setShown((current) => (current === prompt ? undefined : current)),
            LINGER_MS,
          );
          resolve(value);
        };
        const prompt = { title, body: render(answer), dismiss: () => answer(undefined) };
        // A question that is pushed aside counts as declined, so that its asker does not wait for ever.
        dismissEarlier.current();
        dismissEarlier.current = prompt.dismiss;
        setShown(prompt);
      });

    return {
      confirm: async (prompt) =>
        (await ask<boolean>(prompt.title, (answer) => (
          <Confirmation {...prompt} onAnswer={answer} />
        ))) ?? false,
      choose: (prompt) =>
        ask(prompt.title, (answer) => <ChoiceList {...prompt} onAnswer={answer} />),
    };
  }, []);

  return (
    <PromptContext value={prompts}>
      {children}
      {shown && (
        <PromptDialog title={shown.title} onDismiss={shown.dismiss}>
          {shown.body}
        </PromptDialog>
      )}
    </PromptContext>
  );
}
