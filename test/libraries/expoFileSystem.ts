// A mock of expo-file-system on real files.
import fs from 'node:fs';
import path from 'node:path';

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

/** The test sets `document`, `cache` and `availableDiskSpace`. */
export const Paths = {
  join: (base, ...names) =>
    [base.uri ?? base, ...names.map(encodeURIComponent)].join('/'),
};

class Entry {
  constructor(...segments) {
    this.uri = Paths.join(...segments);
    if (!this.uri.startsWith('file://')) {
      throw new Error(`URI is not absolute: ${this.uri}`);
    }
    this.path = decodeURIComponent(this.uri.slice('file://'.length));
  }

  get exists() {
    return fs.existsSync(this.path);
  }
}

export class Directory extends Entry {
  info() {
    return this.exists ? { files: fs.readdirSync(this.path) } : {};
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  get lastModified() {
    return this.exists ? Math.floor(fs.statSync(this.path).mtimeMs) : null;
  }

  create({ intermediates, overwrite } = {}) {
    if (intermediates) {
      fs.mkdirSync(path.dirname(this.path), { recursive: true });
    }
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  delete() {
    fs.unlinkSync(this.path);
  }

  open(mode) {
    const isWritable = mode === FileMode.ReadWrite;
    return new FileHandle(fs.openSync(this.path, isWritable ? 'r+' : 'r'));
  }
}

class FileHandle {
  #descriptor;
  #offset = 0;

  constructor(descriptor) {
    this.#descriptor = descriptor;
  }

  get size() {
    return this.#offset === null ? null : fs.fstatSync(this.#descriptor).size;
  }

  get offset() {
    return this.#offset;
  }

  set offset(offset) {
    if (this.#offset === null) {
      throw new Error('Native exception: seek on an invalid descriptor');
    }
    this.#offset = offset;
  }

  readBytes(length) {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.#descriptor, bytes, 0, length, this.#offset);
    this.#offset += count;
    return bytes.slice(0, count);
  }

  writeBytes(bytes) {
    fs.writeSync(this.#descriptor, bytes, 0, bytes.length, this.#offset);
    this.#offset += bytes.length;
  }

  close() {
    fs.closeSync(this.#descriptor);
    this.#offset = null;
  }
}
