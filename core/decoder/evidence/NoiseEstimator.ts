import {
  FRAMES_PER_BLOCK,
  HISTORY_MASK,
  MIN_POWER,
} from '@/core/decoder/frames';
import { computeQuantile } from '@/core/dsp/statistics';

import type { Baseband } from './Baseband';

/** Returns the power of broadband static in one frame. */
export type BurstMeter = (frame: number) => number;

export interface Levels {
  /** Noise power over the last seconds. */
  noisePower: number;
  /** Noise power around the current block; higher while a receiver's AGC recovers. */
  localNoisePower: number;
  /** Power that is there even in the gaps, such as hum or a carrier. */
  steadyPower: number;
  peakPower: number;
  localPeakPower: number;
}

/** Medians over 2.5 s and over 0.5 s. */
const LONG_WINDOW_BLOCKS = 25;
const LOCAL_WINDOW_BLOCKS = 5;
/**
 * 2 in gaps; less in marks, where the adjacent frames' noise adds to the
 * quadrature.
 */
const NOISE_TO_QUADRATURE = 1.8;
/**
 * Noise seldom exceeds this many times a block's two quietest frames;
 * distortion of marks does.
 */
const MAX_NOISE_TO_TROUGH = 20;
/**
 * A steady tone has no quadrature, so it is counted as noise of this many times
 * its power.
 */
const STEADY_TONE_MARGIN = 2;
/** Even slow Morse has a gap in this share of blocks. */
const GAP_QUANTILE = 0.1;
/** A peak that is not this far above the static beside it is static too. */
const MIN_PEAK_TO_BURST = 5;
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
  /** Energy of the two quietest adjacent frames of each block. */
  private readonly troughPowers: number[] = [];
  private nextFrame: number;

  constructor(
    private readonly baseband: Baseband,
    private readonly measureBurstPower: BurstMeter,
  ) {
    this.nextFrame = baseband.startFrame;
  }

  /** Returns the levels of the window that ends at `endFrame`. */
  measureLevels(endFrame: number): Levels {
    const { noisePowers, peakPowers } = this;
    while (this.nextFrame + FRAMES_PER_BLOCK < endFrame) this.measureBlock();
    const peakPower = Math.max(...peakPowers);
    const steadyPower = computeQuantile(this.troughPowers, GAP_QUANTILE) / 2;
    return {
      steadyPower,
      noisePower: Math.max(
        computeQuantile(noisePowers, 0.5),
        STEADY_TONE_MARGIN * steadyPower,
        peakPower / MAX_PEAK_TO_NOISE,
        MIN_POWER,
      ),
      localNoisePower: computeQuantile(
        noisePowers.slice(-LOCAL_WINDOW_BLOCKS),
        0.5,
      ),
      peakPower,
      localPeakPower: Math.max(...peakPowers.slice(-LOCAL_WINDOW_BLOCKS)),
    };
  }

  private measureBlock(): void {
    const { power } = this.baseband;
    let quadratureSum = 0;
    let troughPower = Infinity;
    let peakPower = 0;
    let peakFrame = this.nextFrame;
    for (let count = 0; count < FRAMES_PER_BLOCK; count++) {
      const frame = this.nextFrame++;
      const framePower = power[frame & HISTORY_MASK];
      quadratureSum += measureQuadraturePower(this.baseband, frame);
      troughPower = Math.min(
        troughPower,
        framePower + power[(frame + 1) & HISTORY_MASK],
      );
      if (framePower > peakPower) {
        peakPower = framePower;
        peakFrame = frame;
      }
    }
    const isStatic =
      peakPower < MIN_PEAK_TO_BURST * this.measureBurstPower(peakFrame);
    appendToWindow(this.peakPowers, isStatic ? 0 : peakPower);
    // Digital silence says nothing about the noise that follows it.
    if (peakPower < MIN_POWER) return;
    appendToWindow(this.troughPowers, troughPower);
    const noisePower = (NOISE_TO_QUADRATURE * quadratureSum) / FRAMES_PER_BLOCK;
    appendToWindow(
      this.noisePowers,
      Math.min(noisePower, MAX_NOISE_TO_TROUGH * troughPower),
    );
  }
}

function measureQuadraturePower(
  { real, imaginary }: Baseband,
  frame: number,
): number {
  const now = frame & HISTORY_MASK;
  const before = (frame - 1) & HISTORY_MASK;
  const after = (frame + 1) & HISTORY_MASK;
  const axisReal = real[before] + real[after];
  const axisImaginary = imaginary[before] + imaginary[after];
  const cross = imaginary[now] * axisReal - real[now] * axisImaginary;
  return (
    (cross * cross) /
    (axisReal * axisReal + axisImaginary * axisImaginary + MIN_POWER)
  );
}

function appendToWindow(window: number[], value: number): void {
  if (window.push(value) > LONG_WINDOW_BLOCKS) window.shift();
}
