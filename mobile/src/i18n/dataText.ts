import {
  BACKUP_LIMITS,
  BackupRefusal,
  type BackupFault,
  type RecordCounts,
  type RestoreSummary,
} from '@olive/core/backup';
import { backupCaveat, type BackupState, type Destination } from '@olive/core/diary';
import { StorageError } from '@olive/core/stored';
import type { TFunction } from 'i18next';

import type { Formats } from './formats';

export type DataTask = 'export' | 'backup' | 'restore' | 'deleteAll';

interface Delivery {
  fileName: string;
  destination: Destination;
}

/** Kept as facts, not words, because a restore can change the language. */
export type DataOutcome =
  | ({ done: 'export' } & Delivery)
  | ({ done: 'backup'; missingPhotos: number } & Delivery)
  | ({ done: 'restore'; sharesSwitchedOff: number; sharesUnconfirmed: number } & RestoreSummary)
  | { done: 'deleteAll' };

const COUNTED = ['millings', 'waitingLoads', 'photos', 'containers', 'movements'] as const;

/** Null counts are those of damaged data. */
const countsText = (t: TFunction, formats: Formats, counts: RecordCounts | null) =>
  counts
    ? COUNTED.filter((what) => what !== 'waitingLoads' || counts[what] > 0)
        .map((what) => t(`data.counts.${what}`, { total: formats.exact(counts[what]) }))
        .join('\n')
    : t('data.uncountable');

const countedText = (
  t: TFunction,
  formats: Formats,
  what: 'missingPhotos' | 'withoutPhoto' | 'sharesSwitchedOff' | 'sharesUnconfirmed',
  total: number,
) => (total > 0 ? [t(`data.${what}`, { total: formats.exact(total) })] : []);

/** What a backup lacks, or a restore did not bring back as it was. */
export function shortfallsText(t: TFunction, formats: Formats, outcome: DataOutcome) {
  if (outcome.done === 'backup')
    return countedText(t, formats, 'missingPhotos', outcome.missingPhotos);
  if (outcome.done !== 'restore') return [];
  return [
    ...countedText(t, formats, 'sharesSwitchedOff', outcome.sharesSwitchedOff),
    ...countedText(t, formats, 'sharesUnconfirmed', outcome.sharesUnconfirmed),
    ...countedText(t, formats, 'withoutPhoto', outcome.withoutPhoto.length),
    ...outcome.withoutPhoto.map(({ date, millName, olivesKg }) =>
      [formats.day(date), millName, formats.kilograms(olivesKg)].filter(Boolean).join(' · '),
    ),
  ];
}

export function lastBackupText(
  t: TFunction,
  formats: Formats,
  { backupSavedOn, backupHandedOverOn }: BackupState,
) {
  const lines = [
    backupSavedOn && t('data.backup.lastSaved', { day: formats.day(backupSavedOn) }),
    backupHandedOverOn &&
      backupHandedOverOn > (backupSavedOn ?? '') &&
      t('data.backup.lastHandedOver', { day: formats.day(backupHandedOverOn) }),
  ];
  return lines.filter(Boolean).join('\n') || t('data.backup.never');
}

export const restorePrompt = (
  t: TFunction,
  formats: Formats,
  backup: RestoreSummary,
  onPhone: RecordCounts | null,
) => ({
  title: t('data.restore.question'),
  paragraphs: [
    `${t('data.restore.holds', { day: formats.day(backup.madeOn) })}\n${countsText(t, formats, backup.counts)}`,
    ...countedText(t, formats, 'withoutPhoto', backup.withoutPhoto.length),
    `${t('data.restore.replaces')}\n${countsText(t, formats, onPhone)}`,
  ],
  confirmLabel: t('data.restore.confirm'),
  destructive: true,
});

function safetyText(t: TFunction, formats: Formats, backups: BackupState) {
  const caveat = backupCaveat(backups);
  return lastBackupText(t, formats, backups) + (caveat ? `\n${t(`data.backup.${caveat}`)}` : '');
}

export const deletionPrompt = (
  t: TFunction,
  formats: Formats,
  onPhone: RecordCounts | null,
  backups: BackupState | undefined,
) => ({
  title: t('data.deleteAll.question'),
  paragraphs: [
    t('data.deleteAll.warning'),
    countsText(t, formats, onPhone),
    ...(backups ? [safetyText(t, formats, backups)] : []),
    t('data.deleteAll.notReached'),
  ],
  safeguard: t('data.deleteAll.safeguard'),
  confirmLabel: t('data.deleteAll.confirm'),
  destructive: true,
});

export function outcomeText(t: TFunction, formats: Formats, outcome: DataOutcome) {
  if (outcome.done === 'deleteAll') return t('data.deleteAll.done');
  if (outcome.done === 'restore')
    return t('data.restore.done', { day: formats.day(outcome.madeOn) });
  return t(`data.delivered.${outcome.destination}`, { file: outcome.fileName });
}

// To a grower these are all one thing, with one remedy.
const DAMAGE = ['pathInName', 'invalidValue', 'duplicate', 'brokenReference'] as const;
const isDamage = (fault: BackupFault): fault is (typeof DAMAGE)[number] =>
  DAMAGE.some((each) => each === fault);

export const faultText = (t: TFunction, formats: Formats, { fault }: BackupRefusal) =>
  t(`data.faults.${isDamage(fault) ? 'damaged' : fault}`, {
    entries: formats.exact(BACKUP_LIMITS.entries),
    archiveMb: BACKUP_LIMITS.archiveMb,
    entryMb: BACKUP_LIMITS.entryMb,
  });

export function taskFailureText(t: TFunction, formats: Formats, task: DataTask, error: unknown) {
  if (error instanceof StorageError) return t(`storage.${error.trouble}`);
  if (!(error instanceof BackupRefusal)) return t(`data.${task}.failed`);
  if (task !== 'backup') return `${faultText(t, formats, error)} ${t('data.restore.refused')}`;
  return `${isDamage(error.fault) ? t('storage.damaged') : faultText(t, formats, error)} ${t('data.backup.refused')}`;
}
