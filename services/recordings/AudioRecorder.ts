import { BYTES_PER_MB, MIN_FREE_BYTES } from '@/constants/limits';
import { convertSamplesToMs, SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import type { AudioSegment } from '@/core/recordings/audioTimeline';
import type { FileStore } from '@/services/files/FileStore';

import { RecordingWriter } from './RecordingWriter';

/** One second: the most audio that a kill of the app can lose. */
const BLOCK_SAMPLE_COUNT = SAMPLE_RATE_HZ;
/** Without a margin, saving would pause and resume with every block. */
const RESUME_FREE_BYTES = MIN_FREE_BYTES + 5 * BYTES_PER_MB;

export type SavingState = 'saving' | 'audioOff' | 'lowSpace' | 'writeFailed';

interface AudioRecorderOptions {
  uri: string;
  isEnabled(): boolean;
  /** Called when audio is first saved, and again after each pause. */
  onSegment(segment: AudioSegment): void;
}

/** Saves a session's audio block by block, whenever the disk has room. */
export class AudioRecorder {
  private readonly writer: RecordingWriter;
  private readonly block = new Float32Array(BLOCK_SAMPLE_COUNT);
  private blockLength = 0;
  /** Session time of the block's first sample. */
  private blockStartSample = 0;
  /** Samples left out before the latest segment; null before the first. */
  private segmentOffsetSamples: number | null = null;
  private state: SavingState = 'saving';

  constructor(
    private readonly fileStore: FileStore,
    private readonly options: AudioRecorderOptions,
  ) {
    this.writer = new RecordingWriter(fileStore, options.uri);
    this.state = this.chooseState();
  }

  getState(): SavingState {
    return this.state;
  }

  getSessionDurationMs(): number {
    return convertSamplesToMs(this.blockStartSample + this.blockLength);
  }

  getSavedDurationMs(): number {
    return convertSamplesToMs(this.writer.getSampleCount());
  }

  appendSamples(samples: Float32Array): void {
    let offset = 0;
    while (offset < samples.length) {
      const freeLength = BLOCK_SAMPLE_COUNT - this.blockLength;
      const part = samples.subarray(offset, offset + freeLength);
      this.block.set(part, this.blockLength);
      this.blockLength += part.length;
      offset += part.length;
      if (this.blockLength === BLOCK_SAMPLE_COUNT) {
        this.flushBlock();
      }
    }
  }

  close(): void {
    if (this.blockLength > 0) {
      this.flushBlock();
    }
    this.writer.close();
  }

  private flushBlock(): void {
    const savedSampleCount = this.writer.getSampleCount();
    try {
      this.state = this.chooseState();
      if (this.state === 'saving') {
        this.writer.writeBlock(this.block.subarray(0, this.blockLength));
      }
    } catch {
      this.state = 'writeFailed';
    }
    if (this.writer.getSampleCount() > savedSampleCount) {
      this.reportNewSegment(savedSampleCount);
    }
    this.blockStartSample += this.blockLength;
    this.blockLength = 0;
  }

  private chooseState(): SavingState {
    if (!this.options.isEnabled()) {
      return 'audioOff';
    }
    const requiredBytes =
      this.state === 'lowSpace' ? RESUME_FREE_BYTES : MIN_FREE_BYTES;
    const freeBytes = this.fileStore.getFreeBytes() ?? Infinity;
    return freeBytes < requiredBytes ? 'lowSpace' : 'saving';
  }

  /** Does nothing if the block at `audioStartSample` continues a segment. */
  private reportNewSegment(audioStartSample: number): void {
    const offsetSamples = this.blockStartSample - audioStartSample;
    if (offsetSamples !== this.segmentOffsetSamples) {
      this.segmentOffsetSamples = offsetSamples;
      this.options.onSegment({
        sessionStartMs: convertSamplesToMs(this.blockStartSample),
        audioStartMs: convertSamplesToMs(audioStartSample),
      });
    }
  }
}
