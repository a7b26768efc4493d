import type { SeasonId } from '@olive/core/calendar';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { loadCachedStats, refreshStats } from '../../services/areaService';
import { onForeground } from '../../services/platform/foreground';
import { dataOf, useLiveQueryOf } from '../useLiveQuery';

/** Asks the pool only while the screen is being looked at, and shows the cache meanwhile. */
export function useProvinceStats(province: string, seasonId: SeasonId) {
  const services = useServices();
  const selection = useMemo(() => ({ province, seasonId }), [province, seasonId]);
  const [isOffline, setOffline] = useState(false);
  const cached = dataOf(useLiveQueryOf(loadCachedStats, selection));

  const refresh = useCallback(() => {
    setOffline(false);
    refreshStats(services, selection).catch(() => setOffline(true));
  }, [services, selection]);

  useFocusEffect(
    useCallback(() => {
      refresh();
      return onForeground(refresh);
    }, [refresh]),
  );

  return { cached, isOffline, refresh };
}
