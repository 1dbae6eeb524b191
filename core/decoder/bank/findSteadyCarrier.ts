import type { Baseband } from '@/core/decoder/evidence/Baseband';
import { FRAMES_PER_SECOND, MIN_POWER } from '@/core/decoder/frames';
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
export const CARRIER_WINDOW_FRAMES = 200;
const TRANSFORM_LENGTH = 512;
/** Morse has gaps in more than this share of its frames. */
const GAP_QUANTILE = 0.2;
/** Subtracting a carrier must leave at most this share of the power in the gaps. */
const MAX_RESIDUAL_RATIO = 0.6;
/** Frames quieter than this share of a carrier's power show that it was absent... */
const ABSENT_POWER_RATIO = 0.3;
/** ...if they last longer than the null of a beat with a tone 2 Hz away. */
const MAX_ABSENT_FRAMES = 12;

/**
 * Returns the frequency, modulo the frame rate, of a steady tone in the last
 * CARRIER_WINDOW_FRAMES of `baseband`. Subtracting it lowers the power in the
 * gaps, whereas subtracting a keyed tone's own carrier raises it.
 */
export function findSteadyCarrier(baseband: Baseband): number | null {
  const samples = baseband.readWindow(
    baseband.endFrame - CARRIER_WINDOW_FRAMES,
    CARRIER_WINDOW_FRAMES,
  );
  const powers = computePowers(samples);
  const gapPower = computeQuantile(powers, GAP_QUANTILE);
  if (gapPower < MIN_POWER) return null;

  // Marks get little weight, so that a carrier far below them is still found.
  const weights = powers.map((power) => 1 / (power + 2 * gapPower));
  const weighted = {
    real: samples.real.map((value, index) => value * weights[index]),
    imaginary: samples.imaginary.map((value, index) => value * weights[index]),
  };
  const cyclesPerFrame = findStrongestFrequency(weighted);
  const phaseStep = -2 * Math.PI * cyclesPerFrame;
  const products = rotateComplex(weighted, phaseStep, 1 / computeSum(weights));
  const carrierReal = computeSum(products.real);
  const carrierImaginary = computeSum(products.imaginary);
  if (
    hasDropout(
      powers,
      ABSENT_POWER_RATIO * (carrierReal ** 2 + carrierImaginary ** 2),
    )
  )
    return null;

  const { real, imaginary } = rotateComplex(samples, phaseStep);
  const residualPowers = computePowers({
    real: real.map((value) => value - carrierReal),
    imaginary: imaginary.map((value) => value - carrierImaginary),
  });
  return computeQuantile(residualPowers, GAP_QUANTILE) <
    MAX_RESIDUAL_RATIO * gapPower
    ? cyclesPerFrame * FRAMES_PER_SECOND
    : null;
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

function hasDropout(powers: Float64Array, minPower: number): boolean {
  let absentCount = 0;
  return powers.some((power) => {
    absentCount = power < minPower ? absentCount + 1 : 0;
    return absentCount > MAX_ABSENT_FRAMES;
  });
}
