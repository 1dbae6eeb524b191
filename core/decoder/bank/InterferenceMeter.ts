import {
  type BandHistory,
  findNearestSpectrum,
} from '@/core/decoder/band/BandHistory';
import {
  measureSidePower,
  selectSideBins,
  type SideBins,
} from '@/core/decoder/band/sideBins';
import { HISTORY_MASK } from '@/core/decoder/frames';
import { findNearestBin } from '@/core/decoder/passband';

import type { Demodulator } from './Demodulator';

export interface ClickSource {
  channel: { demodulator: Demodulator };
  /** Power of a click in our channel over the squared step of its amplitude. */
  gain: number;
}

/** 80 to 155 Hz from the tone: past its own sidebands, inside a CW filter. */
const STATIC_OFFSETS = [5, 6, 7, 8, 9, 10];
/** A channel passes 4.3 times the noise of a bin. The rest is a margin. */
const STATIC_GAIN = 3.4;
/** A step of 1 in a tone d Hz away makes a click of amplitude this / d. */
const CLICK_WIDTH_HZ = 16;

export function computeClickGain(distanceHz: number): number {
  return (CLICK_WIDTH_HZ / distanceHz) ** 2;
}

/** Measures the static and the other stations' key clicks in one channel. */
export class InterferenceMeter {
  clickSources: ClickSource[] = [];
  private sideBins: SideBins = { below: [], above: [] };

  constructor(private readonly band: BandHistory) {}

  /** Chooses the bins beside `toneHz` in which static is measured. */
  selectBins(meanPowers: Float64Array, toneHz: number): void {
    this.sideBins = selectSideBins(
      meanPowers,
      findNearestBin(toneHz),
      STATIC_OFFSETS,
    );
  }

  measurePower(frame: number): number {
    const { clickSources, sideBins } = this;
    const amplitudes = this.band.getSpectrum(findNearestSpectrum(frame));
    const powerBelow = measureSidePower(amplitudes, sideBins.below);
    const powerAbove = measureSidePower(amplitudes, sideBins.above);
    // Static is on both sides of the tone.
    let power =
      STATIC_GAIN * (powerBelow < powerAbove ? powerBelow : powerAbove);
    for (let index = 0; index < clickSources.length; index++) {
      const { channel, gain } = clickSources[index];
      power += gain * measureSquaredStep(channel.demodulator, frame);
    }
    return power;
  }
}

function measureSquaredStep(demodulator: Demodulator, frame: number): number {
  const { baseband } = demodulator;
  if (baseband.endFrame <= frame + 1) demodulator.extendBaseband(frame + 2);
  if (baseband.endFrame <= frame + 1 || frame <= baseband.startFrame) return 0;
  const before = baseband.power[(frame - 1) & HISTORY_MASK];
  const after = baseband.power[(frame + 1) & HISTORY_MASK];
  return before + after - 2 * Math.sqrt(before * after);
}
