import { readTare, WEIGHED, type Tallies, type Weighed } from '@olive/core/calculator';
import { valueOf } from '@olive/core/numbers';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { keepDrafts } from '../../services/draftService';
import { loadPreferences } from '../../services/settingsService';
import { useAppNavigation } from '../routes';
import { dataOf, useLiveQuery } from '../useLiveQuery';

/** The tare to offer for a list. Leaving Add up makes this load's tares the last ones. */
export function useLastTare(tallies: Tallies, shown: Weighed) {
  const services = useServices();
  const navigation = useAppNavigation();
  const { language } = useSettings();

  const remember = useEffectEvent(() => {
    for (const weighed of WEIGHED) {
      const tare = valueOf(readTare(tallies[weighed], language));
      if (tare) void keepDrafts(services, { [`${weighed}Tare`]: tare });
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => remember()), [navigation]);

  const last = dataOf(useLiveQuery(loadPreferences))?.[`${shown}Tare`];
  return Number(last) > 0 ? last : undefined;
}
