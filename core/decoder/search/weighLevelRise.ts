import type { KeyEdge } from '@/core/decoder/evidence/KeyEvidence';

import type { SegmentHypothesis } from './SegmentHypothesis';

/** Fading seldom raises the power by more than this across one gap of a word. */
const MAX_FADING_RATIO = 60;
const MIN_WEIGHT = 0.001;

/**
 * Returns the prior weight, at most 1, of the level of a mark that starts at
 * `edge`. It keeps the noise before a station out of that station's first word.
 */
export function weighLevelRise(
  { lastSegment }: SegmentHypothesis,
  edge: KeyEdge,
): number {
  const maxPower = MAX_FADING_RATIO * lastSegment.endEdge.markPower;
  return edge.isRise && edge.markPower > maxPower
    ? Math.max(MIN_WEIGHT, (maxPower / edge.markPower) ** 2)
    : 1;
}
