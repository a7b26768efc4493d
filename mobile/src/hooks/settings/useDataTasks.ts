import { EMPTY_DRAFT } from '@olive/core/calculator';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateCalculatorDraft } from '../../context/CalculatorDraftContext';
import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { deletionPrompt, restorePrompt, type DataOutcome, type DataTask } from '../../i18n/dataText';
import { createBackup, loadLastBackupDay, loadRecordCounts } from '../../services/backupService';
import { deleteAllData } from '../../services/erasureService';
import { exportSpreadsheet } from '../../services/exportService';
import { pickBackup, restoreBackup } from '../../services/restoreService';
import { useAction } from '../useAction';
import { dataOf, useLiveQuery } from '../useLiveQuery';

export interface DataProgress {
  step: 'writing' | 'checking' | 'restoring' | 'deleting';
  fraction: number;
}

/** Export, backup, restore and deletion: one at a time, each with its progress and outcome. */
export function useDataTasks() {
  const services = useServices();
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { confirm } = usePrompts();
  const updateDraft = useUpdateCalculatorDraft();
  const lastBackupOn = dataOf(useLiveQuery(loadLastBackupDay));
  const { run, busy, error } = useAction();
  const [task, setTask] = useState<DataTask>();
  const [progress, setProgress] = useState<DataProgress | null>(null);
  const [outcome, setOutcome] = useState<DataOutcome | null>(null);

  const reporter = (step: DataProgress['step']) => (fraction: number) =>
    setProgress({ step, fraction });

  function begin(step: DataProgress['step']) {
    reporter(step)(0);
    return reporter(step);
  }

  /** Each gives null where the user backed out. */
  const work: Record<DataTask, () => Promise<DataOutcome | null>> = {
    export: async () => ({
      done: 'export',
      ...(await exportSpreadsheet(services, begin('writing'))),
    }),
    backup: async () => ({ done: 'backup', ...(await createBackup(services, begin('writing'))) }),

    async restore() {
      const backup = await pickBackup(services, reporter('checking'));
      if (!backup) return null;
      const onPhone = await loadRecordCounts(services);
      setProgress(null);
      if (!(await confirm(restorePrompt(t, formats, backup.summary, onPhone)))) return null;
      await restoreBackup(services, backup, begin('restoring'));
      return { done: 'restore', ...backup.summary };
    },

    async deleteAll() {
      const onPhone = await loadRecordCounts(services);
      if (!(await confirm(deletionPrompt(t, formats, onPhone, lastBackupOn ?? null)))) return null;
      begin('deleting');
      await deleteAllData(services);
      updateDraft(() => EMPTY_DRAFT);
      return { done: 'deleteAll' };
    },
  };

  const start = (chosen: DataTask) =>
    run(async () => {
      setTask(chosen);
      setOutcome(null);
      setOutcome(await work[chosen]().finally(() => setProgress(null)));
    });

  return { start, task, busy, progress, outcome, error, lastBackupOn };
}
