import { SYMBOLS } from '@/core/decoder/language/symbols';
import type { DecodedCharacter } from '@/core/decoder/types';

import type { Hypothesis, Mark } from './Hypothesis';
import { ELEMENT_GAP, type SegmentKind, WORD_GAP } from './segmentKinds';
import { estimateWpm } from './timingPriors';

/** A word as the search read it. */
export interface SearchWord {
  characters: DecodedCharacter[];
  marks: Mark[];
  startFrame: number;
  endFrame: number;
  wpm: number;
}

/** Returns the kind of the gap after the last mark of `hypothesis`. */
export function getLastGapKind({
  label,
  precedingKind,
}: Hypothesis): SegmentKind {
  return label.isMark ? precedingKind : label.kind;
}

/**
 * Returns the uncommitted words of `hypothesis`, without an unfinished
 * character. `getConfidence` is given the last mark of each character.
 */
export function readWords(
  hypothesis: Hypothesis,
  getConfidence: (mark: Mark) => number,
): SearchWord[] {
  const words: SearchWord[] = [];
  let gapKind = getLastGapKind(hypothesis);
  for (
    let mark = hypothesis.lastMark;
    mark && !mark.precedingWord.hasCommittedSuccessor;
    mark = mark.previous
  ) {
    const { startFrame, endFrame, symbol } = mark;
    if (gapKind !== ELEMENT_GAP && symbol !== null) {
      if (gapKind === WORD_GAP || words.length === 0) {
        words.unshift({
          characters: [],
          marks: [],
          startFrame,
          endFrame,
          wpm: estimateWpm(mark.timing),
        });
      }
      words[0].characters.unshift({
        symbol: SYMBOLS[symbol],
        confidence: getConfidence(mark),
      });
    }
    if (words.length > 0) {
      words[0].marks.unshift(mark);
      words[0].startFrame = startFrame;
    }
    gapKind = mark.precedingKind;
  }
  return words;
}
