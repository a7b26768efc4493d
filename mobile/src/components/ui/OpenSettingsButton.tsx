import { useTranslation } from 'react-i18next';

import { openSystemSettings } from '../../services/platform/systemSettings';
import { ActionButton } from './ActionButton';

export function OpenSettingsButton() {
  const { t } = useTranslation();
  if (!openSystemSettings) return null;
  return (
    <ActionButton
      look="outlined"
      testID="open-settings"
      label={t('common.openSettings')}
      onPress={openSystemSettings}
    />
  );
}
