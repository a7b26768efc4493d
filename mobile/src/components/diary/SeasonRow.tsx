import { seasonFigures, type SeasonTotals } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useAppNavigation } from '../../hooks/routes';
import { withUnit } from '../../i18n/formats';
import { TapRow } from '../lists/TapRow';
import { FigureRow } from '../ui/FigureRow';

interface SeasonRowProps {
  season: SeasonTotals;
}

export function SeasonRow({ season }: SeasonRowProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const navigation = useAppNavigation();
  const { seasonId, millingCount, olivesKg } = season;
  const { oilL, yieldPercent } = seasonFigures(season);
  return (
    <TapRow
      testID={`season-${seasonId}`}
      title={seasonId}
      value={t('diary.millingCount', { total: formats.exact(millingCount) })}
      onPress={() => navigation.navigate('Season', { seasonId })}
    >
      <FigureRow label={t('calculator.olives')}>{formats.kilograms(olivesKg)}</FigureRow>
      <FigureRow label={t('calculator.oil')}>{withUnit(formats.tenths(oilL), 'L')}</FigureRow>
      <FigureRow label={t('diary.averageYield')}>{formats.percent(yieldPercent)}</FigureRow>
    </TapRow>
  );
}
