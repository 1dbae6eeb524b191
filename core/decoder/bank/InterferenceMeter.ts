import {
  type BandHistory,
  findNearestSpectrum,
  MAX_BACKLOG_FRAMES,
} from '@/core/decoder/band/BandHistory';
import {
  measureSidePower,
  selectSideBins,
  type SideBins,
} from '@/core/decoder/band/sideBins';
import type { Baseband } from '@/core/decoder/evidence/Baseband';
import {
  type FrameRange,
  HISTORY_FRAMES,
  HISTORY_MASK,
} from '@/core/decoder/frames';

import type { Demodulator } from './Demodulator';
import { isLeakage } from './isLeakage';

export interface Interferer {
  channel: { demodulator: Demodulator };
  /** Power of a click in our channel over the squared step of its amplitude. */
  clickGain: number;
  /** Most power that its tone or a harmonic may have in our channel, over its own. */
  toneGain: number;
}

/** 80 Hz from the tone: past its own sidebands, inside a CW filter. */
const FIRST_STATIC_OFFSET = 5;
/** A channel passes 4.3 times the noise of a bin. The rest is a margin. */
const STATIC_GAIN = 3.4;
/** Soft keying makes weaker clicks. One is at most this many times its power in a bin. */
const MAX_CLICK_GAIN = 25;

/** Measures the static and the other stations' leakage in one channel. */
export class InterferenceMeter {
  private interferers: Interferer[] = [];
  private sideBins: SideBins = { below: [], above: [] };
  /** Power that the interferers may explain, for each measured frame. */
  private readonly leakagePowers = new Float32Array(HISTORY_FRAMES);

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

  /** A new interferer has been keying for a while, so `pastFrames` are measured again. */
  setInterferers(interferers: Interferer[], pastFrames: FrameRange): void {
    const hasNew = interferers.some(
      ({ channel, toneGain }) =>
        toneGain > 0 &&
        !this.interferers.some((known) => known.channel === channel),
    );
    this.interferers = interferers;
    for (let frame = pastFrames[0]; hasNew && frame < pastFrames[1]; frame++) {
      this.measurePower(frame);
    }
  }

  /** Returns whether the interferers explain a word's `marks` in `baseband`. */
  isLeakage(baseband: Baseband, marks: readonly FrameRange[]): boolean {
    const isInHistory = marks[0][0] > baseband.endFrame - MAX_BACKLOG_FRAMES;
    return (
      this.interferers.length > 0 &&
      isInHistory &&
      isLeakage(baseband.power, this.leakagePowers, marks)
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
    let tonePower = 0;
    for (let index = 0; index < interferers.length; index++) {
      const { channel, clickGain, toneGain } = interferers[index];
      const before = channel.demodulator.getAdjacentPower(frame, -1);
      const after = channel.demodulator.getAdjacentPower(frame, 1);
      clickPower +=
        clickGain * (before + after - 2 * Math.sqrt(before * after));
      tonePower += toneGain * after;
    }
    if (clickPower > maxPower) clickPower = maxPower;
    this.leakagePowers[frame & HISTORY_MASK] = clickPower + tonePower;
    return clickPower;
  }
}
