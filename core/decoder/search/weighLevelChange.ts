import type { KeyEdge } from '@/core/decoder/evidence/KeyEvidence';

import type { SegmentHypothesis } from './SegmentHypothesis';

/** Fading seldom changes the power by more than this from one mark to the next. */
const MAX_FADING_RATIO = 12;
const MIN_WEIGHT = 0.002;

/**
 * Returns the prior weight, at most 1, of the level of the mark that ends at
 * `edge`. It keeps noise just before or after a station out of that station's words.
 */
export function weighLevelChange(
  { lastSegment }: SegmentHypothesis,
  edge: KeyEdge,
): number {
  const earlierPower = lastSegment.previous?.endEdge.markPower;
  if (edge.isRise || !earlierPower || lastSegment.timing.segmentCount === 0)
    return 1;
  const ratio = edge.markPower / earlierPower;
  const excess = (ratio > 1 ? ratio : 1 / ratio) / MAX_FADING_RATIO;
  return excess > 1 ? Math.max(MIN_WEIGHT, 1 / (excess * excess)) : 1;
}
