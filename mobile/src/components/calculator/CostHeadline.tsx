import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../layout/SectionTitle';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';

interface CostHeadlineProps {
  costPerLitre: string | undefined;
  /** Given while the costs are closed. */
  onOpen?: () => void;
}

export const CostHeadline = memo(function CostHeadline({
  costPerLitre,
  onOpen,
}: CostHeadlineProps) {
  const { t } = useTranslation();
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
      {costPerLitre && (
        <AppText testID="result-costPerLitre" variant="figure" tone="olive">
          {costPerLitre}
        </AppText>
      )}
    </SectionTitle>
  );
});
