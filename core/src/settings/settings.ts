import type { TimeOfDay } from '../calendar';
import type { Language } from '../locale';

export interface Settings {
  /** Null follows the device, as does a null currency. */
  language: Language | null;
  currency: string | null;
  province: string | null;
  shareDefault: boolean;
  remindersOn: boolean;
  reminderTime: TimeOfDay;
}

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  currency: null,
  province: null,
  shareDefault: false,
  remindersOn: true,
  reminderTime: '09:00',
};
