import type { Day } from '@olive/core/calendar';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/routes';
import { ActionButton } from '../ui/ActionButton';

interface AddMillingButtonProps {
  /** The day that the form starts on, if not today. */
  date?: Day;
}

export function AddMillingButton({ date }: AddMillingButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionButton
      testID="add-milling"
      label={t('diary.addMilling')}
      onPress={() => navigation.navigate('MillingForm', { date })}
    />
  );
}
