import { ChannelMixer } from './ChannelMixer';

/** Audio of known length, read as mono at its own sample rate. */
export abstract class AudioSource {
  readonly durationMs: number;

  constructor(
    readonly sampleRateHz: number,
    readonly frameCount: number,
  ) {
    this.durationMs = (frameCount * 1000) / sampleRateHz;
  }

  /** Returns fewer than `frameCount` samples at the end of the audio. */
  abstract readSamples(startFrame: number, frameCount: number): Float32Array;

  *readChunks(chunkDurationMs: number): Generator<Float32Array> {
    const chunkLength = Math.ceil((chunkDurationMs * this.sampleRateHz) / 1000);
    for (let start = 0; start < this.frameCount; start += chunkLength) {
      yield this.readSamples(start, chunkLength);
    }
  }
}

export class MemoryAudioSource extends AudioSource {
  constructor(
    private readonly channels: Float32Array[],
    sampleRateHz: number,
    /** Consecutive parts of one recording must share their mixer. */
    private readonly mixer = new ChannelMixer(),
  ) {
    super(sampleRateHz, channels[0].length);
  }

  readSamples(startFrame: number, frameCount: number): Float32Array {
    return this.mixer.mixToMono(
      this.channels.map((channel) =>
        channel.subarray(startFrame, startFrame + frameCount),
      ),
    );
  }
}
