import type { KeyEdge } from '@/core/decoder/evidence/KeyEvidence';

import type { Label, TextPosition } from './labels';
import { DAH, STRAY_MARK } from './segmentKinds';
import { predictVariance, type Timing } from './timing';

/**
 * A finished mark or gap on the path of a hypothesis. It does not refer to its
 * label, which would keep every pruned successor in memory.
 */
export interface Segment extends TextPosition {
  endEdge: KeyEdge;
  /** The estimate after the segment. */
  timing: Timing;
  /** Prior density of the segment's duration, per frame. */
  density: number;
  /** Log-likelihood ratio of Morse against random keying, of all audio up to the end. */
  logEvidence: number;
  previous: Segment | null;
}

/** One reading of the signal so far, in the middle of a mark or gap. */
export interface SegmentHypothesis {
  label: Label;
  lastSegment: Segment;
  startFrame: number;
  /** Median duration of the segment, and the variance of its logarithm. */
  expectedFrames: number;
  variance: number;
  /** Probability of the path, before the current segment's duration is scored. */
  pathWeight: number;
  /** `pathWeight` times the probability that the segment lasts this long. */
  weight: number;
}

export function createHypothesis(
  label: Label,
  lastSegment: Segment,
  weight: number,
): SegmentHypothesis {
  const { timing } = lastSegment;
  // A stray mark may have any duration beyond a dah's.
  const kind = label.kind === STRAY_MARK ? DAH : label.kind;
  return {
    label,
    lastSegment,
    startFrame: timing.edgeFrame,
    expectedFrames: Math.exp(timing.means[kind]),
    variance: predictVariance(timing, kind),
    pathWeight: weight,
    weight,
  };
}

export function findBest(
  hypotheses: readonly SegmentHypothesis[],
): SegmentHypothesis {
  let best = hypotheses[0];
  for (let index = 1; index < hypotheses.length; index++) {
    if (hypotheses[index].weight > best.weight) best = hypotheses[index];
  }
  return best;
}

export function sumWeights(hypotheses: readonly SegmentHypothesis[]): number {
  let sum = 0;
  for (let index = 0; index < hypotheses.length; index++) {
    sum += hypotheses[index].weight;
  }
  return sum;
}
