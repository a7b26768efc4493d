import {
  entryTally,
  MANIFEST_PATH,
  photoNamesIn,
  photoPath,
  writeManifest,
  type BackupContents,
  type PhotoRecord,
} from '@olive/core/backup';

import { sha256OfBytes, sha256OfText } from '../platform/checksum';
import type { FillFile } from '../platform/fileTypes';
import { photoSize, readPhoto } from '../platform/photoFiles';
import type { Advance } from '../progress';
import { startZip } from './zipWriter';

type Snapshot = Omit<BackupContents, 'createdAt' | 'photos'>;

/**
 * Refuses photos past the limits before anything is written. A photo that is gone is left out.
 * `contents` lists the photos once `fill` has run.
 */
export async function planArchive(
  snapshot: Snapshot,
  madeAt: Date,
  withPhotos: boolean,
  advance: Advance,
) {
  const tally = entryTally();
  const photoNames: string[] = [];
  for (const name of withPhotos ? photoNamesIn(snapshot) : []) {
    const size = await photoSize(name);
    if (size === null) continue;
    tally(size);
    photoNames.push(name);
    await advance(0);
  }

  const photos: PhotoRecord[] = [];
  const contents: BackupContents = { createdAt: madeAt.toISOString(), ...snapshot, photos };
  const fill: FillFile = async (append) => {
    const zip = await startZip(append, madeAt);
    for (const name of photoNames) {
      const bytes = await readPhoto(name);
      photos.push({ name, size: bytes.length, sha256: await sha256OfBytes(bytes) });
      await zip.add(photoPath(name), bytes);
      await advance(photos.length / (photoNames.length + 1));
    }
    const manifest = new TextEncoder().encode(await writeManifest(contents, sha256OfText));
    tally(manifest.length);
    await zip.add(MANIFEST_PATH, manifest);
    await zip.end();
  };
  return { contents, fill };
}
