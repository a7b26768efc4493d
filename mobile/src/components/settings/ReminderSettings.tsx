import { useTranslation } from 'react-i18next';

import { useReminderSettings } from '../../hooks/settings/useReminderSettings';
import { MomentField } from '../forms/MomentField';
import { SectionTitle } from '../layout/SectionTitle';
import { SwitchRow } from '../lists/SwitchRow';
import { FailureNotice } from '../ui/FailureNotice';
import { Notice } from '../ui/Notice';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';
import { Panel } from '../ui/Panel';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { isOn, time, access, error, setOn, setTime } = useReminderSettings();
  return (
    <>
      <SectionTitle title={t('reminders.title')} />
      <Panel flush>
        <SwitchRow
          testID="setting-reminders"
          title={t('reminders.remindMe')}
          isOn={isOn}
          onChange={setOn}
        />
      </Panel>
      {isOn && (
        <MomentField
          id="reminder-time"
          mode="time"
          label={t('reminders.time')}
          value={time}
          onChange={setTime}
        />
      )}
      {isOn && (access === 'denied' || access === 'unavailable') && (
        <Notice testID="notifications-off" message={t(`reminders.${access}`)}>
          {access === 'denied' && <OpenSettingsButton />}
        </Notice>
      )}
      <FailureNotice error={error} during="save" />
    </>
  );
}
