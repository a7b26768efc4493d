import {
  COST_LINES,
  FEE_BASES,
  isFieldShown,
  MEASURES,
  type FeeBasis,
  type Measure,
} from '@olive/core/calculator';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePage } from '../../context/PageContext';
import type { Calculation } from '../../hooks/calculator/useCalculation';
import { idOfField } from '../../hooks/calculator/useFieldSpecs';
import { extent, gap } from '../../theme';
import { AmountRow } from '../forms/AmountRow';
import { SegmentedChoice } from '../forms/SegmentedChoice';
import { GroupTitle } from '../layout/GroupTitle';
import { Revealed } from '../layout/Revealed';
import { Stack } from '../layout/Stack';
import { ActionButton } from '../ui/ActionButton';
import { MillShareFields } from './MillShareFields';
import { MoneyRow } from './MoneyRow';
import { UnusualFeeNote } from './UnusualFeeNote';

const FEE_FIELDS = ['millFee', 'minimumFee'] as const;
// Two to a row, so that a field's message is not pushed behind the keypad by the fields after it.
const [FIRST_LINES, OTHER_LINES] = [COST_LINES.slice(0, 2), COST_LINES.slice(2)];
const PRICE_UNITS = [...MEASURES].reverse();

interface CostFieldsProps {
  calculation: Calculation;
}

/** Each answer stands under the field that causes it. */
export function CostFields({ calculation }: CostFieldsProps) {
  const { t } = useTranslation();
  const { amountOf, change, figures, millName, refusedCost, setCostsOpen } = calculation;
  const page = usePage();
  const [startsAtFee] = useState(calculation.draft.millFee.text === '' && !refusedCost);
  const { feeBasis, oilPriceUnit } = calculation.draft;
  const currencyCode = calculation.currency.code;
  const setFeeBasis = (basis: FeeBasis) => change({ feeBasis: basis });
  const setPriceUnit = (unit: Measure) => change({ oilPriceUnit: unit });

  function fold() {
    if (refusedCost) return page.focus(idOfField(refusedCost));
    Keyboard.dismiss();
    setCostsOpen(false);
  }

  return (
    <Revealed roomAbove={extent.row}>
      <Stack>
        <View style={styles.heading}>
          <GroupTitle
            title={millName ? t('terms.at', { mill: millName }) : t('calculator.atTheMill')}
          />
          <ActionButton look="link" testID="costs-done" label={t('common.done')} onPress={fold} />
        </View>
        <SegmentedChoice
          paired
          id="feeBasis"
          label={t('calculator.millCharges')}
          values={FEE_BASES}
          labelOf={(value) => t(`calculator.feeBasis.${value}`)}
          selected={feeBasis}
          onSelect={setFeeBasis}
        />
        <AmountRow
          amounts={FEE_FIELDS.filter((field) => isFieldShown(field, feeBasis)).map(amountOf)}
          nextId="millSharePercent"
          focusedId={startsAtFee && 'millFee'}
        />
        <UnusualFeeNote calculation={calculation} />
        <MoneyRow name="billedFee" value={figures.billedFee} currencyCode={currencyCode} />
        <MillShareFields calculation={calculation} nextId={idOfField(COST_LINES[0])} />

        <GroupTitle title={t('calculator.ownCosts')} />
        <AmountRow amounts={FIRST_LINES.map(amountOf)} nextId={idOfField(COST_LINES[2])} />
        <AmountRow amounts={OTHER_LINES.map(amountOf)} nextId="oilPrice" />
        <MoneyRow name="totalCost" value={figures.totalCost} currencyCode={currencyCode} />
        <MoneyRow
          name="millCostPerLitre"
          value={figures.millCostPerLitre}
          currencyCode={currencyCode}
        />

        <GroupTitle title={t('calculator.worth')} />
        <AmountRow
          amounts={[amountOf('oilPrice')]}
          beside={
            <SegmentedChoice
              beside
              id="oilPriceUnit"
              label={t('calculator.oilPriceUnit')}
              values={PRICE_UNITS}
              labelOf={(value) => t(`calculator.pricePer.${value}`)}
              selected={oilPriceUnit}
              onSelect={setPriceUnit}
            />
          }
        />
        <MoneyRow name="takeHomeValue" value={figures.takeHomeValue} currencyCode={currencyCode} />
        <MoneyRow name="keptValue" value={figures.keptValue} currencyCode={currencyCode} />
      </Stack>
    </Revealed>
  );
}

const styles = StyleSheet.create({
  // The button is tall enough to stand in for the gap under it.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gap.snug,
    marginBottom: -gap.snug,
  },
});
