let containerCount = 0;

class FakeFile {
  sizeBytes = 0;
  modifiedAtMs = 0;
  #buffer = new Uint8Array(0);

  read(offset = 0, length = Infinity) {
    return this.#buffer.slice(
      offset,
      Math.min(offset + length, this.sizeBytes),
    );
  }

  write(offset, bytes, timeMs) {
    const endOffset = offset + bytes.length;
    if (endOffset > this.#buffer.length) {
      const buffer = new Uint8Array(
        Math.max(endOffset, this.#buffer.length * 2),
      );
      buffer.set(this.#buffer);
      this.#buffer = buffer;
    }
    this.#buffer.set(bytes, offset);
    this.sizeBytes = Math.max(this.sizeBytes, endOffset);
    this.modifiedAtMs = timeMs;
  }
}

/** An in-memory disk of limited size. */
export class FakeFileStore {
  /** A write past this is cut short and throws. */
  freeBytes = 10e9;
  openHandleCount = 0;
  #files = new Map();
  // As on iOS, the container's path changes between launches.
  #rootUri = `file:///container-${containerCount++}/`;

  constructor(private clock) {}

  getUri(directory, fileName) {
    return `${this.#rootUri}${directory}/${fileName}`;
  }

  listFiles(directory) {
    const prefix = this.getUri(directory, '');
    return [...this.#files]
      .filter(([uri]) => uri.startsWith(prefix))
      .map(([uri, { sizeBytes, modifiedAtMs }]) => ({
        name: uri.slice(prefix.length),
        sizeBytes,
        modifiedAtMs,
      }));
  }

  hasFile(uri) {
    return this.#files.has(uri);
  }

  createFile(uri) {
    this.deleteFile(uri);
    this.setFileBytes(uri, new Uint8Array(0));
    return this.#openHandle(uri);
  }

  openForReading(uri) {
    const { getSizeBytes, readBytes, close } = this.#openHandle(uri);
    return { getSizeBytes, readBytes, close };
  }

  #openHandle(uri) {
    const file = this.#getFile(uri);
    let isOpen = true;
    const getOpenFile = () => {
      if (!isOpen) {
        throw new Error(`The handle of ${uri} is closed`);
      }
      return file;
    };
    this.openHandleCount++;
    return {
      getSizeBytes: () => getOpenFile().sizeBytes,
      readBytes: (offset, length) => getOpenFile().read(offset, length),
      writeBytes: (offset, bytes) => this.#write(getOpenFile(), offset, bytes),
      close: () => {
        this.openHandleCount -= isOpen ? 1 : 0;
        isOpen = false;
      },
    };
  }

  deleteFile(uri) {
    this.freeBytes += this.#files.get(uri)?.sizeBytes ?? 0;
    this.#files.delete(uri);
  }

  getFreeBytes() {
    return this.freeBytes;
  }

  getFileBytes(uri) {
    return this.#getFile(uri).read();
  }

  setFileBytes(uri, bytes, modifiedAtMs = this.clock.getTimeMs()) {
    const file = new FakeFile();
    file.write(0, bytes, modifiedAtMs);
    this.#files.set(uri, file);
  }

  #getFile(uri) {
    if (!this.#files.has(uri)) {
      throw new Error(`No file at ${uri}`);
    }
    return this.#files.get(uri);
  }

  #write(file, offset, bytes) {
    const previousSizeBytes = file.sizeBytes;
    const writableLength = Math.max(
      0,
      previousSizeBytes + this.freeBytes - offset,
    );
    file.write(
      offset,
      bytes.subarray(0, writableLength),
      this.clock.getTimeMs(),
    );
    this.freeBytes -= file.sizeBytes - previousSizeBytes;
    if (bytes.length > writableLength) {
      throw new Error('ENOSPC: no space left on device');
    }
  }
}
