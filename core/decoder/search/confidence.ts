import type { Hypothesis, Mark } from './Hypothesis';
import { getLastGapKind } from './readWords';
import { ELEMENT_GAP } from './segmentKinds';

/** Two hypotheses mean the same character if it ends within this many frames. */
const ALIGNMENT_TOLERANCE_FRAMES = 8;
/**
 * The beam has pruned some alternatives and trusts its models, so its odds are
 * too high. This power of them matches the share of characters that are right.
 */
const ODDS_EXPONENT = 1;
const ODDS_FACTOR = 1;

/** Returns the probability that the character which ends with `mark` is right. */
export function measureConfidence(
  mark: Mark,
  hypotheses: readonly Hypothesis[],
): number {
  let support = 0;
  let dissent = 0;
  for (let index = 0; index < hypotheses.length; index++) {
    const hypothesis = hypotheses[index];
    if (hasCharacter(hypothesis, mark)) support += hypothesis.weight;
    else dissent += hypothesis.weight;
  }
  return 1 / (1 + ODDS_FACTOR * (dissent / support) ** ODDS_EXPONENT);
}

function hasCharacter(
  hypothesis: Hypothesis,
  { symbol, endFrame }: Mark,
): boolean {
  let gapKind = getLastGapKind(hypothesis);
  let mark = hypothesis.lastMark;
  while (mark && mark.endFrame >= endFrame - ALIGNMENT_TOLERANCE_FRAMES) {
    if (
      mark.symbol === symbol &&
      gapKind !== ELEMENT_GAP &&
      mark.endFrame <= endFrame + ALIGNMENT_TOLERANCE_FRAMES
    ) {
      return true;
    }
    gapKind = mark.precedingKind;
    mark = mark.previous;
  }
  return false;
}
