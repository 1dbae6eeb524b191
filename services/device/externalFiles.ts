import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ReadableFile } from '@/services/files/FileStore';

import { fileStore } from './fileStore';

function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, 'imports');
}

/** Removes the copies that a kill of the app interrupted. */
export function deletePartialCopies(): void {
  const directory = getCopyDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/**
 * Opens a copy that the app owns, and deletes it. Its content stays readable
 * until the handle is closed, so not even a kill leaves the copy behind.
 */
export function openTemporaryCopy(uri: string): ReadableFile {
  try {
    return fileStore.openForReading(uri);
  } finally {
    fileStore.deleteFile(uri);
  }
}

/**
 * Opens an Android content URI. expo-file-system seeks only in the local files
 * of a document provider, so any other is copied, off the main thread.
 */
export async function openContentUri(uri: string): Promise<ReadableFile> {
  try {
    return openDocument(uri);
  } catch {
    return openTemporaryCopy(await copyToCache(uri));
  }
}

function openDocument(uri: string): ReadableFile {
  let handle = fileStore.openForReading(uri);
  try {
    // Throws for a pipe, which a cloud provider may return.
    handle.readBytes(0, 0);
  } catch (error) {
    handle.close();
    throw error;
  }
  const sizeBytes = handle.getSizeBytes();
  return {
    getSizeBytes: () => sizeBytes,
    readBytes(offset, length) {
      try {
        return handle.readBytes(offset, length);
      } catch {
        // The library keeps no reference to the ParcelFileDescriptor, so any
        // Java garbage collection closes the descriptor.
        handle.close();
        handle = fileStore.openForReading(uri);
        return handle.readBytes(offset, length);
      }
    },
    close: () => handle.close(),
  };
}

async function copyToCache(uri: string): Promise<string> {
  const directory = getCopyDirectory();
  directory.create({ idempotent: true });
  const copy = new File(directory, randomUUID());
  try {
    await new File(uri).copy(copy);
    return copy.uri;
  } catch (error) {
    fileStore.deleteFile(copy.uri);
    throw error;
  }
}
