import { FRAMES_PER_BLOCK, MIN_POWER } from '@/core/decoder/frames';

import { type BandHistory, FRAMES_PER_SPECTRUM } from './BandHistory';
import { BIN_COUNT, convertBinToHz, MARGIN_BINS } from './bins';

/** A narrow spectral peak whose level changes as a keyed tone's does. */
export interface Peak {
  toneHz: number;
  /** Mean power of the keyed part, without noise or a steady carrier. */
  power: number;
}

/** Two seconds lift a -12 dB signal well clear of the noise's variation. */
export const PEAK_WINDOW_FRAMES = 200;
const WINDOW_BLOCKS = PEAK_WINDOW_FRAMES / FRAMES_PER_BLOCK;
/** Height of a peak, in units of the floor beside it; four deviations of noise. */
const MIN_PROMINENCE = 0.65;
/** Not even speech or static reaches this height by chance. */
const CERTAIN_PROMINENCE = 5;
/** Keying changes the level within 100 ms, and fading does not. */
const KEYING_LAG_FRAMES = 10;
/** Squared change of amplitude over power: 0.5 at 5 WPM, 0 for a carrier. */
const MIN_MODULATION = 0.15;
/** Turns that change into the keyed power, for a tone on top of a carrier. */
const MODULATION_GAIN = 2;

interface BlockSums {
  powers: Float64Array;
  changes: Float64Array;
}

const createBlockSums = (): BlockSums => ({
  powers: new Float64Array(BIN_COUNT),
  changes: new Float64Array(BIN_COUNT),
});

/** Finds the keyed tones of the last two seconds. */
export class PeakFinder {
  private readonly blocks = Array.from(
    { length: WINDOW_BLOCKS },
    createBlockSums,
  );
  private readonly totals = createBlockSums();
  private blockCount = 0;

  constructor(private readonly band: BandHistory) {}

  /** Takes in the band's latest block and returns the peaks, strongest first. */
  findPeaks(): Peak[] {
    this.slideWindow();
    const peaks: Peak[] = [];
    for (let bin = MARGIN_BINS; bin < BIN_COUNT - MARGIN_BINS; bin++) {
      const peak = this.measurePeak(bin);
      if (peak) peaks.push(peak);
    }
    return peaks.sort((first, second) => second.power - first.power);
  }

  private slideWindow(): void {
    const block = this.blocks[this.blockCount++ % WINDOW_BLOCKS];
    this.addToTotals(block, -1);
    this.sumLatestBlock(block);
    this.addToTotals(block, 1);
  }

  private addToTotals(block: BlockSums, sign: number): void {
    const { powers, changes } = this.totals;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      powers[bin] += sign * block.powers[bin];
      changes[bin] += sign * block.changes[bin];
    }
  }

  private sumLatestBlock({ powers, changes }: BlockSums): void {
    powers.fill(0);
    changes.fill(0);
    const weight = FRAMES_PER_SPECTRUM / PEAK_WINDOW_FRAMES;
    const endFrame = this.band.frameCount;
    for (
      let frame = endFrame - FRAMES_PER_BLOCK;
      frame < endFrame;
      frame += FRAMES_PER_SPECTRUM
    ) {
      const current = this.band.getSpectrum(frame);
      const earlier = this.band.getSpectrum(frame - KEYING_LAG_FRAMES);
      for (let bin = 0; bin < BIN_COUNT; bin++) {
        const power = current[bin];
        const earlierPower = earlier[bin];
        powers[bin] += weight * power;
        changes[bin] +=
          weight * (power + earlierPower - 2 * Math.sqrt(power * earlierPower));
      }
    }
  }

  private measurePeak(bin: number): Peak | null {
    const { powers, changes } = this.totals;
    const power = powers[bin];
    if (power <= powers[bin - 1] || power < powers[bin + 1]) return null;
    // The higher side, so that the edge of a receiver's passband is no peak.
    const floor = Math.max(
      Math.min(powers[bin - 2], powers[bin - 3], powers[bin - 4]),
      Math.min(powers[bin + 2], powers[bin + 3], powers[bin + 4]),
      MIN_POWER,
    );
    const prominence = (power - floor) / floor;
    if (prominence < MIN_PROMINENCE) return null;
    const chanceProminence = MIN_PROMINENCE / this.measureEvenness(bin);
    if (prominence < Math.min(chanceProminence, CERTAIN_PROMINENCE)) {
      return null;
    }
    if (changes[bin] < MIN_MODULATION * power) return null;
    return {
      toneHz: convertBinToHz(bin + interpolatePeak(powers, bin)),
      power: Math.min(power - floor, MODULATION_GAIN * changes[bin]),
    };
  }

  /**
   * Returns the share of the window that the noise beside `bin` fills. A static
   * crash, or noise after silence, averages less and has higher chance peaks.
   */
  private measureEvenness(bin: number): number {
    let sum = 0;
    let squareSum = 0;
    for (let index = 0; index < WINDOW_BLOCKS; index++) {
      const { powers } = this.blocks[index];
      const power =
        powers[bin - 3] +
        powers[bin - 2] +
        powers[bin + 2] +
        powers[bin + 3] +
        MIN_POWER;
      sum += power;
      squareSum += power * power;
    }
    return (sum * sum) / (squareSum * WINDOW_BLOCKS);
  }
}

/** Returns the offset from `bin` of the vertex of a parabola in log power. */
function interpolatePeak(powers: Float64Array, bin: number): number {
  const below = Math.log(Math.max(powers[bin - 1], MIN_POWER) / powers[bin]);
  const above = Math.log(Math.max(powers[bin + 1], MIN_POWER) / powers[bin]);
  return (0.5 * (below - above)) / (below + above);
}
