import { memo, useDeferredValue, type ReactNode } from 'react';

import { CalculationContext } from '../../context/CalculationContext';
import type { Calculation } from '../../hooks/calculator/useCalculation';
import type { PageFrameProps } from '../layout/PageFrame';
import { ScrollPage } from '../layout/ScrollPage';
import { Stack } from '../layout/Stack';
import { CostFields } from './CostFields';
import { LiveCostHeadline } from './LiveCostHeadline';
import { LiveYield } from './LiveYield';
import { WeightFields } from './WeightFields';

interface LayoutProps extends Omit<PageFrameProps, 'children'> {
  showMissing?: boolean;
  /** Between the yield and the costs. */
  children?: ReactNode;
  /** After the costs. */
  closing?: ReactNode;
}

/** Cost per litre stays in view above whichever cost is being typed. */
const COST_HEADLINE_POSITION = [1];

const Layout = memo(function Layout({
  showMissing = false,
  children,
  closing,
  ...frame
}: LayoutProps) {
  return (
    <ScrollPage {...frame} stickyChildren={COST_HEADLINE_POSITION}>
      <Stack>
        <WeightFields showMissing={showMissing} />
        <LiveYield />
        {children}
      </Stack>
      <LiveCostHeadline />
      <CostFields />
      {closing}
    </ScrollPage>
  );
});

/** The weights, the results and the costs, as the calculator and the milling form both have them. */
export function CalculationPage({
  calculation,
  ...layout
}: LayoutProps & { calculation: Calculation }) {
  // The weights come first. Figures need number formats, which are slow to build the first time.
  const isFirstFrame = useDeferredValue(false, true);
  const shown = isFirstFrame ? { ...calculation, figures: {}, costsOpen: false } : calculation;
  return (
    <CalculationContext value={shown}>
      <Layout {...layout} />
    </CalculationContext>
  );
}
