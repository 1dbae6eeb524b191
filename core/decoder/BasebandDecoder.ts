import { mapPacked } from '@/core/collections/mapPacked';

import { BasebandSelector } from './BasebandSelector';
import type { BasebandSource } from './BasebandSource';
import { CANCELLER_DELAY_FRAMES } from './echo/EchoCanceller';
import { DETECTOR_DELAY_SAMPLES } from './evidence/KeyDetector';
import { type FrameRange, FRAMES_PER_BLOCK, FRAMES_PER_SECOND } from './frames';
import { LanguageState } from './language/LanguageState';
import type { SessionVocabulary } from './language/SessionVocabulary';
import { WordHistory } from './language/WordHistory';
import { DEFAULT_BEAM_WIDTH } from './search/SegmentBeam';
import { WordSearch } from './search/WordSearch';
import { measureTone } from './squelch/measureTone';
import type { MeasuredWord } from './squelch/scoreWord';
import { Squelch } from './squelch/Squelch';
import type { DecodedCharacter } from './types';

/** The delay of all stages. `flush` needs this much silence after the last audio. */
export const LOOKAHEAD_FRAMES = CANCELLER_DELAY_FRAMES + DETECTOR_DELAY_SAMPLES;

/** A word of one channel that passed the Morse test. */
export interface ChannelWord {
  characters: DecodedCharacter[];
  marks: FrameRange[];
  startFrame: number;
  endFrame: number;
  wpm: number;
  toneHz: number;
  /** Expected length of the gap after the word. */
  wordGapFrames: number;
  /** Key-down power, on the scale of the baseband. */
  markPower: number;
  /** Key-down power over the noise in 2500 Hz. */
  snrDb: number;
}

export interface BasebandDecoderSettings {
  alphabet: 'latin' | 'cyrillic' | 'wabun';
  /** Scales the widest beam that uncertain text may use: 1 for a lone station. */
  searchEffort: number;
  /** The room search is costly, so a caller may allow it on few channels. */
  searchesForRoom: boolean;
  /** Amplitude at which evidence turns from gap to mark; null for automatic. */
  manualThreshold: number | null;
}

export const DEFAULT_DECODER_SETTINGS: BasebandDecoderSettings = {
  alphabet: 'latin',
  searchEffort: 1,
  searchesForRoom: true,
  manualThreshold: null,
};

/** A weak signal has many candidate edges, and a new operator many possible timings. */
const WEAK_BEAM_WIDTH = 350;
const INITIAL_BEAM_WIDTH = 150;
/** Enough to notice when data or speech gives way to Morse. */
const OTHER_SOURCE_BEAM_WIDTH = 40;
/** A block with a fuller beam counts as several, which bounds the time of one call. */
const HYPOTHESES_PER_BLOCK_COST = 100;
const MIN_STRONG_PEAK_TO_NOISE = 20;
/** The noise bandwidth of a frame, over that of a reported SNR. */
const SNR_BANDWIDTH_RATIO = FRAMES_PER_SECOND / 2500;
/** Lowest SNR of a frame that is reported: -24 dB in 2500 Hz. */
const MIN_FRAME_SNR = 0.1;
/** Other channels expect a call sign whose characters all have this confidence. */
const MIN_SHARED_CONFIDENCE = 0.9;
const MIN_CLEAR_CONFIDENCE = 0.9;
const MIN_CLEAR_PROVISIONAL_CONFIDENCE = 0.5;
/** The filter spreads a mark this far beyond its end. */
const MARK_TAIL_FRAMES = 2;

/** Decodes one channel's baseband into words, from the baseband's first frame. */
export class BasebandDecoder {
  /** The uncommitted words that would pass the Morse test. */
  provisionalWords: ChannelWord[] = [];
  private readonly selector: BasebandSelector;
  private readonly search: WordSearch;
  private readonly squelch: Squelch;
  /** The lowest confidence in the last word returned, and in the uncommitted ones. */
  private lastConfidence = 0;
  private provisionalConfidence = 1;

  constructor(
    private readonly source: BasebandSource,
    private readonly vocabulary: SessionVocabulary,
  ) {
    this.selector = new BasebandSelector(source);
    this.search = new WordSearch(
      source.baseband.startFrame,
      new LanguageState(new WordHistory(vocabulary)),
    );
    this.squelch = new Squelch(({ marks }) =>
      measureTone(marks, source, {
        wideBaseband: this.selector.wideBaseband,
        hasCarrier: this.selector.detector.hasCarrier(),
        noisePower: this.getLevels().noisePower,
      }),
    );
  }

  /** Returns the noise power and the peak power of the last seconds. */
  getLevels(): { noisePower: number; peakPower: number } {
    return this.selector.detector.levels;
  }

  /** Returns the first frame that the search has not read. */
  getDecodedFrame(): number {
    return this.selector.detector.getNextFrame();
  }

  /** Returns the running log odds, in nats, that the keying is Morse. */
  getMorseLogOdds(): number {
    return this.squelch.getLogOdds();
  }

  /** Decodes up to `maxBlockCount` blocks, and returns the words committed. */
  advance(
    settings: BasebandDecoderSettings,
    maxBlockCount: number,
  ): ChannelWord[] {
    const words = this.decodeBlocks(settings, maxBlockCount, false);
    const uncommittedWords = this.search.getProvisionalWords();
    this.provisionalConfidence = Math.min(
      ...mapPacked(uncommittedWords, (word) => word.minConfidence),
    );
    this.provisionalWords = mapPacked(
      this.squelch.previewWords(uncommittedWords, this.getSilentFrames()),
      (word) => this.describeWord(word),
    );
    return words;
  }

  /** Commits everything but the baseband's last LOOKAHEAD_FRAMES. */
  flush(settings: BasebandDecoderSettings): ChannelWord[] {
    this.provisionalWords = [];
    return [
      ...this.decodeBlocks(settings, Infinity, true),
      ...this.acceptWords(
        this.squelch.filterWords(this.search.flush(), Infinity),
      ),
    ];
  }

  private decodeBlocks(
    settings: BasebandDecoderSettings,
    maxBlockCount: number,
    isFinal: boolean,
  ): ChannelWord[] {
    const { selector, search, squelch } = this;
    this.vocabulary.alphabet = settings.alphabet;
    selector.isCopyClear = this.isCopyClear();
    selector.hasText = this.provisionalWords.length > 0;
    selector.update(settings.searchesForRoom, maxBlockCount);

    const words: ChannelWord[] = [];
    let frameBudget = maxBlockCount * FRAMES_PER_BLOCK;
    while (frameBudget > 0 && selector.detector.hasBlock(isFinal)) {
      const startFrame = this.getDecodedFrame();
      search.setBeamWidth(this.chooseBeamWidth(settings.searchEffort));
      search.advance(selector.detector.detectBlock(settings.manualThreshold));
      frameBudget -=
        (this.getDecodedFrame() - startFrame) *
        Math.max(1, search.getHypothesisCount() / HYPOTHESES_PER_BLOCK_COST);

      if (
        selector.switchBaseband(search.getWpm(), (earliestFrame) =>
          this.rewind(earliestFrame, words),
        )
      ) {
        selector.update(settings.searchesForRoom, maxBlockCount);
      } else if (!selector.isUndecided()) {
        const passed = squelch.filterWords(
          search.commitWords(),
          this.getSilentFrames(),
        );
        words.push(...this.acceptWords(passed));
      }
    }
    return words;
  }

  /**
   * Drops the text that starts from `earliestFrame` on, adds the words before it
   * to `output`, and returns the frame at which the search goes on.
   */
  private rewind(earliestFrame: number, output: ChannelWord[]): number {
    const { search, squelch } = this;
    const earlierWords = search
      .getProvisionalWords()
      .filter(({ startFrame }) => startFrame < earliestFrame);
    output.push(...this.acceptWords(squelch.filterWords(earlierWords, 0)));
    const lastWord = squelch.rewind(earliestFrame);
    const frame = Math.ceil(
      Math.max(
        earliestFrame,
        (lastWord?.endFrame ?? -Infinity) + MARK_TAIL_FRAMES,
      ),
    );
    search.restart(frame, lastWord);
    return frame;
  }

  /** The width is a limit: certain text keeps only a few hypotheses. */
  private chooseBeamWidth(searchEffort: number): number {
    if (this.squelch.isOtherSource()) return OTHER_SOURCE_BEAM_WIDTH;
    const isWeak = this.isWeak();
    if (!isWeak && !this.search.isTimingUnknown()) return DEFAULT_BEAM_WIDTH;
    const width =
      isWeak && this.selector.detector.hasCarrier()
        ? WEAK_BEAM_WIDTH
        : INITIAL_BEAM_WIDTH;
    return Math.max(DEFAULT_BEAM_WIDTH, width * searchEffort);
  }

  private isWeak(): boolean {
    const { peakPower, noisePower } = this.getLevels();
    return peakPower < MIN_STRONG_PEAK_TO_NOISE * noisePower;
  }

  private isCopyClear(): boolean {
    return (
      this.lastConfidence > MIN_CLEAR_CONFIDENCE &&
      this.getMorseLogOdds() > 0 &&
      (this.selector.wideBaseband !== null ||
        this.provisionalConfidence > MIN_CLEAR_PROVISIONAL_CONFIDENCE)
    );
  }

  private getSilentFrames(): number {
    return this.getDecodedFrame() - this.search.getLastMarkFrame();
  }

  private acceptWords(words: readonly MeasuredWord[]): ChannelWord[] {
    for (const { spelling, minConfidence } of words) {
      this.lastConfidence = minConfidence;
      if (minConfidence > MIN_SHARED_CONFIDENCE)
        this.vocabulary.addCertainWord(spelling);
    }
    return mapPacked(words, (word) => this.describeWord(word));
  }

  private describeWord(word: MeasuredWord): ChannelWord {
    const { markPower, gapPower } = word.tone;
    const frameSnr = Math.max(markPower / gapPower - 1, MIN_FRAME_SNR);
    return {
      characters: word.characters,
      marks: word.marks,
      startFrame: word.startFrame,
      endFrame: word.endFrame,
      wpm: word.wpm,
      toneHz: this.source.getToneHz(),
      wordGapFrames: word.wordGapFrames,
      markPower,
      snrDb: 10 * Math.log10(frameSnr * SNR_BANDWIDTH_RATIO),
    };
  }
}
