import type { MillingFigures } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { withUnit } from '../../i18n/formats';
import { useTextScale } from '../../theme';
import { SectionTitle } from '../layout/SectionTitle';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';

interface CostHeadlineProps extends Pick<MillingFigures, 'costPerLitre' | 'keptL'> {
  currencyCode: string;
  /** Why there is no figure, where costs have been typed. */
  obstacle?: string;
  /** Given while the costs are closed. */
  onOpen?(): void;
}

/** The cost per litre or, where that would stand, what is missing or what was paid in oil. */
export function CostHeadline({
  costPerLitre,
  keptL,
  currencyCode,
  obstacle,
  onOpen,
}: CostHeadlineProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const flexBasis = 96 * useTextScale();
  const cost = costPerLitre && formats.money(costPerLitre, currencyCode);
  const paidInOilL = costPerLitre ? undefined : keptL;
  const words =
    obstacle ??
    (paidInOilL &&
      t('calculator.paidInOil', { litres: withUnit(formats.tenths(paidInOilL), 'L') }));
  return (
    <SectionTitle title={t('figures.costPerLitre')}>
      {onOpen && (
        <ActionButton
          look="link"
          testID="add-costs"
          label={t('calculator.addCosts')}
          onPress={onOpen}
        />
      )}
      {cost ? (
        <AppText
          testID="result-costPerLitre"
          variant={cost.length > 10 ? 'title' : 'figure'}
          tone="olive"
          style={styles.cost}
        >
          {cost}
        </AppText>
      ) : (
        words && (
          <AppText
            testID={obstacle ? 'cost-missing' : 'paid-in-oil'}
            variant="label"
            tone={obstacle ? 'warning' : 'olive'}
            style={[styles.words, { flexBasis }]}
          >
            {words}
          </AppText>
        )
      )}
    </SectionTitle>
  );
}

const styles = StyleSheet.create({
  cost: { flexShrink: 1 },
  words: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
