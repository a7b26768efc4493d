import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { loadUnsentCounts, retryShares } from '../../services/shareService';
import { useAction } from '../useAction';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import { useSettingsChange } from '../useSettingsChange';

export function useSharingSettings() {
  const services = useServices();
  const { shareDefault } = useSettings().settings;
  const { change, error } = useSettingsChange();
  const retrying = useAction();
  return {
    isSetUp: services.pool !== null,
    shareDefault,
    setShareDefault: (isOn: boolean) => change({ shareDefault: isOn }),
    unsent: dataOf(useLiveQuery(loadUnsentCounts)),
    retry: () => retrying.run(() => retryShares(services)),
    isRetrying: retrying.busy,
    error: error ?? retrying.error,
  };
}
