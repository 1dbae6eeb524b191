import { MIN_POWER } from '@/core/decoder/frames';
import { BIN_WIDTH_HZ, findNearestBin } from '@/core/decoder/passband';
import { computeQuantile } from '@/core/dsp/statistics';

import { type BandHistory, SPECTRUM_MASK } from './BandHistory';
import type { BandSurvey } from './BandSurvey';
import { measureSidePower, selectSideBins } from './sideBins';

/** A tone's frequency in each recent spectrum, as a ring buffer. */
export type ToneTrack = Float32Array;

/** The power of one tone in consecutive spectra, without a steady carrier. */
export interface Envelope {
  powers: Float64Array;
  peakPower: number;
}

const SIDE_OFFSETS = [2, 3, 4, 5, 6];
/** Quantiles are taken over every so many spectra, since adjacent ones overlap. */
const QUANTILE_STRIDE = 3;
/** In white noise, the mean power over the median of the higher side. */
const NOISE_TO_MEDIAN_SIDE = 0.92;
/** Keeps the chance variation of one spectrum's sides mostly below their median. */
const INSTANT_SIDE_GAIN = 0.7;

function estimateMedian(values: Float64Array): number {
  const subset: number[] = [];
  for (let index = values.length - 1; index >= 0; index -= QUANTILE_STRIDE) {
    if (values[index] > 0) subset.push(values[index]);
  }
  return computeQuantile(subset, 0.5);
}

/** Reads envelopes from `startIndex` to the latest spectrum of a band. */
export class EnvelopeReader {
  readonly length: number;
  private readonly envelopes = new Map<number | ToneTrack, Envelope>();

  constructor(
    private readonly band: BandHistory,
    private readonly survey: BandSurvey,
    readonly startIndex: number,
  ) {
    this.length = band.spectrumCount - startIndex;
  }

  /** `tone` is a fixed frequency in Hz, or a track. */
  readEnvelope(tone: number | ToneTrack): Envelope {
    let envelope = this.envelopes.get(tone);
    if (!envelope) {
      envelope = this.measureEnvelope(tone);
      this.envelopes.set(tone, envelope);
    }
    return envelope;
  }

  /**
   * Returns the noise power at `toneHz` in each spectrum. It is that of the
   * higher side, and follows static, key clicks and a receiver's AGC.
   */
  readNoisePowers(toneHz: number): Float64Array {
    const { startIndex, length } = this;
    const { spectra } = this.band;
    const { below, above } = selectSideBins(
      this.survey.powers,
      findNearestBin(toneHz),
      SIDE_OFFSETS,
    );
    const powers = new Float64Array(length);
    for (let offset = 0; offset < length; offset++) {
      const amplitudes = spectra[(startIndex + offset) & SPECTRUM_MASK];
      const powerBelow = measureSidePower(amplitudes, below);
      const powerAbove = measureSidePower(amplitudes, above);
      powers[offset] = powerBelow > powerAbove ? powerBelow : powerAbove;
    }
    const floor = NOISE_TO_MEDIAN_SIDE * estimateMedian(powers) + MIN_POWER;
    for (let offset = 0; offset < length; offset++) {
      const power = INSTANT_SIDE_GAIN * powers[offset];
      powers[offset] = power > floor ? power : floor;
    }
    return powers;
  }

  private measureEnvelope(tone: number | ToneTrack): Envelope {
    const { startIndex, length } = this;
    const { spectra } = this.band;
    const isFixed = typeof tone === 'number';
    const powers = new Float64Array(length);
    let bin = 0;
    for (let offset = 0; offset < length; offset++) {
      const index = (startIndex + offset) & SPECTRUM_MASK;
      bin = ((isFixed ? tone : tone[index]) / BIN_WIDTH_HZ + 0.5) | 0;
      powers[offset] = spectra[index][bin];
    }
    const carrierAmplitude = this.survey.hasCarrier(bin)
      ? estimateMedian(powers)
      : 0;
    let peakPower = MIN_POWER;
    for (let offset = 0; offset < length; offset++) {
      const amplitude = powers[offset] && powers[offset] - carrierAmplitude;
      const power = amplitude * amplitude;
      powers[offset] = power;
      if (power > peakPower) peakPower = power;
    }
    return { powers, peakPower };
  }
}
