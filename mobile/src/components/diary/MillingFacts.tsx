import type { Milling } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { placeName } from '../../i18n/cellarText';
import { withUnit } from '../../i18n/formats';
import { FigureRow } from '../ui/FigureRow';
import { Panel } from '../ui/Panel';

interface MillingFactsProps {
  milling: Milling;
  containerName: string | null;
}

export function MillingFacts({ milling, containerName }: MillingFactsProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  return (
    <Panel testID="milling-facts">
      <FigureRow label={t('forms.date')}>{formats.day(milling.date)}</FigureRow>
      <FigureRow label={t('diary.mill')}>{milling.millName}</FigureRow>
      <FigureRow label={t('calculator.olives')}>{formats.kilograms(milling.olivesKg)}</FigureRow>
      <FigureRow label={t('calculator.oil')}>
        {withUnit(formats.exact(milling.oilAmount), milling.oilUnit)}
      </FigureRow>
      <FigureRow label={t('diary.destination')}>{placeName({ name: containerName }, t)}</FigureRow>
      <FigureRow testID="share-state" label={t('sharing.title')}>
        {t(`shareStates.${milling.shareState}`)}
      </FigureRow>
    </Panel>
  );
}
