import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { onForeground } from '../services/platform/foreground';
import { useRequired } from './requiredContext';
import { createScreenReloads, type ScreenReloads } from './screenReloads';
import { useServices } from './ServicesContext';

const ReloadsContext = createContext<ScreenReloads | null>(null);
const StateContext = createContext({ isInView: true, isStale: false });

export const useScreenReloads = () => useRequired(ReloadsContext);
/** A stale screen has missed a write, and must not show its data until that has been reloaded. */
export const useScreenState = () => use(StateContext);

interface LiveScreenProps {
  children: ReactNode;
}

/** Reloads a screen after each write, and on each return to the app, when a permission may have changed. */
export function LiveScreen({ children }: LiveScreenProps) {
  const { store } = useServices();
  const navigation = useNavigation();
  const isInView = useIsFocused();
  const [isStale, setStale] = useState(false);
  const [reloads] = useState(() => createScreenReloads(() => navigation.isFocused(), setStale));

  useEffect(() => store.onWrite(reloads.run), [store, reloads]);
  useEffect(() => onForeground(reloads.run), [reloads]);
  useEffect(() => {
    if (isInView && isStale) void reloads.run();
  }, [isInView, isStale, reloads]);

  return (
    <ReloadsContext value={reloads}>
      <StateContext value={{ isInView, isStale }}>{children}</StateContext>
    </ReloadsContext>
  );
}
