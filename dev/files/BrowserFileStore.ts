import { del, entries, set } from 'idb-keyval';

import type { DiskState, HardwareStore } from '@/dev/hardwareStore';
import type {
  AppDirectory,
  FileEntry,
  FileStore,
  ReadableFile,
  WritableFile,
} from '@/services/files/FileStore';

interface StoredFile {
  /** A view of the file's length onto a buffer with spare capacity. */
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAtMs: number;
}

const FREE_BYTES: Record<DiskState, number> = {
  normal: 32e9,
  low: 150e6,
  full: 0,
};

/** A reload loses the writes of this interval to a file that is still open. */
const PERSIST_INTERVAL_MS = 1000;

/** Serves files from memory, synchronously, and mirrors them in IndexedDB. */
export class BrowserFileStore implements FileStore {
  private constructor(
    private readonly files: Map<string, StoredFile>,
    private readonly hardware: HardwareStore,
  ) {}

  static async load(hardware: HardwareStore): Promise<BrowserFileStore> {
    const files = new Map(await entries<string, StoredFile>());
    return new BrowserFileStore(files, hardware);
  }

  getUri(directory: AppDirectory, fileName: string): string {
    return `preview://${directory}/${fileName}`;
  }

  listFiles(directory: AppDirectory): FileEntry[] {
    return [...this.files]
      .filter(([uri]) => uri.startsWith(this.getUri(directory, '')))
      .map(([uri, { bytes, modifiedAtMs }]) => ({
        name: getFileName(uri),
        sizeBytes: bytes.length,
        modifiedAtMs,
      }));
  }

  hasFile(uri: string): boolean {
    return this.files.has(uri);
  }

  openForReading(uri: string): ReadableFile {
    const file = this.getFile(uri);
    return {
      getSizeBytes: () => file.bytes.length,
      readBytes: (offset, length) => file.bytes.slice(offset, offset + length),
      close() {},
    };
  }

  createFile(uri: string): WritableFile {
    this.assertFreeSpace(uri);
    const file = { bytes: new Uint8Array(), modifiedAtMs: Date.now() };
    this.files.set(uri, file);
    let persistedAtMs = 0;
    return {
      ...this.openForReading(uri),
      writeBytes: (offset, bytes) => {
        this.assertFreeSpace(uri);
        file.bytes = extendBytes(file.bytes, offset + bytes.length);
        file.bytes.set(bytes, offset);
        file.modifiedAtMs = Date.now();
        if (file.modifiedAtMs - persistedAtMs >= PERSIST_INTERVAL_MS) {
          persistedAtMs = file.modifiedAtMs;
          this.persistFile(uri);
        }
      },
      close: () => this.persistFile(uri),
    };
  }

  deleteFile(uri: string): void {
    this.files.delete(uri);
    this.persistFile(uri);
  }

  getFreeBytes(): number {
    return FREE_BYTES[this.hardware.getState().diskState];
  }

  /** Returns a snapshot for browser APIs, which cannot open our URIs. */
  readFile(uri: string): File {
    return new File([this.getFile(uri).bytes], getFileName(uri));
  }

  private getFile(uri: string): StoredFile {
    const file = this.files.get(uri);
    if (!file) {
      throw new Error(`No such file: ${uri}`);
    }
    return file;
  }

  private assertFreeSpace(uri: string): void {
    if (this.getFreeBytes() === 0) {
      throw new Error(`No space left on device: ${uri}`);
    }
  }

  private persistFile(uri: string): void {
    const file = this.files.get(uri);
    void (file ? set(uri, file) : del(uri));
  }
}

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

/** Doubles the capacity when necessary, so that appending takes linear time. */
function extendBytes(
  bytes: Uint8Array<ArrayBuffer>,
  minLength: number,
): Uint8Array<ArrayBuffer> {
  if (minLength <= bytes.buffer.byteLength) {
    return new Uint8Array(bytes.buffer, 0, Math.max(minLength, bytes.length));
  }
  const capacity = Math.max(minLength, 2 * bytes.length);
  const extended = new Uint8Array(new ArrayBuffer(capacity), 0, minLength);
  extended.set(bytes);
  return extended;
}
