import { isBannerDue } from '@olive/core/cellar';

import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { loadCellar } from '../../services/cellarService';
import { notificationAccess } from '../../services/reminderService';
import { dataOf, useLiveQuery } from '../useLiveQuery';

export function useCellar() {
  const { settings } = useSettings();
  const today = useToday();
  const query = useLiveQuery(loadCellar);
  const access = dataOf(useLiveQuery(notificationAccess));
  // The banner stands in for notifications that cannot be shown.
  const needsBanner = settings.remindersOn && access !== undefined && access !== 'allowed';
  const due = needsBanner
    ? dataOf(query)?.containers.filter((each) => isBannerDue(each, today))
    : [];
  return { query, dueForBanner: due ?? [] };
}
