import { HISTORY_MASK, MIN_POWER } from '@/core/decoder/frames';

import { Baseband } from './Baseband';

/** Each lag, in frames, halves the error that the one before it leaves. */
const LAGS = [1, 2, 4, 8, 16, 32];
/** Averages for two seconds: long enough at -12 dB, short enough for drift. */
const CORRELATION_DECAY = 0.995;
/**
 * Frames count by their power up to this many times the recent mean, so that
 * marks outweigh a carrier in the gaps.
 */
const MEAN_POWER_WEIGHT = 4;
const MEAN_POWER_RATE = 0.03;

const FULL_TURN = 2 * Math.PI;

/**
 * Measures the carrier's frequency from the baseband's autocorrelation, to a
 * fraction of a hertz, and removes the rotation that it causes.
 */
export class CarrierTracker {
  /** The input with its carrier standing still. */
  readonly output: Baseband;
  private readonly realSums = new Float64Array(LAGS.length);
  private readonly imaginarySums = new Float64Array(LAGS.length);
  private phase = 0;
  private meanPower = 0;

  constructor(
    private readonly input: Baseband,
    startFrame: number,
  ) {
    this.output = new Baseband(startFrame);
  }

  /** Extends `output` to the end of the input. */
  update(): void {
    const { output } = this;
    const { real, imaginary, endFrame } = this.input;
    for (let frame = output.endFrame; frame < endFrame; frame++) {
      this.correlateFrame(frame);
    }
    const phaseStep = this.estimatePhaseStep();
    while (output.endFrame < endFrame) {
      const index = output.endFrame & HISTORY_MASK;
      this.phase = (this.phase + phaseStep) % FULL_TURN;
      const cosine = Math.cos(this.phase);
      const sine = Math.sin(this.phase);
      output.append(
        real[index] * cosine + imaginary[index] * sine,
        imaginary[index] * cosine - real[index] * sine,
      );
    }
  }

  private correlateFrame(frame: number): void {
    const { realSums, imaginarySums } = this;
    const { real, imaginary, power } = this.input;
    const now = frame & HISTORY_MASK;
    this.meanPower += MEAN_POWER_RATE * (power[now] - this.meanPower);
    for (let index = 0; index < LAGS.length; index++) {
      const then = (frame - LAGS[index]) & HISTORY_MASK;
      // Normalised, so that a static crash or a stronger station leaves no trace.
      const weight =
        1 /
        (power[now] +
          power[then] +
          MEAN_POWER_WEIGHT * this.meanPower +
          MIN_POWER);
      realSums[index] =
        CORRELATION_DECAY * realSums[index] +
        weight * (real[now] * real[then] + imaginary[now] * imaginary[then]);
      imaginarySums[index] =
        CORRELATION_DECAY * imaginarySums[index] +
        weight * (imaginary[now] * real[then] - real[now] * imaginary[then]);
    }
  }

  private estimatePhaseStep(): number {
    return LAGS.reduce((phaseStep, lag, index) => {
      const phase = Math.atan2(this.imaginarySums[index], this.realSums[index]);
      const turns = (phase - phaseStep * lag) / FULL_TURN;
      return phaseStep + (FULL_TURN * (turns - Math.round(turns))) / lag;
    }, 0);
  }
}
