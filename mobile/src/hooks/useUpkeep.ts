import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { startUpkeep } from '../services/upkeepService';

/** Long enough for the calculator to be drawn first. */
const AFTER_LAUNCH_MS = 200;

export function useUpkeep() {
  const services = useServices();
  useEffect(() => {
    let stop = () => clearTimeout(timer);
    const timer = setTimeout(() => (stop = startUpkeep(services)), AFTER_LAUNCH_MS);
    return () => stop();
  }, [services]);
}
