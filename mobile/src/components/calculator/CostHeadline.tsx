import type { MillingFigures } from '@olive/core/calculator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { withUnit } from '../../i18n/formats';
import { useTextScale } from '../../theme';
import { SectionTitle } from '../layout/SectionTitle';
import { AppText } from '../ui/AppText';

interface CostHeadlineProps extends Pick<MillingFigures, 'costPerLitre' | 'keptL'> {
  currencyCode: string;
  /** No money is paid, only a share of the oil. */
  isInOil: boolean;
  /** Why there is no figure, where costs have been typed. */
  obstacle?: string;
  /** An action, for a load that has no costs. */
  children?: ReactNode;
}

/** The cost per litre or what it lacks; where no money is paid, the oil that is. */
export function CostHeadline({
  costPerLitre,
  keptL,
  currencyCode,
  isInOil,
  obstacle,
  children,
}: CostHeadlineProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const flexBasis = 96 * useTextScale();
  const figure = isInOil
    ? keptL && withUnit(formats.tenths(keptL), 'L')
    : costPerLitre && formats.money(costPerLitre, currencyCode);
  return (
    <SectionTitle title={t(isInOil ? 'figures.paidInOil' : 'figures.costPerLitre')}>
      {figure ? (
        <AppText
          testID={isInOil ? 'paid-in-oil' : 'result-costPerLitre'}
          variant={figure.length > 10 ? 'title' : 'figure'}
          tone="olive"
          style={styles.cost}
        >
          {figure}
        </AppText>
      ) : (
        obstacle && (
          <AppText
            testID="cost-missing"
            variant="label"
            tone="warning"
            style={[styles.words, { flexBasis }]}
          >
            {obstacle}
          </AppText>
        )
      )}
      {children}
    </SectionTitle>
  );
}

const styles = StyleSheet.create({
  cost: { flexShrink: 1 },
  words: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
