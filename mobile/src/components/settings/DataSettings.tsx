import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { useDataTasks, type DataProgress } from '../../hooks/settings/useDataTasks';
import { failureText, lastBackupText, outcomeText, type DataTask } from '../../i18n/dataText';
import { announce } from '../../services/platform/screenReader';
import { gap } from '../../theme';
import { SectionTitle } from '../layout/SectionTitle';
import { TapRow } from '../lists/TapRow';
import { AppText } from '../ui/AppText';
import { FillBar } from '../ui/FillBar';
import type { GlyphName } from '../ui/Glyph';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Spinner } from '../ui/Spinner';

const ROWS: { task: DataTask; testID: string; glyph: GlyphName }[] = [
  { task: 'export', testID: 'export', glyph: 'grid-outline' },
  { task: 'backup', testID: 'backup', glyph: 'archive-outline' },
  { task: 'restore', testID: 'restore', glyph: 'folder-open-outline' },
  { task: 'deleteAll', testID: 'delete-all', glyph: 'trash-outline' },
];

export function DataSettings() {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { start, task: latest, busy, progress, outcome, error, lastBackupOn } = useDataTasks();

  const message =
    latest && error !== null
      ? failureText(t, formats, latest, error)
      : outcome && outcomeText(t, formats, outcome);
  const lacksPhotos = outcome !== null && 'missingPhotos' in outcome && outcome.missingPhotos > 0;
  const kind = error !== null ? 'error' : lacksPhotos ? 'warning' : 'info';
  // A Notice announces only errors by itself.
  useEffect(() => {
    if (message && kind !== 'error') announce(message);
  }, [message, kind]);

  function detailOf(task: DataTask) {
    if (task !== 'backup') return t(`data.${task}.detail`);
    return lastBackupOn === undefined ? undefined : lastBackupText(t, formats, lastBackupOn);
  }

  // Under the row that was tapped, where it cannot be out of sight.
  const status = (progress || message) && (
    <View style={styles.status}>
      {progress && <TaskProgress {...progress} />}
      {message && <Notice testID="data-outcome" kind={kind} message={message} />}
    </View>
  );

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
              disabled={busy}
              onPress={() => start(task)}
            />
            {task === latest && status}
          </View>
        ))}
      </Panel>
      <AppText variant="small" tone="soft">
        {t('data.advice')}
      </AppText>
    </>
  );
}

/** The system turns the spinner, so it also moves during a library call that cannot pause. */
function TaskProgress({ step, fraction }: DataProgress) {
  const { t } = useTranslation();
  const percent = useSettings().formats.exactPercent(Math.floor(fraction * 100));
  return (
    <>
      <View style={styles.step}>
        <Spinner />
        <AppText testID="data-progress" style={styles.stepText}>
          {t(`data.progress.${step}`, { percent })}
        </AppText>
      </View>
      {step !== 'deleting' && <FillBar fraction={fraction} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { padding: gap.snug, gap: gap.tight },
  step: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.snug },
  stepText: { flexShrink: 1 },
});
