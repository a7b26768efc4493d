import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePage } from '../../context/PageContext';

interface RevealedProps {
  children: ReactNode;
  /** How much of the page stays in view above it. */
  roomAbove?: number;
}

/** Scrolls its page to itself, once, when it is first laid out. */
export function Revealed({ children, roomAbove }: RevealedProps) {
  const page = usePage();
  const view = useRef<View>(null);
  const wasRevealed = useRef(false);

  function reveal() {
    if (!wasRevealed.current) page.reveal(view.current, roomAbove);
    wasRevealed.current = true;
  }

  return (
    <View ref={view} onLayout={reveal}>
      {children}
    </View>
  );
}
