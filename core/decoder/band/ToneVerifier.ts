import { findNearestBin } from '@/core/decoder/passband';

import {
  type BandHistory,
  FRAMES_PER_SPECTRUM,
  SPECTRA_PER_BLOCK,
} from './BandHistory';
import type { BandSurvey } from './BandSurvey';
import { EnvelopeReader, type TrackedTone } from './EnvelopeReader';
import { isFskPair } from './isFskPair';
import {
  findMarkOffsets,
  MAX_MARK_SCORE,
  measureKeying,
} from './measureKeying';
import { measureSteadyFraction } from './measureSteadyFraction';
import { scoreSpectrum } from './scoreSpectrum';

export interface KeyedTone {
  toneHz: number;
  peakPower: number;
  /** Beside the tone, just before its first mark. */
  noisePower: number;
  /** True if it has held its frequency through many marks. */
  isOscillator: boolean;
  /** True if unexplained tones come and go with its marks, or in its gaps. */
  isSpeechOrMusic: boolean;
  /** The first and the last frame with a mark. */
  firstFrame: number;
  lastFrame: number;
}

/** A tone that has a channel. */
export interface KnownTone extends TrackedTone {
  /** Key-down power. */
  power: number;
  mayBeMorse: boolean;
}

/** Peaks that are closer than this share a main lobe, so they are one tone. */
export const MIN_SEPARATION_HZ = 35;
/** Morse at an ordinary speed has this many marks within three seconds. */
export const MAX_EXTRA_MARK_COUNT = 8;
/** White noise seldom reaches this score, and one strong dit does. */
const MIN_SCORE = 30;
/** A harmonic's level relative to its tone varies by up to this ratio. */
const IN_STEP_MARGIN = 3;
/** A tone that is this much weaker is not the source of another. */
const MIN_SOURCE_POWER_RATIO = 0.1;
/** A chirping transmitter starts each mark up to this far from its tone. */
const MAX_CHIRP_HZ = 200;
/** A chirp stays below this, and a weak station among neighbours above it. */
const MIN_STEADY_FRACTION = 0.15;
/** A voice stays below this. */
const OSCILLATOR_STEADY_FRACTION = 0.5;
/** A tone is refused if its last four seconds score below this. */
const MIN_SPECTRUM_SCORE = -0.5;
const SCORED_SPECTRA = 160;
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

  constructor(
    band: BandHistory,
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
    stations: readonly KnownTone[],
    extraMarkCount = 0,
  ): KeyedTone | null {
    const { reader } = this;
    const minScore = MIN_SCORE + extraMarkCount * MAX_MARK_SCORE;
    const { powers, peakPower } = reader.readEnvelope({ toneHz });
    const others = [...stations, ...this.listStrongerPeaks(toneHz, stations)];
    const noisePowers = reader.readNoisePowers(toneHz, others);
    if (measureKeying(powers, noisePowers).score < minScore) return null;

    const sources = others.filter(
      (other) =>
        reader.readEnvelope(other).peakPower >
        MIN_SOURCE_POWER_RATIO * peakPower,
    );
    const isIndependent = sources.every((source) => {
      const gain =
        (IN_STEP_MARGIN * peakPower) / reader.readEnvelope(source).peakPower;
      const mask = { powers: reader.readMask(source), gain };
      return measureKeying(powers, noisePowers, mask).score >= MIN_SCORE;
    });
    if (!isIndependent) return null;

    const sidebandPowers = reader.readSidebandPowers(toneHz, sources);
    const { score, lastOffset } = measureKeying(powers, noisePowers, {
      powers: sidebandPowers,
      gain: 1,
    });
    const marks =
      score < minScore ? null : findMarkOffsets(powers, sidebandPowers);
    if (!marks) return null;

    const mayBeChirp = sources.some(
      (source) => Math.abs(source.toneHz - toneHz) < MAX_CHIRP_HZ,
    );
    if (
      mayBeChirp &&
      measureSteadyFraction(reader, toneHz, marks.offsets) < MIN_STEADY_FRACTION
    )
      return null;
    const isOscillator =
      score > MIN_SCORE + MAX_EXTRA_MARK_COUNT * MAX_MARK_SCORE &&
      measureSteadyFraction(reader, toneHz, marks.offsets) >
        OSCILLATOR_STEADY_FRACTION;
    return {
      toneHz,
      peakPower: marks.peakPower,
      noisePower:
        noisePowers[Math.max(0, marks.offsets[0] - SPECTRA_PER_BLOCK)],
      isOscillator,
      isSpeechOrMusic: this.isSpeechOrMusic(
        toneHz,
        stations,
        marks.offsets,
        isOscillator,
      ),
      firstFrame: (reader.startIndex + marks.offsets[0]) * FRAMES_PER_SPECTRUM,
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

  private isSpeechOrMusic(
    toneHz: number,
    stations: readonly KnownTone[],
    markOffsets: number[],
    ignoresInStepTones: boolean,
  ): boolean {
    const { reader } = this;
    const endOffset = Math.min(
      reader.length,
      markOffsets[markOffsets.length - 1] + SPECTRA_PER_BLOCK,
    );
    const offsets = markOffsets.filter(
      (offset) => offset >= endOffset - SCORED_SPECTRA,
    );
    const inMarks: Float32Array[] = [];
    const inGaps: Float32Array[] = [];
    for (let offset = offsets[0]; offset < endOffset; offset++) {
      const isMark = offset === offsets[inMarks.length];
      (isMark ? inMarks : inGaps).push(reader.getSpectrum(offset));
    }
    const neighbors = stations.filter((station) => station.mayBeMorse);
    return (
      scoreSpectrum(
        {
          toneHz,
          neighbors,
          ignoresInStepTones,
          meanPowers: this.survey.keyedPowers,
        },
        inMarks,
        inGaps,
      ) < MIN_SPECTRUM_SCORE
    );
  }

  private listStrongerPeaks(
    toneHz: number,
    stations: readonly KnownTone[],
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
}
