import { AudioSource } from './AudioSource';
import { readView, type ByteSource } from './ByteSource';
import { ChannelMixer } from './ChannelMixer';
import { parseWavHeader, type WavHeader } from './parseWavHeader';

/** Reads any part of a WAV file as mono samples, without loading the rest. */
export class WavReader extends AudioSource {
  private readonly header: WavHeader;
  private readonly mixer = new ChannelMixer();

  /** Throws WavError, which names the cause, for a file that it cannot read. */
  constructor(private readonly source: ByteSource) {
    const header = parseWavHeader(source);
    super(header.sampleRateHz, header.frameCount);
    this.header = header;
  }

  readSamples(startFrame: number, frameCount: number): Float32Array {
    const { dataOffset, bytesPerFrame, channelCount } = this.header;
    const availableCount = Math.min(frameCount, this.frameCount - startFrame);
    if (availableCount <= 0) {
      return new Float32Array(0);
    }
    const frames = readView(
      this.source,
      dataOffset + startFrame * bytesPerFrame,
      availableCount * bytesPerFrame,
    );
    return this.mixer.mixToMono(
      Array.from({ length: channelCount }, (_, channelIndex) =>
        this.decodeChannel(frames, channelIndex),
      ),
    );
  }

  private decodeChannel(frames: DataView, channelIndex: number): Float32Array {
    const { encoding, bytesPerFrame, isLittleEndian } = this.header;
    const { readSample, bytesPerSample } = encoding;
    const samples = new Float32Array(
      Math.floor(frames.byteLength / bytesPerFrame),
    );
    let offset = channelIndex * bytesPerSample;
    for (let index = 0; index < samples.length; index++) {
      samples[index] = readSample(frames, offset, isLittleEndian);
      offset += bytesPerFrame;
    }
    return samples;
  }
}
