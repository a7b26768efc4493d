import { useEffect, useEffectEvent } from 'react';

import { useLaunch } from '../context/LaunchGate';
import { useServices } from '../context/ServicesContext';
import { startUpkeep } from '../services/upkeepService';

export function useUpkeep() {
  const services = useServices();
  const { stored } = useLaunch();
  // Storage that has not answered yet may hold one.
  const start = useEffectEvent(() =>
    startUpkeep(services, { hasParkedForm: stored?.parkedForm !== null }),
  );
  useEffect(() => start(), []);
}
