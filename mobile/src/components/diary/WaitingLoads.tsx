import { formOfWaitingLoad, type WaitingLoad } from '@olive/core/diary';
import { sumOf } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useAppNavigation } from '../../hooks/routes';
import { SectionTitle } from '../layout/SectionTitle';
import { TapRow } from '../lists/TapRow';
import { FigureRow } from '../ui/FigureRow';
import { Panel } from '../ui/Panel';

interface WaitingLoadsProps {
  loads: WaitingLoad[];
}

export function WaitingLoads({ loads }: WaitingLoadsProps) {
  const { t } = useTranslation();
  const { language, formats } = useSettings();
  const navigation = useAppNavigation();
  if (loads.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('diary.waiting')} />
      <Panel flush>
        {loads.map((load) => (
          <TapRow
            key={load.id}
            testID="waiting-load"
            title={formats.kilograms(load.olivesKg)}
            value={t('diary.addOil')}
            detail={[formats.day(load.date), load.millName].filter(Boolean).join(' · ')}
            onPress={() =>
              navigation.navigate('MillingForm', { form: formOfWaitingLoad(load, language) })
            }
          />
        ))}
      </Panel>
      <FigureRow testID="waiting-total" label={t('diary.waitingTotal')}>
        {formats.kilograms(sumOf(loads.map(({ olivesKg }) => olivesKg)))}
      </FigureRow>
    </>
  );
}
