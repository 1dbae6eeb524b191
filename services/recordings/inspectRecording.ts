import { WavReader } from '@/core/wav/WavReader';
import type { FileStore } from '@/services/files/FileStore';

import { getRecordingUri } from './recordingFile';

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
  const uri = getRecordingUri(fileStore, fileName);
  if (!fileStore.hasFile(uri)) {
    return { status: 'missing', durationMs: 0 };
  }
  try {
    const durationMs = readDurationMs(fileStore, uri);
    return { status: durationMs > 0 ? 'available' : 'damaged', durationMs };
  } catch {
    return { status: 'damaged', durationMs: 0 };
  }
}

function readDurationMs(fileStore: FileStore, uri: string): number {
  const file = fileStore.openForReading(uri);
  try {
    return Math.ceil(new WavReader(file).durationMs);
  } finally {
    file.close();
  }
}
