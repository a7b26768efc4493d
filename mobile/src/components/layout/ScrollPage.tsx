import { ScrollView } from 'react-native';

import { PAGE_SCROLLING, PageFrame, type PageFrameProps } from './PageFrame';

interface ScrollPageProps extends PageFrameProps {
  /** Positions of the children that stay in view once scrolled to. */
  stickyChildren?: number[];
}

export function ScrollPage({ children, stickyChildren, ...frame }: ScrollPageProps) {
  return (
    <PageFrame {...frame}>
      <ScrollView {...PAGE_SCROLLING} stickyHeaderIndices={stickyChildren}>
        {children}
      </ScrollView>
    </PageFrame>
  );
}
