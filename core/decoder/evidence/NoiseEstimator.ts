import {
  FRAMES_PER_BLOCK,
  HISTORY_MASK,
  MIN_POWER,
} from '@/core/decoder/frames';
import { computeQuantile } from '@/core/dsp/statistics';

import type { Baseband } from './Baseband';

export interface Levels {
  /** Noise power over the last seconds. */
  noisePower: number;
  /** Noise power around the current block; higher while a receiver's AGC recovers. */
  localNoisePower: number;
  peakPower: number;
}

const LONG_WINDOW_BLOCKS = 25;
const LOCAL_WINDOW_BLOCKS = 5;
/** Noise seldom exceeds this many times a block's two quietest frames; distortion of marks does. */
const MAX_NOISE_TO_TROUGH = 20;
/** Whatever lies 27 dB below the peak is clicks, echo or another station. */
const MAX_PEAK_TO_NOISE = 500;

/**
 * Measures noise at the tone itself, so inside any receiver filter, and through
 * marks as well as gaps: keying changes a carrier's amplitude and not its
 * phase, so the component in quadrature with the adjacent frames is noise.
 */
export class NoiseEstimator {
  private readonly noisePowers: number[] = [];
  private readonly peakPowers: number[] = [];
  private nextFrame: number;

  constructor(private readonly baseband: Baseband) {
    this.nextFrame = baseband.startFrame;
  }

  /** Returns the levels of the window that ends at `endFrame`. */
  measureLevels(endFrame: number): Levels {
    const { noisePowers, peakPowers } = this;
    while (this.nextFrame + FRAMES_PER_BLOCK < endFrame) this.measureBlock();
    const peakPower = Math.max(...peakPowers);
    return {
      noisePower: Math.max(
        computeQuantile(noisePowers, 0.5),
        peakPower / MAX_PEAK_TO_NOISE,
        MIN_POWER,
      ),
      localNoisePower: computeQuantile(
        noisePowers.slice(-LOCAL_WINDOW_BLOCKS),
        0.5,
      ),
      peakPower,
    };
  }

  private measureBlock(): void {
    const { real, imaginary, power } = this.baseband;
    let quadratureSum = 0;
    let peakPower = 0;
    let troughPower = Infinity;
    for (let count = 0; count < FRAMES_PER_BLOCK; count++) {
      const now = this.nextFrame++ & HISTORY_MASK;
      const before = (now - 1) & HISTORY_MASK;
      const after = (now + 1) & HISTORY_MASK;
      const axisReal = real[before] + real[after];
      const axisImaginary = imaginary[before] + imaginary[after];
      const cross = imaginary[now] * axisReal - real[now] * axisImaginary;
      const axisPower = axisReal * axisReal + axisImaginary * axisImaginary;
      quadratureSum += (cross * cross) / (axisPower + MIN_POWER);
      if (power[now] > peakPower) peakPower = power[now];
      troughPower = Math.min(troughPower, power[now] + power[after]);
    }
    appendToWindow(this.peakPowers, peakPower);
    // Digital silence says nothing about the noise that follows it.
    if (peakPower < MIN_POWER) return;
    const noisePower = (2 * quadratureSum) / FRAMES_PER_BLOCK;
    appendToWindow(
      this.noisePowers,
      Math.min(noisePower, MAX_NOISE_TO_TROUGH * troughPower),
    );
  }
}

function appendToWindow(window: number[], value: number): void {
  if (window.push(value) > LONG_WINDOW_BLOCKS) window.shift();
}
