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
   * `onChunkEnded` is called each time a queued chunk has been played, and never
   * after `close`. `onError` reports a stalled output or an exception from
   * `onChunkEnded`; the caller must then close the stream.
   */
  openStream(
    onChunkEnded: () => void,
    onError?: (error: unknown) => void,
  ): Promise<OutputStream>;
}
