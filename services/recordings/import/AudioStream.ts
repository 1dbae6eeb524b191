export interface AudioChunk {
  /** Mono. */
  samples: Float32Array;
  sampleRateHz: number;
  /** True for silence in place of audio that could not be decoded. */
  isDamaged?: boolean;
}

/** The audio of a file, which can be read once. */
export interface AudioStream {
  /** An estimate if the file does not declare it. */
  durationMs: number;
  chunks: Iterable<AudioChunk> | AsyncIterable<AudioChunk>;
}

/** Decoding this much takes less than a frame on a phone. */
export const CHUNK_DURATION_MS = 100;
