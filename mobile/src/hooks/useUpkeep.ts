import { useEffect, useEffectEvent, useState } from 'react';

import { useLaunch } from '../context/LaunchGate';
import { useServices } from '../context/ServicesContext';
import { startUpkeep } from '../services/upkeepService';

/** Long enough for the calculator to be drawn, and shorter than a thumb takes to reach a field. */
const AFTER_LAUNCH_MS = 200;

export function useIsLaunchOver() {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver;
}

export function useUpkeep() {
  const services = useServices();
  const { stored } = useLaunch();
  const isLaunchOver = useIsLaunchOver();
  // Storage that has not answered yet may hold one.
  const start = useEffectEvent(() =>
    startUpkeep(services, { hasParkedForm: stored?.parkedForm !== null }),
  );
  useEffect(() => (isLaunchOver ? start() : undefined), [isLaunchOver]);
}
