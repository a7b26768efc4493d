import { useRef } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';

import { usePage } from '../../context/PageContext';
import { gap } from '../../theme';

// React Native's types leave out this method, which it has on every platform.
type Scroller = ScrollView & { getInnerViewRef?(): View | null };

/** For a page's scroll view or list: keeps the field being typed in in view as the page shrinks. */
export function useScroller() {
  const page = usePage();
  const scroller = useRef<Scroller>(null);
  const offset = useRef(0);

  function keepFieldWithin(height: number) {
    const content = scroller.current?.getInnerViewRef?.();
    // A browser has no such method, and scrolls by itself. Another page's field is not measured.
    const field = TextInput.State.currentlyFocusedInput?.();
    if (!content || !field) return;
    field.measureLayout(content, (_x, top, _width, fieldHeight) => {
      const y = Math.min(top, top + fieldHeight + gap.tight - height);
      if (y > offset.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  const props: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => keepFieldWithin(nativeEvent.layout.height),
  };
  function attach(node: ScrollView | null) {
    scroller.current = node;
    page.attachScroller(node);
  }
  return [attach, props] as const;
}
