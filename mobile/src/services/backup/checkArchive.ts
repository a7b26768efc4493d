import {
  BackupRefusal,
  checkArchiveSize,
  MANIFEST_PATH,
  photoPath,
  readManifest,
  type BackupContents,
  type PhotoRecord,
} from '@olive/core/backup';

import { sha256OfBytes, sha256OfText } from '../platform/checksum';
import type { ReadableFile } from '../platform/fileTypes';
import type { Advance } from '../progress';
import { openZip, type BackupZip } from './zipReader';

/** A backup whose every record is sound. */
export interface CheckedBackup {
  contents: BackupContents;
  /** Those whose bytes are what was backed up. */
  soundPhotos: PhotoRecord[];
  zip: BackupZip;
}

/** Changes nothing, and holds one photo at a time. Throws a BackupRefusal that names what is wrong. */
export async function checkArchive(file: ReadableFile, advance: Advance): Promise<CheckedBackup> {
  await advance(0);
  const zip = await openZip(file);
  checkArchiveSize(file.size);
  const manifest = await zip.read(MANIFEST_PATH);
  if (!manifest) throw new BackupRefusal('damaged');
  const contents = await readManifest(new TextDecoder().decode(manifest), sha256OfText);

  const soundPhotos: PhotoRecord[] = [];
  for (const [index, photo] of contents.photos.entries()) {
    await advance((index + 1) / (contents.photos.length + 1));
    const bytes = await zip.read(photoPath(photo.name));
    if (bytes && (await sha256OfBytes(bytes)) === photo.sha256) soundPhotos.push(photo);
  }
  return { contents, soundPhotos, zip };
}
