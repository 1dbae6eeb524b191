import { CHANNEL_STATES, FLUTTER_MODE } from './channelStates';
import type { Levels } from './NoiseEstimator';

/** A state is probable above this probability, and so are the levels beside it. */
const MIN_STATE_PROBABILITY = 0.01;
/** A mark's power is at most this many times the peak power measured around it. */
const MAX_POWER_TO_PEAK = 1.5;

/** A signal is steady if its peak is this far above the noise... */
const MIN_STEADY_PEAK_TO_NOISE = 12;
/** ...and has stayed within this ratio of its mean for this many blocks with marks. */
const MAX_STEADY_RATIO = 1.35;
const MIN_STEADY_BLOCKS = 8;
const MEAN_PEAK_RATE = 0.1;
/** Noise moves the peak by this many times its amplitude. */
const PEAK_NOISE_AMPLITUDES = 1.5;
/** Peak of noise alone, over its power. */
const MAX_GAP_PEAK_TO_NOISE = 7;

const MAX_STEADY_FLUTTER_PROBABILITY = 0.03;
const FLUTTER_INDICES = CHANNEL_STATES.flatMap(({ mode }, index) =>
  mode === FLUTTER_MODE ? index : [],
);

/**
 * Chooses the channel states that are evaluated in a block. A strong and steady
 * signal needs only the few that are probable already.
 */
export class StateSelector {
  private meanPeakPower = Number.MIN_VALUE;
  private steadyBlockCount = 0;

  /** Takes in a block's levels, and returns whether the signal is steady. */
  updateSteadiness(
    { localPeakPower, peakPower, noisePower }: Levels,
    probabilities: readonly number[],
  ): boolean {
    // The peaks of flutter are steady too.
    if (
      FLUTTER_INDICES.some(
        (index) => probabilities[index] > MAX_STEADY_FLUTTER_PROBABILITY,
      )
    )
      this.resetSteadiness();
    if (localPeakPower > MAX_GAP_PEAK_TO_NOISE * noisePower) {
      const ratio = localPeakPower / this.meanPeakPower;
      const maxRatio =
        MAX_STEADY_RATIO +
        PEAK_NOISE_AMPLITUDES * Math.sqrt(noisePower / localPeakPower);
      const isSteady = ratio < maxRatio && ratio > 1 / maxRatio;
      this.steadyBlockCount = isSteady ? this.steadyBlockCount + 1 : 0;
      this.meanPeakPower +=
        (isSteady ? MEAN_PEAK_RATE : 1) * (localPeakPower - this.meanPeakPower);
    }
    return (
      this.steadyBlockCount >= MIN_STEADY_BLOCKS &&
      peakPower > MIN_STEADY_PEAK_TO_NOISE * noisePower
    );
  }

  /** Call when the probable states do not explain a block; it doubles the wait. */
  resetSteadiness(): void {
    this.steadyBlockCount = -MIN_STEADY_BLOCKS;
  }
}

/**
 * Returns the indices of the probable states, and of those whose marks could
 * have `peakPower`, in units of the noise power.
 */
export function selectStates(
  probabilities: readonly number[],
  peakPower = 0,
): number[] {
  const indices: number[] = [];
  let isBelowProbable = false;
  for (let index = 0; index < CHANNEL_STATES.length; index++) {
    const { mode, amplitude, stepProbability } = CHANNEL_STATES[index];
    const power = amplitude * amplitude;
    const isProbable = probabilities[index] > MIN_STATE_PROBABILITY;
    const hasLevelAbove = stepProbability > 0;
    if (
      isProbable ||
      isBelowProbable ||
      (hasLevelAbove && probabilities[index + 1] > MIN_STATE_PROBABILITY) ||
      (power <= MAX_POWER_TO_PEAK * peakPower &&
        power >= mode.minPeakShare * peakPower)
    ) {
      indices.push(index);
    }
    isBelowProbable = isProbable && hasLevelAbove;
  }
  return indices;
}
