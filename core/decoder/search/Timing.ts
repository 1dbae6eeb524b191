import { clamp } from '@/core/dsp/statistics';

import {
  CHARACTER_GAP,
  DAH,
  DIT,
  ELEMENT_GAP,
  type SegmentKind,
  WORD_GAP,
} from './segmentKinds';

/** Dit, dah and the three gaps. */
export const DURATION_COUNT = 5;

/** Variance, in frames², of a duration whose two edges are rounded to frames. */
const ROUNDING_VARIANCE = 0.25;
/** Variance of the log speed's random walk, per segment and unit of jitter variance. */
const SPEED_DRIFT_RATIO = 0.01;
/** The same for each duration on its own. */
const STYLE_DRIFT_RATIO = 0.02;
/** The prior jitter counts as this many segments... */
const JITTER_PRIOR_COUNT = 3;
/** ...and the estimate averages over at most this many. */
const JITTER_MEMORY_COUNT = 30;
/** About one segment in six is a character or word gap. */
const SPACE_SHARE = 0.3;
const MIN_ELEMENT_JITTER = 0.03 ** 2;
const MAX_ELEMENT_JITTER = 0.22 ** 2;
const MIN_SPACE_JITTER = 0.04 ** 2;
const MAX_SPACE_JITTER = 0.25 ** 2;
/** Even a machine's word gaps vary, where messages are joined. */
const WORD_GAP_JITTER = 0.08 ** 2;
const MIN_DAH_RATIO = Math.log(2.1);
const MAX_DAH_RATIO = Math.log(6.5);
const MAX_WEIGHT_RATIO = Math.log(3);
const MIN_CHARACTER_GAP_RATIO = Math.log(1.9);
const MIN_WORD_GAP_RATIO = Math.log(1.55);
const MAX_WORD_GAP_RATIO = Math.log(3.2);
const MIN_LOG_DIT = Math.log(1.7);
const MAX_LOG_DIT = Math.log(30);

/** Durations follow Student's t distribution, whose tails forgive a slip of the hand. */
const DEGREES_OF_FREEDOM = 7;
const DENSITY_AT_MEAN = 0.385;

/** The density relative to its maximum, for a squared error in variances. */
function evaluateKernel(squaredError: number): number {
  const ratio = DEGREES_OF_FREEDOM / (DEGREES_OF_FREEDOM + squaredError);
  return ratio * ratio * ratio * ratio;
}

/**
 * What one hypothesis believes about the operator's timing: a Kalman filter over
 * the logarithms of the five durations, in frames. Immutable.
 */
export class Timing {
  constructor(
    readonly means: readonly number[],
    /** Row-major. */
    readonly covariance: readonly number[],
    /** Variance of the log duration of marks and element gaps. */
    readonly elementJitter: number,
    /** The same for the longer gaps, which a keyer leaves to the operator. */
    readonly spaceJitter: number,
    /** Identifies the prior that this belief started from. */
    readonly origin: number,
    /** Segments observed since then. */
    readonly segmentCount: number,
  ) {}

  /** Probability that a segment of `kind` lasts exactly `frameCount` frames. */
  evaluateDensity(kind: SegmentKind, frameCount: number): number {
    const variance = this.predictVariance(kind, frameCount);
    const error = Math.log(frameCount) - this.means[kind];
    return (
      (DENSITY_AT_MEAN * evaluateKernel((error * error) / variance)) /
      (Math.sqrt(variance) * frameCount)
    );
  }

  /** Approximate probability that it lasts longer than `frameCount` frames. */
  evaluateSurvival(kind: SegmentKind, frameCount: number): number {
    const error = Math.log(frameCount) - this.means[kind];
    if (error <= 0) return 1;
    return evaluateKernel(
      (error * error) / this.predictVariance(kind, frameCount),
    );
  }

  /** Returns the belief after a segment of `kind` that lasted `frameCount` frames. */
  observe(kind: SegmentKind, frameCount: number): Timing {
    const row = kind * DURATION_COUNT;
    const prior = this.covariance;
    const variance = this.predictVariance(kind, frameCount);
    const error = Math.log(frameCount) - this.means[kind];
    const squaredError = (error * error) / variance;
    // Less than 1 for an outlier, which then moves the belief little.
    const weight =
      (DEGREES_OF_FREEDOM + 1) / (DEGREES_OF_FREEDOM + squaredError);
    const precision = (weight < 1 ? weight : 1) / variance;

    const isSpace = kind >= CHARACTER_GAP;
    const jitter = isSpace ? this.spaceJitter : this.elementJitter;
    const speedDrift = SPEED_DRIFT_RATIO * this.elementJitter;
    const means = this.means.slice();
    const covariance = prior.slice();
    for (let first = 0; first < DURATION_COUNT; first++) {
      const gain = prior[row + first] * precision;
      means[first] += gain * error;
      for (let second = 0; second <= first; second++) {
        const index = first * DURATION_COUNT + second;
        const value = prior[index] + speedDrift - gain * prior[row + second];
        covariance[index] = value;
        covariance[second * DURATION_COUNT + first] = value;
      }
    }
    covariance[row + kind] += STYLE_DRIFT_RATIO * jitter;
    constrainRatios(means);

    const count =
      Math.min(this.segmentCount, JITTER_MEMORY_COUNT) *
      (isSpace ? SPACE_SHARE : 1);
    const rate = jitter / variance / (count + JITTER_PRIOR_COUNT);
    const newJitter = jitter * (1 + rate * (weight * squaredError - 1));
    return new Timing(
      means,
      covariance,
      isSpace
        ? this.elementJitter
        : clamp(newJitter, MIN_ELEMENT_JITTER, MAX_ELEMENT_JITTER),
      isSpace
        ? clamp(newJitter, MIN_SPACE_JITTER, MAX_SPACE_JITTER)
        : this.spaceJitter,
      this.origin,
      this.segmentCount + 1,
    );
  }

  private predictVariance(kind: SegmentKind, frameCount: number): number {
    return (
      this.covariance[kind * (DURATION_COUNT + 1)] +
      (kind >= CHARACTER_GAP ? this.spaceJitter : this.elementJitter) +
      (kind === WORD_GAP ? WORD_GAP_JITTER : 0) +
      ROUNDING_VARIANCE / (frameCount * frameCount)
    );
  }
}

/** Keeps the durations in proportions that are still Morse. */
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
