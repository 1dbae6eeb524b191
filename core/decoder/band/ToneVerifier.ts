import type { FrameRange } from '@/core/decoder/frames';
import { findNearestBin } from '@/core/decoder/passband';

import {
  type BandHistory,
  FRAMES_PER_SPECTRUM,
  SPECTRA_PER_BLOCK,
  SPECTRUM_MASK,
} from './BandHistory';
import type { BandSurvey } from './BandSurvey';
import { type Envelope, EnvelopeReader, type TrackedTone } from './envelopes';
import { isFskPair } from './isFskPair';
import { MAX_MARK_SCORE, measureKeying } from './measureKeying';
import { scoreSpectrum } from './scoreSpectrum';

export interface KeyedTone {
  toneHz: number;
  peakPower: number;
  /** The first and the last frame with a mark. */
  firstFrame: number;
  lastFrame: number;
}

/** Peaks that are closer than this share a main lobe, so they are one tone. */
export const MIN_SEPARATION_HZ = 35;
/**
 * Keying sidebands d Hz from a tone have at most (this / d)² of its power. A run
 * of dits at 100 WPM comes closest.
 */
const MAX_SIDEBAND_WIDTH_HZ = 25;
const TYPICAL_SIDEBAND_RATIO = 0.1;
/** Noise reaches this score about once in ten minutes; one strong dit does too. */
const MIN_SCORE = 30;
/** Morse at an ordinary speed has this many marks within three seconds. */
export const MAX_EXTRA_MARK_COUNT = 8;
/** With fewer marks, a tone whose last two seconds sound like speech or music is refused. */
const MIN_SPECTRUM_SCORE = -0.5;
const SCORED_SPECTRA = 80;
/** A chirping transmitter starts each mark up to this far from its tone. */
const MAX_CHIRP_HZ = 200;
/** A chirp passes through a frequency, where a station stays for this share of its marks. */
const MIN_STEADY_FRACTION = 0.15;
/** A harmonic's level relative to its tone varies by up to this ratio. */
const IN_STEP_MARGIN = 3;
/** A tone that is this much weaker is not the source of another. */
const MIN_SOURCE_POWER_RATIO = 0.1;
/** A spectrum with this share of a tone's peak power is part of a mark. */
const MARK_POWER_RATIO = 0.15;
/** The two tones of an FSK signal are at most this far apart, in Hz and in power. */
const MAX_FSK_SHIFT_HZ = 1100;
const MAX_FSK_POWER_RATIO = 10;

/**
 * Tests whether peaks are keyed tones in their own right. A harmonic, an image
 * or a key-click sideband has power only while its source has, so a peak must
 * show marks during the gaps of every stronger tone. Valid for one block.
 */
export class ToneVerifier {
  private readonly reader: EnvelopeReader;
  private readonly masks = new Map<Envelope, Float64Array>();

  constructor(
    private readonly band: BandHistory,
    private readonly survey: BandSurvey,
    startIndex: number,
  ) {
    this.reader = new EnvelopeReader(band, survey, startIndex);
  }

  /**
   * Returns null unless the tone is keyed independently of the other `stations`
   * and the stronger peaks, with `extraMarkCount` marks more than the least
   * detectable tone.
   */
  verifyTone(
    toneHz: number,
    stations: readonly TrackedTone[],
    extraMarkCount: number,
  ): KeyedTone | null {
    const { reader } = this;
    const minScore = MIN_SCORE + extraMarkCount * MAX_MARK_SCORE;
    const { powers, peakPower } = reader.readEnvelope({ toneHz });
    const others = [...stations, ...this.listStrongerPeaks(toneHz, stations)];
    const noisePowers = reader.readNoisePowers(toneHz, others);
    const sidebandPowers = new Float64Array(reader.length);
    if (measureKeying(powers, noisePowers, sidebandPowers).score < minScore)
      return null;

    const sources = others.filter(
      (other) =>
        reader.readEnvelope(other).peakPower >
        MIN_SOURCE_POWER_RATIO * peakPower,
    );
    const isKeyedInGapsOf = (source: TrackedTone) => {
      const envelope = reader.readEnvelope(source);
      const gain = (IN_STEP_MARGIN * peakPower) / envelope.peakPower;
      return (
        measureKeying(powers, noisePowers, this.getMask(envelope), gain)
          .score >= MIN_SCORE
      );
    };
    if (!sources.every(isKeyedInGapsOf)) return null;

    sources.forEach((source) =>
      this.addSidebands(sidebandPowers, source, toneHz),
    );
    const { score, lastOffset } = measureKeying(
      powers,
      noisePowers,
      sidebandPowers,
    );
    const markPower = MARK_POWER_RATIO * peakPower;
    const firstOffset = powers.findIndex(
      (power, offset) =>
        power > markPower + TYPICAL_SIDEBAND_RATIO * sidebandPowers[offset],
    );
    const hasGap = powers
      .subarray(firstOffset)
      .some((power) => power < markPower);
    if (score < minScore || !hasGap) return null;
    const mayBeChirp = sources.some(
      (source) => Math.abs(source.toneHz - toneHz) < MAX_CHIRP_HZ,
    );
    if (
      mayBeChirp &&
      reader.measureSteadyFraction(toneHz, markPower, firstOffset) <
        MIN_STEADY_FRACTION
    )
      return null;
    const hasManyMarks =
      score > MIN_SCORE + MAX_EXTRA_MARK_COUNT * MAX_MARK_SCORE;
    if (
      !hasManyMarks &&
      this.scoreSpectrum(toneHz, stations, powers, markPower, lastOffset) <
        MIN_SPECTRUM_SCORE
    )
      return null;
    return {
      toneHz,
      peakPower,
      firstFrame: (reader.startIndex + firstOffset) * FRAMES_PER_SPECTRUM,
      lastFrame: (reader.startIndex + lastOffset) * FRAMES_PER_SPECTRUM,
    };
  }

  /** Returns whether another peak fills the gaps of `tone`. */
  isFsk(tone: TrackedTone): boolean {
    const { reader, survey } = this;
    const power = survey.keyedPowers[findNearestBin(tone.toneHz)];
    return survey.peaks.some((peak) => {
      const shiftHz = Math.abs(peak.toneHz - tone.toneHz);
      return (
        shiftHz > MIN_SEPARATION_HZ &&
        shiftHz < MAX_FSK_SHIFT_HZ &&
        Math.max(peak.power / power, power / peak.power) <
          MAX_FSK_POWER_RATIO &&
        isFskPair(reader.readEnvelope(tone), reader.readEnvelope(peak))
      );
    });
  }

  /** Scores the spectra up to `lastOffset`, of which those above `markPower` are marks. */
  private scoreSpectrum(
    toneHz: number,
    stations: readonly TrackedTone[],
    powers: Float64Array,
    markPower: number,
    lastOffset: number,
  ): number {
    const { band, survey, reader } = this;
    const marks: FrameRange[] = [];
    const gaps: FrameRange[] = [];
    const endOffset = Math.min(reader.length, lastOffset + SPECTRA_PER_BLOCK);
    for (
      let offset = Math.max(0, endOffset - SCORED_SPECTRA);
      offset < endOffset;
      offset++
    ) {
      const frame = (reader.startIndex + offset) * FRAMES_PER_SPECTRUM;
      if (powers[offset] > markPower) marks.push([frame, frame]);
      else if (marks.length > 0) gaps.push([frame, frame]);
    }
    const neighbors = stations.map((station) => ({
      toneHz: station.toneHz,
      power: reader.readEnvelope(station).peakPower,
    }));
    return scoreSpectrum({ band, survey, toneHz, neighbors }, marks, gaps);
  }

  private listStrongerPeaks(
    toneHz: number,
    stations: readonly TrackedTone[],
  ): TrackedTone[] {
    const knownTones = [{ toneHz }, ...stations];
    const power = this.survey.keyedPowers[findNearestBin(toneHz)];
    return this.survey.peaks.filter(
      (peak) =>
        peak.power > power &&
        knownTones.every(
          (known) => Math.abs(peak.toneHz - known.toneHz) >= MIN_SEPARATION_HZ,
        ),
    );
  }

  private addSidebands(
    sidebandPowers: Float64Array,
    source: TrackedTone,
    toneHz: number,
  ): void {
    const { startIndex, length } = this.reader;
    const mask = this.getMask(this.reader.readEnvelope(source));
    const { track, toneHz: sourceHz } = source;
    const squaredWidth = MAX_SIDEBAND_WIDTH_HZ ** 2;
    for (let offset = 0; offset < length; offset++) {
      const distanceHz =
        toneHz -
        (track ? track[(startIndex + offset) & SPECTRUM_MASK] : sourceHz);
      sidebandPowers[offset] +=
        (mask[offset] * squaredWidth) / (distanceHz * distanceHz + 1);
    }
  }

  private getMask(envelope: Envelope): Float64Array {
    let mask = this.masks.get(envelope);
    if (!mask) {
      mask = dilatePowers(envelope.powers);
      this.masks.set(envelope, mask);
    }
    return mask;
  }
}

/** Returns the maximum of each three adjacent powers, which covers a mark's edges. */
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
