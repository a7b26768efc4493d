import {
  BackupRefusal,
  checkArchiveSize,
  MANIFEST_PATH,
  readManifest,
  type BackupContents,
} from '@olive/core/backup';

import { sha256OfText } from '../platform/checksum';
import type { PickedFile } from '../platform/fileTypes';
import { stretchOf, type Advance } from '../progress';
import { verifyPhotos } from './archivedPhotos';
import { openZip, type BackupZip } from './zipReader';

/** A backup whose every record and photo has been checked. */
export interface CheckedBackup {
  contents: BackupContents;
  zip: BackupZip;
}

const READ_BYTES = 1024 * 1024;

/** Changes nothing. Throws a BackupRefusal that names what is wrong with the file. */
export async function checkArchive(file: PickedFile, advance: Advance): Promise<CheckedBackup> {
  checkArchiveSize(file.size);
  const zip = await openZip(await readWhole(file, stretchOf(advance, 0, 0.3)));
  const manifest = zip.unpack([MANIFEST_PATH], 'damaged')(MANIFEST_PATH);
  await advance(0.35);
  const contents = await readManifest(new TextDecoder().decode(manifest), sha256OfText);
  await verifyPhotos(zip, contents.photos, stretchOf(advance, 0.4, 1));
  return { contents, zip };
}

/** In parts, because Android would first copy a whole file into its own, smaller heap. */
async function readWhole(file: PickedFile, advance: Advance) {
  const whole = new Uint8Array(file.size);
  for (let offset = 0; offset < whole.length;) {
    await advance(offset / whole.length);
    const part = await file.read(offset, READ_BYTES);
    if (part.length === 0) throw new BackupRefusal('incomplete');
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
