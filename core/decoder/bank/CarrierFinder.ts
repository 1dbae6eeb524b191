import type { Baseband } from '@/core/decoder/evidence/Baseband';
import {
  FRAMES_PER_SECOND,
  HISTORY_MASK,
  MIN_POWER,
} from '@/core/decoder/frames';
import {
  type ComplexArray,
  computePowers,
  rotateComplex,
  sliceComplex,
} from '@/core/dsp/complexArray';
import { applyFft } from '@/core/dsp/fft';
import { interpolatePeak } from '@/core/dsp/interpolatePeak';
import { computeQuantile, computeSum } from '@/core/dsp/statistics';

/** Longer than a dah and a gap at 3 WPM. */
const CARRIER_WINDOW_FRAMES = 200;
const HALF_WINDOW_FRAMES = CARRIER_WINDOW_FRAMES / 2;
const TRANSFORM_LENGTH = 512;
/** Morse has gaps in more than this share of its frames. */
const GAP_QUANTILE = 0.2;
/** Subtracting a carrier must leave at most this share of the power in the gaps. */
const MAX_RESIDUAL_RATIO = 0.6;
/** On the station's tone it must leave far less: a weak station's own carrier leaves half. */
const MAX_ON_TONE_RESIDUAL_RATIO = 0.25;
const MIN_CARRIER_RATIO = 1 - MAX_RESIDUAL_RATIO;
/** Frames quieter than this share of a carrier's power show that it was absent... */
export const ABSENT_POWER_RATIO = 0.1;
/** ...if they last longer than the null of a beat with a tone 2 Hz away. */
export const MAX_ABSENT_FRAMES = 5;

/** Spans a word gap, in which a room's echo of the station itself dies away. */
const PRESENCE_FRAMES = 600;
/** The canceller of the known carriers blanks the first frames of a baseband. */
const SETTLING_FRAMES = 10;
const MAX_INTERVAL_FRAMES = 800;
/** Mains hum puts a line every 50 Hz into a filter's 200 Hz. */
const MAX_CARRIER_COUNT = 4;
/** A line this near a known carrier is what is left of that carrier. */
const MIN_CARRIER_SPACING_HZ = 2;

/** Searches one channel for steady carriers, less often as it finds none. */
export class CarrierFinder {
  /** Modulo the frame rate. */
  readonly carriersHz: number[] = [];
  private nextSearchFrame: number;
  private intervalFrames = HALF_WINDOW_FRAMES;

  constructor(startFrame: number) {
    this.nextSearchFrame = Math.max(0, startFrame) + CARRIER_WINDOW_FRAMES;
  }

  /**
   * Returns whether a new carrier was added. `baseband` is free of the known ones,
   * and has been moved down by `shiftHz`.
   */
  searchBaseband(baseband: Baseband, toneHz: number, shiftHz = 0): boolean {
    const { carriersHz } = this;
    if (
      baseband.endFrame < this.nextSearchFrame ||
      carriersHz.length === MAX_CARRIER_COUNT
    )
      return false;
    const lineHz = findSteadyCarrier(baseband, toneHz - shiftHz);
    if (
      lineHz === null ||
      carriersHz.some((knownHz) => isSameLine(knownHz, lineHz + shiftHz))
    ) {
      this.nextSearchFrame = baseband.endFrame + this.intervalFrames;
      this.intervalFrames = Math.min(
        2 * this.intervalFrames,
        MAX_INTERVAL_FRAMES,
      );
      return false;
    }
    carriersHz.push(lineHz + shiftHz);
    return true;
  }
}

function isSameLine(firstHz: number, secondHz: number): boolean {
  const distanceHz = Math.abs(firstHz - secondHz) % FRAMES_PER_SECOND;
  return (
    Math.min(distanceHz, FRAMES_PER_SECOND - distanceHz) <
    MIN_CARRIER_SPACING_HZ
  );
}

/**
 * Returns the frequency, modulo the frame rate, of a steady tone in the last
 * CARRIER_WINDOW_FRAMES of `baseband`. Subtracting it lowers the power in the
 * gaps, whereas subtracting a keyed tone's own carrier raises it.
 */
function findSteadyCarrier(baseband: Baseband, toneHz: number): number | null {
  const samples = baseband.readWindow(
    baseband.endFrame - CARRIER_WINDOW_FRAMES,
    CARRIER_WINDOW_FRAMES,
  );
  const powers = computeSmoothPowers(samples);
  const gapPower = computeQuantile(powers, GAP_QUANTILE);
  if (gapPower < MIN_POWER) return null;

  // Marks get little weight, so that a carrier far below them is still found.
  const weights = powers.map(
    (power) => (gapPower / (power + 4 * gapPower)) ** 2,
  );
  const weighted = {
    real: samples.real.map((value, index) => value * weights[index]),
    imaginary: samples.imaginary.map((value, index) => value * weights[index]),
  };
  const cyclesPerFrame = findStrongestFrequency(weighted);
  const phaseStep = -2 * Math.PI * cyclesPerFrame;
  const products = rotateComplex(weighted, phaseStep);
  // Each half is predicted from the other, so a line must be coherent throughout.
  const [early, late] = [0, HALF_WINDOW_FRAMES].map((start) => {
    const sumHalf = (values: Float64Array) =>
      computeSum(values.subarray(start, start + HALF_WINDOW_FRAMES));
    return {
      real: sumHalf(products.real) / sumHalf(weights),
      imaginary: sumHalf(products.imaginary) / sumHalf(weights),
    };
  });
  const carrierPower =
    early.real * late.real + early.imaginary * late.imaginary;
  if (
    carrierPower < MIN_CARRIER_RATIO * gapPower ||
    hasDropout(baseband, ABSENT_POWER_RATIO * carrierPower)
  )
    return null;

  const { real, imaginary } = rotateComplex(samples, phaseStep);
  const predict = (index: number) =>
    index < HALF_WINDOW_FRAMES ? late : early;
  const residualPowers = computeSmoothPowers({
    real: real.map((value, index) => value - predict(index).real),
    imaginary: imaginary.map(
      (value, index) => value - predict(index).imaginary,
    ),
  });
  const carrierHz = cyclesPerFrame * FRAMES_PER_SECOND;
  const maxRatio = isSameLine(carrierHz, toneHz)
    ? MAX_ON_TONE_RESIDUAL_RATIO
    : MAX_RESIDUAL_RATIO;
  return computeQuantile(residualPowers, GAP_QUANTILE) < maxRatio * gapPower
    ? carrierHz
    : null;
}

/** Averages over three frames, which evens out the beats between lines of hum. */
function computeSmoothPowers(samples: ComplexArray): Float64Array {
  const powers = computePowers(samples);
  const lastIndex = powers.length - 1;
  return powers.map(
    (power, index) =>
      (powers[Math.abs(index - 1)] +
        2 * power +
        powers[index < lastIndex ? index + 1 : index - 1]) /
      4,
  );
}

function findStrongestFrequency(samples: ComplexArray): number {
  const spectrum = sliceComplex(samples, 0, TRANSFORM_LENGTH);
  applyFft(spectrum);
  const powers = computePowers(spectrum);
  const bin = powers.indexOf(Math.max(...powers));
  const adjacentPowers = [-1, 0, 1].map(
    (offset) => powers[(bin + offset) & (TRANSFORM_LENGTH - 1)],
  );
  return (bin - 1 + interpolatePeak(adjacentPowers, 1)) / TRANSFORM_LENGTH;
}

function hasDropout(
  { power, startFrame, endFrame }: Baseband,
  minPower: number,
): boolean {
  let absentCount = 0;
  for (
    let frame = Math.max(
      Math.max(0, startFrame) + SETTLING_FRAMES,
      endFrame - PRESENCE_FRAMES,
    );
    frame < endFrame;
    frame++
  ) {
    const framePower = power[frame & HISTORY_MASK];
    absentCount = framePower < minPower ? absentCount + 1 : 0;
    if (absentCount > MAX_ABSENT_FRAMES) return true;
  }
  return false;
}
