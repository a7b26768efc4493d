import type { Language } from '@olive/core/locale';
import type { Currency } from '@olive/core/numbers';
import { DEFAULT_SETTINGS, type Settings } from '@olive/core/settings';
import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { formatsFor, type Formats } from '../i18n/formats';
import { translatorFor } from '../i18n/translator';
import { declareLanguage } from '../services/platform/screenReader';
import { loadSettings, localeOf, saveSettings } from '../services/settingsService';
import { useRequired } from './requiredContext';
import { useServices } from './ServicesContext';

interface SettingsValue {
  settings: Settings;
  language: Language;
  currency: Currency;
  formats: Formats;
  /** Applies at once, and rejects if the change could not be stored. */
  changeSettings(change: Partial<Settings>): Promise<void>;
}

const SettingsContext = createContext<SettingsValue | null>(null);

export const useSettings = () => useRequired(SettingsContext);

interface SettingsProviderProps {
  stored: Settings | undefined;
  children: ReactNode;
}

export function SettingsProvider({ stored, children }: SettingsProviderProps) {
  const services = useServices();
  const [changed, setChanged] = useState<Settings>();
  const atLaunch = stored ?? DEFAULT_SETTINGS;
  const settings = changed ?? atLaunch;

  // A restore replaces the settings too. Any other write must not redraw every screen.
  useEffect(() => {
    const adopt = (fresh: Settings) =>
      setChanged((current) => (isSame(current ?? atLaunch, fresh) ? current : fresh));
    return services.store.onWrite(() => loadSettings(services).then(adopt, () => {}));
  }, [services, atLaunch]);

  const changeSettings = useCallback(
    (change: Partial<Settings>) => {
      setChanged((current) => ({ ...(current ?? atLaunch), ...change }));
      return saveSettings(services, change);
    },
    [services, atLaunch],
  );

  const value = useMemo(() => {
    const { language, currency } = localeOf(settings);
    const formats = formatsFor(language);
    return { settings, language, formats, currency: formats.currency(currency), changeSettings };
  }, [settings, changeSettings]);

  useEffect(() => declareLanguage(value.language), [value.language]);

  return (
    <SettingsContext value={value}>
      <I18nextProvider i18n={translatorFor(value.language)}>{children}</I18nextProvider>
    </SettingsContext>
  );
}

const isSame = (a: Settings, b: Settings) => JSON.stringify(a) === JSON.stringify(b);
