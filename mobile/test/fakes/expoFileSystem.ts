import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { phone } from '../phone';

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

export class File extends Entry {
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
