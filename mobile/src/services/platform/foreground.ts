import { AppState } from 'react-native';

function onAppState(isActive: boolean, listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === isActive) listener();
  });
  return () => subscription.remove();
}

/** Calls `listener` each time the user comes back to the app; returns how to stop. */
export const onForeground = (listener: () => void) => onAppState(true, listener);

/** The same each time they leave it, after which it may be closed with no further word. */
export const onBackground = (listener: () => void) => onAppState(false, listener);
