import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { usePage } from '../../context/PageContext';
import { PageFrame, pageStyles, usePageScrolling, type PageFrameProps } from './PageFrame';

interface PageScrollerProps {
  children: ReactNode;
  /** Positions of the children that stay in view once scrolled to. */
  stickyChildren?: number[];
  style?: StyleProp<ViewStyle>;
}

export function PageScroller({ children, stickyChildren, style }: PageScrollerProps) {
  const page = usePage();
  return (
    <ScrollView
      {...usePageScrolling()}
      ref={(node) => page.attachScroller(node)}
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
