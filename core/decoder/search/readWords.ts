import { SYMBOLS } from '@/core/decoder/language/symbols';
import type { DecodedCharacter } from '@/core/decoder/types';

import type { Hypothesis, Mark } from './Hypothesis';
import { ELEMENT_GAP, WORD_GAP } from './segmentKinds';
import { estimateWpm } from './timingPriors';

/** A word as the search read it. */
export interface SearchWord {
  characters: DecodedCharacter[];
  marks: Mark[];
  startFrame: number;
  endFrame: number;
  wpm: number;
}

/** Two hypotheses mean the same character if it ends within this many frames. */
const ALIGNMENT_TOLERANCE_FRAMES = 8;

/** Calls `visit` with each mark after `sinceFrame`, latest first, and the kind of gap after it. */
function visitMarks(
  { label, precedingKind, lastMark }: Hypothesis,
  sinceFrame: number,
  visit: (mark: Mark, followingKind: number) => void,
): void {
  let followingKind = label.isMark ? precedingKind : label.kind;
  for (
    let mark = lastMark;
    mark && mark.startFrame >= sinceFrame;
    mark = mark.previous
  ) {
    visit(mark, followingKind);
    followingKind = mark.precedingKind;
  }
}

/** Returns the words of `best` after `sinceFrame`, without its unfinished character. */
export function readWords(
  best: Hypothesis,
  hypotheses: readonly Hypothesis[],
  sinceFrame: number,
): SearchWord[] {
  const words: SearchWord[] = [];
  const votes: { mark: Mark; character: DecodedCharacter }[] = [];
  visitMarks(best, sinceFrame, (mark, followingKind) => {
    if (followingKind !== ELEMENT_GAP && mark.symbol !== null) {
      if (followingKind === WORD_GAP || words.length === 0) {
        const { startFrame, endFrame } = mark;
        words.unshift({
          characters: [],
          marks: [],
          startFrame,
          endFrame,
          wpm: estimateWpm(mark.timing),
        });
      }
      const character = { symbol: SYMBOLS[mark.symbol], confidence: 0 };
      words[0].characters.unshift(character);
      votes.push({ mark, character });
    }
    if (words.length === 0) return;
    words[0].marks.unshift(mark);
    words[0].startFrame = mark.startFrame;
  });

  const voters = hypotheses.filter(({ weight }) => weight > best.weight * 1e-3);
  const totalWeight = voters.reduce((sum, { weight }) => sum + weight, 0);
  for (const voter of voters) {
    visitMarks(voter, sinceFrame, ({ symbol, endFrame }, followingKind) => {
      if (followingKind === ELEMENT_GAP) return;
      const vote = votes.find(
        ({ mark }) =>
          mark.symbol === symbol &&
          Math.abs(mark.endFrame - endFrame) <= ALIGNMENT_TOLERANCE_FRAMES,
      );
      if (vote)
        vote.character.confidence = Math.min(
          1,
          vote.character.confidence + voter.weight / totalWeight,
        );
    });
  }
  return words;
}
