import type { FileStore } from '@/services/files/FileStore';

import { getRecordingUri, readRecording } from './recordingFile';

export type AudioStatus = 'available' | 'notSaved' | 'missing' | 'damaged';

interface RecordingInfo {
  status: AudioStatus;
  /** Zero unless the audio is available. */
  durationMs: number;
}

/** Reads the header of a session's audio file. */
export function inspectRecording(
  fileStore: FileStore,
  fileName: string | null,
): RecordingInfo {
  if (fileName === null) {
    return { status: 'notSaved', durationMs: 0 };
  }
  if (!fileStore.hasFile(getRecordingUri(fileStore, fileName))) {
    return { status: 'missing', durationMs: 0 };
  }
  try {
    const durationMs = readRecording(fileStore, fileName, (audio) =>
      Math.ceil(audio.durationMs),
    );
    return { status: durationMs > 0 ? 'available' : 'damaged', durationMs };
  } catch {
    return { status: 'damaged', durationMs: 0 };
  }
}
