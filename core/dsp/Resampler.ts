import { EllipticLowPass } from './EllipticLowPass';
import { createLowPassKernel, evaluateBlackman } from './kernels';
import { SAMPLE_RATE_HZ } from './sampleRate';

const MIN_INPUT_RATE_HZ = 2000;
/**
 * The passband as a fraction of the lower rate: 3600 Hz at 8 kHz. Aliases and
 * images that would fall into it are at least 60 dB down.
 */
const PASSBAND_RATIO = 0.45;
/** Width of a Blackman-windowed sinc's transition, in cycles per kernel length. */
const TRANSITION_CYCLES = 5;
/** A stopband edge must lie below the Nyquist frequency. */
const MAX_STOP_EDGE = 0.49;
/** Fractional delays per input sample: the timing error is below -60 dB. */
const PHASE_COUNT = 1024;
/** Taps per iteration of the inner loop, which Hermes does not unroll. */
const TAPS_PER_STEP = 2;

/**
 * Streaming resampler: an anti-aliasing filter at the input rate, then polyphase
 * interpolation. The output lags by less than a millisecond, and does not depend
 * on how the input is split.
 */
export class Resampler {
  private readonly antiAliasing: EllipticLowPass | null;
  private readonly tapCount: number;
  private readonly kernels: Float64Array[];
  private pending: Float32Array;
  /** Offset of the next output in `pending`, in 1 / outputRateHz samples. */
  private position = 0;

  constructor(
    private readonly inputRateHz: number,
    private readonly outputRateHz = SAMPLE_RATE_HZ,
  ) {
    if (!Number.isFinite(inputRateHz) || inputRateHz < MIN_INPUT_RATE_HZ) {
      throw new RangeError(
        `inputRateHz must be at least ${MIN_INPUT_RATE_HZ}, got ${inputRateHz}`,
      );
    }
    const ratio = inputRateHz / outputRateHz;
    const passEdge = PASSBAND_RATIO / Math.max(1, ratio);
    const stopEdge = Math.min(MAX_STOP_EDGE, 1 / ratio - passEdge);
    this.antiAliasing =
      ratio > 1 ? new EllipticLowPass(passEdge, stopEdge) : null;
    // At a whole ratio, every output is one of the filtered input samples.
    this.kernels = Number.isInteger(ratio)
      ? []
      : createInterpolationKernels(passEdge);
    this.tapCount = this.kernels[0]?.length ?? 1;
    this.pending = new Float32Array(Math.ceil(this.tapCount / 2) - 1);
  }

  /** Returns a new array with the output that `samples` completes. */
  process(samples: Float32Array): Float32Array {
    const { inputRateHz, outputRateHz, kernels } = this;
    if (inputRateHz === outputRateHz) return samples.slice();

    const input = this.appendToPending(samples);
    let { position } = this;
    const endPosition = (input.length - this.tapCount + 1) * outputRateHz;
    const outputCount = Math.ceil((endPosition - position) / inputRateHz);
    const output = new Float32Array(Math.max(0, outputCount));
    const phaseScale = kernels.length / outputRateHz;
    for (let index = 0; index < outputCount; index++) {
      const start = (position / outputRateHz) | 0;
      output[index] =
        phaseScale === 0
          ? input[start]
          : applyKernel(
              kernels[((position - start * outputRateHz) * phaseScale) | 0],
              input,
              start,
            );
      position += inputRateHz;
    }

    const usedCount = Math.min(
      input.length,
      Math.floor(position / outputRateHz),
    );
    this.pending = input.subarray(usedCount);
    this.position = position - usedCount * outputRateHz;
    return output;
  }

  private appendToPending(samples: Float32Array): Float32Array {
    const { pending, antiAliasing } = this;
    const input = new Float32Array(pending.length + samples.length);
    input.set(pending);
    if (antiAliasing)
      antiAliasing.filterSamples(samples, input.subarray(pending.length));
    else input.set(samples, pending.length);
    return input;
  }
}

/** Returns a kernel for each fractional delay, flat up to `passEdge` cycles per sample. */
function createInterpolationKernels(passEdge: number): Float64Array[] {
  const minTapCount = TRANSITION_CYCLES / (1 - 2 * passEdge);
  const tapCount = TAPS_PER_STEP * Math.ceil(minTapCount / TAPS_PER_STEP);
  return Array.from({ length: PHASE_COUNT }, (_, phase) =>
    createLowPassKernel(
      tapCount,
      0.5,
      tapCount / 2 - 1 + phase / PHASE_COUNT,
      evaluateBlackman,
    ),
  );
}

function applyKernel(
  kernel: Float64Array,
  input: Float32Array,
  start: number,
): number {
  const tapCount = kernel.length;
  let sum = 0;
  for (let tap = 0; tap < tapCount; tap += TAPS_PER_STEP) {
    const index = start + tap;
    sum += kernel[tap] * input[index] + kernel[tap + 1] * input[index + 1];
  }
  return sum;
}
