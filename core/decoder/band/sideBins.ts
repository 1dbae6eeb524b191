import {
  BIN_COUNT,
  BIN_WIDTH_HZ,
  findNearestBin,
} from '@/core/decoder/passband';
import { clamp } from '@/core/dsp/statistics';

/** Three bins below a tone and three above it, in which noise is measured. */
export interface SideBins {
  below: number[];
  above: number[];
}

const BINS_PER_SIDE = 3;
const CANDIDATES_PER_SIDE = 5;
/** Half the width of a keyed tone's main lobe. */
const TONE_RADIUS_HZ = 35;

/**
 * Returns bins from `firstOffset` away from `toneHz` that are clear of the other
 * stations. Of those it takes the least `meanPowers`, which avoids hum.
 */
export function selectSideBins(
  meanPowers: Float64Array,
  toneHz: number,
  firstOffset: number,
  otherTonesHz: readonly number[],
): SideBins {
  const selectSide = (step: number) => {
    const bins: number[] = [];
    for (
      let bin = findNearestBin(toneHz) + step * firstOffset;
      bins.length < CANDIDATES_PER_SIDE;
      bin += step
    ) {
      if (
        otherTonesHz.every(
          (otherHz) => Math.abs(bin * BIN_WIDTH_HZ - otherHz) > TONE_RADIUS_HZ,
        )
      ) {
        bins.push(clamp(bin, 1, BIN_COUNT - 1));
      }
    }
    return bins
      .sort((first, second) => meanPowers[first] - meanPowers[second])
      .slice(0, BINS_PER_SIDE);
  };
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
