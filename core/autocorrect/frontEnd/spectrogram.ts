import { BLOCK_LENGTH } from '@/core/autocorrect/blocks';
import { createWindowStage, type Stage } from '@/core/autocorrect/stage';
import { applyFft } from '@/core/dsp/fft';
import { evaluateHann } from '@/core/dsp/kernels';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { SPECTRUM_MAX_HZ, SPECTRUM_MIN_HZ } from '@/core/dsp/spectrum';

/** 64 ms: about one dit at ordinary speeds. */
const WINDOW_LENGTH = 512;
const HOP_LENGTH = WINDOW_LENGTH / 2;
/** Bins beyond the decoder's band, to measure the noise beside its edges. */
const MARGIN_BINS = 4;

export const HOPS_PER_BLOCK = BLOCK_LENGTH / HOP_LENGTH;
export const HOP_RATE_HZ = SAMPLE_RATE_HZ / HOP_LENGTH;

const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / WINDOW_LENGTH;
const FIRST_BIN = Math.floor(SPECTRUM_MIN_HZ / BIN_WIDTH_HZ) - MARGIN_BINS;
const LAST_BIN = Math.ceil(SPECTRUM_MAX_HZ / BIN_WIDTH_HZ) + MARGIN_BINS;

export const BIN_COUNT = LAST_BIN - FIRST_BIN + 1;

export interface SpectrogramBlock {
  samples: Float32Array;
  /** Indexed by `bin * HOPS_PER_BLOCK + hop`. */
  real: Float32Array;
  imaginary: Float32Array;
}

export function convertBinToHz(bin: number): number {
  return (FIRST_BIN + bin) * BIN_WIDTH_HZ;
}

export function createHannWindow(length: number): Float32Array {
  return Float32Array.from({ length }, (_, index) =>
    evaluateHann((2 * index + 1) / length - 1),
  );
}

/** The band ends below 2 kHz, so the transform runs at half the sample rate. */
const FFT_SIZE = WINDOW_LENGTH / 2;
const WINDOW = createHannWindow(FFT_SIZE);
const HALF_BAND_TAP_COUNT = 7;

/** Halves the sample rate behind a half-band filter. */
function decimate(input: Float32Array, output: Float32Array): void {
  for (let index = 0, start = 0; index < output.length; index++, start += 2) {
    output[index] =
      input[start + 3] +
      (9 / 16) * (input[start + 2] + input[start + 4]) -
      (1 / 16) * (input[start] + input[start + 6]);
  }
}

/** Computes the complex short-time spectrum of each block of samples. */
export function createSpectrogramStage(): Stage<
  Float32Array,
  SpectrogramBlock
> {
  const overlapLength = HOP_LENGTH + HALF_BAND_TAP_COUNT;
  const history = new Float32Array(overlapLength + BLOCK_LENGTH);
  const decimated = new Float32Array((HOP_LENGTH + BLOCK_LENGTH) / 2);
  const first = new Float64Array(FFT_SIZE);
  const second = new Float64Array(FFT_SIZE);

  return createWindowStage(0, (samples) => {
    history.copyWithin(0, BLOCK_LENGTH).set(samples, overlapLength);
    decimate(history, decimated);
    const real = new Float32Array(BIN_COUNT * HOPS_PER_BLOCK);
    const imaginary = new Float32Array(BIN_COUNT * HOPS_PER_BLOCK);
    // One complex transform takes two real windows; symmetry separates them.
    for (let hop = 0; hop < HOPS_PER_BLOCK; hop += 2) {
      const firstStart = (hop * FFT_SIZE) >> 1;
      const secondStart = firstStart + (FFT_SIZE >> 1);
      for (let index = 0; index < FFT_SIZE; index++) {
        first[index] = WINDOW[index] * decimated[firstStart + index];
        second[index] = WINDOW[index] * decimated[secondStart + index];
      }
      applyFft({ real: first, imaginary: second });
      for (let bin = 0; bin < BIN_COUNT; bin++) {
        const positive = FIRST_BIN + bin;
        const negative = FFT_SIZE - positive;
        const index = bin * HOPS_PER_BLOCK + hop;
        real[index] = first[positive] + first[negative];
        imaginary[index] = second[positive] - second[negative];
        real[index + 1] = second[positive] + second[negative];
        imaginary[index + 1] = first[negative] - first[positive];
      }
    }
    return { samples, real, imaginary };
  });
}
