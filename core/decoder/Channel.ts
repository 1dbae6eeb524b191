import { clamp } from '@/core/dsp/statistics';

import { EchoCanceller, RESIDUAL_POWER } from './echo/EchoCanceller';
import { RoomTracker } from './echo/RoomTracker';
import { KeyDetector, LOOKAHEAD_FRAMES } from './evidence/KeyDetector';
import type { Levels } from './evidence/NoiseEstimator';
import type { LanguageState } from './language/LanguageState';
import type { SearchWord } from './search/readWords';
import { WordSearch } from './search/WordSearch';
import { measureWord } from './squelch/measureWord';
import { type LastCopy, Squelch } from './squelch/Squelch';
import type { BandHistory } from './tone/BandHistory';
import { Demodulator } from './tone/Demodulator';
import type { Peak } from './tone/PeakFinder';
import type { StationState } from './tone/StationSelector';

/** What one channel hands to the next, whose station will repeat the same calls. */
export interface ChannelMemory {
  language: LanguageState;
  lastCopy: LastCopy;
}

export interface ChannelSettings {
  isLocked: boolean;
  /** Off while the band holds speech, which would keep the costly search running. */
  searchesForRoom: boolean;
  beamWidth: number;
  /** Amplitude at which evidence turns from gap to mark; null for automatic. */
  manualThreshold: number | null;
}

/** Share of the distance to its peak that the filter moves in one block. */
const TUNING_RATE = 0.3;
/** A smaller tuning error costs nothing, and retuning does. */
const TUNING_TOLERANCE_HZ = 2;
/** The station's power is remembered through a pause, fading by 1 dB a second. */
const POWER_DECAY_PER_BLOCK = 0.98;
/** A rise of the peak power by this ratio is the arrival of another station. */
const ARRIVAL_POWER_RATIO = 15;
/** Peak of noise alone, over its mean power. */
const NOISE_PEAK_RATIO = 6;
/** The first word waits this long for the room search, which may still change it. */
const ROOM_WAIT_FRAMES = 140;
/** Marks that the squelch doubts count as the station's for this long. */
const MAX_DOUBT_FRAMES = 200;

/** Copies one tone of the band, from `startFrame` on. */
export class Channel {
  private readonly demodulator: Demodulator;
  private readonly roomTracker: RoomTracker;
  private canceller: EchoCanceller | null = null;
  private detector: KeyDetector;
  private readonly search: WordSearch;
  private readonly squelch: Squelch;
  private readonly selectedFrame: number;
  private peakPower: number;
  private lastWord: SearchWord | undefined;
  /** The uncommitted words that would pass the squelch. */
  provisionalWords: SearchWord[] = [];

  constructor(
    private readonly band: BandHistory,
    peak: Peak,
    startFrame: number,
    memory?: ChannelMemory,
  ) {
    this.demodulator = new Demodulator(band, peak.toneHz, startFrame);
    this.roomTracker = new RoomTracker(this.demodulator.baseband);
    this.detector = this.createDetector(startFrame);
    this.search = new WordSearch(startFrame, 0, memory?.language);
    this.squelch = new Squelch(
      (word) =>
        measureWord(word, this.detector.baseband, band, this.getToneHz()),
      memory?.lastCopy,
    );
    this.selectedFrame = band.frameCount;
    this.peakPower = peak.power;
  }

  getToneHz(): number {
    return this.demodulator.toneHz;
  }

  getLevels(): Levels {
    return this.detector.levels;
  }

  getMemory(): ChannelMemory {
    return {
      language: this.search.committedLanguage,
      lastCopy: this.squelch.getLastCopy(),
    };
  }

  getStationState(): StationState {
    const word =
      this.provisionalWords[this.provisionalWords.length - 1] ?? this.lastWord;
    const activeFrame = word
      ? clamp(
          this.search.getLastMarkFrame(),
          word.endFrame,
          word.endFrame + MAX_DOUBT_FRAMES,
        )
      : this.selectedFrame;
    // The present as the search sees it, so that catching up is not silence.
    const frame = this.detector.nextFrame + LOOKAHEAD_FRAMES;
    return {
      toneHz: this.getToneHz(),
      power: this.peakPower,
      hasCopied: word !== undefined,
      idleFrames: frame - activeFrame,
    };
  }

  /** Follows the station's drift and level. */
  trackPeak({ toneHz, power }: Peak): void {
    this.peakPower = Math.max(this.peakPower, power);
    const errorHz = toneHz - this.getToneHz();
    if (Math.abs(errorHz) > TUNING_TOLERANCE_HZ) {
      this.demodulator.setTone(this.getToneHz() + TUNING_RATE * errorHz);
    }
  }

  /** Decodes up to `maxBlockCount` blocks, and returns the words committed. */
  advance(settings: ChannelSettings, maxBlockCount: number): SearchWord[] {
    this.peakPower *= POWER_DECAY_PER_BLOCK;
    this.demodulator.update();
    if (settings.searchesForRoom) this.roomTracker.update();
    this.cancelEcho(maxBlockCount);

    const { detector, search, squelch } = this;
    detector.manualThreshold = settings.manualThreshold;
    squelch.isLocked = settings.isLocked;
    search.setBeamWidth(settings.beamWidth);
    search.extraDelayFrames =
      settings.searchesForRoom && this.roomTracker.isUndecided()
        ? ROOM_WAIT_FRAMES
        : 0;
    const words: SearchWord[] = [];
    for (let count = 0; count < maxBlockCount && detector.hasBlock(); count++) {
      words.push(...squelch.filterWords(this.searchBlock()));
    }
    this.provisionalWords = squelch.previewWords(search.getProvisionalWords());
    this.lastWord = words[words.length - 1] ?? this.lastWord;
    return words;
  }

  /** Commits everything up to the detector's lookahead. */
  flush(settings: ChannelSettings): SearchWord[] {
    const words = [
      ...this.advance(settings, Infinity),
      ...this.squelch.filterWords(this.search.flush()),
    ];
    this.squelch.dropHeldWords();
    this.provisionalWords = [];
    return words;
  }

  private searchBlock(): SearchWord[] {
    const { detector, search } = this;
    const { nextFrame, levels: earlierLevels } = detector;
    const evidence = detector.detectBlock();
    const earlierPower = Math.max(
      earlierLevels.peakPower,
      earlierLevels.noisePower * NOISE_PEAK_RATIO,
    );
    const isCopying =
      nextFrame - (this.lastWord?.endFrame ?? -Infinity) < MAX_DOUBT_FRAMES;
    // Whatever was faintly heard must not run into the first word of a strong station.
    if (
      !isCopying &&
      detector.levels.peakPower > ARRIVAL_POWER_RATIO * earlierPower
    ) {
      search.restart(nextFrame);
    }
    return search.process(evidence);
  }

  private cancelEcho(maxBlockCount: number): void {
    const { room } = this.roomTracker;
    if ((room === null) !== (this.canceller === null)) {
      // Read everything after the last committed word again.
      const startFrame = this.band.findRereadStart(this.search.committedFrame);
      this.canceller =
        room && new EchoCanceller(this.demodulator.baseband, startFrame);
      this.detector = this.createDetector(startFrame);
      this.search.restart(startFrame);
    }
    if (!room) return;
    this.canceller?.update(room, maxBlockCount);
    this.detector.minNoisePower = RESIDUAL_POWER / room.gain ** 2;
  }

  private createDetector(startFrame: number): KeyDetector {
    const { canceller, demodulator } = this;
    return new KeyDetector(
      canceller?.output ?? demodulator.baseband,
      startFrame,
      (frame) => demodulator.measureBurstPower(frame),
    );
  }
}
