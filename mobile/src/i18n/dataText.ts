import { BACKUP_LIMITS, BackupRefusal } from '@olive/core/backup';
import type { Day } from '@olive/core/calendar';
import type { TFunction } from 'i18next';

import type { BackupSummary, RecordCounts } from '../services/backupService';
import { StorageError } from '../services/storageError';
import type { Formats } from './formats';

export type DataTask = 'export' | 'backup' | 'restore' | 'deleteAll';

/** Kept as facts, not words, because a restore can change the language. */
export type DataOutcome =
  | { done: 'export'; fileName: string }
  | ({ done: 'backup'; fileName: string } & BackupSummary)
  | ({ done: 'restore' } & BackupSummary)
  | { done: 'deleteAll' };

const countsText = (t: TFunction, formats: Formats, counts: RecordCounts) =>
  (['millings', 'photos', 'containers', 'movements'] as const)
    .map((what) => t(`data.counts.${what}`, { total: formats.exact(counts[what]) }))
    .join('\n');

const missingPhotosText = (t: TFunction, formats: Formats, { missingPhotos }: BackupSummary) =>
  missingPhotos > 0 ? [t('data.missingPhotos', { total: formats.exact(missingPhotos) })] : [];

export const lastBackupText = (t: TFunction, formats: Formats, day: Day | null) =>
  day ? t('data.backup.last', { day: formats.day(day) }) : t('data.backup.never');

export const restorePrompt = (
  t: TFunction,
  formats: Formats,
  backup: BackupSummary,
  onPhone: RecordCounts,
) => ({
  title: t('data.restore.question'),
  paragraphs: [
    `${t('data.restore.holds', { day: formats.day(backup.madeOn) })}\n${countsText(t, formats, backup.counts)}`,
    ...missingPhotosText(t, formats, backup),
    `${t('data.restore.replaces')}\n${countsText(t, formats, onPhone)}`,
  ],
  confirmLabel: t('data.restore.confirm'),
  destructive: true,
});

export const deletionPrompt = (
  t: TFunction,
  formats: Formats,
  onPhone: RecordCounts,
  lastBackupOn: Day | null,
) => ({
  title: t('data.deleteAll.question'),
  paragraphs: [
    t('data.deleteAll.warning'),
    countsText(t, formats, onPhone),
    lastBackupText(t, formats, lastBackupOn),
    t('data.deleteAll.notReached'),
  ],
  confirmLabel: t('data.deleteAll.confirm'),
  destructive: true,
});

export function outcomeText(t: TFunction, formats: Formats, outcome: DataOutcome) {
  const headline = t(`data.${outcome.done}.done`, {
    file: 'fileName' in outcome ? outcome.fileName : '',
    day: 'madeOn' in outcome ? formats.day(outcome.madeOn) : '',
  });
  return [headline, ...('madeOn' in outcome ? missingPhotosText(t, formats, outcome) : [])].join(
    '\n',
  );
}

export function failureText(t: TFunction, formats: Formats, task: DataTask, error: unknown) {
  if (error instanceof StorageError) return t(`storage.${error.trouble}`);
  if (!(error instanceof BackupRefusal)) return t(`data.${task}.failed`);
  const cause = t(`data.faults.${error.fault}`, {
    entries: formats.exact(BACKUP_LIMITS.entries),
    archiveMb: BACKUP_LIMITS.archiveMb,
    entryMb: BACKUP_LIMITS.entryMb,
  });
  const consequence = t(task === 'backup' ? 'data.backup.refused' : 'data.restore.refused');
  return [`${cause} ${consequence}`, error.where].filter(Boolean).join('\n');
}
