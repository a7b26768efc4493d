import { forEachPhoto } from './backup/archivedPhotos';
import { checkArchive, type CheckedBackup } from './backup/checkArchive';
import { summaryOf } from './backup/summary';
import { swapRecords } from './backup/swapRecords';
import type { Services } from './createServices';
import { withPhotos } from './photoService';
import { pickDocument } from './platform/documentPicker';
import { writePhoto } from './platform/photoFiles';
import { pacing, stretchOf, type OnProgress } from './progress';

/** Lets the user pick a file and checks all of it, changing nothing. Null if they back out. */
export async function pickBackup(services: Services, onProgress: OnProgress) {
  const file = await pickDocument();
  if (!file) return null;
  try {
    const backup = await checkArchive(file, pacing(services, onProgress));
    return { ...backup, summary: summaryOf(backup.contents) };
  } finally {
    file.discard();
  }
}

/** New photos first, then the rows in one transaction; `withPhotos` removes whichever files lost. */
export function restoreBackup(
  services: Services,
  { contents, zip }: CheckedBackup,
  onProgress: OnProgress,
) {
  const advance = pacing(services, onProgress);
  return withPhotos(services, async (reserveNames) => {
    const freshNames = await reserveNames(contents.photos.length);
    const storedNames = new Map<string | null, string>();
    await forEachPhoto(zip, contents.photos, stretchOf(advance, 0, 0.7), async (photo, bytes) => {
      const name = freshNames.pop();
      if (!name) throw new Error('Too few photo names were reserved');
      await writePhoto(name, bytes);
      storedNames.set(photo.name, name);
    });
    await services.store.write((tx) =>
      swapRecords(tx, contents, storedNames, stretchOf(advance, 0.7, 0.95)),
    );
  });
}
