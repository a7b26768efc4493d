import type { ReactNode } from 'react';

import { CrashGuard } from '../components/layout/CrashGuard';
import { ShieldedScreen } from '../components/layout/ShieldedScreen';
import { LiveScreen } from '../context/LiveScreen';

/** What every navigator gives each of its screens. */
export const SCREEN_SETUP = {
  // Each draws its own top bar, which can grow with the text size.
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }) => (
    <ShieldedScreen>
      <CrashGuard>
        <LiveScreen>{children}</LiveScreen>
      </CrashGuard>
    </ShieldedScreen>
  ),
};
