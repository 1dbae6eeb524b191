import type { Unsubscribe } from '@/services/system/Unsubscribe';

import type { ExternalFile } from './ExternalFile';

/** `pendingFile` settles once any copy has been made, which can take seconds. */
export type IncomingFileListener = (pendingFile: Promise<ExternalFile>) => void;

/** The files that other apps pass to this one, with Open with or Share. */
export interface IncomingFiles {
  /** Reports the file that launched the app, if any, and each later one. */
  addListener(listener: IncomingFileListener): Unsubscribe;
}
