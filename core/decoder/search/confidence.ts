import { getLastGapKind, type Hypothesis, type Mark } from './Hypothesis';
import { ELEMENT_GAP } from './segmentKinds';

/** Two hypotheses mean the same character if it ends within this many frames. */
const ALIGNMENT_TOLERANCE_FRAMES = 8;
/** Stands for the dissent of the hypotheses that were pruned. */
const MIN_DISSENT = 1e-4;

/**
 * The beam trusts its models, so its odds are too high. These weights are a
 * logistic regression of "the character is right" on 46,000 decoded characters.
 */
const CALIBRATION = {
  intercept: -0.1,
  characterLogOdds: 0.26,
  /** Of the word's weakest character: errors come in bursts. */
  wordLogOdds: 0.43,
  timingError: -10,
};

/**
 * Returns the probability that each character of a word, given by its last
 * mark, is right.
 */
export function estimateConfidences(
  finalMarks: readonly Mark[],
  voters: readonly Hypothesis[],
  timingError: number,
): number[] {
  const logOdds = finalMarks.map((mark) => measureLogOdds(mark, voters));
  const wordTerm =
    CALIBRATION.intercept +
    CALIBRATION.wordLogOdds * Math.min(...logOdds) +
    CALIBRATION.timingError * timingError;
  return logOdds.map(
    (value) =>
      1 / (1 + Math.exp(-wordTerm - CALIBRATION.characterLogOdds * value)),
  );
}

function measureLogOdds(
  finalMark: Mark,
  voters: readonly Hypothesis[],
): number {
  let support = 0;
  let total = 0;
  for (let index = 0; index < voters.length; index++) {
    const voter = voters[index];
    total += voter.weight;
    if (hasCharacter(voter, finalMark)) support += voter.weight;
  }
  return Math.log(support / (total * (1 + MIN_DISSENT) - support));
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
