import { hasNoWeights, type MillingDraft } from '@olive/core/calculator';
import type { SeasonTotals } from '@olive/core/diary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCostTexts } from '../../hooks/calculator/useCostTexts';
import type { Calculation } from '../../hooks/calculator/useCalculation';
import { gap, useTextScale } from '../../theme';
import { PageScroller } from '../layout/ScrollPage';
import { Stack } from '../layout/Stack';
import { ActionButton } from '../ui/ActionButton';
import { CostAnswer } from './CostAnswer';
import { CostFields } from './CostFields';
import { CostSummary } from './CostSummary';
import { PastSeason } from './PastSeason';
import { StrayTotals } from './StrayTotals';
import { UnusualFeeNote } from './UnusualFeeNote';
import { UnusualYieldNote } from './UnusualYieldNote';
import { WeightFields, type WeightOptions } from './WeightFields';
import { YieldReadout } from './YieldReadout';

interface CalculationBodyProps extends WeightOptions {
  calculation: Calculation;
  latestSeason?: SeasonTotals;
  onChooseMill?(draft: MillingDraft): void;
  /** After the costs. */
  children: ReactNode;
}

/** Cost per litre stays in view above whichever cost is being typed. */
const COST_HEADLINE_POSITION = [1];
/** With larger text, it and the top bar together could take over a quarter of a small phone. */
const LARGEST_PINNED_SCALE = 1.2;

/** The weights, the results and the costs, as the calculator and the milling form both have them. */
export function CalculationBody({
  calculation,
  latestSeason,
  onChooseMill,
  children,
  ...options
}: CalculationBodyProps) {
  const { t } = useTranslation();
  const { draft, figures, partialEntry, millName, areCostsOpen, setCostsOpen } = calculation;
  const isPinned = useTextScale() <= LARGEST_PINNED_SCALE && areCostsOpen;
  const costs = useCostTexts(calculation).join(' · ');
  const hasSummary = costs !== '' || onChooseMill !== undefined;
  const opener = (
    <ActionButton
      look="link"
      testID="add-costs"
      label={t(costs ? 'terms.change' : 'calculator.addCosts')}
      onPress={() => setCostsOpen(true)}
    />
  );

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
          {latestSeason && <PastSeason season={latestSeason} calculation={calculation} />}
        </YieldReadout>
        <StrayTotals calculation={calculation} />
      </Stack>
      <CostAnswer calculation={calculation}>{!areCostsOpen && !hasSummary && opener}</CostAnswer>
      {areCostsOpen ? (
        <CostFields calculation={calculation} />
      ) : (
        hasSummary && (
          <>
            <CostSummary
              costs={costs}
              millName={millName}
              onChooseMill={onChooseMill && (() => onChooseMill(draft))}
            >
              {opener}
            </CostSummary>
            {!hasNoWeights(draft) && <UnusualFeeNote calculation={calculation} />}
          </>
        )
      )}
      <View style={styles.closing}>{children}</View>
    </PageScroller>
  );
}

// Close together, so that a later load fits a small phone down to its Save.
const styles = StyleSheet.create({
  page: { paddingTop: gap.tight, gap: gap.hair },
  closing: { paddingTop: gap.hair, gap: gap.snug },
});
