import { mapPacked } from '@/core/collections/mapPacked';
import type { SearchWord } from '@/core/decoder/search/readWords';
import type { Segment } from '@/core/decoder/search/SegmentHypothesis';

import type { ToneMeasures } from './measureTone';
import type { KeyingScores } from './scoreKeying';
import {
  isNextWord,
  type MeasuredWord,
  MODELS,
  type ScoredWord,
  scoreWord,
  selectWords,
} from './scoreWord';

/** Evidence that Morse needs against each other source. */
const THRESHOLDS: KeyingScores = {
  random: 8,
  irregular: 4,
  clocked: 5,
  regular: 5,
};
/** The same for a few marks in long silence: data and beacons would have gone on. */
const ISOLATED_THRESHOLDS: KeyingScores = {
  random: 1,
  irregular: -1,
  clocked: -10,
  regular: -7,
};
const OTHER_SOURCE_SCORE = -15;

/** Held words are shown after this silence as if isolated, and passed after the second. */
const ISOLATED_PREVIEW_FRAMES = 70;
const ISOLATED_FRAMES = 550;
const MAX_HELD_WORD_COUNT = 12;

/**
 * Passes the words that Morse explains better than every other source does. The
 * source seldom changes between words, so a word is judged on the evidence of its
 * neighbours too, and is held while later words may still decide for it.
 */
export class Squelch {
  private heldWords: ScoredWord[] = [];
  private lastPassedWord: ScoredWord | undefined;
  /** Stays set until the words are decided, so that they do not flicker. */
  private isPreviewIsolated = false;
  private lastWord: ScoredWord | undefined;
  /** The same provisional word is previewed in many blocks. */
  private readonly scoredByLastMark = new WeakMap<Segment, ScoredWord>();

  /** `measureTone` returns null if it cannot measure the word. */
  constructor(
    private readonly measureTone: (word: SearchWord) => ToneMeasures | null,
  ) {}

  /** Returns the log odds, in nats, that the last word was Morse; 0 before any. */
  getLogOdds(): number {
    const totals = this.lastWord?.totals ?? THRESHOLDS;
    return Math.min(
      ...mapPacked(MODELS, (model) => totals[model] - THRESHOLDS[model]),
    );
  }

  /** True if the last words were speech, data or a beacon; noise may still become Morse. */
  isOtherSource(): boolean {
    const totals = this.lastWord?.totals ?? THRESHOLDS;
    return (
      Math.min(totals.irregular, totals.clocked, totals.regular) <
      OTHER_SOURCE_SCORE
    );
  }

  /**
   * Returns the words that pass, with any held earlier that now do.
   * `silentFrames` is the time since the last mark; Infinity ends the input.
   */
  filterWords(
    words: readonly SearchWord[],
    silentFrames: number,
  ): MeasuredWord[] {
    const passedWords = words.flatMap((word) => {
      // Its marks may have left the history since the word was previewed.
      const tone =
        this.scoredByLastMark.get(word.lastMark)?.word.tone ??
        this.measureTone(word);
      this.lastWord = scoreWord(
        word,
        tone,
        this.lastWord,
        this.lastPassedWord?.word,
      );
      const candidates = [...this.heldWords, this.lastWord];
      const passed = selectWords(candidates, THRESHOLDS);
      this.heldWords = candidates
        .slice(candidates.indexOf(passed[passed.length - 1]) + 1)
        .slice(-MAX_HELD_WORD_COUNT);
      this.lastPassedWord = passed[passed.length - 1] ?? this.lastPassedWord;
      return passed;
    });
    if (silentFrames > ISOLATED_FRAMES) {
      passedWords.push(...selectWords(this.heldWords, ISOLATED_THRESHOLDS));
      this.lastPassedWord =
        passedWords[passedWords.length - 1] ?? this.lastPassedWord;
      this.heldWords = [];
    }
    if (passedWords.length > 0 || silentFrames > ISOLATED_FRAMES)
      this.isPreviewIsolated = false;
    return mapPacked(passedWords, ({ word }) => word);
  }

  /** Returns the held words and `words` that would pass, without changing the squelch. */
  previewWords(
    words: readonly SearchWord[],
    silentFrames: number,
  ): MeasuredWord[] {
    let { lastWord } = this;
    // Scoring is costly, and the next word of an over in progress seldom fails.
    if (
      lastWord &&
      lastWord === this.lastPassedWord &&
      words.length > 0 &&
      isNextWord(lastWord.word, words[0])
    ) {
      const { tone } = lastWord.word;
      return mapPacked(words, (word) => ({ tone, ...word }));
    }
    const scoredWords = mapPacked(
      words,
      (word) => (lastWord = this.scorePreview(word, lastWord)),
    );
    this.isPreviewIsolated ||=
      silentFrames > ISOLATED_PREVIEW_FRAMES &&
      this.heldWords.length + words.length > 0;
    return mapPacked(
      selectWords(
        [...this.heldWords, ...scoredWords],
        this.isPreviewIsolated ? ISOLATED_THRESHOLDS : THRESHOLDS,
      ),
      ({ word }) => word,
    );
  }

  /** Forgets the held words that start from `frame` on, and returns the last word before them. */
  rewind(frame: number): SearchWord | undefined {
    this.heldWords = this.heldWords.filter(
      ({ word }) => word.startFrame < frame,
    );
    this.lastWord =
      this.heldWords[this.heldWords.length - 1] ?? this.lastPassedWord;
    return this.lastWord?.word;
  }

  private scorePreview(
    word: SearchWord,
    previous: ScoredWord | undefined,
  ): ScoredWord {
    const { lastMark } = word;
    const known = this.scoredByLastMark.get(lastMark);
    if (known) return known;

    const scored = scoreWord(
      word,
      this.measureTone(word),
      previous,
      this.lastPassedWord?.word,
    );
    this.scoredByLastMark.set(lastMark, scored);
    return scored;
  }
}
