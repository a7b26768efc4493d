import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../hooks/routes';
import { ActionButton } from './ActionButton';

/** The way out of damaged data, from wherever the damage showed. */
export function RestoreButton() {
  const { t } = useTranslation();
  const { newId } = useServices();
  const navigation = useAppNavigation();
  return (
    <ActionButton
      look="outlined"
      testID="restore-damaged"
      label={t('data.restore.title')}
      onPress={() => navigation.popTo('Home', { screen: 'Settings', params: { restore: newId() } })}
    />
  );
}
