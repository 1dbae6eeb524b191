import { MIN_FREE_BYTES } from '@/constants/limits';
import {
  TranscriptPipeline,
  type TranscriptUpdate,
} from '@/core/transcript/TranscriptPipeline';
import type { Database } from '@/services/database/Database';
import type { ExternalFile } from '@/services/files/ExternalFile';
import type { FileStore } from '@/services/files/FileStore';
import { computeRecordingBytes } from '@/services/recordings/recordingFile';
import type { RecordingServices } from '@/services/recordings/RecordingServices';
import { SessionRecorder } from '@/services/recordings/SessionRecorder';
import type { Services } from '@/services/Services';
import { TimeSlicer } from '@/services/system/TimeSlicer';

import type { AudioStream } from './AudioStream';
import { ImportError } from './ImportError';
import { openAudioFile } from './openAudioFile';

/** The declared duration can be an estimate, or that of a longer video track. */
const MIN_COMPLETE_FRACTION = 0.8;

export type ImportServices = RecordingServices &
  Pick<Services, 'compressedAudioDecoder'>;

interface ImportRequest {
  file: ExternalFile;
  ownCall: string;
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export interface ImportResult {
  sessionId: string;
  /** Length of the parts of the file that are damaged or cut off. */
  unreadableMs: number;
}

/**
 * Decodes a file into a new session. A failed or cancelled import leaves no
 * session.
 */
export async function importAudio(
  services: ImportServices,
  database: Database,
  request: ImportRequest,
): Promise<ImportResult> {
  const audio = await openAudioFile(
    request.file,
    services.compressedAudioDecoder,
    new TimeSlicer(services.clock, request.signal),
  );
  assertFreeSpace(services.fileStore, audio);
  return decodeIntoSession(services, database, audio, request);
}

function assertFreeSpace(fileStore: FileStore, audio: AudioStream): void {
  const requiredBytes =
    MIN_FREE_BYTES + computeRecordingBytes(audio.durationMs);
  if ((fileStore.getFreeBytes() ?? Infinity) < requiredBytes) {
    throw new ImportError({ reason: 'lowSpace' });
  }
}

async function decodeIntoSession(
  services: ImportServices,
  database: Database,
  audio: AudioStream,
  { file, ownCall, onProgress, signal }: ImportRequest,
): Promise<ImportResult> {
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
    let decodedMs = 0;
    let damagedMs = 0;
    for await (const { samples, sampleRateHz, isDamaged } of audio.chunks) {
      await slicer.yieldIfDue();
      if (hasSavingPaused) {
        throw new ImportError({ reason: 'lowSpace' });
      }
      recordUpdate(recorder, pipeline.process(samples, sampleRateHz));
      const chunkMs = (1000 * samples.length) / sampleRateHz;
      decodedMs += chunkMs;
      damagedMs += isDamaged ? chunkMs : 0;
      onProgress(Math.min(1, decodedMs / audio.durationMs));
    }
    recordUpdate(recorder, pipeline.flush());
    await recorder.finish();
    const isCutOff = decodedMs < MIN_COMPLETE_FRACTION * audio.durationMs;
    return {
      sessionId: recorder.sessionId,
      unreadableMs: damagedMs + (isCutOff ? audio.durationMs - decodedMs : 0),
    };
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
