import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { loadShareCounts, retryShares, type ShareDelay } from '../../services/shareService';
import { useAction } from '../useAction';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import { useSettingsChange } from '../useSettingsChange';

export function useSharingSettings() {
  const services = useServices();
  const { shareDefault } = useSettings().settings;
  const { change, error } = useSettingsChange();
  const retrying = useAction();
  const [delay, setDelay] = useState<ShareDelay | null>(null);
  const counts = dataOf(useLiveQuery(loadShareCounts));
  return {
    isSetUp: services.pool !== null,
    shareDefault,
    setShareDefault: (isOn: boolean) => change({ shareDefault: isOn }),
    counts,
    delay: counts?.retriable && !retrying.busy ? delay : null,
    retry: () => retrying.run(async () => setDelay(await retryShares(services))),
    isRetrying: retrying.busy,
    error: error ?? retrying.error,
  };
}
