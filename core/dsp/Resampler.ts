import { createLowPassKernel } from './kernels';
import { SAMPLE_RATE_HZ } from './sampleRate';

/** Kernel length in output samples: aliases into the CW band are 50 dB down. */
const KERNEL_SPAN = 8;
/** The -6 dB frequency, as a fraction of the output rate. */
const CUTOFF_RATIO = 0.46;
/** Fractional delays per input sample: the timing error is below -45 dB. */
const PHASE_COUNT = 128;
/** Taps per iteration of the inner loop, which Hermes does not unroll. */
const TAPS_PER_STEP = 4;

/**
 * Streaming polyphase downsampler. Output sample n lies at time
 * n / outputRateHz, and does not depend on how the input is split.
 */
export class Resampler {
  private readonly tapCount: number;
  private readonly kernels: Float64Array[];
  private pending: Float32Array;
  /** Offset of the next output in `pending`, in 1 / outputRateHz samples. */
  private remainder = 0;

  constructor(
    private readonly inputRateHz: number,
    private readonly outputRateHz = SAMPLE_RATE_HZ,
  ) {
    if (!Number.isFinite(inputRateHz) || inputRateHz < outputRateHz) {
      throw new RangeError(
        `inputRateHz must be at least ${outputRateHz}, got ${inputRateHz}`,
      );
    }
    const ratio = inputRateHz / outputRateHz;
    this.tapCount =
      TAPS_PER_STEP * Math.ceil((KERNEL_SPAN * ratio) / TAPS_PER_STEP);
    const leadCount = this.tapCount / 2 - 1;
    this.pending = new Float32Array(leadCount);
    const phaseCount = Number.isInteger(ratio) ? 1 : PHASE_COUNT;
    this.kernels = Array.from({ length: phaseCount }, (_, phase) =>
      createLowPassKernel(
        this.tapCount,
        CUTOFF_RATIO / ratio,
        leadCount + phase / PHASE_COUNT,
      ),
    );
  }

  /** Returns a new array with the output that `samples` completes. */
  process(samples: Float32Array): Float32Array {
    const { inputRateHz, outputRateHz, kernels } = this;
    if (inputRateHz === outputRateHz) return samples.slice();

    const input = new Float32Array(this.pending.length + samples.length);
    input.set(this.pending);
    input.set(samples, this.pending.length);

    let start = 0;
    let { remainder } = this;
    const endPosition = (input.length - this.tapCount + 1) * outputRateHz;
    const outputCount = Math.ceil((endPosition - remainder) / inputRateHz);
    const output = new Float32Array(Math.max(0, outputCount));
    const wholeStep = Math.floor(inputRateHz / outputRateHz);
    const remainderStep = inputRateHz % outputRateHz;
    const phaseScale = PHASE_COUNT / outputRateHz;
    for (let index = 0; index < outputCount; index++) {
      output[index] = applyKernel(
        kernels[(remainder * phaseScale) | 0],
        input,
        start,
      );
      start += wholeStep;
      remainder += remainderStep;
      if (remainder >= outputRateHz) {
        remainder -= outputRateHz;
        start++;
      }
    }

    this.pending = input.subarray(start);
    this.remainder = remainder;
    return output;
  }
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
    sum +=
      kernel[tap] * input[index] +
      kernel[tap + 1] * input[index + 1] +
      kernel[tap + 2] * input[index + 2] +
      kernel[tap + 3] * input[index + 3];
  }
  return sum;
}
