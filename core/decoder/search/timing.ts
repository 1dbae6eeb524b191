import type { KeyEdge } from '@/core/decoder/evidence/KeyEvidence';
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
 * One hypothesis's estimate of the operator's timing: an extended Kalman filter
 * over the logarithms of the five durations, in frames, and the time of the last
 * edge. With the edge in the state, exact keying locks the filter to its clock.
 */
export interface Timing {
  readonly means: readonly number[];
  /** Of `means`, row-major. */
  readonly covariance: readonly number[];
  readonly edgeFrame: number;
  readonly edgeVariance: number;
  /** Of `edgeFrame` with each of `means`. */
  readonly edgeCovariances: readonly number[];
  /** Variance of each kind's log duration around its mean. */
  readonly jitters: readonly number[];
  /** Identifies the prior that this estimate started from. */
  readonly origin: number;
  /** Segments observed since then. */
  readonly segmentCount: number;
}

/** Dit, dah and the three gaps. */
const DURATION_COUNT = 5;
export const NO_COVARIANCES: readonly number[] = [0, 0, 0, 0, 0];

/** Log durations follow Student's t distribution, which tolerates outliers. */
export const DEGREES_OF_FREEDOM = 15;

/** Variance of the log speed's random walk, per segment and unit of dit jitter. */
const SPEED_DRIFT_RATIO = 0.01;
/** The same for each duration on its own. */
const STYLE_DRIFT_RATIO = 0.01;

/** The prior jitter counts as this many segments... */
const JITTER_PRIOR_COUNT = 3;
/** ...and the estimate averages over at most this many. */
const JITTER_MEMORY_COUNT = 30;
/** Share of segments that are character or word gaps. */
const SPACE_SHARE = 0.3;
/** An element's error moves the other elements' jitters by this share; so for spaces. */
const JITTER_COUPLING = 0.5;
/** Jitter ranges from a computer's to a beginner's. */
const MIN_JITTER = 0.0001;
const MAX_ELEMENT_JITTER = 0.08;
const MAX_SPACE_JITTER = 0.1;

/** Limits within which the durations are still Morse, from 2.5 to 120 WPM. */
const MIN_DIT_FRAMES = 0.6;
const MAX_DIT_FRAMES = 50;
const MIN_DAH_RATIO = 1.6;
const MAX_DAH_RATIO = 9;
const MIN_ELEMENT_GAP_RATIO = 0.25;
const MAX_ELEMENT_GAP_RATIO = 5;
const MIN_CHARACTER_GAP_RATIO = 1.6;
const MIN_WORD_GAP_RATIO = 1.5;

const MIN_LOG_DIT = Math.log(MIN_DIT_FRAMES);
const MAX_LOG_DIT = Math.log(MAX_DIT_FRAMES);
const MIN_LOG_DAH = Math.log(MIN_DAH_RATIO);
const MAX_LOG_DAH = Math.log(MAX_DAH_RATIO);
const MIN_LOG_ELEMENT_GAP = Math.log(MIN_ELEMENT_GAP_RATIO);
const MAX_LOG_ELEMENT_GAP = Math.log(MAX_ELEMENT_GAP_RATIO);
const MIN_LOG_CHARACTER_GAP = Math.log(MIN_CHARACTER_GAP_RATIO);
const MIN_LOG_WORD_GAP = Math.log(MIN_WORD_GAP_RATIO);

/** Variance of the log duration of the next segment of `kind`, given exact edges. */
export function predictVariance(timing: Timing, kind: SegmentKind): number {
  return timing.covariance[kind * (DURATION_COUNT + 1)] + timing.jitters[kind];
}

/** Returns `timing` at `edge`, after a segment that says nothing about the operator. */
export function moveToEdge(timing: Timing, edge: KeyEdge): Timing {
  return {
    means: timing.means,
    covariance: timing.covariance,
    edgeFrame: edge.frame,
    edgeVariance: edge.variance,
    edgeCovariances: NO_COVARIANCES,
    jitters: timing.jitters,
    origin: timing.origin,
    segmentCount: timing.segmentCount,
  };
}

/** Returns the estimate after a segment of `kind` that ends at `edge`. */
export function updateTiming(
  timing: Timing,
  kind: SegmentKind,
  edge: KeyEdge,
): Timing {
  const { covariance: prior, edgeCovariances: priorEdgeCovariances } = timing;
  const frameCount = edge.frame - timing.edgeFrame;
  const error = Math.log(frameCount) - timing.means[kind];
  // The slope of the logarithm between the expected and the observed duration.
  const slope = Math.exp(error / 2) / frameCount;
  const stateVariance =
    prior[kind * (DURATION_COUNT + 1)] +
    slope * (2 * priorEdgeCovariances[kind] + slope * timing.edgeVariance);
  const edgeTerm = slope * edge.variance;
  const jitter = timing.jitters[kind];
  const variance = stateVariance + jitter + slope * edgeTerm;
  const squaredError = (error * error) / variance;
  // Less than 1 for an outlier, which then counts as a segment of more jitter.
  const weight = (DEGREES_OF_FREEDOM + 1) / (DEGREES_OF_FREEDOM + squaredError);
  const precision =
    1 /
    (stateVariance + (variance - stateVariance) / (weight < 1 ? weight : 1));

  const speedDrift = SPEED_DRIFT_RATIO * timing.jitters[DIT];
  const means = timing.means.slice();
  const covariance = prior.slice();
  const edgeCovariances = priorEdgeCovariances.slice();
  for (let row = 0; row < DURATION_COUNT; row++) {
    // Holds the covariance with `error` until the rows after it are done.
    edgeCovariances[row] =
      prior[kind * DURATION_COUNT + row] + slope * priorEdgeCovariances[row];
    const gain = edgeCovariances[row] * precision;
    means[row] += gain * error;
    for (let column = 0; column <= row; column++) {
      const index = row * DURATION_COUNT + column;
      const value = prior[index] + speedDrift - gain * edgeCovariances[column];
      covariance[index] = value;
      covariance[column * DURATION_COUNT + row] = value;
    }
  }
  const edgeGain = edgeTerm * precision;
  for (let row = 0; row < DURATION_COUNT; row++)
    edgeCovariances[row] *= edgeGain;
  covariance[kind * (DURATION_COUNT + 1)] += STYLE_DRIFT_RATIO * jitter;
  constrainRatios(means);

  return {
    means,
    covariance,
    edgeFrame: edge.frame - edgeGain * error,
    edgeVariance: edge.variance - edgeGain * edgeTerm,
    edgeCovariances,
    jitters: updateJitters(
      timing,
      kind,
      (jitter / variance) * (weight * squaredError - 1),
    ),
    origin: timing.origin,
    segmentCount: timing.segmentCount + 1,
  };
}

/** `excess` is the relative amount by which the segment's squared error exceeds its jitter. */
function updateJitters(
  timing: Timing,
  kind: SegmentKind,
  excess: number,
): number[] {
  const isSpace = kind >= CHARACTER_GAP;
  const count =
    Math.min(timing.segmentCount, JITTER_MEMORY_COUNT) *
    (isSpace ? SPACE_SHARE : 1);
  const change = excess / (count + JITTER_PRIOR_COUNT);
  const jitters = timing.jitters.slice();
  const lastKind = isSpace ? WORD_GAP : ELEMENT_GAP;
  for (let other = isSpace ? CHARACTER_GAP : DIT; other <= lastKind; other++) {
    jitters[other] = clamp(
      jitters[other] *
        (1 + (other === kind ? change : JITTER_COUPLING * change)),
      MIN_JITTER,
      isSpace ? MAX_SPACE_JITTER : MAX_ELEMENT_JITTER,
    );
  }
  return jitters;
}

function constrainRatios(means: number[]): void {
  const dit = (means[DIT] = clamp(means[DIT], MIN_LOG_DIT, MAX_LOG_DIT));
  means[DAH] = clamp(means[DAH], dit + MIN_LOG_DAH, dit + MAX_LOG_DAH);
  means[ELEMENT_GAP] = clamp(
    means[ELEMENT_GAP],
    dit + MIN_LOG_ELEMENT_GAP,
    dit + MAX_LOG_ELEMENT_GAP,
  );
  means[CHARACTER_GAP] = Math.max(
    means[CHARACTER_GAP],
    means[ELEMENT_GAP] + MIN_LOG_CHARACTER_GAP,
  );
  means[WORD_GAP] = Math.max(
    means[WORD_GAP],
    means[CHARACTER_GAP] + MIN_LOG_WORD_GAP,
  );
}
