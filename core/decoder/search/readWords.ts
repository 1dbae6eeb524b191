import { mapPacked } from '@/core/collections/mapPacked';
import { SYMBOLS } from '@/core/decoder/language/symbols';
import type { FrameRange } from '@/core/decoder/frames';
import type { DecodedCharacter } from '@/core/decoder/types';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';

import { estimateConfidences } from './confidence';
import { measureCharacters } from './measureCharacters';
import {
  findBest,
  type Segment,
  type SegmentHypothesis,
} from './SegmentHypothesis';
import { DAH, ELEMENT_GAP, WORD_GAP } from './segmentKinds';
import { estimateWordGapFrames, estimateWpm } from './timingPriors';

/** A word as the search read it. */
export interface SearchWord {
  characters: DecodedCharacter[];
  spelling: string;
  minConfidence: number;
  /** The gap before the word, then its marks and gaps up to the last mark. */
  segments: Segment[];
  lastMark: Segment;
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

/** At an unknown speed, one mark may be a dit or a dah, and S may be TTT. */
const LONE_MARK_CONFIDENCE = 0.35;
const EQUAL_MARKS_CONFIDENCE = 0.8;

/**
 * The confidences come from the agreement of `hypotheses` with `path`.
 * `earlierConfidences` has the lowest confidence in the last copy of each word.
 */
export function readWord(
  path: WordPath,
  hypotheses: readonly SegmentHypothesis[],
  earlierConfidences: ReadonlyMap<string, number>,
): SearchWord {
  const { segments, finalMarks } = path;
  const lastMark = segments[segments.length - 1];
  const { endEdge, timing } = lastMark;
  const spelling = mapPacked(
    finalMarks,
    ({ code }) => SYMBOLS[code.symbol],
  ).join('');
  const maxConfidence =
    findBest(hypotheses).lastSegment === lastMark ? limitConfidence(path) : 1;
  const confidences = mapPacked(
    estimateConfidences(
      spelling,
      measureCharacters(path, hypotheses),
      earlierConfidences.get(spelling),
    ),
    (confidence) => Math.min(confidence, maxConfidence),
  );
  const marks: FrameRange[] = [];
  for (let index = 1; index < segments.length; index += 2) {
    marks.push([
      segments[index - 1].endEdge.frame,
      segments[index].endEdge.frame,
    ]);
  }
  return {
    characters: mapPacked(finalMarks, ({ code }, index) => {
      const symbol = SYMBOLS[code.symbol];
      const confidence = confidences[index];
      return code.pattern !== MORSE_PATTERNS[symbol]
        ? { symbol, confidence, pattern: code.pattern }
        : { symbol, confidence };
    }),
    spelling,
    minConfidence: Math.min(...confidences),
    segments,
    lastMark,
    marks,
    startFrame: marks[0][0],
    endFrame: endEdge.frame,
    wpm: estimateWpm(timing),
    wordGapFrames: estimateWordGapFrames(timing),
  };
}

/** Returns the highest confidence that a word can have with no mark after it. */
function limitConfidence({ segments }: WordPath): number {
  const { timing, kind } = segments[segments.length - 1];
  const isFirstWord = timing.segmentCount < segments.length;
  if (
    !isFirstWord ||
    segments.some((segment) => segment.kind <= DAH && segment.kind !== kind)
  )
    return 1;
  return timing.segmentCount === 1
    ? LONE_MARK_CONFIDENCE
    : EQUAL_MARKS_CONFIDENCE;
}

/** Returns the uncommitted words of `hypothesis`, without an unfinished character. */
export function traceWords(hypothesis: SegmentHypothesis): WordPath[] {
  const paths: WordPath[] = [];
  let path: WordPath | null = null;
  let nextKind = hypothesis.label.kind;
  for (
    let segment: Segment | null = hypothesis.lastSegment;
    segment && !segment.text.word.hasCommittedSuccessor;
    segment = segment.previous
  ) {
    if (segment.kind <= DAH && nextKind !== ELEMENT_GAP) {
      path ??= { segments: [], finalMarks: [] };
      path.finalMarks.push(segment);
    }
    path?.segments.push(segment);
    if (path && segment.kind === WORD_GAP) {
      path.segments.reverse();
      path.finalMarks.reverse();
      paths.push(path);
      path = null;
    }
    nextKind = segment.kind;
  }
  return paths.reverse();
}
