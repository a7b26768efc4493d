import { useTranslation } from 'react-i18next';

import { MovementDayField } from '../components/cellar/MovementDayField';
import { MovementPage } from '../components/cellar/MovementPage';
import { AmountRow } from '../components/forms/AmountRow';
import { AppText } from '../components/ui/AppText';
import { FigureRow } from '../components/ui/FigureRow';
import { Panel } from '../components/ui/Panel';
import { useSettings } from '../context/SettingsContext';
import { useLevelForm } from '../hooks/cellar/useLevelForm';
import type { ScreenProps } from '../hooks/routes';
import { levelText, placeName } from '../i18n/cellarText';

export function LevelFormScreen({ route }: ScreenProps<'LevelForm'>) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const form = useLevelForm(route.params);
  const { basics, place, recordedCl, resultCl } = form;
  return (
    <MovementPage testID="level-form" title={t('cellar.correctLevel')} form={form}>
      <Panel>
        <FigureRow label={placeName(place, t)}>{levelText(place, t, formats)}</FigureRow>
      </Panel>
      <AmountRow amounts={[form.level]} showMissing={form.submission.wasTried} />
      <MovementDayField basics={basics} />
      {recordedCl !== undefined && recordedCl !== place.balanceCl && (
        <Panel>
          <FigureRow testID="level-recorded" label={t('cellar.recordedThen')}>
            {formats.litres(recordedCl)}
          </FigureRow>
          <FigureRow testID="level-result" label={t('cellar.holdsAfter')}>
            {resultCl !== undefined && formats.litres(resultCl)}
          </FigureRow>
        </Panel>
      )}
      <AppText tone="soft">{t('cellar.correctLevelHint')}</AppText>
    </MovementPage>
  );
}
