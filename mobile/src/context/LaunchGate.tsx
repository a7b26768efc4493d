import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { loadPreferences, type Preferences } from '../services/settingsService';
import { CalculatorDraftProvider } from './CalculatorDraftContext';
import { OpenFormProvider } from './OpenFormContext';
import { useServices } from './ServicesContext';
import { SettingsProvider } from './SettingsContext';
import { TodayProvider } from './TodayContext';

/** Storage that neither opens nor fails must not keep the calculator away for longer. */
const PATIENCE_MS = 3000;

/** What storage held at launch, or why it did not open. Neither, while it is still opening. */
interface Launch {
  stored?: Preferences;
  error?: unknown;
  /** Comes with the error, whose cause may pass. */
  retry?(): Promise<void>;
}

const LaunchContext = createContext<Launch>({});

export const useLaunch = () => use(LaunchContext);

interface LaunchGateProps {
  children: ReactNode;
}

/** Holds the first frame until it can be in the right language, with what was last typed. */
export function LaunchGate({ children }: LaunchGateProps) {
  const services = useServices();
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setLaunch((known) => known ?? {}), PATIENCE_MS);
    async function read() {
      const outcome = await loadPreferences(services).then(
        (stored): Launch => ({ stored }),
        (error: unknown): Launch => ({ error, retry: read }),
      );
      setLaunch((known) => (known?.stored ? known : outcome));
    }
    void read();
    // A restore, or deleting everything, ends whatever was wrong with the data.
    const stop = services.store.onReplace(read);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [services]);

  if (!launch) return null;
  return (
    <LaunchContext value={launch}>
      <SettingsProvider stored={launch.stored?.settings}>
        <CalculatorDraftProvider stored={launch.stored?.calculatorDraft}>
          <OpenFormProvider>
            <TodayProvider>{children}</TodayProvider>
          </OpenFormProvider>
        </CalculatorDraftProvider>
      </SettingsProvider>
    </LaunchContext>
  );
}
