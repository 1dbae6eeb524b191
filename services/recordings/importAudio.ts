import { MIN_FREE_BYTES } from '@/constants/limits';
import {
  TranscriptPipeline,
  type TranscriptUpdate,
} from '@/core/transcript/TranscriptPipeline';
import type { AudioSource } from '@/core/wav/AudioSource';
import type { Database } from '@/services/database/Database';
import type { PickedFile } from '@/services/files/FilePicker';
import type { FileStore } from '@/services/files/FileStore';
import type { Services } from '@/services/Services';
import { TimeSlicer } from '@/services/system/TimeSlicer';

import { ImportError } from './ImportError';
import { openAudioFile } from './openAudioFile';
import { computeRecordingBytes } from './recordingFile';
import type { RecordingServices } from './RecordingServices';
import { SessionRecorder } from './SessionRecorder';

/** Decoding this much takes less than a frame on a phone. */
const CHUNK_DURATION_MS = 100;

type ImportServices = RecordingServices &
  Pick<Services, 'compressedAudioDecoder'>;

interface ImportRequest {
  file: PickedFile;
  ownCall: string;
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

/**
 * Decodes a picked file into a new session, resolves to the session's ID and
 * deletes the picked copy. A failed or cancelled import leaves no session.
 */
export async function importAudio(
  services: ImportServices,
  database: Database,
  request: ImportRequest,
): Promise<string> {
  const { fileStore, compressedAudioDecoder } = services;
  const { uri } = request.file;
  const file = fileStore.openForReading(uri);
  try {
    const audio = await openAudioFile(file, uri, compressedAudioDecoder);
    assertFreeSpace(fileStore, audio);
    return await decodeIntoSession(services, database, audio, request);
  } finally {
    file.close();
    fileStore.deleteFile(uri);
  }
}

function assertFreeSpace(fileStore: FileStore, audio: AudioSource): void {
  const requiredBytes =
    MIN_FREE_BYTES + computeRecordingBytes(audio.durationMs);
  const freeBytes = fileStore.getFreeBytes() ?? Infinity;
  if (freeBytes < requiredBytes) {
    throw new ImportError(
      'lowSpace',
      `freeBytes must be at least ${requiredBytes}, got ${freeBytes}`,
    );
  }
}

async function decodeIntoSession(
  services: ImportServices,
  database: Database,
  audio: AudioSource,
  { file, ownCall, onProgress, signal }: ImportRequest,
): Promise<string> {
  const slicer = new TimeSlicer(services.clock, signal);
  const pipeline = new TranscriptPipeline(ownCall);
  let hasSavingPaused = false;
  const recorder = new SessionRecorder(services, database, {
    source: 'import',
    importedFileName: file.name,
    isAudioEnabled: () => true,
    getSignalSummary: () => pipeline.getSummary(),
    onSavingState: () => (hasSavingPaused = true),
  });

  try {
    let decodedFrameCount = 0;
    for (const chunk of audio.readChunks(CHUNK_DURATION_MS)) {
      await slicer.yieldIfDue();
      if (hasSavingPaused) {
        throw new ImportError(
          'lowSpace',
          `Saving paused at frame ${decodedFrameCount}`,
        );
      }
      recordUpdate(recorder, pipeline.process(chunk, audio.sampleRateHz));
      decodedFrameCount += chunk.length;
      onProgress(decodedFrameCount / audio.frameCount);
    }
    recordUpdate(recorder, pipeline.flush());
    await recorder.finish();
    return recorder.sessionId;
  } catch (error) {
    await recorder.discard();
    throw error;
  }
}

function recordUpdate(
  recorder: SessionRecorder,
  update: TranscriptUpdate,
): void {
  recorder.appendAudio(update.audio);
  recorder.appendWords(update.words);
  recorder.appendCalls(update.calls);
}
