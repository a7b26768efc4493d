import type { MillingForm } from '@olive/core/diary';
import { useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useKeeper } from '../../context/useKeeper';
import { startSendingShares } from '../../services/shareService';

export type Parking = ReturnType<typeof useParking>;

/** Keeps a form for the next launch, in case the app is closed under it. */
export function useParking() {
  const services = useServices();
  const keeper = useKeeper();
  const state = useRef<'idle' | 'parked' | 'closed'>('idle');

  /** Null for a form that is back to how it opened. */
  function park(parkedForm: MillingForm | null) {
    if (state.current === 'closed' || (state.current === 'idle' && !parkedForm)) return;
    state.current = 'parked';
    keeper.keepSoon({ parkedForm });
  }

  return {
    park,
    parkNow(form: MillingForm) {
      park(form);
      return keeper.flush();
    },
    discard() {
      state.current = 'closed';
      keeper.keepSoon({ parkedForm: null });
      // Its milling's share was waiting for the form.
      void keeper.flush().then(() => startSendingShares(services));
    },
    /** `save` drops the parked form in its own transaction, so nothing may be parked once it starts. */
    closeBy(save: () => Promise<unknown>) {
      state.current = 'closed';
      void keeper.flush();
      return save().catch((error: unknown) => {
        state.current = 'parked';
        return Promise.reject(error);
      });
    },
  };
}
