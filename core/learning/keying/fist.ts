import { computeQuantile, computeSum } from '@/core/dsp/statistics';

import {
  DAH,
  DIT,
  ELEMENT_GAP,
  IDEAL_UNITS,
  INTERVAL_KINDS,
  isSpace,
  type IntervalKind,
} from './intervalKinds';

/** Degrees of freedom of Student's t: a hesitation must not cost too much. */
const TAIL_DEGREES = 8;
/** Below the minimum, one rough element would look like a wrong one. */
const MIN_SPREAD = 0.1;
const MAX_SPREAD = 0.4;
/** Converts a median absolute deviation to a standard deviation. */
const MAD_SCALE = 1.4826;
/** Prior of the spread, and its weight as a number of intervals. */
const PRIOR_SPREAD = 0.15;
const PRIOR_SPREAD_WEIGHT = 4;
/** By kind: how far learners' log lengths lie from the ideal. */
const RATIO_SPREADS = [1, 0.35, 0.5, 1, 1];

/** One sender's timing. All values are natural logarithms of milliseconds. */
export interface Fist {
  /** The median length of each kind. */
  centers: number[];
  /** The standard deviation of each kind. */
  spreads: number[];
}

/** `samples` holds the log lengths of each kind, and at least one mark. */
export function estimateFist(samples: readonly number[][]): Fist {
  const ditKind =
    [DIT, DAH, ELEMENT_GAP].find((kind) => samples[kind].length > 0) ?? DIT;
  const logDit =
    computeMedian(samples[ditKind]) - Math.log(IDEAL_UNITS[ditKind]);
  const centers = samples.map((values, kind) =>
    values.length > 0
      ? computeMedian(values)
      : logDit + Math.log(IDEAL_UNITS[kind]),
  );
  const [elementSpread, spaceSpread] = listDeviations(samples, centers).map(
    estimateSpread,
  );
  return {
    centers,
    spreads: INTERVAL_KINDS.map((kind) =>
      isSpace(kind) ? spaceSpread : elementSpread,
    ),
  };
}

/**
 * Returns the distances from `centers`: inside characters, and of spaces. The
 * sample that is the median is left out, since its zero would bias the spread.
 */
function listDeviations(
  samples: readonly number[][],
  centers: readonly number[],
): number[][] {
  return [false, true].map((areSpaces) =>
    INTERVAL_KINDS.filter((kind) => isSpace(kind) === areSpaces).flatMap(
      (kind) => {
        const centerIndex = samples[kind].indexOf(centers[kind]);
        return samples[kind]
          .filter((_, index) => index !== centerIndex)
          .map((value) => Math.abs(value - centers[kind]));
      },
    ),
  );
}

/** Returns the negative log likelihood of `logLength` as a `kind`. */
export function computeLengthCost(
  { centers, spreads }: Fist,
  kind: IntervalKind,
  logLength: number,
): number {
  const spread = Math.max(spreads[kind], MIN_SPREAD);
  const deviation = (logLength - centers[kind]) / spread;
  return (
    ((TAIL_DEGREES + 1) / 2) *
      Math.log(1 + (deviation * deviation) / TAIL_DEGREES) +
    Math.log(spread / MIN_SPREAD)
  );
}

/** Returns the negative log probability that a learner has this fist. */
export function computeFistCost({ centers }: Fist): number {
  return computeSum(
    centers.map((center, kind) => {
      const logError = center - centers[DIT] - Math.log(IDEAL_UNITS[kind]);
      return (logError / RATIO_SPREADS[kind]) ** 2 / 2;
    }),
  );
}

/** Of two middle values takes the lower, since hesitations only lengthen. */
function computeMedian(values: readonly number[]): number {
  return computeQuantile(values, 0.5 - Number.EPSILON);
}

/** Returns a standard deviation that outliers do not affect. */
function estimateSpread(deviations: number[]): number {
  const measuredSpread = MAD_SCALE * computeQuantile(deviations, 0.5);
  const spread =
    (measuredSpread * deviations.length + PRIOR_SPREAD * PRIOR_SPREAD_WEIGHT) /
    (deviations.length + PRIOR_SPREAD_WEIGHT);
  return Math.min(spread, MAX_SPREAD);
}
