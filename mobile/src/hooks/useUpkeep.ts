import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { startUpkeep } from '../services/upkeepService';

/** Long enough for the calculator to be drawn, and shorter than a thumb takes to reach a field. */
const AFTER_LAUNCH_MS = 200;

export function useUpkeep() {
  const services = useServices();
  const { formats } = useSettings();
  const warmUp = useEffectEvent(() => formats.warmUp());

  useEffect(() => {
    let stop = () => clearTimeout(timer);
    const timer = setTimeout(() => {
      warmUp();
      stop = startUpkeep(services);
    }, AFTER_LAUNCH_MS);
    return () => stop();
  }, [services]);
}
