import {
  type ComplexArray,
  computePowers,
  createComplexArray,
} from '@/core/dsp/complexArray';
import { applyFft } from '@/core/dsp/fft';
import { evaluateHann } from '@/core/dsp/kernels';

/** Windows `input` from index `start`, with zeros outside it. */
function applyWindow(
  window: Float64Array,
  input: Float64Array,
  start: number,
  output: Float64Array,
): void {
  const part = input.subarray(Math.max(0, start), start + window.length);
  output.fill(0).set(part, Math.max(0, -start));
  for (let tap = 0; tap < window.length; tap++) output[tap] *= window[tap];
}

/** Power spectra of Hann-windowed parts of a signal. */
export class Periodogram {
  private readonly window: Float64Array;
  private readonly buffer: ComplexArray;

  /** `binCount` is a power of two, and at least twice `windowRadius`. */
  constructor(
    private readonly windowRadius: number,
    readonly binCount: number,
  ) {
    this.window = new Float64Array(2 * windowRadius).map((_, index) =>
      evaluateHann(index / windowRadius - 1),
    );
    this.buffer = createComplexArray(binCount);
  }

  /** Returns the power in each bin, for the window around index `center`. */
  computeSpectrum(values: ComplexArray, center: number): Float64Array {
    const { window, buffer } = this;
    const start = center - this.windowRadius;
    applyWindow(window, values.real, start, buffer.real);
    applyWindow(window, values.imaginary, start, buffer.imaginary);
    applyFft(buffer);
    return computePowers(buffer);
  }

  /**
   * Returns the allowed frequency with the most power in all of `values`, from 0
   * to 1 cycle per sample.
   */
  findPeakFrequency(
    values: ComplexArray,
    isAllowed: (frequency: number) => boolean,
  ): number {
    const { binCount, windowRadius } = this;
    const totals = new Float64Array(binCount);
    const endCenter = values.real.length + windowRadius / 2;
    for (let center = 0; center < endCenter; center += windowRadius) {
      const powers = this.computeSpectrum(values, center);
      for (let bin = 0; bin < binCount; bin++) totals[bin] += powers[bin];
    }
    let peakBin = 0;
    let peakPower = -1;
    for (let bin = 0; bin < binCount; bin++) {
      if (totals[bin] <= peakPower || !isAllowed(bin / binCount)) continue;
      peakBin = bin;
      peakPower = totals[bin];
    }
    return peakBin / binCount;
  }
}
