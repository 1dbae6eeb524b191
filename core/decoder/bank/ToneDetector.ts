import { mapPacked } from '@/core/collections/mapPacked';
import { findNearestSpectrum } from '@/core/decoder/band/BandHistory';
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
  BIN_WIDTH_HZ,
  findNearestBin,
  isInToneRange,
} from '@/core/decoder/passband';
import { findNearestTone } from '@/core/stations/stationTones';

import { type Channel, type ChannelContext, isFollowedTone } from './Channel';

/** `channel` is the open one that covers the tone. A listener may open or close channels. */
interface ToneListener {
  onKeyedTone(tone: KeyedTone, channel: Channel | undefined): void;
  onFskTone(toneHz: number, channel: Channel | undefined): void;
  onOtherSound(tone: KeyedTone): void;
}

/** A tone this near a channel may be one stray mark of it, so it needs several. */
const STRAY_MARK_RANGE_HZ = 75;
const STRAY_MARK_COUNT = 2;
const VERIFIED_FRAMES = 650;
const MAX_TESTS_PER_BLOCK = 2;
/** Speech offers new peaks without end, so bursts of tests are rate-limited. */
const MEAN_TESTS_PER_BLOCK = 1.5;
const MAX_TEST_BUDGET = 40;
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
  private readonly retryFrames = new Float64Array(BIN_COUNT).fill(
    -MAX_RETRY_FRAMES,
  );
  private readonly retryIntervals = new Float64Array(BIN_COUNT);
  private testBudget = MAX_TEST_BUDGET;

  constructor(
    private readonly context: ChannelContext,
    private readonly channels: readonly Channel[],
    private readonly listener: ToneListener,
  ) {}

  /** Makes every peak due for a test. */
  resetRetries(): void {
    this.retryFrames.fill(-MAX_RETRY_FRAMES);
    this.testBudget = MAX_TEST_BUDGET;
  }

  /** A new tone needs `extraMarkCount` marks more than the least detectable one. */
  detectTones(earliestFrame: number, extraMarkCount: number): void {
    const { band, survey } = this.context;
    const { channels } = this;
    this.testBudget = Math.min(
      this.testBudget + MEAN_TESTS_PER_BLOCK,
      MAX_TEST_BUDGET,
    );
    const dueTonesHz = this.listDueTones().slice(
      0,
      Math.min(this.testBudget, MAX_TESTS_PER_BLOCK),
    );
    if (dueTonesHz.length === 0) return;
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
    for (const toneHz of dueTonesHz) {
      this.testBudget--;
      this.scheduleRetry(findNearestBin(toneHz));
      this.testPeak(
        verifier,
        toneHz,
        findNearestTone(channels, toneHz, MIN_SEPARATION_HZ),
        extraMarkCount,
      );
    }
  }

  /** Returns the peaks whose test is due, those that have waited longest first. */
  private listDueTones(): number[] {
    const { band, survey } = this.context;
    const { channels, retryFrames } = this;
    const getRetryFrame = (toneHz: number) =>
      retryFrames[findNearestBin(toneHz)];
    return mapPacked(
      survey.peaks.concat(
        survey.blockPeaks.filter(
          ({ toneHz }) => !findNearestTone(survey.peaks, toneHz, BIN_WIDTH_HZ),
        ),
      ),
      ({ toneHz }) => toneHz,
    )
      .filter(
        (toneHz) =>
          getRetryFrame(toneHz) <= band.frameCount &&
          !findNearestTone(channels, toneHz, MIN_SEPARATION_HZ)?.isCopying(),
      )
      .sort((first, second) => getRetryFrame(first) - getRetryFrame(second));
  }

  private testPeak(
    verifier: ToneVerifier,
    toneHz: number,
    channel: Channel | undefined,
    extraMarkCount: number,
  ): void {
    const stations = mapPacked(
      this.channels.filter((other) => other !== channel && !other.isIdle()),
      (other) => other.describeTone(),
    );
    const isExpected =
      Boolean(channel?.lastWord) || isFollowedTone(this.context, toneHz);
    const markCount = Math.max(
      extraMarkCount,
      countRequiredMarks(toneHz, stations),
    );
    const tone = verifier.verifyTone(
      toneHz,
      stations,
      isExpected || channel?.mayBeMorse() ? 0 : markCount,
    );
    if ((tone || channel) && verifier.isFsk({ toneHz })) {
      this.listener.onFskTone(toneHz, channel);
    } else if (tone && (isExpected || !tone.isSpeechOrMusic)) {
      this.listener.onKeyedTone(tone, channel);
    } else if (tone) {
      this.listener.onOtherSound(tone);
    }
  }

  private scheduleRetry(bin: number): void {
    const { frameCount } = this.context.band;
    const isNewPeak = frameCount - this.retryFrames[bin] > MAX_RETRY_FRAMES;
    this.retryIntervals[bin] = isNewPeak
      ? FRAMES_PER_BLOCK
      : Math.min(MAX_RETRY_FRAMES, RETRY_GROWTH * this.retryIntervals[bin]);
    this.retryFrames[bin] = frameCount + this.retryIntervals[bin];
  }
}
