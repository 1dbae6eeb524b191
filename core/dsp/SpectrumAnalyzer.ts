import { type ComplexArray, createComplexArray } from './complexArray';
import { applyFftToBitReversed, getBitReversedIndices } from './fft';
import { createHannWindow } from './kernels';

/**
 * Measures the amplitude spectrum of a Hann-windowed real frame, with a complex
 * transform of half its length. A sine of amplitude A has amplitude A.
 */
export class SpectrumAnalyzer {
  private readonly window: Float64Array;
  /** Even samples are the real part, and odd samples the imaginary part. */
  private readonly packed: ComplexArray;
  private readonly cosines: Float64Array;
  private readonly sines: Float64Array;

  /** `frameLength` must be a power of two. */
  constructor(frameLength: number) {
    this.window = createHannWindow(frameLength, 2 / frameLength);
    this.packed = createComplexArray(frameLength / 2);
    const angles = new Float64Array(frameLength / 4 + 1).map(
      (_, bin) => (-2 * Math.PI * bin) / frameLength,
    );
    this.cosines = angles.map(Math.cos);
    this.sines = angles.map(Math.sin);
  }

  /** Writes bins 1 to `frameLength` / 2 - 1 of `amplitudes`. */
  measureAmplitudes(frame: Float32Array, amplitudes: Float32Array): void {
    this.packFrame(frame);
    applyFftToBitReversed(this.packed);
    const { cosines, sines } = this;
    const { real, imaginary } = this.packed;
    const { sqrt } = Math;
    for (let low = 1, high = real.length - 1; low <= high; low++, high--) {
      const highReal = real[high];
      const highImaginary = imaginary[high];
      const lowReal = real[low];
      const lowImaginary = imaginary[low];
      const cosine = cosines[low];
      const sine = sines[low];
      const evenReal = lowReal + highReal;
      const evenImaginary = lowImaginary - highImaginary;
      const oddReal = lowImaginary + highImaginary;
      const oddImaginary = highReal - lowReal;
      const rotatedReal = oddReal * cosine - oddImaginary * sine;
      const rotatedImaginary = oddReal * sine + oddImaginary * cosine;
      let x = evenReal + rotatedReal;
      let y = evenImaginary + rotatedImaginary;
      amplitudes[low] = sqrt(x * x + y * y);
      x = evenReal - rotatedReal;
      y = evenImaginary - rotatedImaginary;
      amplitudes[high] = sqrt(x * x + y * y);
    }
  }

  private packFrame(frame: Float32Array): void {
    const { window } = this;
    const { real, imaginary } = this.packed;
    const { length } = real;
    const reversedIndices = getBitReversedIndices(length);
    for (let index = 0, even = 0; index < length; index++, even += 2) {
      const odd = even + 1;
      const target = reversedIndices[index];
      real[target] = window[even] * frame[even];
      imaginary[target] = window[odd] * frame[odd];
    }
  }
}
