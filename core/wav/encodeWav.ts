import { clamp } from '@/core/dsp/statistics';
import { concatenateBytes, encodeAscii } from '@/core/media/bytes';

import { PCM_FORMAT_TAG, SAMPLE_ENCODINGS } from './sampleEncodings';

const MAX_INT16 = 0x7fff;

function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff];
}

function encodeUint32(value: number): number[] {
  return [...encodeUint16(value), ...encodeUint16(value >>> 16)];
}

/** `omittedBytes` is the size of the part of the body that is written later. */
function encodeChunk(id: string, body: number[], omittedBytes = 0): number[] {
  return [
    ...encodeAscii(id),
    ...encodeUint32(body.length + omittedBytes),
    ...body,
  ];
}

/** Returns the bytes that precede the samples of a WAV file. */
export function createWavHeader(
  encoding: 'pcm16' | 'muLaw',
  sampleRateHz: number,
  frameCount: number,
  channelCount = 1,
): Uint8Array {
  const { formatTag, bytesPerSample } = SAMPLE_ENCODINGS[encoding];
  const bytesPerFrame = bytesPerSample * channelCount;
  const format = [
    ...encodeUint16(formatTag),
    ...encodeUint16(channelCount),
    ...encodeUint32(sampleRateHz),
    ...encodeUint32(sampleRateHz * bytesPerFrame),
    ...encodeUint16(bytesPerFrame),
    ...encodeUint16(bytesPerSample * 8),
  ];
  // Every format but PCM needs an extension size and a fact chunk.
  const formatChunks =
    formatTag === PCM_FORMAT_TAG
      ? encodeChunk('fmt ', format)
      : [
          ...encodeChunk('fmt ', [...format, ...encodeUint16(0)]),
          ...encodeChunk('fact', encodeUint32(frameCount)),
        ];
  return encodeHeader(formatChunks, frameCount * bytesPerFrame);
}

function encodeHeader(formatChunks: number[], dataBytes: number): Uint8Array {
  const body = [
    ...encodeAscii('WAVE'),
    ...formatChunks,
    ...encodeChunk('data', [], dataBytes),
  ];
  return Uint8Array.from(encodeChunk('RIFF', body, dataBytes));
}

/** Returns a whole WAV file with the given bodies of its two chunks. */
export function encodeWavFile(
  format: Uint8Array,
  data: Uint8Array,
): Uint8Array<ArrayBuffer> {
  const header = encodeHeader(encodeChunk('fmt ', [...format]), data.length);
  return concatenateBytes([header, data]);
}

/** Samples outside -1 to 1 are clipped. */
export function encodePcm16(samples: Float32Array): Uint8Array {
  const { bytesPerSample } = SAMPLE_ENCODINGS.pcm16;
  const view = new DataView(new ArrayBuffer(samples.length * bytesPerSample));
  for (let index = 0; index < samples.length; index++) {
    const clipped = clamp(samples[index], -1, 1);
    view.setInt16(
      index * bytesPerSample,
      Math.round(clipped * MAX_INT16),
      true,
    );
  }
  return new Uint8Array(view.buffer);
}

/** Returns a whole 16-bit mono WAV file. */
export function encodePcm16Wav(
  samples: Float32Array,
  sampleRateHz: number,
): Uint8Array {
  const header = createWavHeader('pcm16', sampleRateHz, samples.length);
  return concatenateBytes([header, encodePcm16(samples)]);
}
