import type { Hypothesis } from './Hypothesis';
import { STRAY_MARK, WORD_GAP } from './segmentKinds';
import { DEGREES_OF_FREEDOM, type Timing } from './timing';
import {
  allowSpeedChange,
  estimateUnitFrames,
  TIMING_PRIORS,
} from './timingPriors';

/** One explanation of a segment's duration. */
export interface Outcome {
  probability: number;
  /** The belief to go on with, or null to learn from the duration. */
  timing: Timing | null;
}

/** Of Student's t distribution with DEGREES_OF_FREEDOM. */
const DENSITY_AT_MEAN = 0.392;

/** Words that are sent run together are shown so, however well they would read apart. */
const MIN_WORD_GAP_UNITS = 4.3;
/** Share of word gaps that are pauses of any length. */
const PAUSE_PROBABILITY = 0.15;
/** However long it has lasted, a pause ends with this probability per frame. */
const MIN_PAUSE_HAZARD = 0.003;
/** Probability that the speed changes at a word gap. */
const SPEED_CHANGE_PROBABILITY = 0.02;
/** Probability that another operator sends after a pause... */
const NEW_STATION_PROBABILITY = 0.2;
/** ...and after an ordinary word gap, which is also the way out of a wrong belief. */
const BREAK_IN_PROBABILITY = 0.002;
/** A faster operator may reply this soon, within a slow one's word gap. */
const MIN_HANDOVER_FRAMES = 50;
/** A stray mark lasts at least this many dahs, log-uniformly over five nats. */
const MIN_STRAY_DAHS = 2;
const STRAY_DENSITY = 0.2;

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

/** Lists the ways, above `minProbability`, in which a word gap or stray mark can end at `frame`. */
export function listBetweenWordOutcomes(
  hypothesis: Hypothesis,
  frame: number,
  minProbability: number,
): Outcome[] {
  const { label, timing, startFrame, dueFrame } = hypothesis;
  const frameCount = frame - startFrame;
  if (label.kind === STRAY_MARK) {
    return frameCount > MIN_STRAY_DAHS * (dueFrame - startFrame)
      ? [{ probability: STRAY_DENSITY / frameCount, timing }]
      : [];
  }

  const pauseDensity = Math.max(
    (dueFrame - startFrame) / (frameCount * frameCount),
    MIN_PAUSE_HAZARD,
  );
  const pause = frame < dueFrame ? 0 : PAUSE_PROBABILITY * pauseDensity;
  if (timing.segmentCount === 0) return listNewStations(pause);

  const isTooShort =
    frameCount < MIN_WORD_GAP_UNITS * estimateUnitFrames(timing);
  const regular = isTooShort ? 0 : evaluateDensity(hypothesis, frame);
  const outcomes: Outcome[] = [
    { probability: regular, timing: null },
    { probability: pause, timing },
  ];
  const speedChange = (regular + pause) * SPEED_CHANGE_PROBABILITY;
  if (speedChange > minProbability)
    outcomes.push({
      probability: speedChange,
      timing: allowSpeedChange(timing),
    });
  const handover =
    frameCount < MIN_HANDOVER_FRAMES ? 0 : PAUSE_PROBABILITY * MIN_PAUSE_HAZARD;
  const newStation =
    regular * BREAK_IN_PROBABILITY +
    Math.max(pause, handover) * NEW_STATION_PROBABILITY;
  return newStation > minProbability
    ? outcomes.concat(listNewStations(newStation))
    : outcomes;
}

function listNewStations(probability: number): Outcome[] {
  return TIMING_PRIORS.map((prior) => ({
    probability: probability * prior.probability,
    timing: prior.timing,
  }));
}
