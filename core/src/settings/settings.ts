import type { TimeOfDay } from '../calendar';
import { LANGUAGES, type Language } from '../locale';
import { flag, oneOf, shape, textOr } from '../stored';
import { CURRENCY_CODE } from './currencies';

export interface Settings {
  /** Null follows the device, as does a null currency. */
  language: Language | null;
  currency: string | null;
  province: string | null;
  shareDefault: boolean;
  remindersOn: boolean;
  reminderTime: TimeOfDay;
}

export const readStoredSettings = shape<Settings>({
  language: oneOf(LANGUAGES, null),
  currency: textOr(null, CURRENCY_CODE),
  province: textOr(null, /^[\w-]{1,64}$/),
  shareDefault: flag(false),
  remindersOn: flag(true),
  reminderTime: textOr('09:00', /^([01]\d|2[0-3]):[0-5]\d$/),
});

export const DEFAULT_SETTINGS = readStoredSettings({});
