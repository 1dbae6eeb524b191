import { findNearestBin } from '@/core/decoder/passband';

import {
  type BandHistory,
  FRAMES_PER_SPECTRUM,
  SPECTRUM_MASK,
} from './BandHistory';
import type { BandSurvey } from './BandSurvey';
import { type Envelope, EnvelopeReader, type ToneTrack } from './envelopes';
import { measureKeying } from './measureKeying';

export interface ToneVerdict {
  /** Evidence for a keyed tone that no other tone explains; see `measureKeying`. */
  score: number;
  /** True if a second tone fills its gaps, as in frequency-shift keying. */
  isFsk: boolean;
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
const SIDEBAND_WIDTH_HZ = 25;
/** A harmonic's level relative to its tone varies by up to this ratio. */
const IN_STEP_MARGIN = 3;
/** A tone that is this much weaker is not the source of another. */
const MIN_SOURCE_POWER_RATIO = 0.1;
/** A spectrum with this share of a tone's peak power is part of a mark. */
const MARK_POWER_RATIO = 0.15;
/** Two independent stations' amplitudes correlate less over FSK_MIN_SPECTRA. */
const FSK_CORRELATION = -0.7;
const FSK_MIN_SPECTRA = 40;

/**
 * Tests whether peaks are keyed tones in their own right. A harmonic, an image
 * or a key-click sideband has power only while its source has, so a peak must
 * show marks during the gaps of every stronger tone. Valid for one block.
 */
export class ToneVerifier {
  private readonly reader: EnvelopeReader;
  private readonly masks = new Map<Envelope, Float64Array>();

  constructor(
    band: BandHistory,
    private readonly survey: BandSurvey,
    startIndex: number,
  ) {
    this.reader = new EnvelopeReader(band, survey, startIndex);
  }

  /**
   * `otherTracks` are those of the other open channels. The tests stop as soon
   * as the score is below `minScore`.
   */
  verifyTone(
    toneHz: number,
    otherTracks: ToneTrack[],
    minScore: number,
  ): ToneVerdict | null {
    const { reader } = this;
    const { powers, peakPower } = reader.readEnvelope(toneHz);
    const noisePowers = reader.readNoisePowers(toneHz);
    const sidebandPowers = new Float64Array(reader.length);
    if (measureKeying(powers, noisePowers, sidebandPowers).score < minScore)
      return null;

    const sources = this.listSources(toneHz, otherTracks).filter(
      (tone) =>
        reader.readEnvelope(tone).peakPower >
        MIN_SOURCE_POWER_RATIO * peakPower,
    );
    sources.forEach((source) =>
      this.addSidebands(sidebandPowers, source, toneHz),
    );
    let evidence = measureKeying(powers, noisePowers, sidebandPowers);
    const { lastOffset } = evidence;
    for (const source of sources) {
      if (evidence.score < minScore) return null;
      const envelope = reader.readEnvelope(source);
      const gain = (IN_STEP_MARGIN * peakPower) / envelope.peakPower;
      const masked = measureKeying(
        powers,
        noisePowers,
        this.getMask(envelope),
        gain,
      );
      if (masked.score < evidence.score) evidence = masked;
    }
    if (evidence.score < minScore) return null;

    const firstOffset = powers.findIndex(
      (power) => power > MARK_POWER_RATIO * peakPower,
    );
    const convertToFrame = (offset: number) =>
      (reader.startIndex + offset) * FRAMES_PER_SPECTRUM;
    return {
      score: evidence.score,
      isFsk:
        lastOffset - firstOffset >= FSK_MIN_SPECTRA &&
        sources.some(
          (source) =>
            correlateAmplitudes(
              powers,
              reader.readEnvelope(source).powers,
              firstOffset,
              lastOffset,
            ) < FSK_CORRELATION,
        ),
      peakPower,
      firstFrame: convertToFrame(firstOffset),
      lastFrame: convertToFrame(lastOffset),
    };
  }

  /** Returns `tracks`, and the stronger peaks that have no channel. */
  private listSources(
    toneHz: number,
    tracks: ToneTrack[],
  ): (number | ToneTrack)[] {
    const { startIndex, length } = this.reader;
    const latestIndex = (startIndex + length - 1) & SPECTRUM_MASK;
    const knownTonesHz = [toneHz, ...tracks.map((track) => track[latestIndex])];
    const power = this.survey.keyedPowers[findNearestBin(toneHz)];
    const peakTonesHz = this.survey.peaks
      .filter(
        (peak) =>
          peak.power > power &&
          knownTonesHz.every(
            (knownHz) => Math.abs(peak.toneHz - knownHz) >= MIN_SEPARATION_HZ,
          ),
      )
      .map((peak) => peak.toneHz);
    return [...tracks, ...peakTonesHz];
  }

  private addSidebands(
    sidebandPowers: Float64Array,
    source: number | ToneTrack,
    toneHz: number,
  ): void {
    const { startIndex, length } = this.reader;
    const mask = this.getMask(this.reader.readEnvelope(source));
    const isFixed = typeof source === 'number';
    for (let offset = 0; offset < length; offset++) {
      const power = mask[offset];
      if (power === 0) continue;
      const distanceHz =
        toneHz -
        (isFixed ? source : source[(startIndex + offset) & SPECTRUM_MASK]);
      sidebandPowers[offset] +=
        (power * SIDEBAND_WIDTH_HZ * SIDEBAND_WIDTH_HZ) /
        (distanceHz * distanceHz + 1);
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

function correlateAmplitudes(
  firstPowers: Float64Array,
  secondPowers: Float64Array,
  startOffset: number,
  endOffset: number,
): number {
  const count = endOffset - startOffset;
  let firstSum = 0;
  let secondSum = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  let productSum = 0;
  for (let offset = startOffset; offset < endOffset; offset++) {
    const first = Math.sqrt(firstPowers[offset]);
    const second = Math.sqrt(secondPowers[offset]);
    firstSum += first;
    secondSum += second;
    firstEnergy += first * first;
    secondEnergy += second * second;
    productSum += first * second;
  }
  return (
    (count * productSum - firstSum * secondSum) /
    Math.sqrt(
      (count * firstEnergy - firstSum ** 2) *
        (count * secondEnergy - secondSum ** 2),
    )
  );
}
