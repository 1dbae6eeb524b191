import {
  type BandHistory,
  findNearestSpectrum,
} from '@/core/decoder/band/BandHistory';
import type { BandSurvey } from '@/core/decoder/band/BandSurvey';
import { MAX_MARK_SCORE } from '@/core/decoder/band/measureKeying';
import {
  MIN_SEPARATION_HZ,
  type ToneVerdict,
  ToneVerifier,
} from '@/core/decoder/band/ToneVerifier';
import { FRAMES_PER_BLOCK } from '@/core/decoder/frames';
import { BIN_COUNT, findNearestBin } from '@/core/decoder/passband';
import { findNearestTone } from '@/core/stations/stationTones';

import type { Channel } from './Channel';

export interface DetectedTone extends ToneVerdict {
  toneHz: number;
  /** The open channel that covers the tone. */
  channel: Channel | undefined;
}

/** Noise reaches this score about once in ten minutes; one strong dit does too. */
const MIN_SCORE = 30;
/** A tone this near a channel may be one stray mark of it, so it needs several. */
const STRAY_MARK_RANGE_HZ = 75;
const STRAY_MARK_COUNT = 2;
const VERIFIED_FRAMES = 650;
const MAX_VERIFICATIONS_PER_BLOCK = 3;
/** The wait before a peak is tested again doubles up to this. */
const MAX_RETRY_FRAMES = 100;
/** A channel whose last word is this recent needs no test. */
const RECENT_WORD_FRAMES = 150;

/** Decides which of the surveyed peaks to verify in each block. */
export class ToneDetector {
  private readonly retryFrames = new Float64Array(BIN_COUNT);
  private readonly retryIntervals = new Float64Array(BIN_COUNT);

  constructor(
    private readonly band: BandHistory,
    private readonly survey: BandSurvey,
  ) {}

  /** Makes every peak due for a test. */
  resetRetries(): void {
    this.retryFrames.fill(-Infinity);
  }

  /**
   * Calls `onTone` for each verified peak. `onTone` may add to `channels`. A new
   * tone needs `extraMarkCount` marks more than the least detectable one.
   */
  detectTones(
    channels: readonly Channel[],
    earliestFrame: number,
    extraMarkCount: number,
    onTone: (tone: DetectedTone) => void,
  ): void {
    const { band, survey } = this;
    const startFrame = Math.max(
      0,
      earliestFrame,
      band.frameCount - VERIFIED_FRAMES,
    );
    const verifier = new ToneVerifier(
      band,
      survey,
      findNearestSpectrum(startFrame),
    );
    let verificationCount = 0;
    for (const { toneHz } of [...survey.peaks, ...survey.blockPeaks]) {
      const bin = findNearestBin(toneHz);
      if (band.frameCount < this.retryFrames[bin]) continue;
      const channel = findNearestTone(channels, toneHz, MIN_SEPARATION_HZ);
      const wordFrame = channel?.getLatestWord()?.endFrame ?? -Infinity;
      if (band.frameCount - wordFrame < RECENT_WORD_FRAMES) continue;
      if (verificationCount++ === MAX_VERIFICATIONS_PER_BLOCK) return;

      this.scheduleRetry(bin);
      const others = channels.filter(
        (other) => other !== channel && !other.isIdle(),
      );
      const strayMarkCount = findNearestTone(
        others,
        toneHz,
        STRAY_MARK_RANGE_HZ,
      )
        ? STRAY_MARK_COUNT
        : 0;
      const markCount = channel?.lastWord
        ? 0
        : Math.max(extraMarkCount, strayMarkCount);
      const verdict = verifier.verifyTone(
        toneHz,
        others.map((other) => other.tracker.track),
        MIN_SCORE + markCount * MAX_MARK_SCORE,
      );
      if (verdict) onTone({ ...verdict, toneHz, channel });
    }
  }

  private scheduleRetry(bin: number): void {
    const { frameCount } = this.band;
    const isNewPeak = frameCount - this.retryFrames[bin] > MAX_RETRY_FRAMES;
    this.retryIntervals[bin] = isNewPeak
      ? FRAMES_PER_BLOCK
      : Math.min(
          MAX_RETRY_FRAMES,
          1.5 * this.retryIntervals[bin] + FRAMES_PER_BLOCK / 2,
        );
    this.retryFrames[bin] = frameCount + this.retryIntervals[bin];
  }
}
