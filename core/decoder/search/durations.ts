import type { Hypothesis } from './Hypothesis';
import { STRAY_MARK, WORD_GAP } from './segmentKinds';
import { DEGREES_OF_FREEDOM } from './timing';

/** Of Student's t distribution with DEGREES_OF_FREEDOM. */
const DENSITY_AT_MEAN = 0.392;

/** Share of word gaps that are pauses of any length. */
export const PAUSE_PROBABILITY = 0.15;

/** The density of a log duration of `frameCount`, relative to its maximum. */
function evaluateKernel(
  { logMean, precision }: Hypothesis,
  frameCount: number,
): number {
  const error = Math.log(frameCount) - logMean;
  const ratio =
    DEGREES_OF_FREEDOM / (DEGREES_OF_FREEDOM + error * error * precision);
  // The power (DEGREES_OF_FREEDOM + 1) / 2, which is 8, without Math.pow.
  const square = ratio * ratio;
  return square * square * square * square;
}

/** Probability that the segment of `hypothesis` ends exactly at `frame`. */
export function evaluateDensity(hypothesis: Hypothesis, frame: number): number {
  const frameCount = frame - hypothesis.startFrame;
  const density =
    DENSITY_AT_MEAN *
    Math.sqrt(hypothesis.precision) *
    evaluateKernel(hypothesis, frameCount);
  return density / frameCount;
}

/** Approximate probability that a segment past its `dueFrame` lasts beyond `frame`. */
export function evaluateSurvival(
  hypothesis: Hypothesis,
  frame: number,
): number {
  const { kind } = hypothesis.label;
  if (kind === STRAY_MARK) return 1;
  const survival = evaluateKernel(
    hypothesis,
    frame + 1 - hypothesis.startFrame,
  );
  return kind === WORD_GAP && survival < PAUSE_PROBABILITY
    ? PAUSE_PROBABILITY
    : survival;
}
