import { BackupRefusal, entryTally, locateEntries, type BackupFault } from '@olive/core/backup';
import type { UnzipFileFilter } from 'fflate';

import type { Bytes } from '../platform/fileTypes';

export interface BackupZip {
  /** By path inside the backup, as the archive declares it. Undefined if there is no such entry. */
  sizeOf(path: string): number | undefined;
  /** Unpacks only these entries. Nothing checks their bytes: fflate ignores a zip's own CRCs. */
  unpack(paths: string[], ifCorrupt: BackupFault): (path: string) => Bytes;
}

const startsLikeAZip = (archive: Bytes) => archive[0] === 0x50 && archive[1] === 0x4b;

/** Reads the archive's index, and refuses it if it is past a limit or holds no backup. */
export async function openZip(archive: Bytes): Promise<BackupZip> {
  // Not the streaming reader, which cuts a stored photo short at bytes that look like a marker.
  const { unzipSync } = await import('fflate');

  function unzip(filter: UnzipFileFilter, ifCorrupt: BackupFault) {
    try {
      return unzipSync(archive, { filter });
    } catch (error) {
      // Running out of memory is not the file's fault.
      if (error instanceof BackupRefusal || error instanceof RangeError) throw error;
      throw new BackupRefusal(ifCorrupt);
    }
  }

  const sizes = new Map<string, number>();
  const tally = entryTally();
  const list: UnzipFileFilter = ({ name, compression, size, originalSize }) => {
    const unpackedSize = compression === 0 ? size : originalSize;
    tally(unpackedSize);
    sizes.set(name, unpackedSize);
    return false;
  };
  unzip(list, startsLikeAZip(archive) ? 'incomplete' : 'notAZip');
  const names = locateEntries([...sizes.keys()]);

  function lookUp<Value>(path: string, valueOf: (entryName: string) => Value | undefined) {
    const name = names.get(path);
    return name === undefined ? undefined : valueOf(name);
  }

  return {
    sizeOf: (path) => lookUp(path, (name) => sizes.get(name)),
    unpack(paths, ifCorrupt) {
      const wanted = new Set(paths.map((path) => names.get(path)));
      const unpacked = unzip(({ name }) => wanted.has(name), ifCorrupt);
      return (path) => {
        const bytes = lookUp(path, (name) => unpacked[name]);
        if (!bytes) throw new BackupRefusal(ifCorrupt, path);
        return bytes;
      };
    },
  };
}
