import { BIN_WIDTH_HZ } from '@/core/decoder/passband';
import { interpolatePeak } from '@/core/dsp/interpolatePeak';

import type { EnvelopeReader } from './EnvelopeReader';

const MAX_TONE_ERROR_HZ = 6;
/** Noise and neighbours disturb most spectra of a weak station, but not this share. */
const MIN_STEADY_FRACTION = 0.15;

/**
 * Returns whether the spectra at `markOffsets` peak at `toneHz` twice in a row.
 * A chirp passes through a frequency in one.
 */
export function isSteadyTone(
  reader: EnvelopeReader,
  toneHz: number,
  markOffsets: number[],
): boolean {
  const steadyOffsets = markOffsets
    .filter((offset) => isPeakAt(reader.getSpectrum(offset), toneHz))
    .filter((offset, index, offsets) => offsets[index - 1] === offset - 1);
  return steadyOffsets.length >= MIN_STEADY_FRACTION * markOffsets.length;
}

function isPeakAt(amplitudes: Float32Array, toneHz: number): boolean {
  const lowerBin = Math.floor(toneHz / BIN_WIDTH_HZ);
  const bin =
    amplitudes[lowerBin] > amplitudes[lowerBin + 1] ? lowerBin : lowerBin + 1;
  return (
    amplitudes[bin] > Math.max(amplitudes[bin - 1], amplitudes[bin + 1]) &&
    Math.abs(interpolatePeak(amplitudes, bin) * BIN_WIDTH_HZ - toneHz) <
      MAX_TONE_ERROR_HZ
  );
}
