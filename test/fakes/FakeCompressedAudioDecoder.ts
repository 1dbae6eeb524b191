import { CODEC_RATE_HZ, decodeFakeAac } from './fakeAacCodec';

/** Decodes the files of `encodeFakeAac`. */
export class FakeCompressedAudioDecoder {
  /** The length of each result so far. */
  frameCounts = [];

  async decodeBytes(bytes) {
    const samples = await decodeFakeAac(bytes);
    this.frameCounts.push(samples.length);
    return { channels: [samples], sampleRateHz: CODEC_RATE_HZ };
  }
}
