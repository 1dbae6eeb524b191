import type { ReadableFile } from './FileStore';

/**
 * An open file from outside the app. Its receiver must close it, which frees
 * any temporary copy. The original is never changed.
 */
export interface ExternalFile extends ReadableFile {
  name: string;
}
