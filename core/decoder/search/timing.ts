import { clamp } from '@/core/dsp/statistics';

import {
  CHARACTER_GAP,
  DAH,
  DIT,
  ELEMENT_GAP,
  type SegmentKind,
  WORD_GAP,
} from './segmentKinds';

/**
 * What one hypothesis believes about the operator's timing: a Kalman filter over
 * the logarithms of the five durations, in frames.
 */
export interface Timing {
  readonly means: readonly number[];
  /** Row-major. */
  readonly covariance: readonly number[];
  /** Variance of the log duration of marks and element gaps. */
  readonly elementJitter: number;
  /** The same for the longer gaps, which a keyer leaves to the operator. */
  readonly spaceJitter: number;
  /** Added for word gaps, which vary most. */
  readonly wordGapJitter: number;
  /** Identifies the prior that this belief started from. */
  readonly origin: number;
  /** Segments observed since then. */
  readonly segmentCount: number;
}

/** Dit, dah and the three gaps. */
const DURATION_COUNT = 5;

/**
 * Durations follow Student's t distribution, whose tails forgive a slip of the
 * hand.
 */
export const DEGREES_OF_FREEDOM = 15;

/** Variance, in frames², of a duration whose two edges are rounded to frames. */
const ROUNDING_VARIANCE = 0.2;
/** Variance of the log speed's random walk, per segment and unit of jitter. */
const SPEED_DRIFT_RATIO = 0.01;
/** The same for each duration on its own. */
const STYLE_DRIFT_RATIO = 0.02;

/** The prior jitter counts as this many segments... */
const JITTER_PRIOR_COUNT = 3;
/** ...and the estimate averages over at most this many. */
const JITTER_MEMORY_COUNT = 30;
/** Share of segments that are character or word gaps. */
const SPACE_SHARE = 0.3;
/** Jitter ranges from a computer's to a poor hand's. */
const MIN_ELEMENT_JITTER = 0.0009;
const MAX_ELEMENT_JITTER = 0.05;
const MIN_SPACE_JITTER = 0.0016;
const MAX_SPACE_JITTER = 0.06;

/** Limits within which the durations are still Morse, from 4 to 60 WPM. */
const MIN_LOG_DIT = Math.log(2);
const MAX_LOG_DIT = Math.log(30);
const MIN_DAH_RATIO = Math.log(2.1);
const MAX_DAH_RATIO = Math.log(6.5);
const MAX_WEIGHT_RATIO = Math.log(3);
const MIN_CHARACTER_GAP_RATIO = Math.log(1.9);
const MIN_WORD_GAP_RATIO = Math.log(1.55);
const MAX_WORD_GAP_RATIO = Math.log(3.2);

/** Variance of the log duration of a segment of about `frameCount` frames. */
export function predictVariance(
  timing: Timing,
  kind: SegmentKind,
  frameCount: number,
): number {
  return (
    timing.covariance[kind * (DURATION_COUNT + 1)] +
    (kind >= CHARACTER_GAP ? timing.spaceJitter : timing.elementJitter) +
    (kind === WORD_GAP ? timing.wordGapJitter : 0) +
    ROUNDING_VARIANCE / (frameCount * frameCount)
  );
}

/** Returns the belief after a segment of `kind` that lasted `frameCount` frames. */
export function updateTiming(
  timing: Timing,
  kind: SegmentKind,
  frameCount: number,
): Timing {
  const { elementJitter, spaceJitter, segmentCount } = timing;
  const variance = predictVariance(timing, kind, frameCount);
  const error = Math.log(frameCount) - timing.means[kind];
  const squaredError = (error * error) / variance;
  // Less than 1 for an outlier, which then moves the belief little.
  const weight = (DEGREES_OF_FREEDOM + 1) / (DEGREES_OF_FREEDOM + squaredError);
  const beliefVariance = timing.covariance[kind * (DURATION_COUNT + 1)];
  const { means, covariance } = applyKalmanUpdate(
    timing,
    kind,
    error,
    1 /
      (beliefVariance +
        (variance - beliefVariance) / (weight < 1 ? weight : 1)),
  );

  const isSpace = kind >= CHARACTER_GAP;
  const jitter = isSpace ? spaceJitter : elementJitter;
  covariance[kind * (DURATION_COUNT + 1)] += STYLE_DRIFT_RATIO * jitter;
  const count =
    Math.min(segmentCount, JITTER_MEMORY_COUNT) * (isSpace ? SPACE_SHARE : 1);
  const rate = jitter / variance / (count + JITTER_PRIOR_COUNT);
  const newJitter = jitter * (1 + rate * (weight * squaredError - 1));
  return {
    means,
    covariance,
    elementJitter: isSpace
      ? elementJitter
      : clamp(newJitter, MIN_ELEMENT_JITTER, MAX_ELEMENT_JITTER),
    spaceJitter: isSpace
      ? clamp(newJitter, MIN_SPACE_JITTER, MAX_SPACE_JITTER)
      : spaceJitter,
    wordGapJitter: timing.wordGapJitter,
    origin: timing.origin,
    segmentCount: segmentCount + 1,
  };
}

function applyKalmanUpdate(
  timing: Timing,
  kind: SegmentKind,
  error: number,
  precision: number,
) {
  const prior = timing.covariance;
  const observedRow = kind * DURATION_COUNT;
  const speedDrift = SPEED_DRIFT_RATIO * timing.elementJitter;
  const means = timing.means.slice();
  const covariance = prior.slice();
  for (let row = 0; row < DURATION_COUNT; row++) {
    const gain = prior[observedRow + row] * precision;
    means[row] += gain * error;
    for (let column = 0; column <= row; column++) {
      const index = row * DURATION_COUNT + column;
      const value =
        prior[index] + speedDrift - gain * prior[observedRow + column];
      covariance[index] = value;
      covariance[column * DURATION_COUNT + row] = value;
    }
  }
  constrainRatios(means);
  return { means, covariance };
}

function constrainRatios(means: number[]): void {
  const dit = (means[DIT] = clamp(means[DIT], MIN_LOG_DIT, MAX_LOG_DIT));
  means[DAH] = clamp(means[DAH], dit + MIN_DAH_RATIO, dit + MAX_DAH_RATIO);
  means[ELEMENT_GAP] = clamp(
    means[ELEMENT_GAP],
    dit - MAX_WEIGHT_RATIO,
    dit + MAX_WEIGHT_RATIO,
  );
  const gap = Math.max(
    means[CHARACTER_GAP],
    means[ELEMENT_GAP] + MIN_CHARACTER_GAP_RATIO,
  );
  means[CHARACTER_GAP] = gap;
  means[WORD_GAP] = clamp(
    means[WORD_GAP],
    gap + MIN_WORD_GAP_RATIO,
    gap + MAX_WORD_GAP_RATIO,
  );
}
