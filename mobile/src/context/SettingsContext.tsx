import type { Language } from '@olive/core/locale';
import type { Currency } from '@olive/core/numbers';
import { DEFAULT_SETTINGS, type Settings } from '@olive/core/settings';
import { createContext, useEffect, useState, type ReactNode } from 'react';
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
  /** Applies at once. If the change cannot be stored, takes it back and rejects. */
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
  // Kept apart from `stored`, which may arrive after the first change.
  const [saved, setSaved] = useState<Partial<Settings>>({});
  const [unsaved, setUnsaved] = useState<Partial<Settings>[]>([]);
  const settings = [saved, ...unsaved].reduce<Settings>(
    (all, change) => ({ ...all, ...change }),
    stored ?? DEFAULT_SETTINGS,
  );

  useEffect(
    () => services.store.onReplace(() => loadSettings(services).then(setSaved, () => {})),
    [services],
  );

  function changeSettings(change: Partial<Settings>) {
    setUnsaved((changes) => [...changes, change]);
    return saveSettings(services, change)
      .then(() => setSaved((current) => ({ ...current, ...change })))
      .finally(() => setUnsaved((changes) => changes.filter((each) => each !== change)));
  }

  const { language, currency } = localeOf(settings);
  const formats = formatsFor(language);
  useEffect(() => declareLanguage(language), [language]);

  return (
    <SettingsContext
      value={{ settings, language, formats, currency: formats.currency(currency), changeSettings }}
    >
      <I18nextProvider i18n={translatorFor(language)}>{children}</I18nextProvider>
    </SettingsContext>
  );
}
