export interface AudioChunk {
  /** Mono. */
  samples: Float32Array;
  sampleRateHz: number;
  /** True for silence in place of audio that could not be decoded. */
  isDamaged?: boolean;
}

/** The audio of a file, which can be read once. */
export interface AudioStream {
  /** A truncated file holds less. */
  durationMs: number;
  chunks: Iterable<AudioChunk> | AsyncIterable<AudioChunk>;
}

/** Decoding this much takes less than a frame on a phone. */
export const CHUNK_DURATION_MS = 100;
