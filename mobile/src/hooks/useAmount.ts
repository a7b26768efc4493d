import {
  isRefused,
  prefilled,
  readTyped,
  valueOf,
  type AmountKind,
  type AmountReading,
  type Decimal,
  type TypedAmount,
  type UnitSigns,
} from '@olive/core/numbers';
import { useState } from 'react';

import { useSettings } from '../context/SettingsContext';

export interface AmountSpec {
  /** Also the field's testID. */
  id: string;
  label: string;
  unit: string;
  kind: AmountKind;
  required?: boolean;
  /** What the field counts as while it is empty. */
  placeholder?: string;
}

/** A number field with its content. */
export interface Amount {
  spec: AmountSpec;
  typed: TypedAmount;
  reading: AmountReading;
  setTyped(typed: TypedAmount): void;
  onLeave?(): void;
}

interface AmountOptions extends AmountSpec {
  signs: UnitSigns;
  initial?: Decimal | null;
  startsFollowing?: boolean;
  /** After `follow()`, the field shows this as it changes, until the user types again. */
  followed?: Decimal | null;
}

/** One number field outside the calculator, read by the same rules. */
export function useAmount({
  signs,
  initial = null,
  startsFollowing,
  followed = null,
  ...spec
}: AmountOptions) {
  const { language } = useSettings();
  const [own, setOwn] = useState(() => (startsFollowing ? null : prefilled(initial, language)));
  const typed = own ?? prefilled(followed, language);
  const reading = readTyped(typed, { kind: spec.kind, language, signs });
  return {
    spec,
    typed,
    reading,
    value: valueOf(reading),
    isValid: spec.required ? reading.state === 'ok' : !isRefused(reading),
    /** Null while the field follows. */
    own,
    setTyped: (next: TypedAmount) => setOwn(next),
    follow: () => setOwn(null),
  };
}
