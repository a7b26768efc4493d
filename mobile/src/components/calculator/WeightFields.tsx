import { OIL_UNITS, YIELD_BASES, type OilUnit, type YieldBasis } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Calculation } from '../../hooks/calculator/useCalculation';
import { useAppNavigation } from '../../hooks/routes';
import { unitSign } from '../../i18n/formats';
import { extent } from '../../theme';
import { AmountRow } from '../forms/AmountRow';
import { SegmentedChoice } from '../forms/SegmentedChoice';
import { ActionButton } from '../ui/ActionButton';

export interface WeightOptions {
  inForm?: boolean;
  showMissing?: boolean;
  /** The olives can be saved alone. */
  oilMayWait?: boolean;
  /** Opens with the keypad on the oil, and Add up at it too. */
  startsAtOil?: boolean;
}

interface WeightFieldsProps extends WeightOptions {
  calculation: Calculation;
}

/** A row each, so that the unit can wrap only under the oil. */
export function WeightFields({
  calculation,
  inForm = false,
  showMissing,
  oilMayWait,
  startsAtOil = false,
}: WeightFieldsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { amountOf, change } = calculation;
  const { oilUnit, yieldBasis } = calculation.partialEntry;
  const setUnit = (unit: OilUnit) => change({ oilUnit: unit });
  const setBasis = (basis: YieldBasis) => change({ yieldBasis: basis });
  const addUp = () =>
    navigation.navigate('AddUp', {
      weighed: startsAtOil ? 'oil' : 'olives',
      forForm: inForm,
    });

  return (
    <>
      <AmountRow
        large
        amounts={[amountOf('olivesKg')]}
        nextId="oil"
        showMissing={showMissing}
        beside={
          <View style={styles.addUp}>
            <ActionButton
              look="outlined"
              testID="add-up"
              label={`+ ${t('addUp.title')}`}
              onPress={addUp}
            />
          </View>
        }
      />
      <AmountRow
        large
        amounts={[amountOf('oilAmount')]}
        focusedId={startsAtOil && 'oil'}
        showMissing={showMissing && !oilMayWait}
        beside={
          <SegmentedChoice
            beside
            id="unit"
            label={t('calculator.oilUnit')}
            values={OIL_UNITS}
            labelOf={unitSign}
            spokenLabelOf={(value) => t(`calculator.oilIn.${value}`)}
            selected={oilUnit}
            onSelect={setUnit}
          />
        }
      />
      {yieldBasis && (
        <SegmentedChoice
          unlabelled
          id="yieldBasis"
          label={t('calculator.statedYield')}
          values={YIELD_BASES}
          labelOf={(value) => t(`calculator.yieldBasis.${value}`)}
          selected={yieldBasis}
          onSelect={setBasis}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as the unit switch under it.
  addUp: {
    minWidth: OIL_UNITS.length * extent.touch + 2,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
