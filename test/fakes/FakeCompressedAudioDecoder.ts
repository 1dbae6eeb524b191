export class FakeCompressedAudioDecoder {
  /** The `{ channels, sampleRateHz }` of any file; null rejects every file. */
  audio = null;

  async getDurationMs(uri) {
    const { channels, sampleRateHz } = this.#getAudio(uri);
    return (channels[0].length * 1000) / sampleRateHz;
  }

  async decodeFile(uri) {
    return this.#getAudio(uri);
  }

  #getAudio(uri) {
    if (this.audio === null) {
      throw new Error(`Failed to decode ${uri}`);
    }
    return this.audio;
  }
}
