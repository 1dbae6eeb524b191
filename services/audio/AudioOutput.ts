import type { OutputRoute } from '@/core/settings/settings';

/** Plays queued chunks of mono PCM without gaps, from the first `enqueue`. */
export interface OutputStream {
  readonly sampleRateHz: number;
  /** `samples` is copied and must not be empty. */
  enqueue(samples: Float32Array): void;
  getPlayedSampleCount(): number;
  /** Ramps the output down, discards the queue and releases the stream. */
  close(): Promise<void>;
}

export interface AudioOutput {
  /**
   * `route` applies only if `AudioDevices.canSelectOutput`. `onChunkEnded` is
   * called each time a queued chunk has been played, and never after `close`.
   */
  openStream(
    route: OutputRoute,
    onChunkEnded: () => void,
  ): Promise<OutputStream>;
}
