import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@olive/core/settings';

import type { Services } from './createServices';
import { putPreferences, selectPreferences } from './database/preferenceRows';
import { deviceLocale } from './platform/deviceLocale';

export const loadSettings = ({ store }: Services) =>
  selectPreferences(store.db, settingsSchema.shape, DEFAULT_SETTINGS);

export const saveSettings = ({ store }: Services, change: Partial<Settings>) =>
  store.write((tx) => putPreferences(tx, change));

/** The language and currency in force: the ones chosen, else the device's. */
export function localeOf({ language, currency }: Settings) {
  const device = deviceLocale();
  return { language: language ?? device.language, currency: currency ?? device.currency };
}
