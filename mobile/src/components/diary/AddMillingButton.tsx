import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/routes';
import { ActionButton } from '../ui/ActionButton';

export function AddMillingButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionButton
      testID="add-milling"
      label={t('diary.addMilling')}
      onPress={() => navigation.navigate('MillingForm', { origin: 'diary' })}
    />
  );
}
