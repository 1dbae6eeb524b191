import { MIN_POWER } from '@/core/decoder/frames';
import {
  BIN_COUNT,
  FIRST_TONE_BIN,
  LAST_TONE_BIN,
} from '@/core/decoder/passband';
import { computeQuantile } from '@/core/dsp/statistics';

import type { BandHistory } from './BandHistory';

/** Power ratio between display values 1 and 0: 30 dB. */
const DISPLAY_RANGE = 1000;
/** The median is taken over every so many bins, since adjacent ones overlap. */
const MEDIAN_STRIDE = 3;

/**
 * Returns the mean of the spectra from `startIndex` on as display values, with
 * 0 at the band's median or 30 dB below its peak.
 */
export function scaleSpectrum(
  band: BandHistory,
  startIndex: number,
): Float32Array {
  const values = new Float32Array(BIN_COUNT);
  for (let index = startIndex; index < band.spectrumCount; index++) {
    const amplitudes = band.getSpectrum(index);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const amplitude = amplitudes[bin];
      values[bin] += amplitude * amplitude;
    }
  }
  const sampledPowers: number[] = [];
  let peakPower = 0;
  for (let bin = FIRST_TONE_BIN; bin <= LAST_TONE_BIN; bin++) {
    const power = values[bin];
    if (power > peakPower) peakPower = power;
    if (bin % MEDIAN_STRIDE === 0) sampledPowers.push(power);
  }
  const floor = Math.max(
    computeQuantile(sampledPowers, 0.5),
    peakPower / DISPLAY_RANGE,
    MIN_POWER,
  );
  const scale = 1 / Math.log(DISPLAY_RANGE);
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const ratio = values[bin] / floor;
    values[bin] =
      ratio <= 1 ? 0 : ratio >= DISPLAY_RANGE ? 1 : scale * Math.log(ratio);
  }
  return values;
}
