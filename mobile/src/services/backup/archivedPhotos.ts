import { BackupRefusal, photoPath, type PhotoRecord } from '@olive/core/backup';

import { sha256OfBytes } from '../platform/checksum';
import type { Bytes } from '../platform/fileTypes';
import type { Advance } from '../progress';
import type { BackupZip } from './zipReader';

// Each batch reads the archive's whole index again, so one photo at a time would be quadratic.
const BATCH_BYTES = 8 * 1024 * 1024;

function batchesOf(photos: PhotoRecord[]) {
  const batches: PhotoRecord[][] = [];
  let room = 0;
  for (const photo of photos) {
    if (photo.size >= room) {
      batches.push([]);
      room = BATCH_BYTES;
    }
    batches.at(-1)?.push(photo);
    room -= photo.size;
  }
  return batches;
}

/** Holds a few photos at a time. */
export async function forEachPhoto(
  zip: BackupZip,
  photos: PhotoRecord[],
  advance: Advance,
  visit: (photo: PhotoRecord, bytes: Bytes) => Promise<void>,
) {
  let done = 0;
  for (const batch of batchesOf(photos)) {
    const paths = batch.map(({ name }) => photoPath(name));
    const bytesAt = zip.unpack(paths, 'damagedPhoto');
    for (const photo of batch) {
      await visit(photo, bytesAt(photoPath(photo.name)));
      await advance(++done / photos.length);
    }
  }
}

export async function verifyPhotos(zip: BackupZip, photos: PhotoRecord[], advance: Advance) {
  const damaged = ({ name }: PhotoRecord) => new BackupRefusal('damagedPhoto', photoPath(name));
  const wrongSize = photos.find(({ name, size }) => zip.sizeOf(photoPath(name)) !== size);
  if (wrongSize) throw damaged(wrongSize);
  await forEachPhoto(zip, photos, advance, async (photo, bytes) => {
    if ((await sha256OfBytes(bytes)) !== photo.sha256) throw damaged(photo);
  });
}
