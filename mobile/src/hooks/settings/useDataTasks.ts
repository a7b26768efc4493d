import { EMPTY_DRAFT } from '@olive/core/calculator';
import { BackupRefusal, isPastALimit } from '@olive/core/backup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalculatorActions } from '../../context/CalculatorDraftContext';
import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import {
  deletionPrompt,
  faultText,
  restorePrompt,
  type DataOutcome,
  type DataTask,
} from '../../i18n/dataText';
import {
  createBackup,
  loadBackupState,
  loadRecordCounts,
  putOffBackup,
} from '../../services/backupService';
import { deleteAllData } from '../../services/erasureService';
import { exportSpreadsheet } from '../../services/exportService';
import { ONLY_DESTINATION, openOutlet } from '../../services/platform/outgoingFiles';
import { pickAndRestore } from '../../services/restoreService';
import { useAction } from '../useAction';
import { dataOf, useLiveQuery } from '../useLiveQuery';

const PHONE_DESTINATIONS = ['folder', 'send'] as const;

interface DataProgress {
  step: 'writing' | 'copying' | 'checking' | 'restoring' | 'deleting';
  fraction: number;
}

export type DataTasks = ReturnType<typeof useDataTasks>;

/** Export, backup, restore and deletion: one at a time, each with its progress and outcome. */
export function useDataTasks() {
  const services = useServices();
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { confirm, choose } = usePrompts();
  const calculator = useCalculatorActions();
  const backups = dataOf(useLiveQuery(loadBackupState));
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

  async function chooseOutlet(title: string) {
    const choices = PHONE_DESTINATIONS.map((value) => ({
      value,
      label: t(`data.destinations.${value}`),
    }));
    const destination = ONLY_DESTINATION ?? (await choose({ title, choices }));
    const outlet = destination && (await openOutlet(destination));
    return destination && outlet ? { destination, outlet } : null;
  }

  function mayLeavePhotosOut(refusal: BackupRefusal) {
    setProgress(null);
    return confirm({
      title: t('data.backup.withoutPhotosQuestion'),
      paragraphs: [faultText(t, formats, refusal), t('data.backup.withoutPhotosMessage')],
      confirmLabel: t('data.backup.withoutPhotos'),
    });
  }

  /** Each gives null where the user backed out. */
  const work: Record<DataTask, () => Promise<DataOutcome | null>> = {
    export: async () => {
      const to = await chooseOutlet(t('data.export.title'));
      if (!to) return null;
      const { fileName } = await exportSpreadsheet(services, to.outlet, begin('writing'));
      return { done: 'export', destination: to.destination, fileName };
    },

    backup: async () => {
      const to = await chooseOutlet(t('data.backup.title'));
      if (!to) return null;
      const create = (includePhotos: boolean) =>
        createBackup(services, { ...to, includePhotos }, begin('writing'));
      const made = await create(true).catch(async (failure: unknown) => {
        if (!(failure instanceof BackupRefusal) || !isPastALimit(failure))
          return Promise.reject(failure);
        return (await mayLeavePhotosOut(failure)) ? create(false) : null;
      });
      return made && { done: 'backup', destination: to.destination, ...made };
    },

    restore: async () => {
      const restored = await pickAndRestore(services, {
        onCopying: reporter('copying'),
        onChecking: reporter('checking'),
        mayRestore: async (summary) => {
          const onPhone = await loadRecordCounts(services);
          setProgress(null);
          return confirm(restorePrompt(t, formats, summary, onPhone));
        },
        onRestoring: reporter('restoring'),
      });
      return restored && { done: 'restore', ...restored };
    },

    deleteAll: async () => {
      if (!(await confirm(deletionPrompt(t, formats, await loadRecordCounts(services), backups))))
        return null;
      begin('deleting');
      await deleteAllData(services, () => calculator.startFrom(EMPTY_DRAFT));
      return { done: 'deleteAll' };
    },
  };

  const start = (chosen: DataTask) =>
    run(async () => {
      setTask(chosen);
      setOutcome(null);
      setOutcome(await work[chosen]().finally(() => setProgress(null)));
    });

  return {
    start,
    task,
    busy,
    progress,
    outcome,
    error,
    backups,
    dismiss: () => setTask(undefined),
    // If this fails the reminder simply stays.
    putOffBackup: () => void putOffBackup(services).catch(() => {}),
  };
}
