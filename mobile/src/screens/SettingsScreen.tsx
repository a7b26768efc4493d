import { useTranslation } from 'react-i18next';

import { DataSettings } from '../components/settings/DataSettings';
import { LocaleSettings } from '../components/settings/LocaleSettings';
import { PrivacyStatement } from '../components/settings/PrivacyStatement';
import { ReminderSettings } from '../components/settings/ReminderSettings';
import { SharingSettings } from '../components/settings/SharingSettings';
import { ScrollPage } from '../components/layout/ScrollPage';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollPage testID="settings" title={t('settings.title')}>
      <LocaleSettings />
      <ReminderSettings />
      <SharingSettings />
      <DataSettings />
      <PrivacyStatement />
    </ScrollPage>
  );
}
