import {
  type BandHistory,
  HISTORY_SPECTRA,
  SPECTRA_PER_BLOCK,
  SPECTRUM_MASK,
} from '@/core/decoder/band/BandHistory';
import { SURVEY_BLOCKS } from '@/core/decoder/band/BandSurvey';
import type { TrackedTone } from '@/core/decoder/band/EnvelopeReader';
import {
  BIN_WIDTH_HZ,
  findNearestBin,
  MAX_TONE_HZ,
  MIN_TONE_HZ,
} from '@/core/decoder/passband';
import { interpolatePeak } from '@/core/dsp/interpolatePeak';
import { clamp } from '@/core/dsp/statistics';

/** Share of the distance to the surveyed peak that the tone moves in one block. */
const DRIFT_RATE = 0.2;
/** A pure tone is this many times the amplitude three bins from it. */
const MIN_PURITY = 12;
const PURITY_OFFSET_BINS = 3;
/** A mark of the station has at least this share of its recent amplitude. */
const MIN_AMPLITUDE_RATIO = 0.6;
/** Gaps that hold more than this hold a carrier or an echo, whose beats look like moves. */
const MAX_GAP_AMPLITUDE_RATIO = 0.1;
/** The recent amplitude fades by 3 dB a second. */
const AMPLITUDE_DECAY = 0.991;
/** The tone is moving once this many spectra in a row are this far off. */
const MIN_DEVIATION_COUNT = 3;
const MIN_DEVIATION_HZ = 8;
/** How far from the tone a mark is sought while it is steady, and while it moves. */
const STEADY_RANGE_HZ = 35;
const MOVING_RANGE_HZ = 130;
/** A mark further off is another station's, unless it slides by this per spectrum. */
const MIN_SLOPE_HZ = 1.5;
const MAX_SLOPE_HZ = 15;
/** The tone counts as moving for one second after a deviation. */
const MOVING_SPECTRA = 40;

/**
 * Follows one station's tone. Drift is followed through the surveyed peak, at
 * any strength. A fast move, as when the dial is turned or Morse is whistled,
 * is followed from spectrum to spectrum and is summed up as the shift.
 */
export class ToneTracker implements TrackedTone {
  readonly track: Float32Array;
  private readonly shiftsHz = new Float32Array(HISTORY_SPECTRA);
  private shiftHz = 0;
  private nextIndex: number;
  private recentAmplitude = 0;
  private deviationCount = 0;
  private lastMarkHz: number | null = null;
  private lastOwnMarkIndex: number;
  private lastGapIndex = -Infinity;
  private lastMoveIndex = -Infinity;

  constructor(
    private readonly band: BandHistory,
    public toneHz: number,
  ) {
    this.track = new Float32Array(HISTORY_SPECTRA).fill(toneHz);
    this.nextIndex = band.spectrumCount;
    this.lastOwnMarkIndex = band.spectrumCount;
  }

  getToneHz(spectrumIndex: number): number {
    return spectrumIndex < this.nextIndex
      ? this.track[spectrumIndex & SPECTRUM_MASK]
      : this.toneHz;
  }

  /** Returns the sum of the fast moves up to a spectrum, by default the latest. */
  getShiftHz(spectrumIndex = Infinity): number {
    return spectrumIndex < this.nextIndex
      ? this.shiftsHz[spectrumIndex & SPECTRUM_MASK]
      : this.shiftHz;
  }

  /**
   * Takes in the band's latest block. `isAvailable` tells whether a frequency
   * is free of other stations and carriers.
   */
  update(
    peakToneHz: number | undefined,
    isAvailable: (toneHz: number) => boolean,
  ): void {
    const isSurveyCurrent =
      this.nextIndex - this.lastMoveIndex > SURVEY_BLOCKS * SPECTRA_PER_BLOCK;
    if (peakToneHz !== undefined && isSurveyCurrent) {
      this.toneHz += DRIFT_RATE * (peakToneHz - this.toneHz);
    }
    for (; this.nextIndex < this.band.spectrumCount; this.nextIndex++) {
      this.followLevel();
      this.followMark(isAvailable);
      this.track[this.nextIndex & SPECTRUM_MASK] = this.toneHz;
      this.shiftsHz[this.nextIndex & SPECTRUM_MASK] = this.shiftHz;
    }
  }

  private followLevel(): void {
    const amplitude = this.band.getSpectrum(this.nextIndex)[
      findNearestBin(this.toneHz)
    ];
    this.recentAmplitude = Math.max(
      amplitude,
      AMPLITUDE_DECAY * this.recentAmplitude,
    );
    if (amplitude < MAX_GAP_AMPLITUDE_RATIO * this.recentAmplitude)
      this.lastGapIndex = this.nextIndex;
  }

  private followMark(isAvailable: (toneHz: number) => boolean): void {
    const markHz =
      this.measureMarkTone(STEADY_RANGE_HZ) ??
      this.measureMarkTone(MOVING_RANGE_HZ);
    const stepHz = markHz === null ? 0 : markHz - (this.lastMarkHz ?? markHz);
    this.lastMarkHz = markHz;
    if (markHz === null) return;

    const deviationHz = markHz - this.toneHz;
    if (Math.abs(deviationHz) <= MIN_DEVIATION_HZ) {
      this.deviationCount = 0;
      this.lastOwnMarkIndex = this.nextIndex;
    } else if (this.isRecent(this.lastGapIndex) && isAvailable(markHz)) {
      this.recordDeviation(deviationHz, stepHz);
    } else {
      return;
    }
    if (this.isRecent(this.lastMoveIndex)) {
      this.toneHz = markHz;
      this.shiftHz += deviationHz;
    }
  }

  /** Starts or prolongs a move if the mark stays off the tone, or slides away from it. */
  private recordDeviation(deviationHz: number, stepHz: number): void {
    if (Math.abs(deviationHz) < STEADY_RANGE_HZ) this.deviationCount++;
    const slopeHz = Math.sign(deviationHz) * stepHz;
    const isSliding =
      this.isRecent(this.lastOwnMarkIndex) &&
      slopeHz > MIN_SLOPE_HZ &&
      slopeHz < MAX_SLOPE_HZ;
    if (
      isSliding ||
      this.deviationCount >= MIN_DEVIATION_COUNT ||
      this.isRecent(this.lastMoveIndex)
    ) {
      this.lastMoveIndex = this.nextIndex;
    }
  }

  private isRecent(spectrumIndex: number): boolean {
    return this.nextIndex - spectrumIndex < MOVING_SPECTRA;
  }

  /** Returns the frequency of a strong, pure tone within `rangeHz` in the next spectrum. */
  private measureMarkTone(rangeHz: number): number | null {
    const amplitudes = this.band.getSpectrum(this.nextIndex);
    const centerHz = clamp(this.toneHz, MIN_TONE_HZ, MAX_TONE_HZ);
    const lastBin = findNearestBin(centerHz + rangeHz);
    let peakBin = findNearestBin(centerHz - rangeHz);
    for (let bin = peakBin + 1; bin <= lastBin; bin++) {
      if (amplitudes[bin] > amplitudes[peakBin]) peakBin = bin;
    }
    const amplitude = amplitudes[peakBin];

    const isPureMark =
      amplitude > MIN_AMPLITUDE_RATIO * this.recentAmplitude &&
      amplitude > amplitudes[peakBin - 1] &&
      amplitude > amplitudes[peakBin + 1] &&
      amplitude > MIN_PURITY * amplitudes[peakBin - PURITY_OFFSET_BINS] &&
      amplitude > MIN_PURITY * amplitudes[peakBin + PURITY_OFFSET_BINS];
    return isPureMark
      ? interpolatePeak(amplitudes, peakBin) * BIN_WIDTH_HZ
      : null;
  }
}
