import { checkArchiveSize } from '@olive/core/backup';

import type { Bytes } from '../platform/fileTypes';

/** Streams a zip of uncompressed entries to `append`, holding one entry at a time. */
export async function startZip(append: (bytes: Bytes) => Promise<void>, modifiedAt: Date) {
  const { Zip, ZipPassThrough } = await import('fflate');
  const chunks: Bytes[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  let writtenBytes = 0;
  async function flush() {
    for (const chunk of chunks.splice(0)) {
      checkArchiveSize((writtenBytes += chunk.length));
      await append(chunk);
    }
  }

  return {
    add(path: string, bytes: Bytes) {
      const entry = new ZipPassThrough(path);
      entry.mtime = modifiedAt;
      zip.add(entry);
      entry.push(bytes, true);
      return flush();
    },
    end() {
      zip.end();
      return flush();
    },
  };
}
