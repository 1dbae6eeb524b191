import type { SqlExecutor } from '@/services/database/SqlConnection';
import type { FileStore } from '@/services/files/FileStore';

import { computeRecordingBytes } from './recordingFile';
import { listSessionAudio } from './sessionRepository';

export interface StorageUsage {
  sessionCount: number;
  audioBytes: number;
}

/**
 * Counts only the files that exist. Their sizes follow from the rows, because
 * reading the size of each of thousands of files would take seconds.
 */
export async function measureStorageUsage(
  fileStore: FileStore,
  executor: SqlExecutor,
): Promise<StorageUsage> {
  const sessions = await listSessionAudio(executor);
  const fileNames = new Set<string | null>(
    fileStore.listFiles('recordings').map(({ name }) => name),
  );
  return {
    sessionCount: sessions.length,
    audioBytes: sessions
      .filter(({ audioUri }) => fileNames.has(audioUri))
      .reduce(
        (sum, { audioDurationMs }) =>
          sum + computeRecordingBytes(audioDurationMs),
        0,
      ),
  };
}
