import type { SeasonTotals } from '@olive/core/diary';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Calculation } from '../../hooks/calculator/useCalculation';
import { gap, useTextScale } from '../../theme';
import { PageScroller } from '../layout/ScrollPage';
import { Stack } from '../layout/Stack';
import { CostAnswer } from './CostAnswer';
import { CostFields } from './CostFields';
import { PastSeason } from './PastSeason';
import { StrayTotals } from './StrayTotals';
import { UnusualYieldNote } from './UnusualYieldNote';
import { WeightFields, type WeightOptions } from './WeightFields';
import { YieldReadout } from './YieldReadout';

interface CalculationBodyProps extends WeightOptions {
  calculation: Calculation;
  latestSeason?: SeasonTotals;
  /** Between the yield and the costs. */
  children?: ReactNode;
  /** After the costs. */
  closing?: ReactNode;
}

/** Cost per litre stays in view above whichever cost is being typed. */
const COST_HEADLINE_POSITION = [1];
/** With larger text, it and the top bar together could take over a quarter of a small phone. */
const LARGEST_PINNED_SCALE = 1.2;

/** The weights, the results and the costs, as the calculator and the milling form both have them. */
export function CalculationBody({
  calculation,
  latestSeason,
  children,
  closing,
  ...options
}: CalculationBodyProps) {
  const isPinned = useTextScale() <= LARGEST_PINNED_SCALE;
  const { figures, partialEntry, readings, costsOpen } = calculation;
  // The cost fields start below the fold, so opening the page need not wait for them.
  const isOpened = useDeferredValue(true, false);
  return (
    <PageScroller
      stickyChildren={isPinned ? COST_HEADLINE_POSITION : undefined}
      style={styles.page}
    >
      <Stack tight>
        <WeightFields calculation={calculation} {...options} />
        <YieldReadout
          figures={figures}
          isStated={partialEntry.oilUnit === 'percent'}
          note={<UnusualYieldNote calculation={calculation} />}
        >
          {latestSeason && partialEntry.olivesKg && (
            <PastSeason
              season={latestSeason}
              olivesKg={partialEntry.olivesKg}
              oil={readings.oilAmount.state}
            />
          )}
        </YieldReadout>
        <StrayTotals calculation={calculation} />
        {children}
      </Stack>
      <CostAnswer calculation={calculation} />
      {costsOpen && isOpened && <CostFields calculation={calculation} />}
      {closing}
    </PageScroller>
  );
}

const styles = StyleSheet.create({ page: { paddingTop: gap.tight } });
