import type { SeasonId } from '@olive/core/calendar';
import { useEffect, useState } from 'react';

import { useScreenState } from '../../context/LiveScreen';
import { useServices } from '../../context/ServicesContext';
import { loadCachedStats, refreshStats } from '../../services/areaService';
import { onForeground } from '../../services/platform/foreground';
import { loadShareCounts, startSendingShares } from '../../services/shareService';
import { dataOf, useLiveQuery } from '../useLiveQuery';

/** Asks the pool while the screen is being looked at, again after each share, and shows the cache meanwhile. */
export function useProvinceStats(province: string, seasonId: SeasonId) {
  const services = useServices();
  const { isInView } = useScreenState();
  const [tries, setTries] = useState(0);
  const [failedTry, setFailedTry] = useState<number>();
  const cached = dataOf(useLiveQuery(loadCachedStats, { province, seasonId }));
  const sent = dataOf(useLiveQuery(loadShareCounts))?.sent;

  useEffect(() => onForeground(() => setTries((count) => count + 1)), []);
  useEffect(() => {
    if (!isInView || sent === undefined) return;
    let isLatest = true;
    refreshStats(services, { province, seasonId }, () => isLatest).then(
      () => isLatest && setFailedTry(undefined),
      () => isLatest && setFailedTry(tries),
    );
    return () => void (isLatest = false);
  }, [services, province, seasonId, isInView, sent, tries]);

  function tryAgain() {
    setTries(tries + 1);
    startSendingShares(services);
  }

  return { cached, isOffline: failedTry === tries, tryAgain };
}
