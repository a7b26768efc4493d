import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { closeSheet, nativeDelay, phone, whenAppIsKilled, whenPhoneIsWiped } from '../phone';

// expo-file-system on real files, refusing what its native side refuses.

abstract class Entry {
  readonly path: string;

  constructor(base: string | Entry, ...names: string[]) {
    this.path = path.join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  /** On Android a picked folder, and all in it, has a content:// address. */
  protected get isContentAddress() {
    return (
      Platform.OS === 'android' && this.path.startsWith(path.join(phone.folder, PICKED_FOLDER))
    );
  }

  protected stat() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  delete() {
    phone.beforeFileChange('delete', this.path);
    fs.rmSync(this.path, { recursive: true });
  }
}

export const PICKED_FOLDER = 'picked';
export const folderPicker = { isCancelled: false };
whenPhoneIsWiped(() => (folderPicker.isCancelled = false));

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (Date.now() < phone.sheetClosesAt) throw new Error('Another sheet is still closing');
    await null;
    if (Platform.OS === 'ios') closeSheet();
    if (!folderPicker.isCancelled) return sandboxFolder(PICKED_FOLDER);
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error('Cancelled by the user'), { code });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }

  /** Given a name in use, Android's provider numbers the new file, and iOS throws. */
  createFile(name: string) {
    const isNumbered = this.isContentAddress && new File(this, name).exists;
    const file = new File(this, isNumbered ? name.replace(/\.\w+$/, ' (1)$&') : name);
    phone.beforeFileChange('create', file.path);
    fs.writeFileSync(file.path, '', { flag: 'wx' });
    return file;
  }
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
    if (this.isContentAddress) throw new Error('Use Directory.createFile for a content:// address');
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

  async move(destination: File) {
    await null;
    phone.beforeFileChange('move', destination.path);
    if (destination.exists) throw new Error('The destination already exists');
    fs.renameSync(this.path, destination.path);
  }

  async copy(destination: File) {
    await nativeDelay('copy');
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
