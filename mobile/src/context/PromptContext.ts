import { createContext } from 'react';

import { useRequired } from './requiredContext';

export interface ConfirmPrompt {
  title: string;
  paragraphs: string[];
  /** Without one, the dialog only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The label of a switch that has to be turned on before the answer can be yes. */
  safeguard?: string;
  /** Ways out that decline the question and do something else. */
  detours?: { label: string; testID: string; onPress(): void }[];
}

interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Opposite the label. */
  figure?: string;
}

export interface ChoicePrompt<Value> {
  title: string;
  /** A function makes the list searchable. */
  choices: Choice<Value>[] | ((query: string) => Choice<Value>[]);
  selected?: Value;
}

export interface Prompts {
  confirm(prompt: ConfirmPrompt): Promise<boolean>;
  /** Resolves to undefined when the user backs out. */
  choose<Value>(prompt: ChoicePrompt<Value>): Promise<Value | undefined>;
}

export const PromptContext = createContext<Prompts | null>(null);

export const usePrompts = () => useRequired(PromptContext);
