import type { Day } from '@olive/core/calendar';
import { useTranslation } from 'react-i18next';

import type { OilEntry } from '../../hooks/diary/useOilEntry';
import { LaterMeasurements } from '../cellar/LaterMeasurements';
import { DayField } from '../forms/DayField';

interface OilDayFieldProps {
  entry: OilEntry;
  onChange(day: Day): void;
}

/** The day that a milling's oil entered the cellar, where that is not the milling's own. */
export function OilDayField({ entry, onChange }: OilDayFieldProps) {
  const { t } = useTranslation();
  return (
    <>
      {entry.isShown && (
        <DayField
          id="oil-date"
          label={t('cellar.oilDay')}
          value={entry.day}
          onChange={onChange}
          problem={entry.isTooEarly && t('cellar.oilDayTooEarly')}
        />
      )}
      <LaterMeasurements keptBy={entry.keptBy} />
    </>
  );
}
