import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { phone, whenAppIsKilled } from '../phone';

// expo-file-system on real files, refusing what its native side refuses.

abstract class Entry {
  protected readonly path: string;

  constructor(base: string | Entry, ...names: string[]) {
    this.path = path.join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.path);
  }

  protected stat() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  delete() {
    phone.beforeFileChange('delete', this.path);
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  override get uri() {
    return `${super.uri}/`;
  }

  get exists() {
    return this.stat()?.isDirectory() ?? false;
  }

  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

/** Handles that the app has opened and not yet closed. */
export const openHandles = new Set<FileHandle>();
whenAppIsKilled(() => openHandles.forEach((handle) => handle.close()));

class FileHandle {
  offset = 0;
  private readonly path: string;
  private descriptor: number;

  // As on iOS, the file has to exist, and opening it to write does not empty it.
  constructor(filePath: string, mode: string) {
    const { O_RDONLY, O_WRONLY } = fs.constants;
    this.path = filePath;
    this.descriptor = fs.openSync(filePath, mode === FileMode.ReadOnly ? O_RDONLY : O_WRONLY);
    openHandles.add(this);
  }

  readBytes(length: number) {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.subarray(0, count);
  }

  writeBytes(bytes: Uint8Array) {
    phone.beforeFileChange('write', this.path);
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    if (openHandles.delete(this)) fs.closeSync(this.descriptor);
    this.descriptor = -1;
  }
}

export class File extends Entry {
  get size() {
    return this.stat()?.size ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    phone.beforeFileChange('create', this.path);
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  open(mode: string) {
    return new FileHandle(this.path, mode);
  }

  async bytes() {
    const { buffer, byteOffset, length } = fs.readFileSync(this.path);
    return new Uint8Array(buffer, byteOffset, length);
  }

  get exists() {
    return this.stat()?.isFile() ?? false;
  }

  async copy(destination: File) {
    await null;
    phone.beforeFileChange('copy', destination.path);
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
}

function sandboxFolder(name: string) {
  const folder = path.join(phone.folder, name);
  fs.mkdirSync(folder, { recursive: true });
  return new Directory(pathToFileURL(folder).href);
}

export const Paths = {
  get document() {
    return sandboxFolder('documents');
  },
  get cache() {
    return sandboxFolder('cache');
  },
};

/** Where another module's fake puts a file: in that module's own folder of the cache. */
export function cacheUri(folderName: string, fileName: string) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  return folder.uri + fileName;
}
