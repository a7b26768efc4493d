import {
  isContainer,
  isRackingDue,
  lastRackedOn,
  nextRackingOn,
  type Place,
} from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { Columns } from '../layout/Columns';
import { FigureRow } from '../ui/FigureRow';
import { FigureTile } from '../ui/FigureTile';
import { FillBar } from '../ui/FillBar';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

interface PlaceSummaryProps {
  place: Place;
}

export function PlaceSummary({ place }: PlaceSummaryProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const today = useToday();
  const day = (value: string | null) => value && formats.day(value);
  return (
    <Panel>
      <Columns>
        <FigureTile
          wide
          testID="place-level"
          label={t('cellar.holds')}
          figure={formats.litres(place.balanceCl)}
        />
      </Columns>
      {place.balanceCl < 0 && <Notice kind="warning" message={t('cellar.belowZero')} />}
      {isContainer(place) && (
        <>
          <FillBar fraction={place.balanceCl / place.capacityCl} />
          <FigureRow label={t('cellar.type')}>{t(`containerTypes.${place.type}`)}</FigureRow>
          <FigureRow label={t('cellar.capacity')}>{formats.litres(place.capacityCl)}</FigureRow>
          <FigureRow testID="last-racked" label={t('cellar.lastRacked')}>
            {day(lastRackedOn(place, today))}
          </FigureRow>
          <FigureRow testID="next-racking" label={t('cellar.nextRacking')}>
            {day(nextRackingOn(place, today))}
          </FigureRow>
          {isRackingDue(place, today) && (
            <Notice kind="warning" testID="racking-due" message={t('cellar.rackingDue')} />
          )}
        </>
      )}
    </Panel>
  );
}
