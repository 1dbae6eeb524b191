import { mapPacked } from '@/core/collections/mapPacked';
import {
  type BandHistory,
  MAX_BACKLOG_FRAMES,
} from '@/core/decoder/band/BandHistory';
import { BandSurvey } from '@/core/decoder/band/BandSurvey';
import { pickPeakTone } from '@/core/decoder/band/pickPeakTone';
import {
  type KeyedTone,
  MAX_EXTRA_MARK_COUNT,
  MIN_SEPARATION_HZ,
} from '@/core/decoder/band/ToneVerifier';
import {
  type ChannelWord,
  DEFAULT_DECODER_SETTINGS,
  LOOKAHEAD_FRAMES,
} from '@/core/decoder/BasebandDecoder';
import { SessionVocabulary } from '@/core/decoder/language/SessionVocabulary';
import { findNearestBin, isInToneRange } from '@/core/decoder/passband';
import { clamp } from '@/core/dsp/statistics';
import { findNearestTone, isSameStation } from '@/core/stations/stationTones';

import { Channel, type ChannelContext } from './Channel';
import { MAX_ACTIVE_CHANNEL_COUNT, planWork } from './planWork';
import { ToneDetector } from './ToneDetector';

export type UndecodedTone = Pick<KeyedTone, 'toneHz' | 'lastFrame'>;

/** A channel starts this long before its first mark, to measure the noise. */
const LEAD_FRAMES = 70;
/** Below this peak over noise, fainter marks may have come first, so it starts earlier. */
const MAX_WEAK_SNR = 300;
const WEAK_LEAD_FRAMES = 250;
/** Silence before the first sample, for a recording that starts on a mark. */
const INITIAL_SILENCE_FRAMES = 50;
/** An idle channel resumes for a tone this near; another operator gets a new one. */
const RESUME_RANGE_HZ = 12;
/** Idle channels included. */
const MAX_CHANNEL_COUNT = 2 * MAX_ACTIVE_CHANNEL_COUNT;
const NEIGHBOR_UPDATE_FRAMES = 100;
/** A channel that lags by this much is about to lose its audio. */
const EXPIRY_FRAMES = MAX_BACKLOG_FRAMES + 50;
/** Channels that closed without text are remembered for about 20 s. */
const FAILURE_DECAY_PER_BLOCK = 0.995;
/** Beyond this many channels without text, each raises the marks that a tone needs. */
const FREE_FAILURE_COUNT = 2;

/** Keeps one Channel on each keyed tone of the band. */
export class ChannelBank {
  readonly survey: BandSurvey;
  readonly channels: Channel[] = [];
  readonly settings = { ...DEFAULT_DECODER_SETTINGS };
  /** The latest keyed tones that were given no channel. */
  nonMorseTone: UndecodedTone | null = null;
  outOfRangeTone: UndecodedTone | null = null;
  private readonly context: ChannelContext;
  private readonly detector: ToneDetector;
  /** No channel starts before this frame. */
  private earliestFrame = -INITIAL_SILENCE_FRAMES;
  private failureCount = 0;
  private primaryChannel: Channel | undefined;

  constructor(
    private readonly band: BandHistory,
    private readonly onWords: (channel: Channel, words: ChannelWord[]) => void,
  ) {
    this.survey = new BandSurvey(band);
    this.context = {
      band,
      survey: this.survey,
      vocabulary: new SessionVocabulary(),
      followedToneHz: null,
    };
    this.detector = new ToneDetector(this.context, this.channels, {
      onKeyedTone: (tone, channel) => this.handleKeyedTone(tone, channel),
      onFskTone: (toneHz, channel) => this.handleFskTone(toneHz, channel),
      onOtherSound: (tone) => (this.nonMorseTone = tone),
    });
  }

  /** Names the transcript's channel, which is served first, and the tone that the user follows. */
  setPrimaryChannel(
    channel: Channel | undefined,
    followedToneHz: number | null,
  ): void {
    this.primaryChannel = channel;
    this.context.followedToneHz = followedToneHz;
  }

  /** Takes in the band's latest block. */
  processBlock(): void {
    this.survey.update();
    this.channels.forEach((channel) => this.trackTone(channel));
    this.detectTones();
    if (this.band.frameCount % NEIGHBOR_UPDATE_FRAMES === 0) {
      this.closeMergedChannels();
      this.updateNeighbors();
    }
    this.advanceChannels();
    this.closeLaggingChannels(EXPIRY_FRAMES);
  }

  /**
   * Commits all pending text, given LOOKAHEAD_FRAMES of padding. No later channel
   * reads the audio before that again.
   */
  flush(): void {
    this.detector.resetRetries();
    this.detectTones();
    this.advanceChannels(Infinity);
    this.closeLaggingChannels(0);
    for (const channel of this.channels) {
      this.onWords(channel, channel.flush(this.settings));
    }
    this.earliestFrame = this.band.frameCount - LOOKAHEAD_FRAMES;
  }

  /** Returns the channels that are not idle, in order of priority. */
  listActiveChannels(): Channel[] {
    const getPriority = (channel: Channel) =>
      channel === this.primaryChannel ? 2 : Number(channel.mayBeMorse());
    return this.channels
      .filter((channel) => !channel.isIdle())
      .sort(
        (first, second) =>
          getPriority(second) - getPriority(first) ||
          second.power - first.power,
      );
  }

  private trackTone(channel: Channel): void {
    const { survey, channels } = this;
    const isOwnTone = (toneHz: number) =>
      findNearestTone(channels, toneHz, Infinity) === channel;
    const peak = survey.peaks.find(
      ({ toneHz }) =>
        Math.abs(toneHz - channel.toneHz) < MIN_SEPARATION_HZ &&
        isOwnTone(toneHz),
    );
    const isIdle = channel.isIdle();
    channel.tracker.update(
      peak && !isIdle && !survey.isWithinSidebands(peak)
        ? peak.toneHz
        : undefined,
      (toneHz) =>
        !isIdle &&
        isOwnTone(toneHz) &&
        !survey.hasCarrier(findNearestBin(toneHz)),
    );
  }

  /** Returns how many marks a new tone needs for the tones that gave no text. */
  private getExtraMarkCount(): number {
    const textlessCount = this.channels.filter(
      (channel) => !channel.getLatestWord(),
    ).length;
    return clamp(
      this.failureCount + textlessCount - FREE_FAILURE_COUNT,
      0,
      MAX_EXTRA_MARK_COUNT,
    );
  }

  private detectTones(): void {
    this.failureCount *= FAILURE_DECAY_PER_BLOCK;
    this.detector.detectTones(this.earliestFrame, this.getExtraMarkCount());
  }

  private handleKeyedTone(tone: KeyedTone, channel: Channel | undefined): void {
    const { toneHz } = tone;
    if (!isInToneRange(toneHz)) {
      if (tone.isOscillator) this.outOfRangeTone = tone;
      else this.nonMorseTone = tone;
    } else if (!channel) {
      this.openChannel(tone, this.earliestFrame);
    } else if (!channel.isIdle()) {
      channel.confirmKeying(tone);
    } else if (Math.abs(toneHz - channel.toneHz) < RESUME_RANGE_HZ) {
      channel.confirmKeying(tone);
      this.updateNeighbors();
    } else {
      this.closeChannel(channel);
      this.openChannel(
        tone,
        Math.max(this.earliestFrame, channel.decoder.getDecodedFrame()),
      );
    }
  }

  /** Drops the channel's pending text. If it was Morse, a new channel reads it again. */
  private handleFskTone(toneHz: number, channel: Channel | undefined): void {
    this.nonMorseTone = { toneHz, lastFrame: this.band.frameCount };
    if (channel) this.removeChannel(channel);
  }

  private openChannel(tone: KeyedTone, earliestFrame: number): void {
    if (this.channels.length === MAX_CHANNEL_COUNT) return;
    const isWeak = tone.peakPower < MAX_WEAK_SNR * tone.noisePower;
    const startFrame = Math.max(
      tone.firstFrame - (isWeak ? WEAK_LEAD_FRAMES : LEAD_FRAMES),
      this.band.frameCount - MAX_BACKLOG_FRAMES,
      earliestFrame,
    );
    const toneHz = this.survey.hasCarrier(findNearestBin(tone.toneHz))
      ? tone.toneHz
      : pickPeakTone(this.band, tone.toneHz, tone.firstFrame);
    this.channels.push(
      new Channel(this.context, { ...tone, toneHz }, startFrame),
    );
    this.updateNeighbors();
  }

  private closeChannel(channel: Channel): void {
    this.onWords(channel, channel.flush(this.settings));
    this.removeChannel(channel);
    if (!channel.lastWord) this.failureCount++;
  }

  private removeChannel(channel: Channel): void {
    this.channels.splice(this.channels.indexOf(channel), 1);
  }

  /** A channel that was shed has stopped within a word, so its pending text is dropped. */
  private closeLaggingChannels(maxBacklogFrames: number): void {
    for (const channel of this.channels.filter(
      (open) => open.getBacklogFrames() > maxBacklogFrames,
    )) {
      if (channel.isIdle()) this.closeChannel(channel);
      else this.removeChannel(channel);
    }
  }

  /** Of two channels that have drifted onto one tone, keeps the older. */
  private closeMergedChannels(): void {
    this.channels
      .filter((channel) => !channel.isIdle())
      .filter((channel, index, active) =>
        active
          .slice(0, index)
          .some((older) => isSameStation(older.toneHz, channel.toneHz)),
      )
      .forEach((channel) => this.removeChannel(channel));
  }

  private updateNeighbors(): void {
    for (const channel of this.channels) {
      channel.setNeighbors(this.channels.filter((other) => other !== channel));
    }
  }

  private advanceChannels(minBlockCount = 1): void {
    const channels = this.listActiveChannels();
    const hasManyTextlessChannels = this.getExtraMarkCount() > 0;
    const backlogsFrames = mapPacked(channels, (channel) =>
      channel.getBacklogFrames(),
    );
    planWork(backlogsFrames, this.settings.searchEffort).forEach(
      (work, rank) => {
        const settings = {
          alphabet: this.settings.alphabet,
          searchEffort: work.searchEffort,
          searchesForRoom: work.searchesForRoom && !hasManyTextlessChannels,
          manualThreshold: this.settings.manualThreshold,
        };
        const channel = channels[rank];
        this.onWords(
          channel,
          channel.advance(settings, Math.max(minBlockCount, work.blockCount)),
        );
      },
    );
  }
}
