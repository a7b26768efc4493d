import { AppState } from 'react-native';

/** Calls `listener` each time the user comes back to the app; returns how to stop. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
