import type { KeyEdge } from '@/core/decoder/evidence/KeyEvidence';

import type { SegmentHypothesis } from './SegmentHypothesis';
import { STRAY_MARK, WORD_GAP } from './segmentKinds';
import { DEGREES_OF_FREEDOM } from './timing';

/** Of Student's t distribution with DEGREES_OF_FREEDOM. */
const DENSITY_AT_MEAN = 0.392;
/** Shorter than a dit at 100 WPM with its ramps. */
const MIN_SEGMENT_FRAMES = 0.3;

/** Variance, in frames², of the end of a step around its edge. */
const STEP_VARIANCE = 0.3;

/** Share of word gaps that are pauses of any length. */
export const PAUSE_PROBABILITY = 0.15;

/** Student's t density relative to its maximum; `squaredError` is in variances. */
function evaluateKernel(squaredError: number): number {
  const ratio = DEGREES_OF_FREEDOM / (DEGREES_OF_FREEDOM + squaredError);
  // The power (DEGREES_OF_FREEDOM + 1) / 2, which is 8, without Math.pow.
  const square = ratio * ratio;
  return square * square * square * square;
}

/** Probability per frame that the segment of `hypothesis` ends at `edge`. */
export function evaluateDensity(
  hypothesis: Pick<
    SegmentHypothesis,
    'lastSegment' | 'startFrame' | 'expectedFrames' | 'variance'
  >,
  edge: KeyEdge,
): number {
  const frameCount = edge.frame - hypothesis.startFrame;
  if (frameCount < MIN_SEGMENT_FRAMES) return 0;
  const { expectedFrames } = hypothesis;
  const error = Math.log(frameCount / expectedFrames);
  const edgeVariance =
    hypothesis.lastSegment.timing.edgeVariance + edge.variance;
  const variance =
    hypothesis.variance + edgeVariance / (frameCount * expectedFrames);
  return (
    (DENSITY_AT_MEAN * evaluateKernel((error * error) / variance)) /
    Math.sqrt(hypothesis.variance * frameCount * frameCount + edgeVariance)
  );
}

/** Approximate probability that a segment outlasts `frameCount` ≥ `expectedFrames`. */
export function evaluateSurvival(
  { label, expectedFrames, variance, lastSegment }: SegmentHypothesis,
  frameCount: number,
): number {
  if (label.kind === STRAY_MARK) return 1;
  const excess = frameCount - expectedFrames;
  const survival = evaluateKernel(
    (excess * excess) /
      (variance * frameCount * expectedFrames +
        2 * lastSegment.endEdge.variance +
        STEP_VARIANCE),
  );
  return label.kind === WORD_GAP && survival < PAUSE_PROBABILITY
    ? PAUSE_PROBABILITY
    : survival;
}
