import type { Settings } from '@olive/core/settings';

import { putPreferences } from './database/preferenceRows';
import { deviceLocale } from './platform/deviceLocale';
import type { Services } from './services';

export type { Preferences } from './database/preferenceRows';

export const loadPreferences = ({ store }: Services) => store.preferences();

export const loadSettings = async ({ store }: Services) => (await store.preferences()).settings;

export const saveSettings = ({ store }: Services, change: Partial<Settings>) =>
  store.write((tx) => putPreferences(tx, change));

/** The language and currency in force: the ones chosen, else the device's. */
export function localeOf({ language, currency }: Settings) {
  const device = deviceLocale();
  return { language: language ?? device.language, currency: currency ?? device.currency };
}
