import { CHANNEL_STATES } from './channelStates';

/** A state is probable above this probability, and so are the levels beside it. */
const MIN_STATE_PROBABILITY = 0.01;
/** From this key-down amplitude, in noise amplitudes, a change of level shows as outliers. */
const MIN_CLEAR_AMPLITUDE = 3.3;
/** Faster fading leaves the probable levels within the two blocks that they lag. */
const MAX_CLEAR_STEP_PROBABILITY = 0.02;
/** Share of the probability that such states must hold. */
const MIN_CLEAR_PROBABILITY = 0.97;
/** A mark's power is at most this many times the peak power measured around it. */
const MAX_POWER_TO_PEAK = 1.5;

const IS_CLEAR = CHANNEL_STATES.map(
  ({ mode, amplitude }) =>
    amplitude >= MIN_CLEAR_AMPLITUDE &&
    mode.stepProbability <= MAX_CLEAR_STEP_PROBABILITY,
);
const STATE_INDICES = CHANNEL_STATES.map((_, index) => index);

/** True if the signal is so strong that only the probable states need evaluating. */
export function isSignalClear(probabilities: readonly number[]): boolean {
  const clearProbability = probabilities.reduce(
    (sum, probability, index) => (IS_CLEAR[index] ? sum + probability : sum),
    0,
  );
  return clearProbability > MIN_CLEAR_PROBABILITY;
}

/**
 * Returns the indices of the probable states, and of those whose marks could
 * have `peakPower`, in units of the noise power.
 */
export function selectStates(
  probabilities: readonly number[],
  peakPower = 0,
): number[] {
  return STATE_INDICES.filter((index) => {
    const { mode, amplitude, stepProbability } = CHANNEL_STATES[index];
    const power = amplitude * amplitude;
    return (
      (power <= MAX_POWER_TO_PEAK * peakPower &&
        power >= mode.minPeakShare * peakPower) ||
      probabilities[index] > MIN_STATE_PROBABILITY ||
      (stepProbability > 0 &&
        probabilities[index + 1] > MIN_STATE_PROBABILITY) ||
      (index > 0 &&
        probabilities[index - 1] > MIN_STATE_PROBABILITY &&
        CHANNEL_STATES[index - 1].mode === mode)
    );
  });
}
