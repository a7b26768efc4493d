import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { DataTasks } from '../../hooks/settings/useDataTasks';
import { outcomeText, shortfallsText, taskFailureText } from '../../i18n/dataText';
import { announce } from '../../services/platform/screenReader';
import { FillBar } from '../ui/FillBar';
import { Notice } from '../ui/Notice';
import { Working } from '../ui/Working';

interface DataTaskStatusProps {
  tasks: DataTasks;
}

/** How far the latest task has got, or how it ended. */
export function DataTaskStatus({ tasks: { task, progress, outcome, error } }: DataTaskStatusProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const shortfalls = outcome ? shortfallsText(t, formats, outcome) : [];
  const report = outcome && [outcomeText(t, formats, outcome), ...shortfalls].join('\n');
  // A Notice announces only errors by itself.
  useEffect(() => {
    if (report) announce(report);
  }, [report]);

  if (progress) {
    const percent = formats.exactPercent(Math.floor(progress.fraction * 100));
    return (
      <>
        <Working
          testID="data-progress"
          message={t(`data.progress.${progress.step}`, { percent })}
        />
        {progress.step !== 'deleting' && <FillBar fraction={progress.fraction} />}
      </>
    );
  }
  if (task && error !== null)
    return (
      <Notice
        testID="data-outcome"
        kind="error"
        message={taskFailureText(t, formats, task, error)}
      />
    );
  return (
    report && (
      <Notice
        testID="data-outcome"
        kind={shortfalls.length > 0 ? 'warning' : 'info'}
        message={report}
      />
    )
  );
}
