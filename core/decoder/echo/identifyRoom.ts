import {
  type ComplexArray,
  computePowers,
  rotateComplex,
} from '@/core/dsp/complexArray';
import { computeMean, computeSum } from '@/core/dsp/statistics';

import { estimatePhaseStep } from './estimatePhaseStep';
import { type Carrier, fitMarks, type MarkFit } from './fitMarks';
import {
  computeCost,
  computeUnitGain,
  GOOD_MISFIT,
  ONSET_INDEX,
  type RoomFit,
  searchCancellingRoom,
  searchRoom,
  trackRoom,
} from './fitRoom';
import { PRECURSOR_COUNT, type RoomResponse } from './RoomResponse';

/** All that is needed to remove a room's echo from the baseband. */
export interface Room {
  response: RoomResponse;
  /** Scales the baseband to the level that `response` was fitted at. */
  gain: number;
  carrier: Carrier;
}

/** Below this misfit, beyond that of the noise, the key detector copes without help. */
const MIN_DIRECT_MISFIT = 0.035;
/** A signal that fits better than this has not lost its carrier. */
const MIN_CANCELLED_MISFIT = 0.2;
/** A fit worse than this is a wrong local minimum. */
const MAX_MISFIT = 0.08;
/** A known room is kept while it leaves at most this share of the direct misfit. */
const KEEP_MISFIT_RATIO = 0.4;
/** Nats per frame that a room must save to be accepted. */
const MIN_COST_GAIN = 0.6;
const MIN_MARK_COUNT = 3;

/** A mark has no tail if, after its falling edge, this many frames are 23 dB below it. */
const EDGE_FRAMES = 3;
const TAIL_FRAMES = 4;
const MAX_DRY_TAIL_RATIO = 0.005;
/** Weaker frames, relative to the peak, are no marks. */
const MIN_MARK_POWER_RATIO = 0.03;

/**
 * Returns the room that explains `window`, or null if there is no echo or it
 * cannot be resolved. Yields after each iteration of the fit.
 */
export function* identifyRoom(
  window: ComplexArray,
  knownRoom: Room | null,
): Generator<void, Room | null> {
  if (!knownRoom && hasAbruptDecay(window)) return null;
  const gain = computeUnitGain(window);
  const heard = rotateComplex(window, 0, gain);
  const phaseStep = estimatePhaseStep(heard);
  const directFit = fitMarks(heard, { phaseStep, isContinuous: false });
  if (
    !knownRoom &&
    directFit.misfit < MIN_DIRECT_MISFIT + estimateNoiseMisfit(heard)
  ) {
    return null;
  }

  // A generator does nothing until it is run.
  const attempts = [searchRoom(heard, directFit.carrier)];
  if (directFit.misfit > MIN_CANCELLED_MISFIT) {
    attempts.push(searchCancellingRoom(heard, phaseStep));
  }
  if (knownRoom) {
    attempts.unshift(trackRoom(heard, knownRoom.response, knownRoom.carrier));
  }
  let best: RoomFit | undefined;
  for (const attempt of attempts) {
    const fit = yield* attempt;
    if (!best || computeCost(fit.marks) < computeCost(best.marks)) best = fit;
    if (best.marks.misfit < GOOD_MISFIT) break;
  }
  if (!best) return null;
  const { misfit } = best.marks;
  if (
    knownRoom &&
    misfit > GOOD_MISFIT &&
    misfit < KEEP_MISFIT_RATIO * directFit.misfit
  ) {
    return knownRoom;
  }
  if (!isSignificantFit(best.marks, heard, directFit)) return null;
  return { response: best.response, gain, carrier: best.marks.carrier };
}

/** A room gives every mark the same tail, so one mark without a tail rules it out. */
function hasAbruptDecay(window: ComplexArray): boolean {
  const powers = computePowers(window);
  const minMarkPower = MIN_MARK_POWER_RATIO * Math.max(...powers);
  return powers.some((power, index) => {
    if (power < minMarkPower) return false;
    const start = index + EDGE_FRAMES;
    const tail = powers.subarray(start, start + TAIL_FRAMES);
    return (
      tail.length === TAIL_FRAMES &&
      computeMean(tail) < MAX_DRY_TAIL_RATIO * power
    );
  });
}

/** The frames before the onset hold only noise. */
function estimateNoiseMisfit(heard: ComplexArray): number {
  const powers = computePowers(heard);
  const quietCount = ONSET_INDEX - PRECURSOR_COUNT;
  return (
    (computeSum(powers.subarray(0, quietCount)) / quietCount) *
    (powers.length / computeSum(powers))
  );
}

function isSignificantFit(
  marks: MarkFit,
  heard: ComplexArray,
  directFit: MarkFit,
): boolean {
  if (marks.markCount < MIN_MARK_COUNT || marks.misfit > MAX_MISFIT) {
    return false;
  }
  // A fading signal fits badly at first too, but then needs only better marks, and no room.
  const withoutRoom = { ...marks, misfit: measureMisfit(heard, marks.keyed) };
  return (
    computeCost(marks) <
    Math.min(computeCost(directFit), computeCost(withoutRoom)) - MIN_COST_GAIN
  );
}

/** Share of the energy of `first` that no multiple of `second` explains. */
function measureMisfit(first: ComplexArray, second: ComplexArray): number {
  let real = 0;
  let imaginary = 0;
  first.real.forEach((value, index) => {
    real +=
      value * second.real[index] +
      first.imaginary[index] * second.imaginary[index];
    imaginary +=
      first.imaginary[index] * second.real[index] -
      value * second.imaginary[index];
  });
  const energyProduct =
    computeSum(computePowers(first)) * computeSum(computePowers(second));
  return 1 - (real * real + imaginary * imaginary) / energyProduct;
}
