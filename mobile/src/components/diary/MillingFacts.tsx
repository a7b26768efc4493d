import type { Centilitres } from '@olive/core/cellar';
import { shownProvince, shownShareState, type Milling } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { enteredOilText, fieldLabel } from '../../i18n/calculatorText';
import { placeName } from '../../i18n/cellarText';
import { provinceName } from '../../i18n/provinceName';
import { FigureRow } from '../ui/FigureRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

interface MillingFactsProps {
  milling: Milling;
  containerName: string | null;
  /** What stayed Unassigned when the milling filled its container. */
  leftOverCl: Centilitres;
}

export function MillingFacts({ milling, containerName, leftOverCl }: MillingFactsProps) {
  const { t } = useTranslation();
  const { language, formats } = useSettings();
  const { shareRefusal } = milling;
  const shareProvince = shownProvince(milling);
  return (
    <Panel testID="milling-facts">
      <FigureRow label={t('forms.date')}>{formats.day(milling.date)}</FigureRow>
      <FigureRow label={t('diary.mill')}>{milling.millName}</FigureRow>
      <FigureRow label={t('calculator.olives')}>{formats.kilograms(milling.olivesKg)}</FigureRow>
      <FigureRow label={fieldLabel('oilAmount', milling, t)}>
        {enteredOilText(milling, t, formats)}
      </FigureRow>
      <FigureRow label={t('diary.destination')}>{placeName({ name: containerName }, t)}</FigureRow>
      {leftOverCl > 0 && (
        <FigureRow testID="left-over" label={t('cellar.unassigned')}>
          {formats.litres(leftOverCl)}
        </FigureRow>
      )}
      {milling.oilDate && (
        <FigureRow testID="oil-day" label={t('cellar.oilDay')}>
          {formats.day(milling.oilDate)}
        </FigureRow>
      )}
      <FigureRow testID="share-state" label={t('sharing.title')}>
        {t(`shareStates.${shownShareState(milling)}`)}
      </FigureRow>
      {shareProvince && (
        <FigureRow testID="share-province" label={t('area.province')}>
          {provinceName(shareProvince, language)}
        </FigureRow>
      )}
      {milling.unconfirmedShare && (
        <Notice testID="may-have-gone" message={t('sharing.mayHaveGone')} />
      )}
      {shareRefusal && (
        <Notice
          kind="warning"
          testID="share-refusal"
          message={t(`sharing.refused.${shareRefusal}`)}
        />
      )}
    </Panel>
  );
}
