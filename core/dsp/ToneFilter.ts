import { createLowPassKernel } from './kernels';

/** Complex band-pass filter: a sine of amplitude A gives a phasor of length A. */
export class ToneFilter {
  /** Output of the last call to `apply`. */
  real = 0;
  imaginary = 0;
  private readonly lowPass: Float64Array;
  private readonly cosines: Float64Array;
  private readonly sines: Float64Array;

  /** `cutoff` is the half bandwidth in cycles per sample. `tapCount` is even. */
  constructor(
    readonly tapCount: number,
    cutoff: number,
  ) {
    // The kernel is symmetric, so its first half is enough.
    this.lowPass = createLowPassKernel(
      tapCount,
      cutoff,
      (tapCount - 1) / 2,
    ).slice(0, tapCount / 2);
    this.cosines = new Float64Array(tapCount / 2);
    this.sines = new Float64Array(tapCount / 2);
  }

  /** Phase is measured at the frame's centre, so retuning causes no phase step. */
  setFrequency(cyclesPerSample: number): void {
    this.lowPass.forEach((tap, index) => {
      const delay = this.lowPass.length - 0.5 - index;
      const angle = 2 * Math.PI * cyclesPerSample * delay;
      this.cosines[index] = 2 * tap * Math.cos(angle);
      this.sines[index] = 2 * tap * Math.sin(angle);
    });
  }

  apply(frame: Float32Array): void {
    const { cosines, sines } = this;
    let real = 0;
    let imaginary = 0;
    for (let low = 0, high = frame.length - 1; low < high; low++, high--) {
      const early = frame[low];
      const late = frame[high];
      real += cosines[low] * (early + late);
      imaginary += sines[low] * (early - late);
    }
    this.real = real;
    this.imaginary = imaginary;
  }
}
