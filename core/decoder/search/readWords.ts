import { SYMBOLS } from '@/core/decoder/language/symbols';
import type { DecodedCharacter } from '@/core/decoder/types';

import { estimateConfidences } from './confidence';
import { getLastGapKind, type Hypothesis, type Mark } from './Hypothesis';
import { ELEMENT_GAP, WORD_GAP } from './segmentKinds';
import { estimateWpm } from './timingPriors';

/** A word as the search read it. */
export interface SearchWord {
  characters: DecodedCharacter[];
  marks: Mark[];
  startFrame: number;
  endFrame: number;
  wpm: number;
  /** Expected length of the gap after the word. */
  wordGapFrames: number;
  /** Mean absolute error of the log durations. */
  timingError: number;
}

interface MarkGroup {
  marks: Mark[];
  /** The last mark of each character. */
  finalMarks: Mark[];
  symbols: string[];
}

/**
 * Returns the uncommitted words of `hypothesis`, without an unfinished
 * character. Their confidences come from the agreement of `voters`.
 */
export function readWords(
  hypothesis: Hypothesis,
  voters: readonly Hypothesis[],
): SearchWord[] {
  return groupMarks(hypothesis).map(({ marks, finalMarks, symbols }) => {
    const { endFrame, timing } = marks[marks.length - 1];
    const timingError = measureTimingError(marks);
    const confidences = estimateConfidences(finalMarks, voters, timingError);
    return {
      characters: symbols.map((symbol, index) => ({
        symbol,
        confidence: confidences[index],
      })),
      marks,
      startFrame: marks[0].startFrame,
      endFrame,
      wpm: estimateWpm(timing),
      wordGapFrames: Math.exp(timing.means[WORD_GAP]),
      timingError,
    };
  });
}

/** Returns the uncommitted marks of `hypothesis`, word by word. */
export function groupMarks(hypothesis: Hypothesis): MarkGroup[] {
  const groups: MarkGroup[] = [];
  let gapKind = getLastGapKind(hypothesis);
  for (
    let mark = hypothesis.lastMark;
    mark && !mark.precedingWord.hasCommittedSuccessor;
    mark = mark.previous
  ) {
    if (gapKind !== ELEMENT_GAP && mark.symbol !== null) {
      if (gapKind === WORD_GAP || groups.length === 0) {
        groups.unshift({ marks: [], finalMarks: [], symbols: [] });
      }
      groups[0].finalMarks.unshift(mark);
      groups[0].symbols.unshift(SYMBOLS[mark.symbol]);
    }
    groups[0]?.marks.unshift(mark);
    gapKind = mark.precedingKind;
  }
  return groups;
}

function measureTimingError(marks: Mark[]): number {
  const { means } = marks[marks.length - 1].timing;
  let errorSum = 0;
  marks.forEach(({ kind, precedingKind, startFrame, endFrame }, index) => {
    errorSum += Math.abs(Math.log(endFrame - startFrame) - means[kind]);
    if (index === 0) return;
    errorSum += Math.abs(
      Math.log(startFrame - marks[index - 1].endFrame) - means[precedingKind],
    );
  });
  return errorSum / (2 * marks.length - 1);
}
