export interface DecodedAudio {
  channels: Float32Array[];
  sampleRateHz: number;
}

export interface CompressedAudioDecoder {
  /**
   * Decodes a whole WAV, MP3, FLAC, Ogg or MP4 file at once, so `bytes` must
   * hold only seconds of audio. Rejects any other content. The result ends
   * early at a damaged packet.
   */
  decodeBytes(bytes: ArrayBuffer): Promise<DecodedAudio>;
}
