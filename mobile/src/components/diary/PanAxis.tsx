import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface PanAxisProps {
  horizontal?: boolean;
  /** The length of the window along this axis. */
  room: number;
  children: ReactNode;
}

/** Scrolls along one axis, and keeps what is in the middle there when the content changes size. */
export function PanAxis({ horizontal = false, room, children }: PanAxisProps) {
  const scroller = useRef<ScrollView>(null);
  const position = useRef({ middle: 0.5, length: 0 });
  const [axis, side] = horizontal ? (['x', 'width'] as const) : (['y', 'height'] as const);

  return (
    <ScrollView
      ref={scroller}
      testID={`receipt-pan-${axis}`}
      horizontal={horizontal}
      nestedScrollEnabled
      tabIndex={0}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
        const length = contentSize[side];
        // Shrinking content also scrolls, which says nothing of where the reader was.
        if (Math.abs(length - position.current.length) < 2)
          position.current.middle = (contentOffset[axis] + room / 2) / length;
      }}
      onContentSizeChange={(width, height) => {
        const length = horizontal ? width : height;
        position.current.length = length;
        scroller.current?.scrollTo({
          [axis]: Math.max(0, position.current.middle * length - room / 2),
          animated: false,
        });
      }}
    >
      {children}
    </ScrollView>
  );
}
