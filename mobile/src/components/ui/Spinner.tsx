import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { palette } from '../../theme';

export function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator size="large" color={palette.olive} aria-label={t('common.loading')} />;
}
