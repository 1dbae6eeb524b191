import { mapPacked } from '@/core/collections/mapPacked';
import { MIN_POWER } from '@/core/decoder/frames';
import { BIN_COUNT, BIN_WIDTH_HZ } from '@/core/decoder/passband';
import { interpolatePeak } from '@/core/dsp/interpolatePeak';

import { type BandHistory, SPECTRA_PER_BLOCK } from './BandHistory';

/** A narrow spectral peak, which may be a keyed tone. */
export interface Peak {
  toneHz: number;
  /** Mean power, without that of a steady carrier. */
  power: number;
}

/** Three seconds lift a -16 dB signal clear of the variation of noise. */
export const SURVEY_BLOCKS = 30;
/** Bins on each side of a peak in which its floor is sought. */
const FLOOR_RADIUS_BINS = 4;
/** Height of a peak in units of its floor: three deviations of noise. */
const MIN_PROMINENCE = 0.5;
/** Peak over floor that noise seldom reaches within one block. */
const MIN_BLOCK_PEAK_RATIO = 14;
/**
 * Keying changes the amplitude within 100 ms, and a carrier does not. The mean
 * power of Morse at any speed is at most this many times the squared change.
 */
const MAX_POWER_TO_CHANGE = 4;

/** Keying sidebands d Hz from a tone have about (this / d)² of its power. */
export const SIDEBAND_WIDTH_HZ = 8;
/** From 300 Hz, above a room's rumble. 220 Hz are wider than any keyed tone. */
const FIRST_CEILING_BIN = 19;
const CEILING_SPAN_BINS = 14;
/**
 * A peak this far below the noise elsewhere in the band is inaudible: it has
 * leaked through the stopband of the receiver's filter.
 */
const MIN_PEAK_TO_CEILING = 0.01;

const createBinSums = () => ({
  powers: new Float64Array(BIN_COUNT),
  changes: new Float64Array(BIN_COUNT),
});

/** Averages the spectra of the last seconds, and finds their peaks. */
export class BandSurvey {
  private readonly blocks = Array.from(
    { length: SURVEY_BLOCKS },
    createBinSums,
  );
  private readonly totals = createBinSums();
  /** Mean power of each bin. */
  readonly powers = this.totals.powers;
  /** The part of `powers` that is not a steady carrier. */
  readonly keyedPowers = new Float64Array(BIN_COUNT);
  /** The peaks of `keyedPowers`, strongest first. */
  peaks: Peak[] = [];
  /** Those of the latest block, which show a station between its neighbours' marks. */
  blockPeaks: Peak[] = [];
  private blockCount = 0;

  constructor(private readonly band: BandHistory) {}

  /** Takes in the band's latest block. */
  update(): void {
    const block = this.blocks[this.blockCount++ % SURVEY_BLOCKS];
    this.replaceBlock(block);
    this.removeRoundingError(this.blockCount % BIN_COUNT);
    const minPower = MIN_PEAK_TO_CEILING * this.measureNoiseCeiling();
    const filledFraction = Math.min(1, this.blockCount / SURVEY_BLOCKS);
    this.peaks = this.findPeaks(
      this.keyedPowers,
      1 + MIN_PROMINENCE / Math.sqrt(filledFraction),
      minPower,
    );
    this.blockPeaks = this.findPeaks(
      block.powers,
      MIN_BLOCK_PEAK_RATIO,
      minPower,
    );
  }

  /** Returns whether the keying sidebands of a stronger peak could make `peak`. */
  isWithinSidebands({ toneHz, power }: Peak): boolean {
    return this.peaks.some(
      (other) =>
        other.power > power &&
        other.power * SIDEBAND_WIDTH_HZ ** 2 >
          power * (other.toneHz - toneHz) ** 2,
    );
  }

  /** Returns whether a steady carrier holds most of the power of `bin`. */
  hasCarrier(bin: number): boolean {
    return 2 * this.keyedPowers[bin] < this.powers[bin];
  }

  /** Returns the highest power that a whole stretch of the band reaches. */
  private measureNoiseCeiling(): number {
    const { keyedPowers } = this;
    let ceiling = 0;
    for (
      let start = FIRST_CEILING_BIN;
      start < BIN_COUNT - CEILING_SPAN_BINS;
      start += 2
    ) {
      let floor = Infinity;
      for (
        let bin = start;
        bin <= start + CEILING_SPAN_BINS && floor > ceiling;
        bin++
      ) {
        if (keyedPowers[bin] < floor) floor = keyedPowers[bin];
      }
      if (floor > ceiling) ceiling = floor;
    }
    return ceiling;
  }

  private replaceBlock(block: ReturnType<typeof createBinSums>): void {
    const { band, keyedPowers } = this;
    const { powers, changes } = this.totals;
    const { powers: blockPowers, changes: blockChanges } = block;
    const [earlierA, , earlierC, , a, b, c, d] = Array.from(
      { length: 2 * SPECTRA_PER_BLOCK },
      (_, offset) =>
        band.getSpectrum(band.spectrumCount - 2 * SPECTRA_PER_BLOCK + offset),
    );
    const weight = 1 / (SURVEY_BLOCKS * SPECTRA_PER_BLOCK);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const first = a[bin];
      const second = b[bin];
      const third = c[bin];
      const fourth = d[bin];
      const firstStep = first - earlierA[bin];
      const thirdStep = third - earlierC[bin];
      const power =
        weight *
        (first * first + second * second + third * third + fourth * fourth);
      const change =
        2 * weight * (firstStep * firstStep + thirdStep * thirdStep);
      const totalPower = (powers[bin] += power - blockPowers[bin]);
      const maxKeyedPower =
        MAX_POWER_TO_CHANGE * (changes[bin] += change - blockChanges[bin]);
      keyedPowers[bin] =
        totalPower < maxKeyedPower ? totalPower : maxKeyedPower;
      blockPowers[bin] = power;
      blockChanges[bin] = change;
    }
  }

  /** A running sum would keep the rounding error of one very loud block for ever. */
  private removeRoundingError(bin: number): void {
    const { powers, changes } = this.totals;
    powers[bin] = 0;
    changes[bin] = 0;
    this.blocks.forEach((block) => {
      powers[bin] += block.powers[bin];
      changes[bin] += block.changes[bin];
    });
  }

  private findPeaks(
    powers: Float64Array,
    minRatio: number,
    minPower: number,
  ): Peak[] {
    return mapPacked(
      findPeakBins(powers, minRatio).filter(
        (bin) => this.keyedPowers[bin] > minPower,
      ),
      (bin) => ({
        toneHz: interpolatePeak(powers, bin) * BIN_WIDTH_HZ,
        power: this.keyedPowers[bin],
      }),
    ).sort((first, second) => second.power - first.power);
  }
}

/**
 * Returns the local maxima that are `minRatio` times the floor on both sides,
 * so that the edge of a receiver's passband is no peak.
 */
export function findPeakBins(powers: Float64Array, minRatio: number): number[] {
  const bins: number[] = [];
  const endBin = BIN_COUNT - FLOOR_RADIUS_BINS;
  let power = powers[FLOOR_RADIUS_BINS - 1];
  let nextPower = powers[FLOOR_RADIUS_BINS];
  for (let bin = FLOOR_RADIUS_BINS; bin < endBin; bin++) {
    const isRising = nextPower > power;
    power = nextPower;
    nextPower = powers[bin + 1];
    if (!isRising || nextPower > power) continue;
    const floor = power / minRatio;
    if (
      floor > MIN_POWER &&
      (powers[bin - 2] < floor ||
        powers[bin - 3] < floor ||
        powers[bin - 4] < floor) &&
      (powers[bin + 2] < floor ||
        powers[bin + 3] < floor ||
        powers[bin + 4] < floor)
    ) {
      bins.push(bin);
    }
  }
  return bins;
}
