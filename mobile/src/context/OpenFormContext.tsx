import type { MillingForm } from '@olive/core/diary';
import { createContext, useState, type ReactNode } from 'react';

import { useRequired } from './requiredContext';

interface OpenForm {
  /** As it opened, which tells it from a form that it takes the place of. */
  opening: MillingForm;
  form: MillingForm;
}

export type UpdateForm = (change: (current: MillingForm) => Partial<MillingForm>) => void;

interface OpenFormValue {
  open: OpenForm | null;
  setOpen(open: OpenForm | null): void;
  update: UpdateForm;
}

const OpenFormContext = createContext<OpenFormValue | null>(null);

/** The milling form's state, held above the screens because Add up writes to it too. */
export const useOpenForm = () => useRequired(OpenFormContext);

interface OpenFormProviderProps {
  children: ReactNode;
}

export function OpenFormProvider({ children }: OpenFormProviderProps) {
  const [open, setOpen] = useState<OpenForm | null>(null);
  const update: UpdateForm = (change) =>
    setOpen((latest) => latest && { ...latest, form: { ...latest.form, ...change(latest.form) } });
  return <OpenFormContext value={{ open, setOpen, update }}>{children}</OpenFormContext>;
}
