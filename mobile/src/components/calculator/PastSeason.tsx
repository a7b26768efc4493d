import { expectedLitres } from '@olive/core/calculator';
import { seasonFigures, type SeasonTotals } from '@olive/core/diary';
import type { AmountReading, Decimal } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { FigureRow } from '../ui/FigureRow';
import { Notice } from '../ui/Notice';

interface PastSeasonProps {
  season: SeasonTotals;
  olivesKg: Decimal;
  oil: AmountReading['state'];
}

/** Before the mill, the litres to expect at the latest season's average; after it, that average. */
export function PastSeason({ season, olivesKg, oil }: PastSeasonProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const average = formats.percent(seasonFigures(season).yieldPercent);
  if (oil === 'empty') {
    const litres = formats.amount(expectedLitres(olivesKg, season), 'L');
    return (
      <Notice
        testID="expected-litres"
        message={t('calculator.expect', { litres, season: season.seasonId, average })}
      />
    );
  }
  return (
    oil === 'ok' && (
      <FigureRow
        testID="season-average"
        label={t('calculator.seasonAverage', { season: season.seasonId })}
      >
        {average}
      </FigureRow>
    )
  );
}
