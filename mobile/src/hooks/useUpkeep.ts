import { useEffect, useEffectEvent } from 'react';

import { useLaunch } from '../context/LaunchGate';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { startUpkeep } from '../services/upkeepService';

/** Long enough for the calculator to be drawn, and shorter than a thumb takes to reach a field. */
const AFTER_LAUNCH_MS = 200;

export function useUpkeep() {
  const services = useServices();
  const { formats } = useSettings();
  const { stored } = useLaunch();
  const start = useEffectEvent(() => {
    formats.warmUp();
    // Storage that has not answered yet may hold one.
    return startUpkeep(services, { hasParkedForm: stored?.parkedForm !== null });
  });

  useEffect(() => {
    let stop = () => clearTimeout(timer);
    const timer = setTimeout(() => (stop = start()), AFTER_LAUNCH_MS);
    return () => stop();
  }, []);
}
