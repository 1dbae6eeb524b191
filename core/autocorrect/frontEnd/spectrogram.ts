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

const WINDOW = createHannWindow(WINDOW_LENGTH);

/** Computes the complex short-time spectrum of each block of samples. */
export function createSpectrogramStage(): Stage<
  Float32Array,
  SpectrogramBlock
> {
  const history = new Float32Array(HOP_LENGTH + BLOCK_LENGTH);
  const first = new Float64Array(WINDOW_LENGTH);
  const second = new Float64Array(WINDOW_LENGTH);

  return createWindowStage(0, (samples) => {
    history.copyWithin(0, BLOCK_LENGTH).set(samples, HOP_LENGTH);
    const real = new Float32Array(BIN_COUNT * HOPS_PER_BLOCK);
    const imaginary = new Float32Array(BIN_COUNT * HOPS_PER_BLOCK);
    // One complex transform takes two real windows; symmetry separates them.
    for (let hop = 0; hop < HOPS_PER_BLOCK; hop += 2) {
      const start = hop * HOP_LENGTH;
      for (let index = 0; index < WINDOW_LENGTH; index++) {
        first[index] = WINDOW[index] * history[start + index];
        second[index] = WINDOW[index] * history[start + HOP_LENGTH + index];
      }
      applyFft({ real: first, imaginary: second });
      for (let bin = 0; bin < BIN_COUNT; bin++) {
        const positive = FIRST_BIN + bin;
        const negative = WINDOW_LENGTH - positive;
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
