import { NavigationContainerRefContext, useIsFocused } from '@react-navigation/native';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';

import { TapShield } from './TapShield';

const RaiseContext = createContext(() => {});

/** For buttons that go, or move, when tapped: what takes their place must not get a second tap. */
export function useShieldOnLeaving(areThere = true) {
  const raise = use(RaiseContext);
  useLayoutEffect(() => (areThere ? raise : undefined), [areThere, raise]);
}

interface ShieldedScreenProps {
  children: ReactNode;
}

/**
 * Shields a screen each time that it comes into view. The tabs together are a screen too, so their
 * bar is shielded where it takes the place of a form's Save, and not between tabs.
 */
export function ShieldedScreen({ children }: ShieldedScreenProps) {
  const isInView = useIsFocused();
  const navigator = use(NavigationContainerRefContext);
  // Zero for what the launch opens, which no tap brought up.
  const [turn, setTurn] = useState(() => (navigator?.isReady() ? 1 : 0));
  if (turn === 0 && !isInView) setTurn(1);

  return (
    <RaiseContext value={() => setTurn((before) => before + 1)}>
      {children}
      {isInView && turn > 0 && <TapShield key={turn} />}
    </RaiseContext>
  );
}
