import { formOfMilling, type Milling } from '@olive/core/diary';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { placeName } from '../../i18n/cellarText';
import { useAppNavigation } from '../routes';
import { loadMilling } from '../../services/diaryService';
import { deleteMilling, shortageAfterDeleting } from '../../services/millingService';
import { useAction } from '../useAction';
import { dataOf, useLiveQueryOf } from '../useLiveQuery';

export function useMilling(id: string) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { language, formats } = useSettings();
  const { confirm } = usePrompts();
  const { run, error } = useAction();
  const query = useLiveQueryOf(loadMilling, id);

  // Deleted here, in another tab, or by a restore.
  const isGone = dataOf(query) === null;
  useEffect(() => {
    if (isGone) navigation.pop();
  }, [isGone, navigation]);

  async function confirmAndDelete({ shareState }: Milling) {
    const shortage = await shortageAfterDeleting(services, id);
    const paragraphs: string[] = [t('diary.deleteMessage')];
    if (shortage) {
      const level = formats.litres(-shortage.byCl);
      paragraphs.push(
        t('diary.deleteLeavesNegative', { name: placeName(shortage.place, t), level }),
      );
    }
    if (shareState === 'sent') paragraphs.push(t('sharing.poolKeeps'));
    const prompt = {
      title: t('diary.deleteTitle'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm({ ...prompt, paragraphs })) await deleteMilling(services, id);
  }

  return {
    query,
    error,
    edit: (milling: Milling) =>
      navigation.navigate('MillingForm', { form: formOfMilling(milling, language) }),
    remove: (milling: Milling) => run(() => confirmAndDelete(milling)),
  };
}
