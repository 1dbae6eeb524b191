import { MIN_POWER } from '@/core/decoder/frames';
import {
  BIN_COUNT,
  findNearestBin,
  MAX_TONE_HZ,
  MIN_TONE_HZ,
} from '@/core/decoder/passband';
import { computeQuantile } from '@/core/dsp/statistics';

import type { BandHistory } from './BandHistory';

/** Power ratio between display values 1 and 0: 30 dB. */
const DISPLAY_RANGE = 1000;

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
  const inBand = values.subarray(
    findNearestBin(MIN_TONE_HZ),
    findNearestBin(MAX_TONE_HZ) + 1,
  );
  const floor = Math.max(
    computeQuantile(inBand, 0.5),
    Math.max(...inBand) / DISPLAY_RANGE,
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
