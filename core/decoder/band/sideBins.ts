import { BIN_COUNT } from '@/core/decoder/passband';
import { clamp } from '@/core/dsp/statistics';

/** Three bins below a tone and three above it, in which noise is measured. */
export interface SideBins {
  below: number[];
  above: number[];
}

const BINS_PER_SIDE = 3;

/**
 * Returns the bins with the least `meanPowers` at the given `offsets` from
 * `toneBin`, which avoids other stations, carriers and hum.
 */
export function selectSideBins(
  meanPowers: Float64Array,
  toneBin: number,
  offsets: readonly number[],
): SideBins {
  const selectSide = (sign: number) =>
    offsets
      .map((offset) => clamp(toneBin + sign * offset, 1, BIN_COUNT - 1))
      .sort((first, second) => meanPowers[first] - meanPowers[second])
      .slice(0, BINS_PER_SIDE);
  return { below: selectSide(-1), above: selectSide(1) };
}

/** Returns the mean power of one side's `bins`. */
export function measureSidePower(
  amplitudes: Float32Array,
  bins: number[],
): number {
  const first = amplitudes[bins[0]];
  const second = amplitudes[bins[1]];
  const third = amplitudes[bins[2]];
  return (first * first + second * second + third * third) / BINS_PER_SIDE;
}
