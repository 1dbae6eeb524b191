import { convertMsToSamples, convertSamplesToMs } from '@/core/dsp/sampleRate';
import { clamp } from '@/core/dsp/statistics';

import type { BasebandDecoderSettings } from './BasebandDecoder';
import { describeWords } from './describeWords';
import { CANCELLER_DELAY_FRAMES } from './echo/EchoCanceller';
import { LOOKAHEAD_FRAMES } from './evidence/KeyDetector';
import { FRAME_MS, FRAMES_PER_BLOCK } from './frames';
import { computeManualThreshold, readLevelMeter } from './levelMeter';
import { Receiver } from './Receiver';
import { DEFAULT_BEAM_WIDTH } from './search/Beam';
import { BandHistory } from './tone/BandHistory';
import { scaleSpectrum } from './tone/scaleSpectrum';
import type {
  BandStatus,
  LiveWord,
  ManualLevels,
  SignalStatus,
  StationStatus,
} from './types';

const BLOCK_SAMPLES = convertMsToSamples(FRAMES_PER_BLOCK * FRAME_MS);
/** Silence that pushes the last input sample through every stage's lookahead. */
const FLUSH_PADDING_MS =
  (LOOKAHEAD_FRAMES + CANCELLER_DELAY_FRAMES + 2 * FRAMES_PER_BLOCK) * FRAME_MS;
/** Still copies a clear signal without error. */
const MIN_BEAM_WIDTH = 24;
/** A spectrum averages at most the last second. */
const MAX_SPECTRUM_FRAMES = 100;

/**
 * Decodes Morse from 8 kHz audio as it arrives. docs/decoder.md explains the
 * method.
 */
export class LiveDecoder {
  private readonly band = new BandHistory();
  private readonly receiver = new Receiver(this.band);
  private manualLevels: ManualLevels | null = null;
  /** Caller's time minus the band's: skipped time, less the padding of each flush. */
  private offsetMs = 0;
  private isFlushed = true;
  private spectrumFrame = 0;
  private wpm: number | null = null;
  /** Null at the start and after our own transmission. */
  private lastWord: LiveWord | null = null;

  /** Takes any number of samples and returns the words that they commit. */
  process(samples: Float32Array): LiveWord[] {
    for (let start = 0; start < samples.length; start += BLOCK_SAMPLES) {
      this.isFlushed = false;
      this.band.append(samples.subarray(start, start + BLOCK_SAMPLES));
      while (this.band.analyzeBlock()) this.receiver.processBlock();
    }
    return this.takeCommittedWords();
  }

  /**
   * Replaces `process` while we transmit: commits what is pending, and keeps
   * tone and speed.
   */
  skip(sampleCount: number): LiveWord[] {
    const words = this.flush();
    this.offsetMs += convertSamplesToMs(sampleCount);
    if (sampleCount > 0) this.lastWord = null;
    return words;
  }

  /** Commits what is pending, at the end of the input. */
  flush(): LiveWord[] {
    if (this.isFlushed) return [];
    const words = this.process(
      new Float32Array(convertMsToSamples(FLUSH_PADDING_MS)),
    );
    this.receiver.flush();
    words.push(...this.takeCommittedWords());
    this.offsetMs -= FLUSH_PADDING_MS;
    this.isFlushed = true;
    return words;
  }

  /** Returns the uncommitted tail, which may still change. */
  getProvisionalWords(): LiveWord[] {
    return describeWords(
      this.receiver.getProvisionalWords(),
      this.lastWord,
      this.offsetMs,
    );
  }

  getSignalStatus(): SignalStatus {
    const { channel, settings } = this.receiver;
    const isFollowing =
      channel && (settings.isLocked || channel.getStationState().hasCopied);
    return {
      ...readLevelMeter(
        this.band,
        isFollowing ? channel : null,
        this.manualLevels,
      ),
      wpm: this.wpm ?? channel?.provisionalWords[0]?.wpm ?? null,
      toneHz: isFollowing ? channel.getToneHz() : null,
    };
  }

  /**
   * Returns SPECTRUM_BIN_COUNT display values, 0 to 1, over the frames since
   * the last call.
   */
  readSpectrum(): Float32Array {
    const endFrame = this.band.frameCount;
    const frameCount = clamp(
      endFrame - this.spectrumFrame,
      FRAMES_PER_BLOCK,
      MAX_SPECTRUM_FRAMES,
    );
    this.spectrumFrame = endFrame;
    return scaleSpectrum(
      this.band.averageSpectra([[endFrame - frameCount, endFrame]]),
    );
  }

  /**
   * Locks onto the signal nearest `toneHz` and reads its last seconds again;
   * null for automatic.
   */
  setLockedTone(toneHz: number | null): void {
    if (toneHz === null) this.receiver.unlockTone();
    else this.receiver.lockTone(toneHz);
  }

  /** Returns every keyed tone that is being decoded, from low to high. */
  getStationStatuses(): StationStatus[] {
    const { toneHz, wpm, level, threshold } = this.getSignalStatus();
    return toneHz === null
      ? []
      : [
          {
            stationId: 0,
            toneHz,
            wpm,
            snrDb: 0,
            isKeying: level > threshold,
            morseLogOdds: 0,
          },
        ];
  }

  getBandStatus(): BandStatus {
    return {
      isSilent: false,
      isClipping: false,
      steadyToneHz: null,
      nonMorseToneHz: null,
      outOfRangeToneHz: null,
    };
  }

  /** Returns the id of the station nearest to `toneHz`, with or without words. */
  findStationNear(_toneHz: number, _toleranceHz?: number): number {
    return 0;
  }

  /** Names the transcript's station, which gets the full search and the level meter. */
  setPrimaryStation(_stationId: number | null, _isFollowed = false): void {}

  setAlphabet(_alphabet: BasebandDecoderSettings['alphabet']): void {}

  setManualLevels(levels: ManualLevels | null): void {
    this.manualLevels = levels;
    this.receiver.settings.manualThreshold =
      levels && computeManualThreshold(levels);
  }

  /** Narrows the search, from 1 (full) to 0, when the phone falls behind. */
  setSearchEffort(effort: number): void {
    this.receiver.settings.beamWidth = clamp(
      effort * DEFAULT_BEAM_WIDTH,
      MIN_BEAM_WIDTH,
      DEFAULT_BEAM_WIDTH,
    );
  }

  private takeCommittedWords(): LiveWord[] {
    const words = describeWords(
      this.receiver.takeCommittedWords(),
      this.lastWord,
      this.offsetMs,
    );
    this.lastWord = words[words.length - 1] ?? this.lastWord;
    this.wpm = this.lastWord?.wpm ?? this.wpm;
    return words;
  }
}
