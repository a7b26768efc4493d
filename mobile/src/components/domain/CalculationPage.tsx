import type { ReactNode } from 'react';

import { useSettings } from '../../context/SettingsContext';
import type { Calculation } from '../../hooks/useCalculation';
import type { PageFrameProps } from '../layout/PageFrame';
import { ScrollPage } from '../layout/ScrollPage';
import { Stack } from '../layout/Stack';
import { CostFields } from './CostFields';
import { CostHeadline } from './CostHeadline';
import { UnusualYieldNote } from './UnusualYieldNote';
import { WeightFields } from './WeightFields';
import { YieldReadout } from './YieldReadout';

interface CalculationPageProps extends Omit<PageFrameProps, 'children'> {
  calculation: Calculation;
  showMissing?: boolean;
  /** Between the yield and the costs. */
  children?: ReactNode;
  /** After the costs. */
  closing?: ReactNode;
}

/** Cost per litre stays in view above whichever cost is being typed. */
const COST_HEADLINE_POSITION = [1];

/** The weights, the results and the costs, as the calculator and the milling form both have them. */
export function CalculationPage(props: CalculationPageProps) {
  const { calculation, showMissing = false, children, closing, ...frame } = props;
  const { formats } = useSettings();
  const { figures, partialEntry, currency, costsOpen, edit } = calculation;
  const { olivesKg, oilAmount, oilUnit } = partialEntry;

  const note = figures.unusualYield && olivesKg && oilAmount && (
    <UnusualYieldNote
      olivesKg={olivesKg}
      oilAmount={oilAmount}
      oilUnit={oilUnit}
      onFix={edit.fix}
    />
  );

  return (
    <ScrollPage {...frame} stickyChildren={COST_HEADLINE_POSITION}>
      <Stack>
        <WeightFields calculation={calculation} showMissing={showMissing} />
        <YieldReadout figures={figures} note={note} />
        {children}
      </Stack>
      <CostHeadline
        costPerLitre={figures.costPerLitre && formats.money(figures.costPerLitre, currency.code)}
        onOpen={costsOpen ? undefined : edit.openCosts}
      />
      {costsOpen && <CostFields calculation={calculation} />}
      {closing}
    </ScrollPage>
  );
}
