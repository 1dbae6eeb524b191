import { HISTORY_MASK, MIN_POWER } from '@/core/decoder/frames';
import { clamp, computeQuantile } from '@/core/dsp/statistics';

import type { Baseband } from './Baseband';
import { BLOCK_SAMPLES } from './KeyEvidence';

/** Returns the power of broadband static in one sample. */
type BurstMeter = (sample: number) => number;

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

export const NO_LEVELS: Levels = {
  noisePower: 0,
  localNoisePower: 0,
  steadyPower: 0,
  peakPower: 0,
  localPeakPower: 0,
};

/** Medians over 5 s, and over this many blocks on each side of the current one. */
const LONG_WINDOW_BLOCKS = 50;
const MEDIUM_RADIUS_BLOCKS = 6;
const LOCAL_RADIUS_BLOCKS = 2;
/** The long window changes slowly once it is half full, and is then measured this often. */
const LONG_UPDATE_BLOCKS = 4;
/** A medium-term median that differs from the long one by more is a change of gain. */
const MAX_CHANCE_RATIO = 1.4;
/** Per block: a reply 30 dB weaker is audible within a second. */
const PEAK_DECAY = 0.7;
/**
 * 2 in gaps; less in marks, where the adjacent samples' noise adds to the
 * quadrature.
 */
const NOISE_TO_QUADRATURE = 1.8;
/**
 * Noise seldom exceeds this many times a block's two quietest samples;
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
/** The input is taken to start after a gap, so a first dah of 2 s is no steady tone. */
const INITIAL_GAP_BLOCKS = 3;
/** A peak that is not this far above the static beside it is static too. */
const MIN_PEAK_TO_BURST = 5;
/** Whatever lies 27 dB below the peak is clicks, echo or another station. */
const MAX_PEAK_TO_NOISE = 500;

/**
 * Measures noise at the tone itself, so inside any receiver filter, and through
 * marks as well as gaps: keying changes a carrier's amplitude and not its
 * phase, so the component in quadrature with the adjacent samples is noise.
 */
export class NoiseEstimator {
  private readonly noisePowers: number[] = [];
  private readonly peakPowers: number[] = [];
  /** Energy of the two quietest adjacent samples of each block. */
  private readonly troughPowers = new Array<number>(INITIAL_GAP_BLOCKS).fill(0);
  private peakPower = MIN_POWER;
  private steadyPower = MIN_POWER;
  private longNoisePower = MIN_POWER;
  private blockCount = 0;
  private nextSample: number;

  constructor(
    private readonly baseband: Baseband,
    private readonly measureBurstPower: BurstMeter,
  ) {
    this.nextSample = baseband.startFrame;
  }

  /** Returns the levels around the block at `startSample`; call once for each block. */
  measureLevels(startSample: number): Levels {
    const { noisePowers, peakPowers } = this;
    while (this.nextSample + BLOCK_SAMPLES < this.baseband.endFrame)
      this.measureBlock();
    const center =
      peakPowers.length - (this.nextSample - startSample) / BLOCK_SAMPLES;
    const sliceAround = (values: number[], radius: number) =>
      values.slice(Math.max(0, center - radius), center + radius + 1);

    const localPeakPower = Math.max(
      ...sliceAround(peakPowers, LOCAL_RADIUS_BLOCKS),
    );
    this.peakPower = Math.max(localPeakPower, PEAK_DECAY * this.peakPower);
    if (
      peakPowers.length < LONG_WINDOW_BLOCKS / 2 ||
      this.blockCount++ % LONG_UPDATE_BLOCKS === 0
    ) {
      this.steadyPower = computeQuantile(this.troughPowers, GAP_QUANTILE) / 2;
      this.longNoisePower = computeMedianNoise(noisePowers);
    }
    const { steadyPower, longNoisePower } = this;
    const mediumNoisePower = computeMedianNoise(
      sliceAround(noisePowers, MEDIUM_RADIUS_BLOCKS),
    );
    const localNoisePower = computeMedianNoise(
      sliceAround(noisePowers, LOCAL_RADIUS_BLOCKS),
    );
    return {
      steadyPower,
      noisePower: Math.max(
        clamp(
          longNoisePower,
          mediumNoisePower / MAX_CHANCE_RATIO,
          mediumNoisePower * MAX_CHANCE_RATIO,
        ),
        STEADY_TONE_MARGIN * steadyPower,
        this.peakPower / MAX_PEAK_TO_NOISE,
        MIN_POWER,
      ),
      localNoisePower,
      peakPower: this.peakPower,
      localPeakPower,
    };
  }

  private measureBlock(): void {
    const { power } = this.baseband;
    let quadratureSum = 0;
    let troughPower = Infinity;
    let peakPower = 0;
    let peakSample = this.nextSample;
    for (let count = 0; count < BLOCK_SAMPLES; count++) {
      const sample = this.nextSample++;
      const samplePower = power[sample & HISTORY_MASK];
      quadratureSum += measureQuadraturePower(this.baseband, sample);
      troughPower = Math.min(
        troughPower,
        samplePower + power[(sample + 1) & HISTORY_MASK],
      );
      if (samplePower > peakPower) {
        peakPower = samplePower;
        peakSample = sample;
      }
    }
    const isStatic =
      peakPower < MIN_PEAK_TO_BURST * this.measureBurstPower(peakSample);
    appendToWindow(this.peakPowers, isStatic ? 0 : peakPower);
    appendToWindow(this.troughPowers, troughPower);
    const noisePower = (NOISE_TO_QUADRATURE * quadratureSum) / BLOCK_SAMPLES;
    appendToWindow(
      this.noisePowers,
      Math.min(noisePower, MAX_NOISE_TO_TROUGH * troughPower),
    );
  }
}

function measureQuadraturePower(
  { real, imaginary }: Baseband,
  sample: number,
): number {
  const now = sample & HISTORY_MASK;
  const before = (sample - 1) & HISTORY_MASK;
  const after = (sample + 1) & HISTORY_MASK;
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

/** Leaves out digital silence, which says nothing about the noise around it. */
function computeMedianNoise(powers: readonly number[]): number {
  return computeQuantile(
    powers.filter((power) => power > MIN_POWER),
    0.5,
  );
}
