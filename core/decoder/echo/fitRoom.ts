import {
  type ComplexArray,
  computePowers,
  createComplexArray,
  rotateComplex,
} from '@/core/dsp/complexArray';
import { computeQuantile } from '@/core/dsp/statistics';
import { MIN_POWER } from '@/core/decoder/frames';

import { findCancelledCarrier } from './findCancelledCarrier';
import { type Carrier, fitMarks, type MarkFit } from './fitMarks';
import { fitResponse } from './fitResponse';
import { PRECURSOR_COUNT, RoomResponse } from './RoomResponse';

export interface RoomFit {
  response: RoomResponse;
  marks: MarkFit;
}

/** Index in a window of the first frame of its first mark, which follows silence. */
export const ONSET_INDEX = 6;

/** A fit this good needs no further attempt. */
export const GOOD_MISFIT = 0.055;

/** The key is down about half the time, so this quantile lies within the marks. */
const MARK_QUANTILE = 0.85;
/** With wide spacing it does not, and the peak bounds the marks' power instead. */
const MIN_MARK_TO_PEAK = 0.15;
/**
 * The first guess is the signal as heard; a gain below 1 keeps echo out of its
 * marks.
 */
const DIRECT_GAIN = 0.8;
/** The first mark is a dit or a dah, of unknown speed: several lengths are tried. */
const ONSET_TAP_COUNTS = [4, 7, 11, 16];
/** For each guess, for the best of them, and for a known room. */
const SCREENING_ITERATIONS = 2;
const FINAL_ITERATIONS = 6;
const TRACKING_ITERATIONS = 2;
/** Iteration stops once the misfit changes by less than this share. */
const CONVERGENCE_TOLERANCE = 0.02;
/** Description length of a mark in nats: many short marks can fit anything. */
const MARK_COST = 12;

/** Returns the gain that brings the marks of `signal` to unit amplitude. */
export function computeUnitGain(signal: ComplexArray): number {
  const powers = computePowers(signal);
  const markPower = Math.max(
    computeQuantile(powers, MARK_QUANTILE),
    MIN_MARK_TO_PEAK * Math.max(...powers),
  );
  return 1 / Math.sqrt(markPower + MIN_POWER);
}

/**
 * Blind deconvolution: alternates between the marks, given the room, and the
 * room, given the marks. That has local minima, so it starts from several
 * guesses. Yields after each iteration, for the caller to spread the work.
 */
export function* searchRoom(
  heard: ComplexArray,
  carrier: Carrier,
): Generator<void, RoomFit> {
  const directGuess = fitMarks(rotateComplex(heard, 0, DIRECT_GAIN), carrier);
  let best = yield* iterateFit(heard, directGuess, SCREENING_ITERATIONS);
  for (const tapCount of ONSET_TAP_COUNTS) {
    if (best.marks.misfit < GOOD_MISFIT) break;
    const response = readResponseFromOnset(heard, tapCount, carrier.phaseStep);
    const fit = yield* iterateFit(
      heard,
      guessMarks(heard, response, carrier),
      SCREENING_ITERATIONS,
    );
    if (computeCost(fit.marks) < computeCost(best.marks)) best = fit;
  }
  return yield* iterateFit(heard, best.marks, FINAL_ITERATIONS);
}

/**
 * The same for a room that cancels the carrier, where only a common phase ties
 * the edges into marks.
 */
export function* searchCancellingRoom(
  heard: ComplexArray,
  roughPhaseStep: number,
): Generator<void, RoomFit> {
  const phaseStep = findCancelledCarrier(heard, roughPhaseStep);
  return yield* searchRoom(heard, { phaseStep, isContinuous: true });
}

/** Follows a known room through a new window. */
export function trackRoom(
  heard: ComplexArray,
  response: RoomResponse,
  carrier: Carrier,
): Generator<void, RoomFit> {
  return iterateFit(
    heard,
    guessMarks(heard, response, carrier),
    TRACKING_ITERATIONS,
  );
}

function* iterateFit(
  heard: ComplexArray,
  initialMarks: MarkFit,
  iterationCount: number,
): Generator<void, RoomFit> {
  const source = rotateComplex(
    initialMarks.keyed,
    0,
    1 / initialMarks.amplitude,
  );
  const response = fitResponse(heard, source);
  const marks = fitMarks(
    response.deconvolve(heard, source),
    initialMarks.carrier,
  );
  yield;
  const hasConverged =
    Math.abs(marks.misfit / initialMarks.misfit - 1) < CONVERGENCE_TOLERANCE;
  return iterationCount > 1 && !hasConverged
    ? yield* iterateFit(heard, marks, iterationCount - 1)
    : { response, marks };
}

function guessMarks(
  heard: ComplexArray,
  response: RoomResponse,
  carrier: Carrier,
): MarkFit {
  const source = response.deconvolve(
    heard,
    createComplexArray(heard.real.length),
  );
  return fitMarks(rotateComplex(source, 0, computeUnitGain(source)), carrier);
}

/** A mark after silence shows the step response, whose differences are the taps. */
function readResponseFromOnset(
  { real, imaginary }: ComplexArray,
  tapCount: number,
  phaseStep: number,
): RoomResponse {
  const cosine = Math.cos(phaseStep);
  const sine = Math.sin(phaseStep);
  const taps = createComplexArray(tapCount);
  for (let tap = 0; tap < tapCount; tap++) {
    const now = ONSET_INDEX - PRECURSOR_COUNT + tap;
    taps.real[tap] =
      real[now] - real[now - 1] * cosine + imaginary[now - 1] * sine;
    taps.imaginary[tap] =
      imaginary[now] - real[now - 1] * sine - imaginary[now - 1] * cosine;
  }
  return new RoomResponse(taps);
}

export function computeCost(marks: MarkFit): number {
  return (
    Math.log(marks.misfit) +
    (MARK_COST * marks.markCount) / marks.keyed.real.length
  );
}
