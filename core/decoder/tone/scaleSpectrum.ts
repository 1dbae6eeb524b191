import { MIN_POWER } from '@/core/decoder/frames';
import { SPECTRUM_BIN_COUNT } from '@/core/dsp/spectrum';
import { clamp, computeQuantile } from '@/core/dsp/statistics';

import { MARGIN_BINS } from './bins';

/** Power ratio between display values 1 and 0: 30 dB. */
const DISPLAY_RANGE = 1000;

/**
 * Maps bin powers to display values, 0 at the band's median or 30 dB below its
 * peak.
 */
export function scaleSpectrum(powers: Float64Array): Float32Array {
  const inBand = powers.subarray(MARGIN_BINS, MARGIN_BINS + SPECTRUM_BIN_COUNT);
  const floor = Math.max(
    computeQuantile(inBand, 0.5),
    Math.max(...inBand) / DISPLAY_RANGE,
    MIN_POWER,
  );
  return new Float32Array(
    inBand.map((power) =>
      clamp(
        Math.log(Math.max(power, floor) / floor) / Math.log(DISPLAY_RANGE),
        0,
        1,
      ),
    ),
  );
}
