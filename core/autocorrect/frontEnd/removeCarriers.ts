import { type ComplexArray, computePowers } from '@/core/dsp/complexArray';
import { computeSum } from '@/core/dsp/statistics';

import { Periodogram } from './Periodogram';
import { isolateFrequency, smoothValues } from './smoothing';

const MAX_CARRIER_COUNT = 3;
/** In cycles per frame: 3 Hz at 20 WPM. A closer line is the station's own. */
const MIN_CARRIER_OFFSET = 0.045;
const NOTCH_RADIUS_FRAMES = 96;
/** A line is steady if its removal lowers the density to this fraction. */
const MAX_DENSITY_RATIO = 0.92;

const periodogram = new Periodogram(256, 2048);

/**
 * Sums the square roots of the magnitudes. Removing a steady line empties the
 * gaps, which lowers this sum; removing a keyed line fills them, which raises it.
 */
function measureDensity(values: ComplexArray): number {
  return computeSum(
    computePowers(values).map((power) => Math.sqrt(Math.sqrt(power))),
  );
}

function applyNotch(values: ComplexArray, frequency: number): ComplexArray {
  const line = isolateFrequency(values, frequency, NOTCH_RADIUS_FRAMES);
  // Near either end, part of the average lies outside the signal.
  const coverage = smoothValues(
    values.real.map(() => 1),
    NOTCH_RADIUS_FRAMES,
  );
  const subtractLine = (part: keyof ComplexArray) =>
    values[part].map(
      (value, frame) => value - line[part][frame] / coverage[frame],
    );
  return { real: subtractLine('real'), imaginary: subtractLine('imaginary') };
}

/**
 * Subtracts steady carriers and hum lines from `passband`, except at
 * `stationFrequencies`, which are in cycles per frame.
 */
export function removeCarriers(
  passband: ComplexArray,
  stationFrequencies: readonly number[],
): ComplexArray {
  const isAwayFromStation = (frequency: number) =>
    stationFrequencies.every((stationFrequency) => {
      const offset = frequency - stationFrequency;
      return Math.abs(offset - Math.round(offset)) > MIN_CARRIER_OFFSET;
    });
  let result = passband;
  for (let count = 0; count < MAX_CARRIER_COUNT; count++) {
    const frequency = periodogram.findPeakFrequency(result, isAwayFromStation);
    const notched = applyNotch(result, frequency);
    if (measureDensity(notched) >= MAX_DENSITY_RATIO * measureDensity(result)) {
      break;
    }
    result = notched;
  }
  return result;
}
