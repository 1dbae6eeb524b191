import type { Hypothesis } from './Hypothesis';
import { STRAY_MARK, WORD_GAP } from './segmentKinds';
import type { Timing } from './Timing';
import { allowSpeedChange, TIMING_PRIORS } from './timingPriors';

/** One explanation of a segment's duration. */
export interface Outcome {
  probability: number;
  /** The belief to go on with, or null to learn from the duration. */
  timing: Timing | null;
}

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
/** A stray mark's duration is log-uniform, over about five nats. */
const STRAY_DENSITY = 0.2;

/** True for a stray mark, the gap after one, and the gap in which the search starts. */
function hasAnyDuration({ label, precedingKind }: Hypothesis): boolean {
  return label.kind === STRAY_MARK || precedingKind === STRAY_MARK;
}

/** Approximate probability that the segment of `hypothesis` lasts beyond `frame`. */
export function evaluateSurvival(
  hypothesis: Hypothesis,
  frame: number,
): number {
  if (hasAnyDuration(hypothesis)) return 1;
  const { kind } = hypothesis.label;
  const survival = hypothesis.timing.evaluateSurvival(
    kind,
    frame + 1 - hypothesis.startFrame,
  );
  return kind === WORD_GAP && survival < PAUSE_PROBABILITY
    ? PAUSE_PROBABILITY
    : survival;
}

/** Lists the ways in which a word gap or stray mark can end at `frame`. */
export function listBetweenWordOutcomes(
  hypothesis: Hypothesis,
  frame: number,
): Outcome[] {
  const { label, timing, startFrame, dueFrame } = hypothesis;
  const frameCount = frame - startFrame;
  if (label.kind === STRAY_MARK)
    return [{ probability: STRAY_DENSITY / frameCount, timing }];
  if (timing.segmentCount === 0) return listNewStations(MIN_PAUSE_HAZARD);

  const regular = hasAnyDuration(hypothesis)
    ? 0
    : timing.evaluateDensity(WORD_GAP, frameCount);
  const pauseDensity = Math.max(
    (dueFrame - startFrame) / frameCount ** 2,
    MIN_PAUSE_HAZARD,
  );
  const pause = frame < dueFrame ? 0 : PAUSE_PROBABILITY * pauseDensity;
  return [
    { probability: regular, timing: null },
    { probability: pause, timing },
    {
      probability: (regular + pause) * SPEED_CHANGE_PROBABILITY,
      timing: allowSpeedChange(timing),
    },
    ...listNewStations(
      regular * BREAK_IN_PROBABILITY + pause * NEW_STATION_PROBABILITY,
    ),
  ];
}

function listNewStations(probability: number): Outcome[] {
  return TIMING_PRIORS.map((prior) => ({
    probability: probability * prior.probability,
    timing: prior.timing,
  }));
}
