import { evaluateDensity, PAUSE_PROBABILITY } from './durations';
import type { Hypothesis } from './Hypothesis';
import {
  CHARACTER_GAP,
  ELEMENT_GAP,
  STRAY_MARK,
  WORD_GAP,
} from './segmentKinds';
import type { Timing } from './timing';
import {
  allowSpeedChange,
  estimateUnitFrames,
  TIMING_PRIORS,
  widenSpacing,
} from './timingPriors';

/** One explanation of a segment's duration. */
interface Outcome {
  probability: number;
  /** The belief to go on with, or null to learn from the duration. */
  timing: Timing | null;
}

/**
 * Words that are sent run together are shown so, however well they would read
 * apart.
 */
const MIN_WORD_GAP_UNITS = 4.5;
const MIN_WORD_GAP_CHARACTER_GAPS = 1.2;
/**
 * While Farnsworth spacing is still unknown, its first gap is taken for a
 * character gap.
 */
const MIN_WORD_GAP_PRECISION = 4;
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
/**
 * Probability that a pause after one letter is a Farnsworth character gap after
 * all...
 */
const WIDE_SPACING_PROBABILITY = 0.4;
/** ...which is at most this long, at 3 WPM overall. */
const MAX_CHARACTER_GAP_FRAMES = 300;
/** After a station's first character, the Farnsworth prior covers that case. */
const FIRST_CHARACTER_SEGMENTS = 10;

/**
 * Lists the ways, above `minProbability`, in which a word gap or stray mark can
 * end at `frame`.
 */
export function listBetweenWordOutcomes(
  hypothesis: Hypothesis,
  frame: number,
  minProbability: number,
): Outcome[] {
  const { label, timing, startFrame, dueFrame } = hypothesis;
  const frameCount = frame - startFrame;
  const expectedCount = dueFrame - startFrame;
  if (label.kind === STRAY_MARK) {
    return frameCount > MIN_STRAY_DAHS * expectedCount
      ? [{ probability: STRAY_DENSITY / frameCount, timing }]
      : [];
  }

  const pauseDensity = Math.max(
    expectedCount / (frameCount * frameCount),
    MIN_PAUSE_HAZARD,
  );
  const pause = frame < dueFrame ? 0 : PAUSE_PROBABILITY * pauseDensity;
  if (timing.segmentCount === 0) return listNewStations(pause);

  const regular = evaluateWordGap(hypothesis, frame);
  const outcomes: Outcome[] = [
    { probability: regular, timing: null },
    { probability: pause, timing },
  ];
  const speedChange = (regular + pause) * SPEED_CHANGE_PROBABILITY;
  if (speedChange > minProbability) {
    outcomes.push({
      probability: speedChange,
      timing: allowSpeedChange(timing),
    });
  }
  if (pause > minProbability && couldBeCharacterGap(hypothesis, frameCount)) {
    outcomes.push({
      probability: pause * WIDE_SPACING_PROBABILITY,
      timing: widenSpacing(timing, frameCount),
    });
  }

  const handover =
    frameCount < MIN_HANDOVER_FRAMES ? 0 : PAUSE_PROBABILITY * MIN_PAUSE_HAZARD;
  const newStation =
    regular * BREAK_IN_PROBABILITY +
    Math.max(pause, handover) * NEW_STATION_PROBABILITY;
  return newStation > minProbability
    ? outcomes.concat(listNewStations(newStation))
    : outcomes;
}

function evaluateWordGap(hypothesis: Hypothesis, frame: number): number {
  const { timing, startFrame, precision } = hypothesis;
  const minFrameCount = Math.max(
    MIN_WORD_GAP_UNITS * estimateUnitFrames(timing),
    MIN_WORD_GAP_CHARACTER_GAPS * Math.exp(timing.means[CHARACTER_GAP]),
  );
  const isPlausible =
    frame - startFrame >= minFrameCount && precision > MIN_WORD_GAP_PRECISION;
  return isPlausible ? evaluateDensity(hypothesis, frame) : 0;
}

function listNewStations(probability: number): Outcome[] {
  return TIMING_PRIORS.map((prior) => ({
    probability: probability * prior.probability,
    timing: prior.timing,
  }));
}

function couldBeCharacterGap(
  { timing, lastMark }: Hypothesis,
  frameCount: number,
): boolean {
  if (frameCount > MAX_CHARACTER_GAP_FRAMES) return false;
  if (timing.segmentCount < FIRST_CHARACTER_SEGMENTS) return false;
  let mark = lastMark;
  while (mark?.precedingKind === ELEMENT_GAP) mark = mark.previous;
  const followsOneLetter = mark?.precedingKind === WORD_GAP;
  return followsOneLetter;
}
