import { convertMsToSamples, convertSamplesToMs } from '@/core/dsp/sampleRate';
import { clamp } from '@/core/dsp/statistics';

import { Channel } from './Channel';
import { LOOKAHEAD_FRAMES } from './evidence/KeyDetector';
import { FRAME_MS, FRAMES_PER_BLOCK } from './frames';
import { DEFAULT_BEAM_WIDTH } from './search/Beam';
import type { SearchWord } from './search/readWords';
import { BandHistory } from './tone/BandHistory';
import { findNearestBin } from './tone/bins';
import { type Peak, PeakFinder } from './tone/PeakFinder';
import { scaleSpectrum } from './tone/scaleSpectrum';
import {
  findPeakNear,
  type FollowedStation,
  RELEASE_FRAMES,
  SAME_TONE_HZ,
  StationSelector,
} from './tone/StationSelector';
import type { DecodedWord, ManualLevels, SignalStatus } from './types';

const BLOCK_SAMPLES = convertMsToSamples(FRAMES_PER_BLOCK * FRAME_MS);
const REPLAY_FRAMES = 400;
const CATCH_UP_BLOCKS = 8;
const OVER_PAUSE_MS = 4000;
const MIN_BEAM_WIDTH = 24;

export class LiveDecoder {
  private readonly band = new BandHistory();
  private readonly peakFinder = new PeakFinder(this.band);
  private readonly selector = new StationSelector();
  private peaks: Peak[] = [];
  private channel: Channel | null = null;
  private station: FollowedStation | null = null;
  private lockedToneHz: number | null = null;
  private manualLevels: ManualLevels | null = null;
  private beamWidth = DEFAULT_BEAM_WIDTH;
  private replayLimitFrame = 0;
  private spectrumFrame = 0;
  private offsetMs = 0;
  private isFlushed = true;
  private lastWord: DecodedWord | null = null;

  process(samples: Float32Array): DecodedWord[] {
    const words: DecodedWord[] = [];
    for (let start = 0; start < samples.length; start += BLOCK_SAMPLES) {
      this.isFlushed = false;
      this.band.append(samples.subarray(start, start + BLOCK_SAMPLES));
      while (this.band.analyzeBlock()) words.push(...this.processBlock());
    }
    return words;
  }

  skip(sampleCount: number): DecodedWord[] {
    const words = this.flush();
    this.offsetMs += convertSamplesToMs(sampleCount);
    return words;
  }

  flush(): DecodedWord[] {
    if (this.isFlushed) return [];
    const paddingMs = (LOOKAHEAD_FRAMES + 2 * FRAMES_PER_BLOCK) * FRAME_MS;
    const words = this.process(new Float32Array(convertMsToSamples(paddingMs)));
    words.push(...this.commitWords(this.channel?.flush() ?? []));
    this.offsetMs -= paddingMs;
    this.replayLimitFrame = this.band.frameCount;
    this.isFlushed = true;
    return words;
  }

  getProvisionalWords(): DecodedWord[] {
    return this.describeWords(this.channel?.getProvisionalWords() ?? []);
  }

  getSignalStatus(): SignalStatus {
    const { channel, manualLevels } = this;
    const powers = this.band.getSpectrum(this.band.frameCount - 1);
    const amplitude = Math.sqrt(
      channel
        ? powers[findNearestBin(channel.demodulator.toneHz)]
        : Math.max(...powers),
    );
    const peak = Math.sqrt(channel?.detector.levels.peakPower ?? 0) || 1;
    const floor = Math.sqrt(channel?.detector.levels.noisePower ?? 0);
    const gain = manualLevels ? 10 ** (manualLevels.gainDb / 20) : 1 / peak;
    return {
      level: this.isFlushed ? 0 : clamp(amplitude * gain, 0, 1),
      threshold:
        manualLevels?.threshold ?? clamp((gain * (floor + peak)) / 2, 0, 1),
      wpm: this.lastWord?.wpm ?? null,
      toneHz:
        channel && (channel.squelch.isOpen || this.lockedToneHz !== null)
          ? channel.demodulator.toneHz
          : null,
    };
  }

  readSpectrum(): Float32Array {
    const endFrame = this.band.frameCount;
    const startFrame = clamp(
      this.spectrumFrame,
      endFrame - REPLAY_FRAMES,
      endFrame - FRAMES_PER_BLOCK,
    );
    this.spectrumFrame = endFrame;
    return scaleSpectrum(this.band.averageSpectra(startFrame, endFrame));
  }

  setLockedTone(toneHz: number | null): void {
    this.lockedToneHz = toneHz;
    if (toneHz === null) return;
    const peak = findPeakNear(this.peaks, toneHz) ?? { toneHz, power: 0 };
    if (
      this.station &&
      Math.abs(this.station.toneHz - peak.toneHz) <= SAME_TONE_HZ
    )
      return;
    this.openChannel(peak, Math.max(0, this.band.frameCount - REPLAY_FRAMES));
  }

  setManualLevels(levels: ManualLevels | null): void {
    this.manualLevels = levels;
  }

  setSearchEffort(effort: number): void {
    this.beamWidth = Math.max(
      MIN_BEAM_WIDTH,
      DEFAULT_BEAM_WIDTH * clamp(effort, 0, 1),
    );
  }

  private processBlock(): DecodedWord[] {
    const frame = this.band.frameCount;
    const words: DecodedWord[] = [];
    this.peaks = this.peakFinder.findPeaks();
    const peak = this.selector.selectPeak(this.peaks, this.station, frame);
    if (peak && this.lockedToneHz === null) {
      if (
        this.station?.lastActiveFrame &&
        frame - this.station.lastActiveFrame > 100
      )
        words.push(...this.commitWords(this.channel?.flush() ?? []));
      this.openChannel(
        peak,
        Math.max(this.replayLimitFrame, frame - REPLAY_FRAMES),
      );
    }
    const { channel, station, manualLevels } = this;
    if (!channel || !station) return words;

    const ownPeak = findPeakNear(this.peaks, station.toneHz);
    if (ownPeak) {
      station.power = Math.max(ownPeak.power, station.power * 0.98);
      station.toneHz += 0.3 * (ownPeak.toneHz - station.toneHz);
      if (Math.abs(station.toneHz - channel.demodulator.toneHz) > 2)
        channel.demodulator.setTone(station.toneHz);
    }
    channel.search.setBeamWidth(this.beamWidth);
    channel.detector.manualThreshold =
      manualLevels &&
      Math.max(manualLevels.threshold, 0.01) / 10 ** (manualLevels.gainDb / 20);
    const committed = channel.advance(CATCH_UP_BLOCKS);
    const latest = [...committed, ...channel.getProvisionalWords()].pop();
    if (latest)
      station.lastActiveFrame =
        latest.endFrame +
        (frame - LOOKAHEAD_FRAMES - channel.detector.nextFrame);
    words.push(...this.commitWords(committed));
    const idleFrames =
      frame -
      (station.lastActiveFrame ?? station.selectedFrame - RELEASE_FRAMES + 100);
    if (!ownPeak && idleFrames > RELEASE_FRAMES && this.lockedToneHz === null) {
      this.channel = null;
      this.station = null;
    }
    return words;
  }

  private openChannel({ toneHz, power }: Peak, startFrame: number): void {
    this.channel = new Channel(this.band, toneHz, startFrame);
    this.station = {
      toneHz,
      power,
      selectedFrame: this.band.frameCount,
      lastActiveFrame: null,
    };
  }

  private commitWords(searchWords: SearchWord[]): DecodedWord[] {
    const words = this.describeWords(searchWords);
    if (words.length > 0) {
      this.lastWord = words[words.length - 1];
      this.replayLimitFrame =
        Math.ceil(searchWords[words.length - 1].endFrame / FRAMES_PER_BLOCK) *
        FRAMES_PER_BLOCK;
    }
    return words;
  }

  private describeWords(words: SearchWord[]): DecodedWord[] {
    const toneHz = this.channel?.demodulator.toneHz ?? 0;
    let previous = this.lastWord;
    return words.map(({ characters, startFrame, endFrame, wpm }) => {
      const startMs = startFrame * FRAME_MS + this.offsetMs;
      const startsOver =
        !previous ||
        startMs - previous.endMs > OVER_PAUSE_MS ||
        Math.abs(toneHz - previous.toneHz) > 15;
      previous = {
        characters,
        startMs,
        endMs: endFrame * FRAME_MS + this.offsetMs,
        startsOver,
        wpm,
        toneHz,
      };
      return previous;
    });
  }
}
