import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';

/**
 * Where on the screen the keyboard starts, while it is up. KeyboardAvoidingView would miss one that
 * stays up from the page before, of which Android sends no news.
 */
export function useKeyboardTop() {
  const [top, setTop] = useState(() => Keyboard.isVisible() && Keyboard.metrics()?.screenY);
  useEffect(() => {
    const show = ({ endCoordinates }: KeyboardEvent) => setTop(endCoordinates.screenY);
    const hide = () => setTop(false);
    // Only iOS tells beforehand.
    const listeners = [
      Keyboard.addListener('keyboardWillShow', show),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardWillHide', hide),
      Keyboard.addListener('keyboardDidHide', hide),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  // With "Prefer Cross-Fade Transitions", iOS can report a keyboard that is not there as at 0.
  return top || undefined;
}
