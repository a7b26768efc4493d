import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { useDataTasks } from '../../hooks/settings/useDataTasks';
import { lastBackupText, type DataTask } from '../../i18n/dataText';
import { gap } from '../../theme';
import { SectionTitle } from '../layout/SectionTitle';
import { TapRow } from '../lists/TapRow';
import { AppText } from '../ui/AppText';
import type { GlyphName } from '../ui/Glyph';
import { Panel } from '../ui/Panel';
import { DataTaskStatus } from './DataTaskStatus';

const ROWS: { task: DataTask; testID: string; glyph: GlyphName }[] = [
  { task: 'export', testID: 'export', glyph: 'grid-outline' },
  { task: 'backup', testID: 'backup', glyph: 'archive-outline' },
  { task: 'restore', testID: 'restore', glyph: 'folder-open-outline' },
  { task: 'deleteAll', testID: 'delete-all', glyph: 'trash-outline' },
];

interface DataSettingsProps {
  /** Each new value starts a restore. */
  restoreRequest: string | undefined;
}

export function DataSettings({ restoreRequest }: DataSettingsProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const tasks = useDataTasks();
  const { backups, progress, outcome, error } = tasks;

  const restore = useEffectEvent(() => void tasks.start('restore'));
  useEffect(() => {
    if (restoreRequest) restore();
  }, [restoreRequest]);

  const detailOf = (task: DataTask) =>
    task === 'backup' ? backups && lastBackupText(t, formats, backups) : t(`data.${task}.detail`);
  const hasStatus = progress !== null || outcome !== null || error !== null;

  return (
    <>
      <SectionTitle title={t('data.title')} />
      <Panel flush>
        {ROWS.map(({ task, testID, glyph }) => (
          <View key={task}>
            <TapRow
              testID={testID}
              title={t(`data.${task}.title`)}
              detail={detailOf(task)}
              glyph={glyph}
              destructive={task === 'deleteAll'}
              disabled={tasks.busy}
              onPress={() => tasks.start(task)}
            />
            {task === tasks.task && hasStatus && (
              <View style={styles.status}>
                <DataTaskStatus tasks={tasks} />
              </View>
            )}
          </View>
        ))}
      </Panel>
      <AppText variant="small" tone="soft">
        {t('data.advice')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ status: { padding: gap.snug } });
