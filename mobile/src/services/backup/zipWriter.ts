import { checkArchiveSize } from '@olive/core/backup';

import type { Bytes } from '../platform/fileTypes';

// Where the zip format keeps its counts and positions, in bytes from the start of a record.
const END_RECORD = { length: 22, entriesHere: 8, entries: 10, indexSize: 12, indexStart: 16 };
const INDEX_RECORD = { entryStart: 42 };

// A zip cannot hold a date outside 1980–2099, which a phone with a wrong clock can have.
const [FIRST_MOMENT, LAST_MOMENT] = [Date.UTC(1980, 0, 2), Date.UTC(2099, 0, 1)];

const fieldsOf = (record: Bytes) => new DataView(record.buffer, record.byteOffset);

/**
 * Streams a zip of uncompressed entries to `append`, holding one entry at a time.
 * fflate's own streaming puts an entry's size after its data, which some unzip tools reject for a
 * stored entry. So each entry is zipped alone, and the one-line indexes are joined at the end.
 */
export async function startZip(append: (bytes: Bytes) => Promise<void>, madeAt: Date) {
  const mtime = Math.min(Math.max(madeAt.getTime(), FIRST_MOMENT), LAST_MOMENT);
  const { zipSync } = await import('fflate');
  const index: Bytes[] = [];
  let writtenBytes = 0;

  function write(bytes: Bytes) {
    checkArchiveSize((writtenBytes += bytes.length));
    return append(bytes);
  }

  return {
    add(path: string, bytes: Bytes) {
      const alone = zipSync({ [path]: bytes }, { level: 0, mtime });
      const indexStart = fieldsOf(alone.subarray(-END_RECORD.length)).getUint32(
        END_RECORD.indexStart,
        true,
      );
      const record = alone.slice(indexStart, -END_RECORD.length);
      fieldsOf(record).setUint32(INDEX_RECORD.entryStart, writtenBytes, true);
      index.push(record);
      return write(alone.subarray(0, indexStart));
    },

    end() {
      const indexSize = index.reduce((size, record) => size + record.length, 0);
      const tail = new Uint8Array(indexSize + END_RECORD.length);
      let offset = 0;
      for (const record of [...index, zipSync({})]) {
        tail.set(record, offset);
        offset += record.length;
      }
      const fields = fieldsOf(tail.subarray(indexSize));
      fields.setUint16(END_RECORD.entriesHere, index.length, true);
      fields.setUint16(END_RECORD.entries, index.length, true);
      fields.setUint32(END_RECORD.indexSize, indexSize, true);
      fields.setUint32(END_RECORD.indexStart, writtenBytes, true);
      return write(tail);
    },
  };
}
