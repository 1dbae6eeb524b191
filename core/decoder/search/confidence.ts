import type { WordPath } from './readWords';
import type { Segment, SegmentHypothesis } from './SegmentHypothesis';
import { DAH, ELEMENT_GAP } from './segmentKinds';

const ALIGNMENT_TOLERANCE_FRAMES = 8;
const PRUNED_SHARE = 1e-4;

export function estimateConfidences(
  { finalMarks }: WordPath,
  hypotheses: readonly SegmentHypothesis[],
): number[] {
  const logOdds = finalMarks.map((mark) => measureLogOdds(mark, hypotheses));
  const wordTerm = -1 + 0.43 * Math.min(...logOdds);
  return logOdds.map((value) => 1 / (1 + Math.exp(-wordTerm - 0.26 * value)));
}

function measureLogOdds(
  finalMark: Segment,
  hypotheses: readonly SegmentHypothesis[],
): number {
  let support = 0;
  let total = 0;
  for (let index = 0; index < hypotheses.length; index++) {
    const hypothesis = hypotheses[index];
    total += hypothesis.weight;
    if (hasCharacter(hypothesis, finalMark)) support += hypothesis.weight;
  }
  return Math.log(support / (total * (1 + PRUNED_SHARE) - support));
}

function hasCharacter(
  hypothesis: SegmentHypothesis,
  { label: { code }, endEdge }: Segment,
): boolean {
  let nextKind = hypothesis.label.kind;
  let segment: Segment | null = hypothesis.lastSegment;
  while (
    segment &&
    segment.endEdge.frame >= endEdge.frame - ALIGNMENT_TOLERANCE_FRAMES
  ) {
    if (
      segment.label.kind <= DAH &&
      segment.label.code.symbol === code.symbol &&
      nextKind !== ELEMENT_GAP &&
      segment.endEdge.frame <= endEdge.frame + ALIGNMENT_TOLERANCE_FRAMES
    ) {
      return true;
    }
    nextKind = segment.label.kind;
    segment = segment.previous;
  }
  return false;
}
