import { useTranslation } from 'react-i18next';

import { DataSettings } from '../components/domain/DataSettings';
import { LocaleSettings } from '../components/domain/LocaleSettings';
import { PrivacyStatement } from '../components/domain/PrivacyStatement';
import { ReminderSettings } from '../components/domain/ReminderSettings';
import { SharingSettings } from '../components/domain/SharingSettings';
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
