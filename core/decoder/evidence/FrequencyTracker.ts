import {
  FRAMES_PER_SECOND,
  HISTORY_MASK,
  MIN_POWER,
} from '@/core/decoder/frames';

import type { Baseband } from './Baseband';

/** Each lag, in frames, halves the error that the one before it leaves. */
const LAGS = [1, 2, 4, 8, 16, 32];
/** Averages for two seconds: long enough at -12 dB, short enough for drift. */
const CORRELATION_DECAY = 0.995;

const RADIANS_PER_HZ = (2 * Math.PI) / FRAMES_PER_SECOND;

/** Measures the carrier's frequency from the baseband's autocorrelation. */
export class FrequencyTracker {
  private readonly realSums = new Float64Array(LAGS.length);
  private readonly imaginarySums = new Float64Array(LAGS.length);

  /** Takes in the latest frame of `baseband`. */
  update({ real, imaginary, power, endFrame }: Baseband): void {
    const { realSums, imaginarySums } = this;
    const now = (endFrame - 1) & HISTORY_MASK;
    for (let index = 0; index < LAGS.length; index++) {
      const then = (now - LAGS[index]) & HISTORY_MASK;
      // Normalised, so that a static crash or a stronger station leaves no trace.
      const weight = 1 / (power[now] + power[then] + MIN_POWER);
      realSums[index] =
        CORRELATION_DECAY * realSums[index] +
        weight * (real[now] * real[then] + imaginary[now] * imaginary[then]);
      imaginarySums[index] =
        CORRELATION_DECAY * imaginarySums[index] +
        weight * (imaginary[now] * real[then] - real[now] * imaginary[then]);
    }
  }

  /** Returns the carrier's frequency, given an estimate within 50 Hz. */
  refineTone(coarseToneHz: number): number {
    let phaseStep = convertHzToPhaseStep(coarseToneHz);
    LAGS.forEach((lag, index) => {
      const phase = Math.atan2(this.imaginarySums[index], this.realSums[index]);
      const turns = (phase - phaseStep * lag) / (2 * Math.PI);
      phaseStep += (2 * Math.PI * (turns - Math.round(turns))) / lag;
    });
    return phaseStep / RADIANS_PER_HZ;
  }
}

/** Returns the radians by which a carrier advances in one frame. */
export function convertHzToPhaseStep(toneHz: number): number {
  return toneHz * RADIANS_PER_HZ;
}
