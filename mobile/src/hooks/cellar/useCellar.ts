import { isBannerDue } from '@olive/core/cellar';

import { useSettings } from '../../context/SettingsContext';
import { loadCellar } from '../../services/cellarService';
import { notificationAccess } from '../../services/reminderService';
import { dataOf, useLiveQuery } from '../useLiveQuery';

export function useCellar() {
  const { settings } = useSettings();
  const query = useLiveQuery(loadCellar);
  const access = dataOf(useLiveQuery(notificationAccess));
  const cellar = dataOf(query);

  // The banner stands in for notifications that cannot be shown.
  const needsBanner = settings.remindersOn && access !== undefined && access !== 'allowed';
  const due = needsBanner
    ? cellar?.containers.filter((each) => isBannerDue(each, cellar.today))
    : [];
  return { query, dueForBanner: due ?? [] };
}
