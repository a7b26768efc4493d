import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { DataTasks } from '../../hooks/settings/useDataTasks';
import { outcomeText, shortfallsText, taskFailureText } from '../../i18n/dataText';
import { announce } from '../../services/platform/screenReader';
import { Revealed } from '../layout/Revealed';
import { Stack } from '../layout/Stack';
import { FillBar } from '../ui/FillBar';
import { Notice } from '../ui/Notice';
import { Working } from '../ui/Working';

interface DataTaskStatusProps {
  tasks: DataTasks;
  /** Buttons under the outcome. */
  children?: ReactNode;
}

/** How far the latest task has got, or how it ended. Each is brought into view. */
export function DataTaskStatus({
  tasks: { task, progress, outcome, error },
  children,
}: DataTaskStatusProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const shortfalls = outcome ? shortfallsText(t, formats, outcome) : [];
  const report = outcome && [outcomeText(t, formats, outcome), ...shortfalls].join('\n');
  // A Notice announces only errors by itself.
  useEffect(() => {
    if (report) announce(report);
  }, [report]);

  if (!task) return null;
  if (progress) {
    const percent = formats.exactPercent(Math.floor(progress.fraction * 100));
    return (
      <Revealed key="progress">
        <Stack tight>
          <Working
            testID="data-progress"
            message={t(`data.progress.${progress.step}`, { percent })}
          />
          {progress.step !== 'deleting' && <FillBar fraction={progress.fraction} />}
        </Stack>
      </Revealed>
    );
  }
  const message = error === null ? report : taskFailureText(t, formats, task, error);
  const kind = shortfalls.length > 0 ? 'warning' : 'info';
  return (
    message && (
      <Revealed key="outcome">
        <Notice testID="data-outcome" kind={error === null ? kind : 'error'} message={message}>
          {children}
        </Notice>
      </Revealed>
    )
  );
}
