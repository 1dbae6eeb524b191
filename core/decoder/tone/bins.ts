import {
  SPECTRUM_BIN_COUNT,
  SPECTRUM_BIN_WIDTH_HZ,
  SPECTRUM_MIN_HZ,
} from '@/core/dsp/spectrum';
import { clamp } from '@/core/dsp/statistics';

/** Bins beyond each end of the band, to measure the noise beside any tone. */
export const MARGIN_BINS = 5;
export const BIN_COUNT = SPECTRUM_BIN_COUNT + 2 * MARGIN_BINS;

export function convertBinToHz(bin: number): number {
  return SPECTRUM_MIN_HZ + (bin - MARGIN_BINS) * SPECTRUM_BIN_WIDTH_HZ;
}

/** Returns the bin inside the band that is nearest to `toneHz`. */
export function findNearestBin(toneHz: number): number {
  const bin = Math.round((toneHz - SPECTRUM_MIN_HZ) / SPECTRUM_BIN_WIDTH_HZ);
  return MARGIN_BINS + clamp(bin, 0, SPECTRUM_BIN_COUNT - 1);
}
