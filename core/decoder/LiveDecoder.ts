import { mapPacked } from '@/core/collections/mapPacked';
import { convertMsToSamples, convertSamplesToMs } from '@/core/dsp/sampleRate';
import { clamp } from '@/core/dsp/statistics';
import { findNearestTone } from '@/core/stations/stationTones';

import { BandHistory, SPECTRA_PER_BLOCK } from './band/BandHistory';
import { InputMonitor } from './band/InputMonitor';
import { scaleSpectrum } from './band/scaleSpectrum';
import type { Channel } from './bank/Channel';
import { ChannelBank } from './bank/ChannelBank';
import { InputTimeline, type UnassignedWord } from './bank/InputTimeline';
import { StationRegistry } from './bank/StationRegistry';
import { describeChannel, describeTones } from './bank/statuses';
import {
  type BasebandDecoderSettings,
  type ChannelWord,
  LOOKAHEAD_FRAMES,
} from './BasebandDecoder';
import { FRAME_MS, FRAMES_PER_BLOCK } from './frames';
import { computeManualThreshold, readLevelMeter } from './levelMeter';
import type {
  BandStatus,
  LiveWord,
  ManualLevels,
  SignalStatus,
  StationStatus,
} from './types';

const BLOCK_SAMPLES = convertMsToSamples(FRAMES_PER_BLOCK * FRAME_MS);
/** Silence that pushes the last input sample through every stage's lookahead. */
const FLUSH_PADDING_MS = (LOOKAHEAD_FRAMES + 2 * FRAMES_PER_BLOCK) * FRAME_MS;
/** How far a finger on the waterfall may miss a signal. */
const TAP_RANGE_HZ = 70;
/** A spectrum for display averages at most the last second. */
const MAX_AVERAGED_SPECTRA = 10 * SPECTRA_PER_BLOCK;

/**
 * Decodes every station in 8 kHz audio as it arrives. docs/stations.md and
 * docs/decoder.md explain the method.
 */
export class LiveDecoder {
  private readonly band = new BandHistory();
  private readonly input = new InputMonitor();
  private readonly timeline = new InputTimeline();
  private readonly registry = new StationRegistry();
  private readonly committedWords: LiveWord[] = [];
  private readonly bank = new ChannelBank(this.band, (channel, words) =>
    this.commitWords(channel, words),
  );
  private manualLevels: ManualLevels | null = null;
  private primaryStationId: number | null = null;
  private isPrimaryFollowed = false;
  private isFlushed = true;
  private displayedSpectrumCount = 0;
  private wpm: number | null = null;

  /** Takes any number of samples, and returns every station's words that they commit. */
  process(samples: Float32Array): LiveWord[] {
    this.input.addSamples(samples);
    this.decodeSamples(samples);
    return this.committedWords.splice(0);
  }

  /**
   * Replaces `process` for a gap in the input, such as our own transmission.
   * Commits what is pending, ends every over, and marks the words at both ends
   * of the gap as cut.
   */
  skip(sampleCount: number): LiveWord[] {
    this.timeline.beginGap(this.band.getInputFrame());
    const words = this.flush();
    this.timeline.endGap(
      this.band.getInputFrame(),
      convertSamplesToMs(sampleCount),
    );
    return words;
  }

  /** Commits what is pending, at the end of a file. */
  flush(): LiveWord[] {
    if (this.isFlushed) return [];
    this.decodeSamples(new Float32Array(convertMsToSamples(FLUSH_PADDING_MS)));
    this.bank.flush();
    this.timeline.removePadding(FLUSH_PADDING_MS);
    this.isFlushed = true;
    return this.committedWords.splice(0);
  }

  /** Returns every station's uncommitted words, which may still change. */
  getProvisionalWords(): LiveWord[] {
    return this.bank.channels.flatMap((channel) =>
      this.registry.previewWords(
        channel,
        this.convertWords(channel.provisionalWords),
      ),
    );
  }

  /** Returns the readings of the primary station, or else of the strongest. */
  getSignalStatus(): SignalStatus {
    const { band, bank } = this;
    const station = this.registry.getStation(this.primaryStationId);
    const channel = station
      ? this.findPrimaryChannel()
      : bank.listActiveChannels().find((active) => active.getLatestWord());
    this.wpm =
      channel?.lastWord?.wpm ?? channel?.getLatestWord()?.wpm ?? this.wpm;
    return {
      ...readLevelMeter(
        {
          amplitudes: band.getSpectrum(band.spectrumCount),
          meanPowers: bank.survey.powers,
          channel,
        },
        this.manualLevels,
      ),
      wpm: this.wpm,
      toneHz: channel?.toneHz ?? this.getFollowedToneHz(channel),
    };
  }

  /** Returns every keyed tone that is being decoded, from low to high. */
  getStationStatuses(): StationStatus[] {
    return this.bank.channels
      .map((channel) =>
        describeChannel(
          channel,
          this.registry.findStationOf(channel)?.id ?? null,
          this.band.frameCount,
        ),
      )
      .sort((first, second) => first.toneHz - second.toneHz);
  }

  getBandStatus(): BandStatus {
    return {
      isSilent: this.input.isSilent(),
      isClipping: this.input.isClipping(),
      ...describeTones(this.bank, this.band.frameCount),
    };
  }

  /** Returns BIN_COUNT display values, 0 to 1, for the audio since the last call. */
  readSpectrum(): Float32Array {
    const { spectrumCount } = this.band;
    const count = clamp(
      spectrumCount - this.displayedSpectrumCount,
      SPECTRA_PER_BLOCK,
      MAX_AVERAGED_SPECTRA,
    );
    this.displayedSpectrumCount = spectrumCount;
    return scaleSpectrum(this.band, spectrumCount - count);
  }

  /**
   * Returns the id of the station nearest to `toneHz`, with or without words.
   * If there is none, the id is kept for the first one that appears there.
   */
  findStationNear(toneHz: number, toleranceHz = TAP_RANGE_HZ): number {
    const { registry } = this;
    const channel = findNearestTone(this.bank.channels, toneHz, toleranceHz);
    const station = channel
      ? (registry.findStationOf(channel) ??
        registry.reserveStation(channel.toneHz, 0))
      : registry.reserveStation(toneHz, toleranceHz);
    return station.id;
  }

  /** Names the transcript's station, which gets the full search and is never shed. */
  setPrimaryStation(stationId: number | null, isFollowed = false): void {
    this.primaryStationId = stationId;
    this.isPrimaryFollowed = isFollowed;
  }

  setAlphabet(alphabet: BasebandDecoderSettings['alphabet']): void {
    this.bank.settings.alphabet = alphabet;
  }

  setManualLevels(levels: ManualLevels | null): void {
    this.manualLevels = levels;
    this.bank.settings.manualThreshold =
      levels && computeManualThreshold(levels);
  }

  /**
   * Reduces the work when the phone falls behind. From 1 down to 0.5 the search
   * narrows; below that the weakest stations are dropped.
   */
  setSearchEffort(effort: number): void {
    this.bank.settings.searchEffort = effort;
  }

  private commitWords(channel: Channel, words: ChannelWord[]): void {
    if (words.length === 0) return;
    this.committedWords.push(
      ...this.registry.commitWords(channel, this.convertWords(words)),
    );
  }

  private convertWords(words: ChannelWord[]): UnassignedWord[] {
    return mapPacked(words, (word) => this.timeline.convertWord(word));
  }

  private decodeSamples(samples: Float32Array): void {
    const { band, bank } = this;
    for (let start = 0; start < samples.length; start += BLOCK_SAMPLES) {
      this.isFlushed = false;
      band.append(samples.subarray(start, start + BLOCK_SAMPLES));
      while (band.analyzeBlock()) {
        const channel = this.findPrimaryChannel();
        bank.setPrimaryChannel(channel, this.getFollowedToneHz(channel));
        bank.processBlock();
      }
    }
  }

  private getFollowedToneHz(channel: Channel | undefined): number | null {
    if (!this.isPrimaryFollowed) return null;
    return (
      (channel ?? this.registry.getStation(this.primaryStationId))?.toneHz ??
      null
    );
  }

  private findPrimaryChannel(): Channel | undefined {
    return this.bank.channels.find(
      (channel) =>
        this.registry.findStationOf(channel)?.id === this.primaryStationId,
    );
  }
}
