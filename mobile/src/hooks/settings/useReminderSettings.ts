import { useState } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { notificationAccess } from '../../services/reminderService';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import { useSettingsChange } from '../useSettingsChange';

export function useReminderSettings() {
  const { settings } = useSettings();
  const { change, error } = useSettingsChange();
  // A browser's time field is empty while it is being typed, and that is not a time to store.
  const [isBlank, setBlank] = useState(false);

  return {
    isOn: settings.remindersOn,
    time: isBlank ? '' : settings.reminderTime,
    access: dataOf(useLiveQuery(notificationAccess)),
    error,
    setOn: (remindersOn: boolean) => change({ remindersOn }),
    setTime(reminderTime: string) {
      setBlank(reminderTime === '');
      if (reminderTime) change({ reminderTime });
    },
  };
}
