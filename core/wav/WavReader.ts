import { AudioSource } from './AudioSource';
import { readView, type ByteSource } from './ByteSource';
import { ChannelMixer } from './ChannelMixer';
import { parseWavHeader, type WavHeader } from './parseWavHeader';
import { SAMPLE_ENCODINGS } from './sampleEncodings';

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
    const { encoding, bytesPerFrame, channelCount, isLittleEndian } =
      this.header;
    const { readSample, bytesPerSample } = encoding;
    const length = Math.floor(frames.byteLength / bytesPerFrame);
    if (
      encoding === SAMPLE_ENCODINGS.pcm16 &&
      isLittleEndian &&
      frames.byteOffset % bytesPerSample === 0
    ) {
      const values = new Int16Array(
        frames.buffer,
        frames.byteOffset,
        length * channelCount,
      );
      return extractPcm16Channel(values, channelIndex, channelCount);
    }
    const samples = new Float32Array(length);
    let offset = channelIndex * bytesPerSample;
    for (let index = 0; index < length; index++) {
      samples[index] = readSample(frames, offset, isLittleEndian);
      offset += bytesPerFrame;
    }
    return samples;
  }
}

/** Reads the most common encoding without two calls a sample, which Hermes cannot inline. */
function extractPcm16Channel(
  values: Int16Array,
  channelIndex: number,
  channelCount: number,
): Float32Array {
  const length = values.length / channelCount;
  const samples = new Float32Array(length);
  for (let index = 0; index < length; index++) {
    samples[index] = values[index * channelCount + channelIndex] / 0x8000;
  }
  return samples;
}
