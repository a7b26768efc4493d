import { useTranslation } from 'react-i18next';

import { ScrollPage } from '../components/layout/ScrollPage';
import { DataSettings } from '../components/settings/DataSettings';
import { LocaleSettings } from '../components/settings/LocaleSettings';
import { PrivacyStatement } from '../components/settings/PrivacyStatement';
import { ReminderSettings } from '../components/settings/ReminderSettings';
import { SharingSettings } from '../components/settings/SharingSettings';
import type { ScreenProps } from '../hooks/routes';

export function SettingsScreen({ route }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <ScrollPage testID="settings" title={t('settings.title')}>
      <LocaleSettings />
      <ReminderSettings />
      <SharingSettings />
      <DataSettings restoreRequest={route.params?.restore} />
      <PrivacyStatement />
    </ScrollPage>
  );
}
