import { BIN_WIDTH_HZ } from '@/core/decoder/passband';
import { interpolatePeak } from '@/core/dsp/interpolatePeak';

import type { EnvelopeReader } from './EnvelopeReader';

const MAX_TONE_ERROR_HZ = 6;

/**
 * Returns the share of the spectra at `markOffsets` that peak at `toneHz`, as
 * does the one before. A gliding tone passes through a frequency in one.
 */
export function measureSteadyFraction(
  reader: EnvelopeReader,
  toneHz: number,
  markOffsets: number[],
): number {
  const steadyOffsets = markOffsets
    .filter((offset) => isPeakAt(reader.getSpectrum(offset), toneHz))
    .filter((offset, index, offsets) => offsets[index - 1] === offset - 1);
  return steadyOffsets.length / markOffsets.length;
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
