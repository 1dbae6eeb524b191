import {
  type BandHistory,
  findNearestSpectrum,
} from '@/core/decoder/band/BandHistory';
import type { BandSurvey } from '@/core/decoder/band/BandSurvey';
import type { TrackedTone } from '@/core/decoder/band/EnvelopeReader';
import {
  type KeyedTone,
  MAX_EXTRA_MARK_COUNT,
  MIN_SEPARATION_HZ,
  ToneVerifier,
} from '@/core/decoder/band/ToneVerifier';
import { FRAMES_PER_BLOCK } from '@/core/decoder/frames';
import {
  BIN_COUNT,
  findNearestBin,
  isInToneRange,
} from '@/core/decoder/passband';
import { findNearestTone } from '@/core/stations/stationTones';

import type { Channel } from './Channel';

/** `channel` is the open one that covers the tone. Both may open or close channels. */
export interface ToneListener {
  onKeyedTone(tone: KeyedTone, channel: Channel | undefined): void;
  onFskTone(toneHz: number, channel: Channel | undefined): void;
}

/** A tone this near a channel may be one stray mark of it, so it needs several. */
const STRAY_MARK_RANGE_HZ = 75;
const STRAY_MARK_COUNT = 2;
const VERIFIED_FRAMES = 650;
const MAX_TESTS_PER_BLOCK = 3;
/** The wait before a peak is tested again grows by this factor, up to a limit. */
const RETRY_GROWTH = 1.5;
const MAX_RETRY_FRAMES = 100;

function countRequiredMarks(
  toneHz: number,
  stations: readonly TrackedTone[],
): number {
  // No decoder will check such a tone, so a few bass notes must not pass for one.
  if (!isInToneRange(toneHz)) return MAX_EXTRA_MARK_COUNT;
  return findNearestTone(stations, toneHz, STRAY_MARK_RANGE_HZ)
    ? STRAY_MARK_COUNT
    : 0;
}

/** Decides which of the surveyed peaks to test in each block. */
export class ToneDetector {
  private readonly retryFrames = new Float64Array(BIN_COUNT).fill(-Infinity);
  private readonly retryIntervals = new Float64Array(BIN_COUNT);

  constructor(
    private readonly band: BandHistory,
    private readonly survey: BandSurvey,
    private readonly channels: readonly Channel[],
    private readonly listener: ToneListener,
  ) {}

  /** Makes every peak due for a test. */
  resetRetries(): void {
    this.retryFrames.fill(-Infinity);
  }

  /** A new tone needs `extraMarkCount` marks more than the least detectable one. */
  detectTones(earliestFrame: number, extraMarkCount: number): void {
    const { band, survey, channels } = this;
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
    let testCount = 0;
    for (const { toneHz } of survey.peaks.concat(survey.blockPeaks)) {
      const bin = findNearestBin(toneHz);
      if (band.frameCount < this.retryFrames[bin]) continue;
      const channel = findNearestTone(channels, toneHz, MIN_SEPARATION_HZ);
      if (channel?.isCopying()) continue;
      if (testCount++ === MAX_TESTS_PER_BLOCK) return;
      this.scheduleRetry(bin);
      this.testPeak(verifier, toneHz, channel, extraMarkCount);
    }
  }

  private testPeak(
    verifier: ToneVerifier,
    toneHz: number,
    channel: Channel | undefined,
    extraMarkCount: number,
  ): void {
    const stations = this.channels
      .filter((other) => other !== channel && !other.isIdle())
      .map((other) => other.tracker);
    const markCount = channel?.lastWord
      ? 0
      : Math.max(extraMarkCount, countRequiredMarks(toneHz, stations));
    const tone = verifier.verifyTone(toneHz, stations, markCount);
    if ((tone || channel) && verifier.isFsk({ toneHz })) {
      this.listener.onFskTone(toneHz, channel);
    } else if (tone) {
      this.listener.onKeyedTone(tone, channel);
    }
  }

  private scheduleRetry(bin: number): void {
    const { frameCount } = this.band;
    const isNewPeak = frameCount - this.retryFrames[bin] > MAX_RETRY_FRAMES;
    this.retryIntervals[bin] = isNewPeak
      ? FRAMES_PER_BLOCK
      : Math.min(MAX_RETRY_FRAMES, RETRY_GROWTH * this.retryIntervals[bin]);
    this.retryFrames[bin] = frameCount + this.retryIntervals[bin];
  }
}
