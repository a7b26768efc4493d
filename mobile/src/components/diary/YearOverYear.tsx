import { seasonFigures, type SeasonTotals } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { SectionTitle } from '../layout/SectionTitle';
import { FigureRow } from '../ui/FigureRow';
import { Panel } from '../ui/Panel';

interface YearOverYearProps {
  seasons: SeasonTotals[];
}

export function YearOverYear({ seasons }: YearOverYearProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  return (
    <>
      <SectionTitle title={t('diary.yearOverYear')} />
      <Panel testID="year-over-year">
        {seasons.map((season) => (
          <FigureRow key={season.seasonId} label={season.seasonId}>
            {formats.percent(seasonFigures(season).yieldPercent)}
          </FigureRow>
        ))}
      </Panel>
    </>
  );
}
