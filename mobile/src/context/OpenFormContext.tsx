import type { MillingForm } from '@olive/core/diary';
import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';

import { useRequired } from './requiredContext';

type OpenForm = [MillingForm | null, Dispatch<SetStateAction<MillingForm | null>>];

const OpenFormContext = createContext<OpenForm | null>(null);

/** The milling form's state, held above the screens because Add up writes to it too. */
export const useOpenForm = () => useRequired(OpenFormContext);

interface OpenFormProviderProps {
  children: ReactNode;
}

export function OpenFormProvider({ children }: OpenFormProviderProps) {
  const [form, setForm] = useState<MillingForm | null>(null);
  return <OpenFormContext value={[form, setForm]}>{children}</OpenFormContext>;
}
