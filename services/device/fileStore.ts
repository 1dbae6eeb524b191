import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type {
  AppDirectory,
  FileEntry,
  FileStore,
  WritableFile,
} from '@/services/files/FileStore';

export const fileStore: FileStore = {
  getUri: (directory, fileName) =>
    Paths.join(getDirectory(directory), fileName),

  listFiles(appDirectory) {
    const directory = getDirectory(appDirectory);
    const fileNames = directory.info().files ?? [];
    return fileNames.map((name) => createLazyEntry(directory, name));
  },

  hasFile: (uri) => new File(uri).exists,

  createFile(uri) {
    new File(uri).create({ intermediates: true, overwrite: true });
    return openFile(uri, FileMode.ReadWrite);
  },

  openForReading: (uri) => openFile(uri, FileMode.ReadOnly),

  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },

  getFreeBytes: () => Paths.availableDiskSpace ?? null,
};

function getDirectory(name: AppDirectory): Directory {
  return new Directory(name === 'exports' ? Paths.cache : Paths.document, name);
}

/**
 * Each File costs a URL parse and several native calls, too many for a launch
 * with thousands of recordings, so an attribute is read only when it is used.
 */
function createLazyEntry(directory: Directory, name: string): FileEntry {
  return {
    name,
    get sizeBytes() {
      return new File(directory, name).size;
    },
    get modifiedAtMs() {
      return new File(directory, name).lastModified ?? 0;
    },
  };
}

function openFile(uri: string, mode: FileMode): WritableFile {
  const handle = new File(uri).open(mode);

  // On iOS, seeking a closed handle raises an exception that ends the app.
  function assertOpen(): void {
    if (handle.offset === null) {
      throw new Error(`File is closed: ${uri}`);
    }
  }

  return {
    getSizeBytes() {
      const { size } = handle;
      if (size === null) {
        throw new Error(`Cannot read the size of ${uri}`);
      }
      return size;
    },
    readBytes(offset, length) {
      assertOpen();
      handle.offset = offset;
      return handle.readBytes(length);
    },
    writeBytes(offset, bytes) {
      assertOpen();
      handle.offset = offset;
      handle.writeBytes(bytes);
    },
    close: () => handle.close(),
  };
}
