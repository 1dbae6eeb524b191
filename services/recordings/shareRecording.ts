import { BYTES_PER_MB, MIN_FREE_BYTES } from '@/constants/limits';
import { formatAudioFileName } from '@/core/recordings/formatSession';
import type { SessionSummary } from '@/core/recordings/Session';
import type { FileStore } from '@/services/files/FileStore';
import type { Services } from '@/services/Services';
import { TimeSlicer } from '@/services/system/TimeSlicer';

import {
  computeRecordingBytes,
  getRecordingUri,
  getSessionFileName,
} from './recordingFile';

const COPY_BLOCK_BYTES = BYTES_PER_MB;

/**
 * Shares a copy of the audio that is named after the session. Without room for
 * one, shares the recording itself, which is named after its ID.
 */
export async function shareRecording(
  {
    clock,
    fileStore,
    sharing,
  }: Pick<Services, 'clock' | 'fileStore' | 'sharing'>,
  session: SessionSummary,
): Promise<void> {
  deleteSharedCopies(fileStore);
  const uri = getRecordingUri(fileStore, getSessionFileName(session));
  const requiredBytes =
    MIN_FREE_BYTES + computeRecordingBytes(session.audioDurationMs);
  if ((fileStore.getFreeBytes() ?? Infinity) < requiredBytes) {
    return sharing.shareFile(uri);
  }
  const copyUri = fileStore.getUri('exports', formatAudioFileName(session));
  await copyFile(fileStore, uri, copyUri, new TimeSlicer(clock));
  await sharing.shareFile(copyUri);
}

/** A copy outlives the share sheet, because the receiving app reads it later. */
export function deleteSharedCopies(fileStore: FileStore): void {
  fileStore
    .listFiles('exports')
    .filter(({ name }) => name.endsWith('.wav'))
    .forEach(({ name }) =>
      fileStore.deleteFile(fileStore.getUri('exports', name)),
    );
}

async function copyFile(
  fileStore: FileStore,
  sourceUri: string,
  targetUri: string,
  slicer: TimeSlicer,
): Promise<void> {
  const source = fileStore.openForReading(sourceUri);
  let target;
  try {
    target = fileStore.createFile(targetUri);
    const sizeBytes = source.getSizeBytes();
    for (let offset = 0; offset < sizeBytes; offset += COPY_BLOCK_BYTES) {
      target.writeBytes(offset, source.readBytes(offset, COPY_BLOCK_BYTES));
      await slicer.yieldIfDue();
    }
  } finally {
    source.close();
    target?.close();
  }
}
