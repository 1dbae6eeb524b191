import { mapPacked } from '@/core/collections/mapPacked';
import { HISTORY_MASK, MIN_POWER } from '@/core/decoder/frames';
import { createComplexArray } from '@/core/dsp/complexArray';
import { applyFft } from '@/core/dsp/fft';
import { clamp } from '@/core/dsp/statistics';

import type { Baseband } from './Baseband';

/** Bins of 0.78 Hz. The spectrum is circular, as the baseband's frequency is. */
const FFT_LENGTH = 128;
const BIN_MASK = FFT_LENGTH - 1;
const HOP_SAMPLES = 40;
/** Per hop: the sums remember about 4 s. */
const SCORE_DECAY = 0.9;
/** Drift rates in bins per hop: steps of 0.5 Hz/s, up to 4 Hz/s each way. */
const DRIFT_STEP = 0.25;
const MAX_DRIFT_STEPS = 8;
/** Most stations do not drift: a drifting line must score this much more. */
const DRIFT_PENALTY = 8;
/** The carrier is within this many bins, 20 Hz, of the filter's centre. */
const SEARCH_RADIUS_BINS = 26;
/** Samples are limited to this many times the mean power, against static. */
const LIMITER_POWER_RATIO = 4;
/** Noise alone seldom gives a line this score. */
const MIN_SIGNIFICANT_SCORE = 22;

const WINDOW = Array.from({ length: FFT_LENGTH }, (_, index) =>
  Math.sin((Math.PI * (index + 0.5)) / FFT_LENGTH),
);

/** A frequency that changes linearly with time. */
interface CarrierLine {
  centerSample: number;
  /** Cycles per sample at `centerSample`, and its change per sample. */
  frequency: number;
  drift: number;
  isSignificant: boolean;
}

/**
 * Finds a weak, possibly drifting carrier: sums the baseband's spectrogram along
 * straight lines of several slopes, and takes the line with the highest sum.
 */
export class CarrierLineFinder {
  line: CarrierLine;
  private nextEndSample: number;
  private hopCount = 0;
  private readonly spectrum = createComplexArray(FFT_LENGTH);
  /** Each bin's power over the mean, less 1. */
  private readonly excesses = new Float64Array(FFT_LENGTH);
  /** For each drift rate, the sums indexed by the line's bin at hop 0. */
  private readonly scores = Array.from(
    { length: 2 * MAX_DRIFT_STEPS + 1 },
    () => new Float64Array(FFT_LENGTH),
  );

  constructor(
    private readonly input: Baseband,
    startSample: number,
    frequency: number,
  ) {
    this.nextEndSample = startSample + HOP_SAMPLES;
    this.line = {
      centerSample: startSample,
      frequency,
      drift: 0,
      isSignificant: false,
    };
  }

  /** Reads the input up to `endSample`. `centerFrequency` is in cycles per sample. */
  update(endSample: number, centerFrequency: number): void {
    if (this.nextEndSample > endSample) return;
    for (; this.nextEndSample <= endSample; this.nextEndSample += HOP_SAMPLES) {
      this.measureSpectrum(this.nextEndSample - FFT_LENGTH);
      this.accumulateSpectrum();
    }
    this.line = this.findBestLine(centerFrequency * FFT_LENGTH);
  }

  private measureSpectrum(startSample: number): void {
    const { input, excesses } = this;
    const { real, imaginary } = this.spectrum;
    const maxPower =
      (LIMITER_POWER_RATIO / FFT_LENGTH) *
      input.sumPower(startSample, startSample + FFT_LENGTH);
    let energy = MIN_POWER;
    for (let offset = 0; offset < FFT_LENGTH; offset++) {
      const index = (startSample + offset) & HISTORY_MASK;
      const power = input.power[index];
      const gain = WINDOW[offset] * (power > maxPower ? maxPower / power : 1);
      real[offset] = gain * input.real[index];
      imaginary[offset] = gain * input.imaginary[index];
      energy += gain * gain * power;
    }
    applyFft(this.spectrum);
    for (let bin = 0; bin < FFT_LENGTH; bin++) {
      excesses[bin] =
        (real[bin] * real[bin] + imaginary[bin] * imaginary[bin]) / energy - 1;
    }
  }

  private accumulateSpectrum(): void {
    const { excesses } = this;
    this.hopCount++;
    this.scores.forEach((scores, index) => {
      const shift = this.hopCount * DRIFT_STEP * (index - MAX_DRIFT_STEPS);
      const wholeShift = Math.floor(shift);
      const fraction = shift - wholeShift;
      let lower = excesses[wholeShift & BIN_MASK];
      for (let bin = 0; bin < FFT_LENGTH; bin++) {
        const upper = excesses[(bin + wholeShift + 1) & BIN_MASK];
        scores[bin] =
          SCORE_DECAY * scores[bin] + lower + fraction * (upper - lower);
        lower = upper;
      }
    });
  }

  private findBestLine(centerBin: number): CarrierLine {
    let bestScore = -Infinity;
    let bestSteps = 0;
    let bestBin = 0;
    for (let steps = -MAX_DRIFT_STEPS; steps <= MAX_DRIFT_STEPS; steps++) {
      const scores = this.scores[steps + MAX_DRIFT_STEPS];
      const penalty = steps === 0 ? 0 : DRIFT_PENALTY;
      const center = Math.round(centerBin - this.hopCount * DRIFT_STEP * steps);
      for (
        let offset = -SEARCH_RADIUS_BINS;
        offset <= SEARCH_RADIUS_BINS;
        offset++
      ) {
        const score = scores[(center + offset) & BIN_MASK] - penalty;
        if (score <= bestScore) continue;
        bestScore = score;
        bestSteps = steps;
        bestBin = center + offset;
      }
    }

    const scores = this.scores[bestSteps + MAX_DRIFT_STEPS];
    const [below, peak, above] = mapPacked([-1, 0, 1], (offset) =>
      Math.sqrt(Math.max(0, scores[(bestBin + offset) & BIN_MASK])),
    );
    const vertex =
      (above - below) / (2 * (2 * peak - above - below) + Number.EPSILON);
    const binsPerHop = DRIFT_STEP * bestSteps;
    return {
      centerSample: this.nextEndSample - HOP_SAMPLES - FFT_LENGTH / 2,
      frequency:
        (bestBin + clamp(vertex, -0.5, 0.5) + this.hopCount * binsPerHop) /
        FFT_LENGTH,
      drift: binsPerHop / (FFT_LENGTH * HOP_SAMPLES),
      isSignificant: bestScore > MIN_SIGNIFICANT_SCORE,
    };
  }
}
