import { photoPath, summaryOf, type BackupSummary } from '@olive/core/backup';

import { checkArchive, type CheckedBackup } from './backup/checkArchive';
import { swapRecords } from './backup/swapRecords';
import { freshPhotoNames, withPhotos } from './photoService';
import { pickDocument } from './platform/documentPicker';
import { removePhoto, writePhoto } from './platform/photoFiles';
import { pacing, stretchOf, type Advance, type OnProgress } from './progress';
import type { Services } from './services';

interface RestoreDialogue {
  onCopying?: OnProgress;
  onChecking: OnProgress;
  /** Asked once the whole file has been checked, and before anything changes. */
  mayRestore(summary: BackupSummary): Promise<boolean>;
  onRestoring: OnProgress;
}

/** Null if the user backs out of the picker or the question. */
export async function pickAndRestore(
  services: Services,
  { onChecking, onCopying = onChecking, mayRestore, onRestoring }: RestoreDialogue,
) {
  const file = await pickDocument(onCopying);
  if (!file) return null;
  try {
    const backup = await checkArchive(file, pacing(services, onChecking));
    const summary = summaryOf(backup.contents, backup.soundPhotos);
    if (!(await mayRestore(summary))) return null;
    return { ...summary, ...(await restore(services, backup, pacing(services, onRestoring))) };
  } finally {
    file.discard();
  }
}

/** New photos first, then the rows in one transaction; `withPhotos` removes whichever files lost. */
function restore(
  services: Services,
  { contents, soundPhotos, zip }: CheckedBackup,
  advance: Advance,
) {
  const { store } = services;
  return withPhotos(services, async (reserveNames) => {
    await advance(0);
    const isDamaged = await store.isDamaged();
    const names = isDamaged
      ? freshPhotoNames(services, soundPhotos.length)
      : await reserveNames(soundPhotos.length);
    const storedNames = new Map<string | null, string>();
    try {
      for (const [index, { name }] of soundPhotos.entries()) {
        const [bytes, storedName] = [await zip.read(photoPath(name)), names[index]];
        if (!bytes || !storedName) throw new Error('The backup changed while it was being read');
        await writePhoto(storedName, bytes);
        storedNames.set(name, storedName);
        await advance((0.7 * storedNames.size) / soundPhotos.length);
      }
      return await store.replace(
        (tx) => swapRecords(tx, contents, storedNames, stretchOf(advance, 0.7, 0.95)),
        {
          inNewFile: isDamaged,
        },
      );
    } catch (error) {
      // A damaged database could not note them as loose.
      if (isDamaged) for (const name of names) await removePhoto(name);
      throw error;
    }
  });
}
