import type { Label } from './Label';
import type { SegmentKind } from './segmentKinds';
import type { Timing } from './Timing';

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
  previous: Mark | null;
}

/** One reading of the signal so far, in the middle of a mark or gap. */
export interface Hypothesis {
  label: Label;
  precedingKind: SegmentKind;
  startFrame: number;
  /** Frame from which the segment is longer than expected. */
  dueFrame: number;
  timing: Timing;
  /** Probability of the path, before the current segment's duration is scored. */
  pathWeight: number;
  /** `pathWeight` times the probability that the segment lasts this long. */
  weight: number;
  lastMark: Mark | null;
}
