import { useEffect, useState } from 'react';

export const TYPING_PAUSE_MS = 900;

/** Whether `value` has stayed the same for as long as a pause in typing. */
export function useSettled(value: string): boolean {
  const [settled, setSettled] = useState<string>();
  // Coming back to an earlier value is typing too, so its pause starts anew.
  if (settled !== undefined && settled !== value) setSettled(undefined);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled === value;
}
