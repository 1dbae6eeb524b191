import { convertMsToSamples, SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { createWavHeader } from '@/core/wav/encodeWav';
import { WavReader } from '@/core/wav/WavReader';
import type { FileStore, WritableFile } from '@/services/files/FileStore';

/** A recording is a mono µ-law WAV file: this header, then one byte a sample. */
export const RECORDING_HEADER_BYTES = createRecordingHeader(0).length;

function createRecordingHeader(sampleCount: number): Uint8Array {
  return createWavHeader('muLaw', SAMPLE_RATE_HZ, sampleCount);
}

export function computeRecordingBytes(durationMs: number): number {
  return durationMs > 0
    ? RECORDING_HEADER_BYTES + convertMsToSamples(durationMs)
    : 0;
}

export function getRecordingFileName(sessionId: string): string {
  return `${sessionId}.wav`;
}

/** The file can exist before the session's row names it. */
export function getSessionFileName(session: {
  id: string;
  audioUri: string | null;
}): string {
  return session.audioUri ?? getRecordingFileName(session.id);
}

export function getRecordingUri(
  fileStore: FileStore,
  fileName: string,
): string {
  return fileStore.getUri('recordings', fileName);
}

/** Passes the recording to `read`, during which it is open. */
export function readRecording<Result>(
  fileStore: FileStore,
  fileName: string,
  read: (audio: WavReader) => Result,
): Result {
  const file = fileStore.openForReading(getRecordingUri(fileStore, fileName));
  try {
    return read(new WavReader(file));
  } finally {
    file.close();
  }
}

export function countRecordedSamples(file: WritableFile): number {
  return Math.max(0, file.getSizeBytes() - RECORDING_HEADER_BYTES);
}

/** Makes the header declare the samples that the file really holds. */
export function writeRecordingHeader(file: WritableFile): void {
  file.writeBytes(0, createRecordingHeader(countRecordedSamples(file)));
}
