import { mapPacked } from '@/core/collections/mapPacked';
import { MIN_POWER } from '@/core/decoder/frames';
import { BIN_WIDTH_HZ, findNearestBin } from '@/core/decoder/passband';
import { computeQuantile } from '@/core/dsp/statistics';

import { type BandHistory, SPECTRUM_MASK } from './BandHistory';
import { type BandSurvey, SIDEBAND_WIDTH_HZ } from './BandSurvey';
import { measureSidePower, selectSideBins } from './sideBins';

export interface TrackedTone {
  readonly toneHz: number;
  /** Its frequency in each recent spectrum, as a ring buffer. Omitted: constant. */
  readonly track?: Float32Array;
}

/** The power of one tone in consecutive spectra, without a steady carrier. */
export interface Envelope {
  powers: Float64Array;
  peakPower: number;
  /** Cache of `readMask`. */
  mask?: Float64Array;
}

/** The nearest bin outside a tone's main lobe. */
const FIRST_SIDE_OFFSET = 2;
/** Quantiles are taken over every so many spectra, since adjacent ones overlap. */
const QUANTILE_STRIDE = 3;
/** A neighbour's key clicks leave more than this share of the spectra clear. */
const FLOOR_QUANTILE = 0.2;
/** In white noise, the mean power over that quantile of the higher side. */
const NOISE_TO_FLOOR = 1.4;
/** Keeps the chance variation of one spectrum's sides mostly below the floor. */
const INSTANT_SIDE_GAIN = 0.7;
const MAX_ABSENT_FRACTION = 0.2;

/** Leaves out digital silence. */
function estimateQuantile(values: Float64Array, fraction: number): number {
  const subset: number[] = [];
  for (let index = values.length - 1; index >= 0; index -= QUANTILE_STRIDE) {
    if (values[index] > 0) subset.push(values[index]);
  }
  return computeQuantile(subset, fraction);
}

/** Returns 0 if the tone is often absent, as is one long dah. */
function estimateCarrierAmplitude(amplitudes: Float64Array): number {
  const median = estimateQuantile(amplitudes, 0.5);
  const absentCount = amplitudes.filter(
    (amplitude) => amplitude < median / 4,
  ).length;
  return absentCount < MAX_ABSENT_FRACTION * amplitudes.length ? median : 0;
}

/** Returns the maximum of each three adjacent powers. */
function dilatePowers(powers: Float64Array): Float64Array {
  const dilated = powers.slice();
  for (let offset = powers.length - 1; offset > 0; offset--) {
    const earlier = powers[offset - 1];
    const later = powers[offset];
    if (later > earlier) dilated[offset - 1] = later;
    else if (earlier > dilated[offset]) dilated[offset] = earlier;
  }
  return dilated;
}

/** Reads envelopes from `startIndex` to the latest spectrum of a band. */
export class EnvelopeReader {
  readonly length: number;
  private readonly envelopes = new Map<Float32Array | number, Envelope>();

  constructor(
    private readonly band: BandHistory,
    private readonly survey: BandSurvey,
    readonly startIndex: number,
  ) {
    this.length = band.spectrumCount - startIndex;
  }

  readEnvelope(tone: TrackedTone): Envelope {
    const key = tone.track ?? findNearestBin(tone.toneHz);
    let envelope = this.envelopes.get(key);
    if (!envelope) {
      envelope = this.measureEnvelope(tone);
      this.envelopes.set(key, envelope);
    }
    return envelope;
  }

  /**
   * Returns the noise power at `toneHz` in each spectrum. It is that of the
   * higher side, and follows static, key clicks and a receiver's AGC.
   */
  readNoisePowers(
    toneHz: number,
    others: readonly TrackedTone[],
  ): Float64Array {
    const { startIndex, length } = this;
    const { spectra } = this.band;
    const { below, above } = selectSideBins(
      this.survey.powers,
      toneHz,
      FIRST_SIDE_OFFSET,
      mapPacked(others, (other) => other.toneHz),
    );
    const powers = new Float64Array(length);
    for (let offset = 0; offset < length; offset++) {
      const amplitudes = spectra[(startIndex + offset) & SPECTRUM_MASK];
      const powerBelow = measureSidePower(amplitudes, below);
      const powerAbove = measureSidePower(amplitudes, above);
      powers[offset] = powerBelow > powerAbove ? powerBelow : powerAbove;
    }
    const floor =
      NOISE_TO_FLOOR * estimateQuantile(powers, FLOOR_QUANTILE) + MIN_POWER;
    for (let offset = 0; offset < length; offset++) {
      const power = INSTANT_SIDE_GAIN * powers[offset];
      powers[offset] = power > floor ? power : floor;
    }
    return powers;
  }

  /** Returns the envelope's powers, widened to cover each mark's edges. */
  readMask(tone: TrackedTone): Float64Array {
    const envelope = this.readEnvelope(tone);
    return (envelope.mask ??= dilatePowers(envelope.powers));
  }

  /** Returns the power that the keying of `sources` may put at `toneHz`. */
  readSidebandPowers(
    toneHz: number,
    sources: readonly TrackedTone[],
  ): Float64Array {
    const { startIndex, length } = this;
    const powers = new Float64Array(length);
    const squaredWidth = SIDEBAND_WIDTH_HZ ** 2;
    sources.forEach((source) => {
      const mask = this.readMask(source);
      const { track, toneHz: sourceHz } = source;
      for (let offset = 0; offset < length; offset++) {
        const distanceHz =
          toneHz -
          (track ? track[(startIndex + offset) & SPECTRUM_MASK] : sourceHz);
        powers[offset] +=
          (mask[offset] * squaredWidth) / (distanceHz * distanceHz + 1);
      }
    });
    return powers;
  }

  getSpectrum(offset: number): Float32Array {
    return this.band.getSpectrum(this.startIndex + offset);
  }

  private measureEnvelope({ toneHz, track }: TrackedTone): Envelope {
    const { startIndex, length } = this;
    const { spectra } = this.band;
    const powers = new Float64Array(length);
    let bin = 0;
    for (let offset = 0; offset < length; offset++) {
      const index = (startIndex + offset) & SPECTRUM_MASK;
      bin = ((track ? track[index] : toneHz) / BIN_WIDTH_HZ + 0.5) | 0;
      powers[offset] = spectra[index][bin];
    }
    const carrierAmplitude = this.survey.hasCarrier(bin)
      ? estimateCarrierAmplitude(powers)
      : 0;
    let peakPower = MIN_POWER;
    for (let offset = 0; offset < length; offset++) {
      const amplitude = powers[offset] - carrierAmplitude;
      const power = amplitude > 0 ? amplitude * amplitude : 0;
      powers[offset] = power;
      if (power > peakPower) peakPower = power;
    }
    return { powers, peakPower };
  }
}
