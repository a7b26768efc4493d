import {
  isRefused,
  prefilled,
  readTyped,
  valueOf,
  type Decimal,
  type TypedAmount,
  type UnitSigns,
} from '@olive/core/numbers';
import { useState } from 'react';

import type { AmountSpec } from '../components/forms/AmountFeedback';
import { useSettings } from '../context/SettingsContext';

interface AmountOptions extends AmountSpec {
  signs: UnitSigns;
  initial?: Decimal | null;
  /** After `follow()`, the field shows this as it changes, until the user types again. */
  followed?: Decimal | null;
}

export type Amount = ReturnType<typeof useAmount>;

/** One number field outside the calculator, read by the same rules. */
export function useAmount({ signs, initial = null, followed = null, ...spec }: AmountOptions) {
  const { language } = useSettings();
  const [own, setOwn] = useState<TypedAmount | null>(() => prefilled(initial, language));
  const typed = own ?? prefilled(followed, language);
  const reading = readTyped(typed, { kind: spec.kind, language, signs });
  return {
    spec,
    typed,
    reading,
    value: valueOf(reading),
    isValid: spec.required ? reading.state === 'ok' : !isRefused(reading),
    setTyped: (next: TypedAmount) => setOwn(next),
    follow: () => setOwn(null),
  };
}
