import {
  type BandHistory,
  findNearestSpectrum,
} from '@/core/decoder/band/BandHistory';
import {
  measureSidePower,
  selectSideBins,
  type SideBins,
} from '@/core/decoder/band/sideBins';
import { HISTORY_FRAMES, HISTORY_MASK } from '@/core/decoder/frames';

import type { Demodulator } from './Demodulator';

export interface Interferer {
  channel: { demodulator: Demodulator };
  /** An idle channel is silent past the end of its baseband. */
  isIdle: boolean;
  /** Power of a click in our channel over the squared step of its amplitude. */
  clickGain: number;
  /** Most power that its harmonic may have in our channel, over its own. */
  harmonicGain: number;
}

/** 80 Hz from the tone: past its own sidebands, inside a CW filter. */
const FIRST_STATIC_OFFSET = 5;
/** A channel passes 4.3 times the noise of a bin. The rest is a margin. */
const STATIC_GAIN = 3.4;
/** Soft keying makes weaker clicks. One is at most this many times its power in a bin. */
const MAX_CLICK_GAIN = 25;

/** Measures the static and the other stations' leakage in one channel. */
export class InterferenceMeter {
  interferers: Interferer[] = [];
  private sideBins: SideBins = { below: [], above: [] };
  /** Power that clicks and harmonics may explain, for each measured frame. */
  readonly leakagePowers = new Float32Array(HISTORY_FRAMES);

  constructor(private readonly band: BandHistory) {}

  /** Chooses the bins beside `toneHz` in which static is measured. */
  selectBins(
    meanPowers: Float64Array,
    toneHz: number,
    otherTonesHz: number[],
  ): void {
    this.sideBins = selectSideBins(
      meanPowers,
      toneHz,
      FIRST_STATIC_OFFSET,
      otherTonesHz,
    );
  }

  /** Returns the power of static and key clicks in `frame`. */
  measurePower(frame: number): number {
    const { sideBins } = this;
    const amplitudes = this.band.getSpectrum(findNearestSpectrum(frame));
    const powerBelow = measureSidePower(amplitudes, sideBins.below);
    const powerAbove = measureSidePower(amplitudes, sideBins.above);
    // Static is on both sides of the tone, and a click on at least one.
    const lowerPower = powerBelow < powerAbove ? powerBelow : powerAbove;
    const higherPower = powerBelow + powerAbove - lowerPower;
    return (
      STATIC_GAIN * lowerPower +
      this.measureClicks(frame, MAX_CLICK_GAIN * higherPower)
    );
  }

  private measureClicks(frame: number, maxPower: number): number {
    const { interferers } = this;
    let clickPower = 0;
    let harmonicPower = 0;
    for (let index = 0; index < interferers.length; index++) {
      const { channel, isIdle, clickGain, harmonicGain } = interferers[index];
      const { baseband } = channel.demodulator;
      if (!isIdle && baseband.endFrame <= frame + 1)
        channel.demodulator.extendBaseband(frame + 2);
      if (baseband.endFrame <= frame + 1 || frame <= baseband.startFrame)
        continue;
      const before = baseband.power[(frame - 1) & HISTORY_MASK];
      const after = baseband.power[(frame + 1) & HISTORY_MASK];
      clickPower +=
        clickGain * (before + after - 2 * Math.sqrt(before * after));
      harmonicPower += harmonicGain * after;
    }
    if (clickPower > maxPower) clickPower = maxPower;
    this.leakagePowers[frame & HISTORY_MASK] = clickPower + harmonicPower;
    return clickPower;
  }
}
