import { BackupRefusal, checkEntrySize, entryTally, locateEntries } from '@olive/core/backup';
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

/** A failure of the phone, not of the file. */
class ReadFailure extends Error {}

function unlessBroken(error: unknown) {
  if (error instanceof ReadFailure) throw error.cause;
  return null;
}

const piecesOf = (file: ReadableFile) => ({
  getLength: async () => file.size,
  async read(offset: number, length: number) {
    if (offset < 0 || offset + length > file.size) throw new RangeError('Past the end of the file');
    checkEntrySize(length);
    return file
      .read(offset, length)
      .catch((cause: unknown) => Promise.reject(new ReadFailure('', { cause })));
  },
});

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
  const { unzipRaw } = await import('unzipit');
  const { entries } = await unzipRaw(piecesOf(file)).catch(async (error: unknown) =>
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
