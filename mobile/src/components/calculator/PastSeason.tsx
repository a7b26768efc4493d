import { expectedLitres, millKeepsOil } from '@olive/core/calculator';
import { seasonFigures, type SeasonTotals } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import type { Calculation } from '../../hooks/calculator/useCalculation';
import { FigureRow } from '../ui/FigureRow';
import { Notice } from '../ui/Notice';

/** On a lower screen, the row for the oil taken home needs the average's room if Save is to show. */
const ROOMY_HEIGHT = 700;

interface PastSeasonProps {
  season: SeasonTotals;
  calculation: Calculation;
}

/** Before the mill, the litres to expect at the latest season's average; after it, that average. */
export function PastSeason({ season, calculation: { partialEntry, readings } }: PastSeasonProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const average = formats.percent(seasonFigures(season).yieldPercent);
  const { olivesKg, millSharePercent } = partialEntry;
  const keepsOil = millKeepsOil(partialEntry);
  const oil = readings.oilAmount.state;
  if (!olivesKg || millSharePercent === undefined) return null;

  if (oil === 'empty') {
    const litres = formats.amount(expectedLitres(olivesKg, millSharePercent, season), 'L');
    const key = keepsOil ? 'calculator.expectHome' : 'calculator.expect';
    return (
      <Notice
        testID="expected-litres"
        message={t(key, { litres, season: season.seasonId, average })}
      />
    );
  }
  return (
    oil === 'ok' &&
    (isRoomy || !keepsOil) && (
      <FigureRow
        testID="season-average"
        label={t('calculator.seasonAverage', { season: season.seasonId })}
      >
        {average}
      </FigureRow>
    )
  );
}
