import { isBackupDue } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../context/TodayContext';
import { useDataTasks } from '../../hooks/settings/useDataTasks';
import { ButtonGrid } from '../layout/ButtonGrid';
import { DataTaskStatus } from '../settings/DataTaskStatus';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

export function BackupNudge() {
  const { t } = useTranslation();
  const today = useToday();
  const tasks = useDataTasks();
  return (
    <>
      {tasks.backups && isBackupDue(tasks.backups, today) && !tasks.progress && (
        <Notice testID="backup-nudge" message={t('data.backup.due')}>
          <ButtonGrid>
            <ActionButton
              look="link"
              testID="backup-now"
              label={t('data.backup.title')}
              onPress={() => tasks.start('backup')}
            />
            <ActionButton
              look="link"
              testID="backup-later"
              label={t('area.notNow')}
              onPress={tasks.putOffBackup}
            />
          </ButtonGrid>
        </Notice>
      )}
      <DataTaskStatus tasks={tasks}>
        <ButtonGrid>
          <ActionButton
            look="link"
            testID="close-outcome"
            label={t('common.close')}
            onPress={tasks.dismiss}
          />
        </ButtonGrid>
      </DataTaskStatus>
    </>
  );
}
