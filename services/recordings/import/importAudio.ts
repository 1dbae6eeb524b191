import { MIN_FREE_BYTES } from '@/constants/limits';
import { clamp } from '@/core/dsp/statistics';
import type {
  DecodingSettings,
  PipelineCommand,
} from '@/core/transcript/pipeline/types';
import { TranscriptPipeline } from '@/core/transcript/TranscriptPipeline';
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

/** Codec padding and clock drift make a whole file shorter than it declares. */
const SHORTFALL_TOLERANCE = { fraction: 0.02, minMs: 1000, maxMs: 10_000 };

export type ImportServices = RecordingServices &
  Pick<Services, 'compressedAudioDecoder'>;

interface ImportRequest {
  file: ExternalFile;
  settings: DecodingSettings;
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
  { file, settings, onProgress, signal }: ImportRequest,
): Promise<ImportResult> {
  const slicer = new TimeSlicer(services.clock, signal);
  const pipeline = new TranscriptPipeline();
  let hasSavingPaused = false;
  const recorder = new SessionRecorder(services, database, {
    source: 'import',
    importedFileName: file.name,
    isAudioEnabled: () => true,
    onSavingState: () => (hasSavingPaused = true),
  });

  function executeCommand(command: PipelineCommand): void {
    pipeline.execute(command).forEach((event) => recorder.record(event));
  }

  async function yieldOrAbort(): Promise<void> {
    await slicer.yieldIfDue();
    if (hasSavingPaused) {
      throw new ImportError({ reason: 'lowSpace' });
    }
  }

  try {
    // Manual levels suit the live input that they were set for, not a file.
    executeCommand({
      type: 'applySettings',
      settings: { ...settings, autoGain: true },
    });
    let decodedMs = 0;
    let damagedMs = 0;
    for await (const { samples, sampleRateHz, isDamaged } of audio.chunks) {
      await yieldOrAbort();
      executeCommand({ type: 'process', samples, sampleRateHz });
      const chunkMs = (1000 * samples.length) / sampleRateHz;
      decodedMs += chunkMs;
      damagedMs += isDamaged ? chunkMs : 0;
      onProgress(Math.min(1, decodedMs / audio.durationMs));
    }
    executeCommand({ type: 'end' });
    await recorder.finish();
    await yieldOrAbort();
    return {
      sessionId: recorder.sessionId,
      unreadableMs: damagedMs + computeMissingMs(audio.durationMs, decodedMs),
    };
  } catch (error) {
    await recorder.discard();
    throw error;
  }
}

function computeMissingMs(declaredMs: number, decodedMs: number): number {
  const { fraction, minMs, maxMs } = SHORTFALL_TOLERANCE;
  const toleranceMs = clamp(fraction * declaredMs, minMs, maxMs);
  const shortfallMs = declaredMs - decodedMs;
  return shortfallMs > toleranceMs ? shortfallMs : 0;
}
