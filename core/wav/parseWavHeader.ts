import { readView, type ByteSource } from './ByteSource';
import { findWavChunks } from './findWavChunks';
import { SAMPLE_ENCODINGS, type SampleEncoding } from './sampleEncodings';
import { WavError } from './WavError';

/** The lowest rate that holds the usual tones, up to 900 Hz. */
export const MIN_SAMPLE_RATE_HZ = 2000;
/** The highest rate and channel count that audio interfaces record. */
export const MAX_SAMPLE_RATE_HZ = 384_000;
const MAX_CHANNEL_COUNT = 64;

const BASIC_FORMAT_BYTES = 16;
const EXTENSIBLE_FORMAT_BYTES = 40;
/** With this tag, the real one is at the start of the subformat GUID. */
const EXTENSIBLE_FORMAT_TAG = 0xfffe;

const MP3_FORMAT_TAG = 0x0055;

const FIELD_OFFSETS = {
  formatTag: 0,
  channelCount: 2,
  sampleRateHz: 4,
  bitsPerSample: 14,
  subformat: 24,
};

const COMPRESSED_FORMAT_NAMES: Partial<Record<number, string>> = {
  0x0002: 'Microsoft ADPCM',
  0x0011: 'IMA ADPCM',
  0x0031: 'GSM 6.10',
  [MP3_FORMAT_TAG]: 'MP3',
};

interface WavFormat {
  encoding: SampleEncoding;
  channelCount: number;
  sampleRateHz: number;
}

export interface WavHeader extends WavFormat {
  isLittleEndian: boolean;
  dataOffset: number;
  bytesPerFrame: number;
  /** A frame is one sample of each channel. */
  frameCount: number;
}

export function isSupportedSampleRate(sampleRateHz: number): boolean {
  return (
    MIN_SAMPLE_RATE_HZ <= sampleRateHz && sampleRateHz <= MAX_SAMPLE_RATE_HZ
  );
}

/** True for a WAV file that only wraps a stream of MP3 frames. */
export function hasMp3Data(source: ByteSource): boolean {
  const { format, isLittleEndian } = findWavChunks(source);
  const view = readView(source, format.offset, BASIC_FORMAT_BYTES);
  return (
    view.getUint16(FIELD_OFFSETS.formatTag, isLittleEndian) === MP3_FORMAT_TAG
  );
}

/** Throws WavError unless `source` is a WAV file that WavReader can read. */
export function parseWavHeader(source: ByteSource): WavHeader {
  const { isLittleEndian, format: formatChunk, data } = findWavChunks(source);
  const formatBytes = Math.min(formatChunk.sizeBytes, EXTENSIBLE_FORMAT_BYTES);
  const format = parseFormat(
    readView(source, formatChunk.offset, formatBytes),
    isLittleEndian,
  );
  const bytesPerFrame = format.encoding.bytesPerSample * format.channelCount;
  return {
    ...format,
    isLittleEndian,
    dataOffset: data.offset,
    bytesPerFrame,
    frameCount: Math.floor(data.sizeBytes / bytesPerFrame),
  };
}

function parseFormat(view: DataView, isLittleEndian: boolean): WavFormat {
  if (view.byteLength < BASIC_FORMAT_BYTES) {
    throw new WavError(
      'damaged',
      `WAV format chunk must have at least ${BASIC_FORMAT_BYTES} bytes, got ${view.byteLength}`,
    );
  }
  const channelCount = view.getUint16(
    FIELD_OFFSETS.channelCount,
    isLittleEndian,
  );
  if (channelCount < 1 || channelCount > MAX_CHANNEL_COUNT) {
    throw new WavError(
      'damaged',
      `WAV channel count must be 1 to ${MAX_CHANNEL_COUNT}, got ${channelCount}`,
    );
  }
  const sampleRateHz = view.getUint32(
    FIELD_OFFSETS.sampleRateHz,
    isLittleEndian,
  );
  if (!isSupportedSampleRate(sampleRateHz)) {
    throw new WavError(
      'unsupportedRate',
      `WAV sample rate must be ${MIN_SAMPLE_RATE_HZ} to ${MAX_SAMPLE_RATE_HZ} Hz, got ${sampleRateHz} Hz`,
    );
  }
  return {
    encoding: parseEncoding(view, isLittleEndian),
    channelCount,
    sampleRateHz,
  };
}

function parseEncoding(
  view: DataView,
  isLittleEndian: boolean,
): SampleEncoding {
  const readField = (name: keyof typeof FIELD_OFFSETS) =>
    view.getUint16(FIELD_OFFSETS[name], isLittleEndian);
  const isExtensible =
    readField('formatTag') === EXTENSIBLE_FORMAT_TAG &&
    view.byteLength === EXTENSIBLE_FORMAT_BYTES;
  const formatTag = readField(isExtensible ? 'subformat' : 'formatTag');
  const bitsPerSample = readField('bitsPerSample');

  const encoding = Object.values(SAMPLE_ENCODINGS).find(
    (candidate) =>
      candidate.formatTag === formatTag &&
      candidate.bytesPerSample === Math.ceil(bitsPerSample / 8),
  );
  if (!encoding) {
    const name =
      COMPRESSED_FORMAT_NAMES[formatTag] ??
      `format tag ${formatTag} with ${bitsPerSample} bits per sample`;
    throw new WavError(
      'unsupportedEncoding',
      `WAV encoding must be 8 to 32-bit PCM, float, µ-law or A-law, got ${name}`,
      COMPRESSED_FORMAT_NAMES[formatTag],
    );
  }
  return encoding;
}
