import { useEffect, useRef } from 'react';

import { useScreenState } from '../../context/LiveScreen';
import { usePage } from '../../context/PageContext';

interface BackToWeightsProps {
  saves: number;
}

/** Scrolls its page to the top after each save, once it is in view: a hidden page cannot scroll. */
export function BackToWeights({ saves }: BackToWeightsProps) {
  const page = usePage();
  const { isInView } = useScreenState();
  const seen = useRef(saves);
  useEffect(() => {
    if (!isInView || seen.current === saves) return;
    seen.current = saves;
    page.scrollToTop();
  }, [page, isInView, saves]);
  return null;
}
