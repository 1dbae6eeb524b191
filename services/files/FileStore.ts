/** `recordings` is permanent; the system may clear `exports`. */
export type AppDirectory = 'recordings' | 'exports';

export interface FileEntry {
  name: string;
  sizeBytes: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAtMs: number;
}

export interface ReadableFile {
  getSizeBytes(): number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface WritableFile extends ReadableFile {
  /** Throws when the disk is full, possibly after a partial write. */
  writeBytes(offset: number, bytes: Uint8Array): void;
}

/** Every method is synchronous and throws on failure. */
export interface FileStore {
  /** The URI can change with an app update, so persist only `fileName`. */
  getUri(directory: AppDirectory, fileName: string): string;
  listFiles(directory: AppDirectory): FileEntry[];
  hasFile(uri: string): boolean;
  /** Creates an empty file, replacing any file at `uri`, and opens it. */
  createFile(uri: string): WritableFile;
  openForReading(uri: string): ReadableFile;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): void;
  /** Null if the platform cannot tell. */
  getFreeBytes(): number | null;
}
