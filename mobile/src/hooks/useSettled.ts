import { useEffect, useState } from 'react';

export const TYPING_PAUSE_MS = 900;

/** Whether `value` has stayed the same for as long as a pause in typing. False never settles. */
export function useSettled(value: string | false): boolean {
  const [settled, setSettled] = useState<string>();
  // Coming back to an earlier value is typing too, so its pause starts anew.
  if (settled !== undefined && settled !== value) setSettled(undefined);

  useEffect(() => {
    if (value === false) return;
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled === value;
}
