import type { Label, WordNode } from './labels';
import { DAH, type SegmentKind, STRAY_MARK } from './segmentKinds';
import { predictVariance, type Timing } from './timing';

/** A finished mark on the path of a hypothesis, linked to the one before it. */
export interface Mark {
  kind: SegmentKind;
  startFrame: number;
  endFrame: number;
  /** Kind of the gap before the mark. */
  precedingKind: SegmentKind;
  /** Index in SYMBOLS of the character, if it ends with this mark. */
  symbol: number | null;
  /** The belief after the mark. */
  timing: Timing;
  /** The last complete word before the mark. */
  precedingWord: WordNode;
  previous: Mark | null;
}

/** One reading of the signal so far, in the middle of a mark or gap. */
export interface Hypothesis {
  label: Label;
  precedingKind: SegmentKind;
  startFrame: number;
  /** Frame from which the segment is longer than expected. */
  dueFrame: number;
  /** Mean and inverse variance of the segment's log duration. */
  logMean: number;
  precision: number;
  timing: Timing;
  /** Probability of the path, before the current segment's duration is scored. */
  pathWeight: number;
  /** `pathWeight` times the probability that the segment lasts this long. */
  weight: number;
  lastMark: Mark | null;
}

export function createHypothesis(
  label: Label,
  precedingKind: SegmentKind,
  startFrame: number,
  timing: Timing,
  weight: number,
  lastMark: Mark | null,
): Hypothesis {
  // A stray mark may have any duration beyond a dah's.
  const kind = label.kind === STRAY_MARK ? DAH : label.kind;
  const logMean = timing.means[kind];
  const frameCount = Math.exp(logMean);
  return {
    label,
    precedingKind,
    startFrame,
    dueFrame: startFrame + (frameCount | 0),
    logMean,
    precision: 1 / predictVariance(timing, kind, frameCount),
    timing,
    pathWeight: weight,
    weight,
    lastMark,
  };
}

/** Returns `lastMark` for the hypotheses that follow `source` at `endFrame`. */
export function recordSegment(
  source: Hypothesis,
  endFrame: number,
  timing: Timing,
): Mark | null {
  const { label, startFrame, precedingKind, lastMark: previous } = source;
  if (label.kind > DAH) return previous;
  return {
    kind: label.kind,
    startFrame,
    endFrame,
    precedingKind,
    symbol: label.code.symbol,
    timing,
    precedingWord: label.text.word,
    previous,
  };
}

/** Returns the kind of the gap after the last mark of `hypothesis`. */
export function getLastGapKind({
  label,
  precedingKind,
}: Hypothesis): SegmentKind {
  return label.isMark ? precedingKind : label.kind;
}
