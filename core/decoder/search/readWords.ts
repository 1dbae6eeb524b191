import { SYMBOLS } from '@/core/decoder/language/symbols';
import type { FrameRange } from '@/core/decoder/frames';
import type { DecodedCharacter } from '@/core/decoder/types';
import { UNKNOWN_SYMBOL } from '@/core/morse/alphabet';

import { estimateConfidences } from './confidence';
import type { Segment, SegmentHypothesis } from './SegmentHypothesis';
import { DAH, ELEMENT_GAP, WORD_GAP } from './segmentKinds';
import { estimateWpm } from './timingPriors';

/** A word as the search read it. */
export interface SearchWord {
  characters: DecodedCharacter[];
  /** The gap before the word, then its marks and gaps up to the last mark. */
  segments: Segment[];
  marks: FrameRange[];
  startFrame: number;
  endFrame: number;
  wpm: number;
  /** Expected length of the gap after the word. */
  wordGapFrames: number;
}

/** The path of one word. */
export interface WordPath {
  segments: Segment[];
  /** The last mark of each character. */
  finalMarks: Segment[];
}

/** The confidences come from the agreement of `hypotheses` with `path`. */
export function readWord(
  path: WordPath,
  hypotheses: readonly SegmentHypothesis[],
): SearchWord {
  const { segments, finalMarks } = path;
  const { endEdge, timing } = segments[segments.length - 1];
  const confidences = estimateConfidences(path, hypotheses);
  const marks: FrameRange[] = [];
  for (let index = 1; index < segments.length; index += 2) {
    marks.push([
      segments[index - 1].endEdge.frame,
      segments[index].endEdge.frame,
    ]);
  }
  return {
    characters: finalMarks.map(({ label: { code } }, index) => {
      const symbol = SYMBOLS[code.symbol];
      const confidence = confidences[index];
      return symbol === UNKNOWN_SYMBOL
        ? { symbol, confidence, pattern: code.pattern }
        : { symbol, confidence };
    }),
    segments,
    marks,
    startFrame: marks[0][0],
    endFrame: endEdge.frame,
    wpm: estimateWpm(timing),
    wordGapFrames: Math.exp(timing.means[WORD_GAP]),
  };
}

/** Returns the uncommitted words of `hypothesis`, without an unfinished character. */
export function traceWords(hypothesis: SegmentHypothesis): WordPath[] {
  const paths: WordPath[] = [];
  let path: WordPath | null = null;
  let nextKind = hypothesis.label.kind;
  for (
    let segment: Segment | null = hypothesis.lastSegment;
    segment && !segment.label.text.word.hasCommittedSuccessor;
    segment = segment.previous
  ) {
    if (segment.label.kind <= DAH && nextKind !== ELEMENT_GAP) {
      path ??= { segments: [], finalMarks: [] };
      path.finalMarks.push(segment);
    }
    path?.segments.push(segment);
    if (path && segment.label.kind === WORD_GAP) {
      path.segments.reverse();
      path.finalMarks.reverse();
      paths.push(path);
      path = null;
    }
    nextKind = segment.label.kind;
  }
  return paths.reverse();
}
