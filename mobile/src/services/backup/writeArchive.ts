import {
  entryTally,
  MANIFEST_PATH,
  photoPath,
  writeManifest,
  type BackupContents,
  type PhotoRecord,
} from '@olive/core/backup';
import { dayOf } from '@olive/core/calendar';

import { sha256OfBytes, sha256OfText } from '../platform/checksum';
import type { FillFile } from '../platform/fileTypes';
import { writeOutgoingFile } from '../platform/outgoingFiles';
import { photoSize, readPhoto } from '../platform/photoFiles';
import type { Advance } from '../progress';
import { startZip } from './zipWriter';

type Snapshot = Omit<BackupContents, 'createdAt' | 'photos'>;

/** Refuses photos past the limits before it writes anything. A photo that is gone is left out. */
export async function writeArchive(snapshot: Snapshot, madeAt: Date, advance: Advance) {
  const tally = entryTally();
  const photoNames: string[] = [];
  for (const name of snapshot.millings.flatMap(({ photoName }) => photoName ?? [])) {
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

  const name = `olive-yield-backup-${dayOf(madeAt)}.zip`;
  const handOver = await writeOutgoingFile({ name, mimeType: 'application/zip', fill });
  return { name, contents, handOver };
}
