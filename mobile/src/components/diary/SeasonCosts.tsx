import { seasonCosts, type Milling } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { AppText } from '../ui/AppText';
import { FigureRow } from '../ui/FigureRow';
import { Panel } from '../ui/Panel';

interface SeasonCostsProps {
  millings: Milling[];
}

export function SeasonCosts({ millings }: SeasonCostsProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  return seasonCosts(millings).map(({ currency, totalCost, costPerLitre, millingCount }) => (
    <Panel key={currency} testID="season-costs">
      <FigureRow testID="season-totalCost" label={t('figures.totalCost')}>
        {formats.money(totalCost, currency)}
      </FigureRow>
      <FigureRow testID="season-costPerLitre" label={t('figures.costPerLitre')}>
        {formats.money(costPerLitre, currency)}
      </FigureRow>
      {millingCount < millings.length && (
        <AppText variant="small" tone="soft">
          {t('diary.costedMillings', { some: millingCount, total: millings.length })}
        </AppText>
      )}
    </Panel>
  ));
}
