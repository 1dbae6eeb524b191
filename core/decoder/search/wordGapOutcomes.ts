import { mapPacked } from '@/core/collections/mapPacked';
import type { KeyEdge } from '@/core/decoder/evidence/KeyEvidence';

import { evaluateDensity, PAUSE_PROBABILITY } from './durations';
import type { SegmentHypothesis } from './SegmentHypothesis';
import { CHARACTER_GAP, DIT, STRAY_MARK } from './segmentKinds';
import { predictVariance, type Timing } from './timing';
import {
  allowSpeedChange,
  estimateUnitFrames,
  TIMING_PRIORS,
} from './timingPriors';

/** One explanation of a segment's duration. */
interface Outcome {
  density: number;
  /** The estimate to go on with, or null to update it with the duration. */
  timing: Timing | null;
}

/** A shorter gap does not count as a word gap, nor move the estimate of one. */
const MIN_WORD_GAP_UNITS = 4.5;
/** The same limit for an operator whose character gaps are short. */
const MIN_WORD_GAP_CHARACTER_GAPS = 1.45;
/** An operator who times the spaces by hand leaves out this share of word gaps. */
const RUN_TOGETHER_PROBABILITY = 0.005;
const MIN_HAND_JITTER = 0.015;
/** However long it has lasted, a pause ends with this probability per frame... */
const MIN_PAUSE_HAZARD = 0.003;
/** ...or with less, if this many word gaps are longer than that implies. */
const MEAN_PAUSE_WORD_GAPS = 6;
/** Probability that the speed changes at a word gap. */
const SPEED_CHANGE_PROBABILITY = 0.02;
/** Probability that another operator sends after a pause... */
const NEW_STATION_PROBABILITY = 0.2;
/** ...and after an ordinary word gap. */
const BREAK_IN_PROBABILITY = 0.002;
/** Raises that by the squared jitter, to recover from an estimate that fits badly. */
const MISFIT_BREAK_IN_GAIN = 20;
/** A faster operator may reply this soon, within a slow one's word gap. */
const MIN_HANDOVER_FRAMES = 50;
/** A stray mark lasts at least this many dahs, log-uniformly over five nats. */
const MIN_STRAY_DAHS = 1.8;
const STRAY_DENSITY = 0.2;

/**
 * Lists the ways, above `minDensity`, in which a word gap or stray mark can end
 * at `edge`.
 */
export function listBetweenWordOutcomes(
  hypothesis: SegmentHypothesis,
  edge: KeyEdge,
  minDensity: number,
): Outcome[] {
  const { label, startFrame, expectedFrames } = hypothesis;
  const { timing } = hypothesis.lastSegment;
  const frameCount = edge.frame - startFrame;
  if (label.kind === STRAY_MARK) {
    const longDahFrames =
      expectedFrames * Math.exp(2 * Math.sqrt(hypothesis.variance));
    return frameCount > MIN_STRAY_DAHS * longDahFrames
      ? [{ density: STRAY_DENSITY / frameCount, timing }]
      : [];
  }

  const pauseDensity = Math.max(
    expectedFrames / (frameCount * frameCount),
    Math.min(MIN_PAUSE_HAZARD, 1 / (MEAN_PAUSE_WORD_GAPS * expectedFrames)),
  );
  const pause =
    frameCount < expectedFrames ? 0 : PAUSE_PROBABILITY * pauseDensity;
  if (timing.segmentCount === 0) return listNewStations(pause);

  const minWordGapFrames = Math.min(
    MIN_WORD_GAP_UNITS * estimateUnitFrames(timing),
    MIN_WORD_GAP_CHARACTER_GAPS * Math.exp(timing.means[CHARACTER_GAP]),
  );
  const regular =
    frameCount < minWordGapFrames ? 0 : evaluateDensity(hypothesis, edge);
  const outcomes: Outcome[] = [
    { density: regular, timing: null },
    { density: pause + evaluateRunTogether(hypothesis, edge), timing },
  ];
  const speedChange = (regular + pause) * SPEED_CHANGE_PROBABILITY;
  if (speedChange > minDensity) {
    outcomes.push({ density: speedChange, timing: allowSpeedChange(timing) });
  }

  const handover =
    frameCount < MIN_HANDOVER_FRAMES ? 0 : PAUSE_PROBABILITY * MIN_PAUSE_HAZARD;
  const newStation =
    regular *
      (BREAK_IN_PROBABILITY + MISFIT_BREAK_IN_GAIN * timing.jitters[DIT] ** 2) +
    Math.max(pause, handover) * NEW_STATION_PROBABILITY;
  return newStation > minDensity
    ? outcomes.concat(listNewStations(newStation))
    : outcomes;
}

/** Returns the density of a word gap that a hand has cut to a character gap. */
function evaluateRunTogether(
  hypothesis: SegmentHypothesis,
  edge: KeyEdge,
): number {
  const { timing } = hypothesis.lastSegment;
  if (timing.jitters[CHARACTER_GAP] < MIN_HAND_JITTER) return 0;
  const characterGap = {
    lastSegment: hypothesis.lastSegment,
    startFrame: hypothesis.startFrame,
    expectedFrames: Math.exp(timing.means[CHARACTER_GAP]),
    variance: predictVariance(timing, CHARACTER_GAP),
  };
  return RUN_TOGETHER_PROBABILITY * evaluateDensity(characterGap, edge);
}

function listNewStations(density: number): Outcome[] {
  return mapPacked(TIMING_PRIORS, ({ probability, timing }) => ({
    density: density * probability,
    timing,
  }));
}
