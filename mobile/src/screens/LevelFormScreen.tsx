import { useTranslation } from 'react-i18next';

import { AmountRow } from '../components/forms/AmountRow';
import { FormPage } from '../components/forms/FormPage';
import { AppText } from '../components/ui/AppText';
import { FigureRow } from '../components/ui/FigureRow';
import { Panel } from '../components/ui/Panel';
import { useSettings } from '../context/SettingsContext';
import { useLevelForm } from '../hooks/cellar/useLevelForm';
import { levelText, placeName } from '../i18n/cellarText';
import type { ScreenProps } from '../hooks/routes';

export function LevelFormScreen({ route }: ScreenProps<'LevelForm'>) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { place } = route.params;
  const form = useLevelForm(place);
  return (
    <FormPage testID="level-form" title={t('cellar.correctLevel')} form={form}>
      <Panel>
        <FigureRow label={placeName(place, t)}>{levelText(place, t, formats)}</FigureRow>
      </Panel>
      <AmountRow amounts={[form.level]} showMissing={form.submission.wasTried} />
      <AppText tone="soft">{t('cellar.correctLevelHint')}</AppText>
    </FormPage>
  );
}
