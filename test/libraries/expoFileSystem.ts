// A mock of expo-file-system on real files.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

/** The test sets `document`, `cache` and `availableDiskSpace`. */
export const Paths = {
  join: (base, ...names) =>
    [base.uri ?? base, ...names.map(encodeURIComponent)].join('/'),
};

/** Gives each test of the calling file an empty disk. */
export function setUpDisk() {
  let rootDirectory;
  beforeEach(() => {
    rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'zerobeat-'));
    Paths.document = { uri: `file://${rootDirectory}/Documents` };
    Paths.cache = { uri: `file://${rootDirectory}/Caches` };
    Paths.availableDiskSpace = 10e9;
    contentProvider.directory = `${rootDirectory}/provider`;
    contentProvider.files.clear();
  });
  afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));
}

/** Returns `uri`. */
export function writeFile(uri, bytes) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  fs.writeFileSync(file.path, bytes);
  return uri;
}

/** Returns the names of the files in the app's own directories. */
export function listAppFiles() {
  return [Paths.document, Paths.cache]
    .map((root) => new Directory(root))
    .filter((directory) => directory.exists)
    .flatMap((directory) =>
      fs.readdirSync(directory.path, { recursive: true, withFileTypes: true }),
    )
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}

/** The files of other Android apps, by content URI. */
export const contentProvider = {
  files: new Map(),
  openHandles: [],

  addFile(uri, bytes, { isPipe = false } = {}) {
    const filePath = `${this.directory}/${this.files.size}`;
    writeFile(`file://${filePath}`, bytes);
    this.files.set(uri, { path: filePath, isPipe });
    return uri;
  },

  /** Closes every descriptor, because the library does not retain them. */
  collectGarbage() {
    this.openHandles.splice(0).forEach((handle) => handle.close());
  },
};

class Entry {
  constructor(...segments) {
    this.uri = Paths.join(...segments);
    if (this.uri.startsWith('content://')) {
      this.path = contentProvider.files.get(this.uri)?.path ?? '';
    } else if (this.uri.startsWith('file://')) {
      this.path = decodeURIComponent(this.uri.slice('file://'.length));
    } else {
      throw new Error(`URI is not absolute: ${this.uri}`);
    }
  }

  get exists() {
    return fs.existsSync(this.path);
  }
}

export class Directory extends Entry {
  info() {
    return this.exists ? { files: fs.readdirSync(this.path) } : {};
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`Directory already exists: ${this.uri}`);
    }
    fs.mkdirSync(this.path, { recursive: true });
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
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

  async copy(target) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }

  open(mode) {
    if (this.uri.startsWith('content://')) {
      return this.#openContent(mode);
    }
    const isWritable = mode === FileMode.ReadWrite;
    return new FileHandle(fs.openSync(this.path, isWritable ? 'r+' : 'r'));
  }

  #openContent(mode) {
    if (!this.uri.includes('/document/') || mode !== FileMode.ReadOnly) {
      throw new Error(`File handle is not supported for ${this.uri}`);
    }
    const handle = new FileHandle(fs.openSync(this.path, 'r'));
    contentProvider.openHandles.push(handle);
    // Like a closed descriptor, a pipe has no size and no position.
    if (contentProvider.files.get(this.uri).isPipe) {
      handle.close();
    }
    return handle;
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
    if (this.#offset !== null) {
      fs.closeSync(this.#descriptor);
    }
    this.#offset = null;
  }
}
