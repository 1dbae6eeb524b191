import { HISTORY_MASK, MIN_POWER } from '@/core/decoder/frames';

import type { Baseband } from './Baseband';

/** Per sample: fast enough for a receiver that is being tuned. */
const CORRELATION_DECAY = 0.95;
/** Keying reaches this normalised autocorrelation at about -4 dB in 2500 Hz. */
const MIN_STRONG_CORRELATION = 0.75;

/** The running autocorrelation of a baseband at a lag of one sample. */
export class PhaseStepMeter {
  private real = 0;
  private imaginary = 0;
  private power = MIN_POWER;

  constructor(
    private readonly input: Baseband,
    public endSample: number,
  ) {}

  update(endSample: number): void {
    const { input } = this;
    let { real, imaginary, power } = this;
    let lastReal = input.real[(this.endSample - 1) & HISTORY_MASK];
    let lastImaginary = input.imaginary[(this.endSample - 1) & HISTORY_MASK];
    for (; this.endSample < endSample; this.endSample++) {
      const x = input.real[this.endSample & HISTORY_MASK];
      const y = input.imaginary[this.endSample & HISTORY_MASK];
      real = CORRELATION_DECAY * real + x * lastReal + y * lastImaginary;
      imaginary =
        CORRELATION_DECAY * imaginary + y * lastReal - x * lastImaginary;
      power = CORRELATION_DECAY * power + x * x + y * y + MIN_POWER;
      lastReal = x;
      lastImaginary = y;
    }
    this.real = real;
    this.imaginary = imaginary;
    this.power = power;
  }

  /** True if a carrier dominates the noise, so that `getPhaseStep` is its own. */
  isStrong(): boolean {
    return this.getCorrelation() > MIN_STRONG_CORRELATION;
  }

  /** From 0 for white noise to 1 for a steady carrier. */
  getCorrelation(): number {
    return Math.hypot(this.real, this.imaginary) / this.power;
  }

  /** In cycles per sample, from -0.5 to 0.5. */
  getPhaseStep(): number {
    return Math.atan2(this.imaginary, this.real) / (2 * Math.PI);
  }
}
