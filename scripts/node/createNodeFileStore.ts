import * as fs from 'node:fs';
import path from 'node:path';

import type {
  AppDirectory,
  FileStore,
  WritableFile,
} from '@/services/files/FileStore';

export function openNodeFile(
  filePath: string,
  flags: 'r' | 'w+',
): WritableFile {
  const descriptor = fs.openSync(filePath, flags);
  return {
    getSizeBytes: () => fs.fstatSync(descriptor).size,
    readBytes(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(
        0,
        fs.readSync(descriptor, bytes, 0, length, offset),
      );
    },
    writeBytes: (offset, bytes) =>
      fs.writeSync(descriptor, bytes, 0, bytes.length, offset),
    close: () => fs.closeSync(descriptor),
  };
}

/** A FileStore under `rootDirectory`, whose URIs are file paths. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  function getUri(directory: AppDirectory, fileName: string): string {
    return path.join(rootDirectory, directory, fileName);
  }

  fs.mkdirSync(getUri('recordings', ''), { recursive: true });
  fs.mkdirSync(getUri('exports', ''), { recursive: true });
  return {
    getUri,
    listFiles: (directory) =>
      fs.readdirSync(getUri(directory, '')).map((name) => {
        const { size, mtimeMs } = fs.statSync(getUri(directory, name));
        return { name, sizeBytes: size, modifiedAtMs: mtimeMs };
      }),
    hasFile: fs.existsSync,
    createFile: (uri) => openNodeFile(uri, 'w+'),
    openForReading: (uri) => openNodeFile(uri, 'r'),
    deleteFile: (uri) => fs.rmSync(uri, { force: true }),
    getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
