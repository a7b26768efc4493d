import {
  BackupRefusal,
  checkEntryCount,
  checkEntrySize,
  entryTally,
  locateEntries,
} from '@olive/core/backup';
import type { ZipEntry } from 'unzipit';

import type { Bytes, ReadableFile } from '../platform/fileTypes';

export interface BackupZip {
  /** By path inside the backup. Null if the entry is absent or broken. Nothing checks the bytes themselves. */
  read(path: string): Promise<Bytes | null>;
}

// Present in the pinned release, though its types leave them out.
type Entry = ZipEntry & { compressionMethod: number; _rawEntry: { compressionMethod: number } };

const STORED = 0;
const DEFLATED = 8;

/** Carries its cause past unzipit, whose own errors all mean a broken file. */
class ReadFailure extends Error {}

function unlessBroken(error: unknown) {
  if (error instanceof ReadFailure) throw error.cause;
  return null;
}

// A record of the index: its mark, its fixed length, and where it gives the lengths of the rest.
const INDEX_RECORD = { mark: 0x02014b50, length: 46, moreLengths: [28, 30, 32], mostBytes: 500 };

/** Counted here, because the archive's own count can have wrapped round. */
function recordsIn(index: Bytes) {
  const fields = new DataView(index.buffer, index.byteOffset, index.length);
  const { mark, length, moreLengths } = INDEX_RECORD;
  let count = 0;
  for (let at = 0; at + length <= index.length && fields.getUint32(at, true) === mark; count++)
    at += moreLengths.reduce((sum, field) => sum + fields.getUint16(at + field, true), length);
  return count;
}

/** unzipit builds every entry of an index before it answers, so it is never given one past the limit. */
async function entriesOf(file: ReadableFile) {
  let isListing = true;
  async function readPiece(offset: number, length: number) {
    if (!isListing) return file.read(offset, length);
    checkEntryCount(length / INDEX_RECORD.mostBytes);
    const piece = await file.read(offset, length);
    checkEntryCount(recordsIn(piece));
    return piece;
  }

  const { unzipRaw } = await import('unzipit');
  const { entries } = await unzipRaw({
    getLength: async () => file.size,
    async read(offset: number, length: number) {
      if (offset < 0 || offset + length > file.size)
        throw new RangeError('Past the end of the file');
      if (!isListing) checkEntrySize(length);
      return readPiece(offset, length).catch((cause: unknown) =>
        Promise.reject(new ReadFailure('', { cause })),
      );
    },
  });
  isListing = false;
  return entries;
}

/** unzipit's own inflater can spin for ever on damaged data, so it is only asked for the packed bytes. */
async function unpack(entry: Entry): Promise<Bytes> {
  entry._rawEntry.compressionMethod = STORED;
  const packed = new Uint8Array(await entry.arrayBuffer());
  if (entry.compressionMethod === STORED) return packed;
  const { inflateSync } = await import('fflate');
  return inflateSync(packed, { out: new Uint8Array(entry.size) });
}

async function refusalOfUnlisted(file: ReadableFile, error: unknown) {
  if (/encryption/.test(String(error))) return new BackupRefusal('password');
  const [first, second] = await file.read(0, 2);
  return new BackupRefusal(first === 0x50 && second === 0x4b ? 'incomplete' : 'notAZip');
}

/** Reads only the archive's index, and refuses it if it is past a limit or holds no backup. */
export async function openZip(file: ReadableFile): Promise<BackupZip> {
  const entries = await entriesOf(file).catch(async (error: unknown) =>
    Promise.reject(unlessBroken(error) ?? (await refusalOfUnlisted(file, error))),
  );
  const tally = entryTally();
  for (const { size } of entries) tally(size);

  const byName = new Map(entries.map((entry) => [entry.name, entry as Entry]));
  const names = locateEntries([...byName.keys()]);
  return {
    async read(path) {
      const entry = byName.get(names.get(path) ?? '');
      if (!entry) return null;
      if (entry.encrypted) throw new BackupRefusal('password');
      if (![STORED, DEFLATED].includes(entry.compressionMethod))
        throw new BackupRefusal('compression');
      return unpack(entry).catch(unlessBroken);
    },
  };
}
