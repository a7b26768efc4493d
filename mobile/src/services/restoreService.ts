import { photoPath, standInPhotos, summaryOf, type RestoreSummary } from '@olive/core/backup';

import { checkArchive, type CheckedBackup } from './backup/checkArchive';
import { refillFrom } from './backup/refillFrom';
import { selectAttachedPhotos } from './database/recordRows';
import { freshPhotoNames, withPhotos } from './photoService';
import { pickDocument } from './platform/documentPicker';
import { listPhotos, removePhoto, writePhoto } from './platform/photoFiles';
import { pacing, stretchOf, type Advance, type OnProgress } from './progress';
import type { Services } from './services';

interface RestoreDialogue {
  onCopying?: OnProgress;
  onChecking: OnProgress;
  /** Asked once the whole file has been checked, and before anything changes. */
  mayRestore(summary: RestoreSummary): Promise<boolean>;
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
    const { withoutPhoto } = await standInsFor(services, backup);
    if (!(await mayRestore({ ...summary, withoutPhoto }))) return null;
    return { ...summary, ...(await restore(services, backup, pacing(services, onRestoring))) };
  } finally {
    file.discard();
  }
}

const standInsFor = async ({ store }: Services, { contents, soundPhotos }: CheckedBackup) =>
  standInPhotos(contents, soundPhotos, {
    files: await listPhotos(),
    attached: await selectAttachedPhotos(store.db).catch(() => new Map<string, string>()),
  });

/** New photos first, then a new database; `withPhotos` removes whichever files lost. */
const restore = (services: Services, backup: CheckedBackup, advance: Advance) =>
  withPhotos(services, async (reserveNames) => {
    const { contents, soundPhotos, zip } = backup;
    await advance(0);
    const { standIns, withoutPhoto } = await standInsFor(services, backup);
    const storedNames = new Map<string | null, string>(standIns);
    // A damaged database may fail to note them as loose.
    const names = await reserveNames(soundPhotos.length).catch(() =>
      freshPhotoNames(services, soundPhotos.length),
    );
    try {
      for (const [index, { name }] of soundPhotos.entries()) {
        const [bytes, storedName] = [await zip.read(photoPath(name)), names[index]];
        if (!bytes || !storedName) throw new Error('The backup changed while it was being read');
        await writePhoto(storedName, bytes);
        storedNames.set(name, storedName);
        await advance((0.7 * (index + 1)) / soundPhotos.length);
      }
      const refill = refillFrom(contents, storedNames, stretchOf(advance, 0.7, 0.95));
      return { withoutPhoto, ...(await services.store.replace(refill)) };
    } catch (error) {
      for (const name of names) await removePhoto(name);
      throw error;
    }
  });
