import { seasonCosts, type Milling } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { withUnit } from '../../i18n/formats';
import { AppText } from '../ui/AppText';
import { FigureRow } from '../ui/FigureRow';
import { Panel } from '../ui/Panel';

const FIGURES = [
  ['totalCost', 'totalCost'],
  ['keptL', 'paidInOil'],
  ['takeHomeL', 'takeHomeL'],
  ['costPerLitre', 'costPerLitre'],
] as const;

interface SeasonCostsProps {
  millings: Milling[];
}

export function SeasonCosts({ millings }: SeasonCostsProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  return seasonCosts(millings).map(({ currency, millingCount, ...cost }) => (
    <Panel key={currency} testID="season-costs">
      {FIGURES.map(([name, label]) => {
        const value = cost[name];
        return (
          value && (
            <FigureRow key={name} testID={`season-${name}`} label={t(`figures.${label}`)}>
              {name === 'keptL' || name === 'takeHomeL'
                ? withUnit(formats.tenths(value), 'L')
                : formats.money(value, currency)}
            </FigureRow>
          )
        );
      })}
      {millingCount < millings.length && (
        <AppText variant="small" tone="soft">
          {t('diary.costedMillings', { some: millingCount, total: millings.length })}
        </AppText>
      )}
    </Panel>
  ));
}
