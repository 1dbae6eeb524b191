import { A_LAW_SAMPLES, MU_LAW_SAMPLES } from './g711';

export const PCM_FORMAT_TAG = 0x0001;
const FLOAT_FORMAT_TAG = 0x0003;
const A_LAW_FORMAT_TAG = 0x0006;
const MU_LAW_FORMAT_TAG = 0x0007;

/** Some programs write floats on the scale of 16 or 32-bit integers. */
const MAX_FLOAT_MAGNITUDE = 2 ** 31;

export interface SampleEncoding {
  formatTag: number;
  bytesPerSample: number;
  /** Returns the sample at byte `offset`; full scale is 1. */
  readSample(view: DataView, offset: number, isLittleEndian: boolean): number;
}

/** One NaN or infinity would stay in the state of every filter after it. */
function sanitizeFloat(sample: number): number {
  return Math.abs(sample) <= MAX_FLOAT_MAGNITUDE ? sample : 0;
}

function readInt24(view: DataView, offset: number, isLittleEndian: boolean) {
  return isLittleEndian
    ? (view.getInt16(offset + 1, true) << 8) | view.getUint8(offset)
    : (view.getInt16(offset, false) << 8) | view.getUint8(offset + 2);
}

export const SAMPLE_ENCODINGS = {
  pcm8: {
    formatTag: PCM_FORMAT_TAG,
    bytesPerSample: 1,
    readSample: (view, offset) => (view.getUint8(offset) - 0x80) / 0x80,
  },
  pcm16: {
    formatTag: PCM_FORMAT_TAG,
    bytesPerSample: 2,
    readSample: (view, offset, isLittleEndian) =>
      view.getInt16(offset, isLittleEndian) / 0x8000,
  },
  pcm24: {
    formatTag: PCM_FORMAT_TAG,
    bytesPerSample: 3,
    readSample: (view, offset, isLittleEndian) =>
      readInt24(view, offset, isLittleEndian) / 0x800000,
  },
  pcm32: {
    formatTag: PCM_FORMAT_TAG,
    bytesPerSample: 4,
    readSample: (view, offset, isLittleEndian) =>
      view.getInt32(offset, isLittleEndian) / 0x80000000,
  },
  float32: {
    formatTag: FLOAT_FORMAT_TAG,
    bytesPerSample: 4,
    readSample: (view, offset, isLittleEndian) =>
      sanitizeFloat(view.getFloat32(offset, isLittleEndian)),
  },
  float64: {
    formatTag: FLOAT_FORMAT_TAG,
    bytesPerSample: 8,
    readSample: (view, offset, isLittleEndian) =>
      sanitizeFloat(view.getFloat64(offset, isLittleEndian)),
  },
  aLaw: {
    formatTag: A_LAW_FORMAT_TAG,
    bytesPerSample: 1,
    readSample: (view, offset) => A_LAW_SAMPLES[view.getUint8(offset)],
  },
  muLaw: {
    formatTag: MU_LAW_FORMAT_TAG,
    bytesPerSample: 1,
    readSample: (view, offset) => MU_LAW_SAMPLES[view.getUint8(offset)],
  },
} satisfies Record<string, SampleEncoding>;
