export interface DecodedAudio {
  channels: Float32Array[];
  sampleRateHz: number;
}

/** Reads MP3, M4A, FLAC and the like. Both methods reject any other file. */
export interface CompressedAudioDecoder {
  getDurationMs(uri: string): Promise<number>;
  /** Decodes the whole file into memory, with no progress or cancellation. */
  decodeFile(uri: string): Promise<DecodedAudio>;
}
