import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { closeSheet, nativeDelay, phone, whenAppIsKilled, whenPhoneIsWiped } from '../phone';

// expo-file-system on real files, refusing what its native side refuses.

export const PICKED_FOLDER = 'picked';
/** Where the user keeps the file that they pick. */
export const DOWNLOADS_FOLDER = 'downloads';

/** On Android the user's own files and folders have content:// addresses. */
const isContent = (filePath: string) =>
  [PICKED_FOLDER, DOWNLOADS_FOLDER].some((name) =>
    filePath.startsWith(path.join(phone.folder, name)),
  ) && Platform.OS === 'android';

export const addressOf = (filePath: string) =>
  pathToFileURL(filePath).href.replace('file://', isContent(filePath) ? 'content://' : '$&');

const pathOf = (uri: string) => fileURLToPath(uri.replace('content://', 'file://'));

const defaults = () => ({
  isCancelled: false,
  /** As some of Android's providers: files are read through a pipe, and addresses hold no names. */
  isCloud: false,
});
export const folderPicker = defaults();
whenPhoneIsWiped(() => Object.assign(folderPicker, defaults()));

abstract class Entry {
  path: string;

  constructor(base: string | Entry, ...names: string[]) {
    const basePath = typeof base === 'string' ? pathOf(base) : base.path;
    if (isContent(basePath) && names.length > 0)
      throw new Error('A name added to a content:// address leads nowhere');
    this.path = path.join(basePath, ...names);
  }

  get uri() {
    return addressOf(this.path);
  }

  get name() {
    return this.isInCloud ? 'acc=1;doc=7' : path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  protected get isInCloud() {
    return isContent(this.path) && folderPicker.isCloud;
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
      .map(
        (entry) =>
          new (entry.isFile() ? File : Directory)(addressOf(path.join(this.path, entry.name))),
      );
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
    if (isContent(this.path)) throw new Error('Use Directory.createFile for a content:// address');
    phone.beforeFileChange('create', this.path);
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  open(mode: string) {
    if (isContent(this.path)) throw new Error('A garbage collection has closed the descriptor');
    return new FileHandle(this.path, mode);
  }

  async bytes() {
    const { buffer, byteOffset, length } = fs.readFileSync(this.path);
    return new Uint8Array(buffer, byteOffset, length);
  }

  get exists() {
    return this.stat()?.isFile() ?? false;
  }

  private targetIn(destination: File | Directory) {
    const name = destination instanceof Directory ? path.basename(this.path) : '';
    const target = path.join(destination.path, name);
    if (!fs.existsSync(target)) return target;
    const code = Platform.OS === 'android' ? 'ERR_DESTINATION_ALREADY_EXISTS' : 'ERR_UNEXPECTED';
    throw Object.assign(new Error('The destination already exists'), { code });
  }

  /** Into a picked folder this is a copy, and then a deletion. */
  async move(destination: File | Directory) {
    await null;
    const target = this.targetIn(destination);
    if (target.startsWith(path.join(phone.folder, PICKED_FOLDER))) {
      await this.copy(destination);
      fs.rmSync(this.path);
    } else {
      phone.beforeFileChange('move', target);
      fs.renameSync(this.path, target);
    }
    this.path = target;
  }

  /** One that fails leaves what it had begun. */
  async copy(destination: File | Directory) {
    const target = this.targetIn(destination);
    fs.accessSync(this.path);
    fs.writeFileSync(target, '');
    await nativeDelay('copy');
    phone.beforeFileChange('copy', target);
    // A pipe has no size, so Android's copy by channel finds nothing to do.
    if (!this.isInCloud) fs.copyFileSync(this.path, target);
  }
}

function sandboxFolder(name: string) {
  const folder = path.join(phone.folder, name);
  fs.mkdirSync(folder, { recursive: true });
  return new Directory(addressOf(folder));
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
