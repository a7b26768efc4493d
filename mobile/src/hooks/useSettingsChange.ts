import type { Settings } from '@olive/core/settings';
import { useState } from 'react';

import { useSettings } from '../context/SettingsContext';

/** Applies every change, however quickly they follow, and keeps the last failure for display. */
export function useSettingsChange() {
  const { changeSettings } = useSettings();
  const [error, setError] = useState<unknown>(null);
  const change = (settings: Partial<Settings>) =>
    void changeSettings(settings).then(() => setError(null), setError);
  return { change, error };
}
