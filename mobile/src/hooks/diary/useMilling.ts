import { formOfMilling, type Milling } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { deletionText, outflowText } from '../../i18n/cellarText';
import { loadMilling } from '../../services/diaryService';
import { deleteMilling } from '../../services/millingService';
import { forecastDeletion } from '../../services/movementService';
import { useOpenMovement } from '../cellar/useOpenMovement';
import { useAppNavigation } from '../routes';
import { useAction } from '../useAction';
import { useLeaveIfGone } from '../useLeaveIfGone';
import { dataOf, useLiveQuery } from '../useLiveQuery';

export function useMilling(id: string) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { language, formats } = useSettings();
  const { confirm } = usePrompts();
  const { run, error } = useAction();
  const openMovement = useOpenMovement();
  const query = useLiveQuery(loadMilling, id);
  useLeaveIfGone(dataOf(query) === null);

  async function confirmAndDelete({ shareState, unconfirmedShare }: Milling) {
    const { cellar, ...forecast } = await forecastDeletion(services, id);
    const takenBy = forecast.doubts.flatMap((doubt) => doubt.takenBy ?? []);
    const isSure = await confirm({
      title: t('diary.deleteTitle'),
      paragraphs: [
        t('diary.deleteMessage'),
        ...deletionText(forecast, t, formats),
        ...(shareState === 'sent' ? [t('sharing.poolKeeps')] : []),
        ...(unconfirmedShare ? [t('sharing.mayHaveGone')] : []),
        ...(takenBy.length > 0 ? [t('cellar.movedOn')] : []),
      ],
      detours: takenBy.map((entry) => ({
        testID: 'open-outflow',
        label: outflowText(entry, cellar.places, t, formats),
        onPress: () => openMovement(entry, cellar),
      })),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) await deleteMilling(services, id);
  }

  return {
    query,
    error,
    edit: (milling: Milling) =>
      navigation.navigate('MillingForm', { form: formOfMilling(milling, language) }),
    remove: (milling: Milling) => run(() => confirmAndDelete(milling)),
  };
}
