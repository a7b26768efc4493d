import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { PageFrame, pageStyles, type PageFrameProps } from './PageFrame';
import { useScroller } from './useScroller';

interface PageScrollerProps {
  children: ReactNode;
  /** Positions of the children that stay in view once scrolled to. */
  stickyChildren?: number[];
  style?: StyleProp<ViewStyle>;
}

export function PageScroller({ children, stickyChildren, style }: PageScrollerProps) {
  const [attach, scrolling] = useScroller();
  return (
    <ScrollView
      {...scrolling}
      ref={attach}
      contentContainerStyle={[pageStyles.content, style]}
      stickyHeaderIndices={stickyChildren}
    >
      {children}
    </ScrollView>
  );
}

export function ScrollPage({ children, ...frame }: PageFrameProps) {
  return (
    <PageFrame {...frame}>
      <PageScroller>{children}</PageScroller>
    </PageFrame>
  );
}
